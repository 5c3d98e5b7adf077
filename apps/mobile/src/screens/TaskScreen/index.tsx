import type { Task } from '@homeed/shared/records/planner';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormChoice, FormDate, FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { RecordEditor } from '@/components/common/RecordEditor';
import { useParents } from '@/hooks/queries/family';
import type { ScreenProps } from '@/navigation/types';
import { useTaskForm } from './useTaskForm';

function TaskEditor({ task }: { task?: Task }): ReactElement {
  const { t } = useTranslation();
  const { control, submission, remove } = useTaskForm(task);
  const assignees: { value: string | null; label: string }[] = [
    { value: null, label: t('planner.task.anyone') },
    ...useParents().map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return (
    <Screen
      title={t(task ? 'planner.task.edit' : 'planner.task.add')}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <FormText control={control} name="title" label={t('planner.task.title')} autoFocus={!task} />
      <FormDate control={control} name="dueDate" label={t('planner.task.dueDate')} />
      <FormChoice
        control={control}
        name="assigneeUserId"
        label={t('planner.task.assignee')}
        options={assignees}
      />
      {remove && <Button variant="danger" label={t('planner.task.delete')} onPress={remove} />}
    </Screen>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordEditor kind="tasks" id={route.params?.id} goneTitle={t('planner.task.gone')}>
      {(task) => <TaskEditor task={task} />}
    </RecordEditor>
  );
}
