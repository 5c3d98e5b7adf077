import { taskSchema, type Task } from '@homeed/shared/records/planner';
import { optionalDayField } from '@homeed/shared/typedDates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { confirm } from '@/components/common/dialogs';
import { showError } from '@/components/common/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

const schema = taskSchema
  .pick({ title: true, assigneeUserId: true })
  .extend({ dueDate: optionalDayField });
type Typed = z.input<typeof schema>;
type Checked = z.output<typeof schema>;

interface TaskForm {
  control: Control<Typed, unknown, Checked>;
  submission: Submission;
  remove?: () => Promise<void>;
}

export function useTaskForm(task: Task | undefined): TaskForm {
  const { records } = useSession();
  const { lapsed, prompt } = useSubscribeGate();
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: {
      title: task?.title ?? '',
      dueDate: task?.dueDate ?? '',
      assigneeUserId: task?.assigneeUserId ?? null,
    },
  });
  const leave = useDiscardGuard(form.formState.isDirty);

  const submission = useSubmit(form, async (fields) => {
    if (lapsed) return prompt();
    await (task ? records.update('tasks', task.id, fields, task) : records.create('tasks', fields));
    leave();
  });

  const remove = async ({ id, title }: Task): Promise<void> => {
    const question = {
      title: t('planner.item.deleteTitle', { title }),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await records.remove('tasks', id);
    leave();
  };

  return {
    control: form.control,
    submission,
    remove: task && (() => remove(task).catch(showError)),
  };
}
