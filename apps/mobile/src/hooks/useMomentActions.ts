import { momentEndpoints } from '@homeed/shared/api/moments';
import { copyForChild } from '@homeed/shared/moments/split';
import type { Moment, SubjectTag } from '@homeed/shared/records/moment';
import { outdatesLink } from '@homeed/shared/sync/momentEdits';
import { isLapsed } from '@/api/errors';
import { showError, showToast } from '@/components/common/toast';
import { haptics } from '@/device/haptics';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';
import { useSubscribeGate } from './useSubscribeGate';

/** Each takes moments as they are on screen, since a change covers only what the parent saw. */
export interface MomentActions {
  change(moment: Moment, fields: Partial<Moment>): Promise<void>;
  approve(moments: Moment[]): Promise<void>;
  /** Gives each the same line, which has them written up afresh. */
  describe(moments: Moment[], text: string): Promise<void>;
  retag(moment: Moment, subjects: SubjectTag[]): Promise<void>;
  retryWriteUp(moment: Moment): Promise<void>;
  split(moment: Moment): Promise<void>;
}

/** None of these throws: a failure is shown, and a lapsed family is asked to subscribe. */
export function useMomentActions(): MomentActions {
  const { records, sync, api } = useSession();
  const { lapsed, prompt } = useSubscribeGate();

  const guarded =
    <Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) =>
    async (...args: Args): Promise<void> => {
      if (lapsed) return prompt();
      await action(...args).catch((error: unknown) =>
        isLapsed(error) ? prompt() : showError(error),
      );
    };

  async function changeWithUndo(
    moments: Moment[],
    fields: Partial<Moment>,
    undo: (before: Moment) => Partial<Moment>,
    message: string,
  ): Promise<void> {
    await records.saveMany(
      'moments',
      moments.map((shown) => ({ id: shown.id, fields, shown })),
    );
    haptics.success();
    const onUndo = (): Promise<unknown> =>
      records.saveMany(
        'moments',
        moments.map((before) => ({ id: before.id, fields: undo(before) })),
      );
    showToast(message, { onUndo });
  }

  async function requestWriteUp({ id }: Moment): Promise<void> {
    await api.call(momentEndpoints.writeUp, { params: { id } });
    await sync.retry();
    sync.nudge();
  }

  /** Asks for curriculum sentences on the new subject. Offline the draft goes without. */
  async function relink(moment: Moment): Promise<void> {
    await sync.flush();
    if ((await records.get('moments', moment.id))?.approved === false) await requestWriteUp(moment);
  }

  return {
    change: guarded((moment, fields) => records.update('moments', moment.id, fields, moment)),
    approve: guarded((moments) =>
      changeWithUndo(
        moments,
        { approved: true },
        () => ({ approved: false }),
        t('moments.review.approved', { count: moments.length }),
      ),
    ),
    describe: guarded((moments, line) =>
      changeWithUndo(
        moments,
        { text: line },
        ({ text }) => ({ text }),
        t('moments.review.described', { count: moments.length, line }),
      ),
    ),
    retag: guarded(async (moment, subjects) => {
      haptics.tap();
      await records.update('moments', moment.id, { subjects }, moment);
      const isDraft = moment.narrativeBy === 'ai' && moment.aiState === 'done' && !moment.approved;
      const changed = outdatesLink(moment, subjects) || !moment.subjects[0]?.topic;
      if (isDraft && changed && subjects.length > 0) void relink(moment).catch(() => undefined);
    }),
    retryWriteUp: guarded(requestWriteUp),
    split: guarded(async (moment) => {
      const [first, ...siblings] = moment.childIds;
      await records.saveMany('moments', [
        { id: moment.id, fields: { childIds: [first as string] }, shown: moment },
        ...siblings.map((childId) => ({ fields: copyForChild(moment, childId) })),
      ]);
      showToast(t('moments.detail.splitDone', { count: moment.childIds.length }));
    }),
  };
}
