import { finishLesson, startLesson } from '@homeed/shared/api/lessons';
import type { Lesson } from '@homeed/shared/records/lesson';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { NOT_STARTED, type Progress } from '@/components/lessons/LessonPlayer';
import { ownLessonsKey } from '@/hooks/queries/lessons';
import { useSession } from '@/session/useSession';
import type { SignedInChild } from '@/stores/childMode';

interface Attempt extends Progress {
  attemptId: string;
  startedAt: string;
  /** The steps that the responses were given to. */
  steps: string;
}

interface PlayedAttempt {
  progress: Progress | undefined;
  advance: (progress: Progress) => void;
  /** Sends a finished attempt again, after `error`. */
  resend: () => void;
  sending: boolean;
  error: unknown;
}

/** Kept on the device at every step, and until the server has the result. */
export function useAttempt({ id: childId, api }: SignedInChild, lesson: Lesson): PlayedAttempt {
  const { queryClient, sync } = useSession();
  const { id } = lesson;
  const steps = JSON.stringify(lesson.steps);
  const storageKey = `attempt.${id}`;
  const [attempt, setAttempt] = useState<Attempt>();

  useEffect(() => {
    const refresh = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey: ownLessonsKey(childId) });
    // Only the "Started" label rests on this, so a failure need not stop the child.
    api.call(startLesson, { params: { id } }).catch(() => undefined);
    void AsyncStorage.getItem(storageKey)
      .catch(() => null)
      .then((stored) => {
        const kept = stored ? (JSON.parse(stored) as Attempt) : null;
        setAttempt(
          kept?.steps === steps
            ? kept
            : { ...NOT_STARTED, attemptId: uuid(), startedAt: new Date().toISOString(), steps },
        );
      });
    return () => void refresh();
  }, [api, childId, id, queryClient, steps, storageKey]);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async ({ attemptId, startedAt, responses }: Attempt) => {
      await api.call(finishLesson, { params: { id }, body: { attemptId, startedAt, responses } });
      await AsyncStorage.removeItem(storageKey);
      sync.nudge();
    },
  });
  const finished = attempt && attempt.index >= lesson.steps.length ? attempt : null;
  useEffect(() => {
    if (finished) mutate(finished);
  }, [finished, mutate]);

  return {
    progress: attempt,
    advance: (progress) => {
      const next = attempt && { ...attempt, ...progress };
      setAttempt(next);
      void AsyncStorage.setItem(storageKey, JSON.stringify(next));
    },
    resend: () => finished && mutate(finished),
    sending: isPending,
    error,
  };
}
