import { lessonFault } from '@homeed/shared/lessons/steps';
import type { Lesson } from '@homeed/shared/records/lesson';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { confirm } from '@/components/common/dialogs';
import { showError, showToast } from '@/components/common/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';
import { toEditable, toStep, type EditableStep } from './editableStep';

interface Edits {
  title: string;
  steps: EditableStep[];
}

interface LessonEditor extends Edits {
  edit: (changes: Partial<Edits>) => void;
  /** Why it cannot be played as it stands. */
  fault: string | null;
  save: (state: 'draft' | 'assigned') => void;
  busy: boolean;
  error: unknown;
  remove: () => Promise<void>;
}

export function useLessonEditor(lesson: Lesson): LessonEditor {
  const { records } = useSession();
  const { gate } = useSubscribeGate();
  const [opened] = useState<Edits>(() => ({
    title: lesson.title,
    steps: lesson.steps.map(toEditable),
  }));
  const [edits, setEdits] = useState(opened);
  const leave = useDiscardGuard(edits !== opened);
  const steps = edits.steps.map(toStep);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (chosen: 'draft' | 'assigned') => {
      const state = chosen === 'assigned' && lesson.state !== 'draft' ? lesson.state : chosen;
      await records.update('lessons', lesson.id, { title: edits.title, steps, state }, lesson);
      if (chosen === 'assigned') showToast(t('lessons.builder.assigned'));
      leave();
    },
  });

  const remove = async (): Promise<void> => {
    const question = {
      title: t('lessons.builder.deleteTitle', { title: lesson.title }),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question))
      await records.remove('lessons', lesson.id).then(() => leave(), showError);
  };

  return {
    ...edits,
    edit: (changes) => setEdits({ ...edits, ...changes }),
    fault: lessonFault(steps),
    save: gate(mutate),
    busy: isPending,
    error,
    remove,
  };
}
