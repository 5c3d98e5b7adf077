import { createReport } from '@homeed/shared/api/reports';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { isLapsed } from '@/api/errors';
import { firstName } from '@/components/common/ChildPickers';
import { confirm } from '@/components/common/dialogs';
import { showToast } from '@/components/common/toast';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import type { RootNavigation } from '@/navigation/types';
import { useSession } from '@/session/useSession';
import type { Draft } from './useDrafts';

/** A year of photos can take the server a minute or two. */
const TIME_LIMIT_MS = 180_000;

interface Generation {
  generate: () => void;
  /** What is happening, while anything is. */
  progress: string | null;
  error: unknown;
}

export function useGenerate(drafts: Draft[]): Generation {
  const { api, records, sync } = useSession();
  const navigation = useNavigation<RootNavigation>();
  const { gate, prompt } = useSubscribeGate();
  const [progress, setProgress] = useState<string | null>(null);
  const running = useRef(false);
  // Report ids by request, so that trying again after one child's failed repeats no other's.
  const made = useRef(new Map<string, string>());

  async function makeAll(): Promise<string[]> {
    setProgress(t('reports.progress.sending'));
    const { unsent } = await sync.flush();
    const question = {
      title: t('reports.unsent.title'),
      message: t('reports.unsent.message'),
      confirmLabel: t('reports.unsent.confirm'),
    };
    if (unsent > 0 && !(await confirm(question))) return [];

    const ids: string[] = [];
    for (const { child, request } of drafts) {
      const place = { name: firstName(child), number: ids.length + 1, total: drafts.length };
      setProgress(t(`reports.progress.${drafts.length > 1 ? 'makingOneOf' : 'making'}`, place));
      let id = made.current.get(JSON.stringify(request));
      if (!id) {
        const report = await api.call(createReport, { body: request, timeoutMs: TIME_LIMIT_MS });
        await records.accept('reports', report);
        id = report.id;
        made.current.set(JSON.stringify(request), id);
      }
      ids.push(id);
    }
    made.current.clear();
    return ids;
  }

  function show([id, ...others]: string[]): void {
    if (!id) return;
    // The parent may have gone elsewhere while they waited.
    const stillHere = navigation.isFocused();
    if (stillHere && others.length === 0) return navigation.replace('ReportReader', { id });
    showToast(t('reports.progress.done', { count: others.length + 1 }));
    if (stillHere) navigation.popTo('Reports');
  }

  const { mutate, error } = useMutation({
    mutationFn: makeAll,
    gcTime: 0,
    onSuccess: show,
    onError: (failure) => void (isLapsed(failure) && prompt()),
    onSettled: () => {
      running.current = false;
      setProgress(null);
    },
  });

  const generate = gate(() => {
    if (running.current) return;
    running.current = true;
    mutate();
  });
  return { generate, progress, error };
}
