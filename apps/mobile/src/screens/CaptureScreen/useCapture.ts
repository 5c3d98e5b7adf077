import { dayOf, today } from '@homeed/shared/days';
import { WORDING_FIELDS } from '@homeed/shared/moments/inputs';
import { momentSchema, type Moment } from '@homeed/shared/records/moment';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/common/toast';
import { haptics } from '@/device/haptics';
import { useChildren } from '@/hooks/queries/family';
import { confirmDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import type { MomentsParams } from '@/navigation/features/moments';
import { useSession } from '@/session/useSession';
import { selectChild, useSelectedChild } from '@/stores/selectedChild';
import { usePhotoTray, type PhotoTray } from './usePhotoTray';
import { usePlaceStamp } from './usePlaceStamp';
import { useVoiceNote, type Take, type VoiceNote } from './useVoiceNote';

type Kind = Moment['kind'];

interface Draft {
  capturedAt: string;
  /** It happened where the phone is now. */
  here: boolean;
  uri?: string;
  durationSec?: number;
}

export interface Capture {
  kind: Kind;
  switchTo(kind: Kind): Promise<void>;
  childIds: string[];
  chooseChildren(ids: string[]): void;
  text: string;
  setText(text: string): void;
  textError: string | undefined;
  tray: PhotoTray;
  voice: VoiceNote;
  canSave: boolean;
  save(): void;
  saving: boolean;
  error: unknown;
}

const ENDINGS = {
  parent: null,
  limit: 'moments.voice.reachedLimit',
  interruption: 'moments.voice.interrupted',
} as const;

export function useCapture(params: MomentsParams['Capture'] = {}): Capture {
  const { records, media } = useSession();
  const { lapsed, prompt } = useSubscribeGate();
  const selected = useSelectedChild();
  const [kind, setKind] = useState<Kind>(momentSchema.shape.kind.catch('text').parse(params.kind));
  const [text, setText] = useState(params.text ?? '');
  const [chosen, setChosen] = useState(params.childIds?.split(',') ?? []);
  const known = useChildren()
    .map(({ id }) => id)
    .filter((id) => chosen.includes(id));
  const childIds = known.length === 0 && selected ? [selected.id] : known;
  const placeStamp = usePlaceStamp();
  const tray = usePhotoTray();
  const words = (kind === 'text' ? WORDING_FIELDS.note : WORDING_FIELDS.line).safeParse(text);
  const underWay = useRef(false);

  async function store(drafts: Draft[]): Promise<Moment[]> {
    if (!words.success) throw words.error;
    const place = placeStamp();
    const saves = [];
    for (const { uri, here, ...draft } of drafts) {
      const mediaKey = uri ? await media.keep(uri) : null;
      saves.push({
        fields: { ...draft, ...(here && place.fields), kind, childIds, mediaKey, text: words.data },
      });
    }
    const saved = await records.saveMany('moments', saves);
    place.catchUp(saved.filter((_, index) => drafts[index]?.here).map(({ id }) => id));
    return saved;
  }

  const saving = useMutation({
    mutationFn: async ({ drafts, notice }: { drafts: Draft[]; notice?: string | null }) => {
      const earlier = (await store(drafts)).filter(
        ({ capturedAt }) => dayOf(capturedAt) !== today(),
      );
      if (selected && !childIds.includes(selected.id)) selectChild(childIds[0] as string);
      leave();
      haptics.success();
      if (notice) showToast(notice);
      else if (kind === 'photo' && earlier.length > 0)
        showToast(t('moments.capture.savedEarlier', { count: earlier.length }));
    },
    onError: () => (underWay.current = false),
    gcTime: 0,
  });

  function submit(drafts: Draft[], notice?: string | null): void {
    if (lapsed) return void prompt();
    if (underWay.current) return;
    underWay.current = true;
    saving.mutate({ drafts, notice });
  }

  function saveTake({ uri, startedAt, seconds, endedBy }: Take): void {
    const ending = ENDINGS[endedBy];
    submit(
      [{ uri, capturedAt: startedAt, durationSec: Math.round(seconds), here: true }],
      ending && t(ending),
    );
  }

  const voice = useVoiceNote(saveTake);
  const hasMedia =
    tray.photos.length > 0 ||
    tray.preparing ||
    voice.status === 'recording' ||
    voice.status === 'recorded';
  const leave = useDiscardGuard(hasMedia || text.trim() !== (params.text?.trim() ?? ''));

  useEffect(() => {
    if (lapsed) void prompt();
  }, [lapsed, prompt]);

  function save(): void {
    const now = new Date().toISOString();
    if (voice.take) return saveTake(voice.take);
    if (kind === 'text') return submit([{ capturedAt: now, here: true }]);
    submit(
      tray.photos.map(({ uri, takenAt, isFresh }) => ({
        uri,
        capturedAt: takenAt ?? now,
        here: isFresh,
      })),
    );
  }

  async function switchTo(next: Kind): Promise<void> {
    if (next === kind || tray.preparing || (tray.photos.length > 0 && !(await confirmDiscard())))
      return;
    tray.clear();
    setKind(next);
  }

  const hasContent = {
    text: true,
    photo: tray.photos.length > 0 && !tray.preparing,
    voice: voice.take !== null,
  }[kind];
  return {
    kind,
    switchTo,
    childIds,
    chooseChildren: (ids) => ids.length > 0 && setChosen(ids),
    text,
    setText,
    textError: text.trim() ? words.error?.issues[0]?.message : undefined,
    tray,
    voice,
    canSave: words.success && hasContent,
    save,
    saving: saving.isPending,
    error: saving.error,
  };
}
