import type { Task } from '@homeed/shared/records/planner';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { TaskRow } from '@/components/planner/TaskRow';
import { useRecords } from '@/hooks/queries/records';

/** Open tasks first, soonest first, and undated ones after those. */
const urgency = ({ done, dueDate }: Task): string => `${Number(done)} ${dueDate ?? '9999'}`;

export function TaskList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useRecords('tasks')}>
      {(tasks) => (
        <List
          data={[...tasks].sort((one, other) => urgency(one).localeCompare(urgency(other)))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TaskRow task={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="checklist"
              title={t('planner.task.none')}
              message={t('planner.task.noneHint')}
            />
          }
        />
      )}
    </QueryView>
  );
}
