import { formatDay, today } from '@homeed/shared/days';
import type { Task } from '@homeed/shared/records/planner';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { showError } from '@/components/common/toast';
import { Checkbox } from '@/components/common/Toggles';
import { useParents } from '@/hooks/queries/family';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useSession } from '@/session/useSession';
import { SPACE } from '@/theme/spacing';

export function TaskRow({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useSession();
  const { gate } = useSubscribeGate();
  const { id, title, dueDate, done } = task;
  const assignee = useParents().find((parent) => parent.id === task.assigneeUserId);
  const due =
    dueDate &&
    t(!done && dueDate < today() ? 'planner.task.overdue' : 'planner.task.due', {
      day: dueDate === today() ? t('planner.task.today') : formatDay(dueDate),
    });
  return (
    <Card padded={false}>
      <Row style={styles.row}>
        <Column fill>
          <Checkbox
            label={title}
            hint={[due, assignee?.displayName].filter(Boolean).join(' · ')}
            value={done}
            onChange={gate(() => records.update('tasks', id, { done: !done }).catch(showError))}
          />
        </Column>
        <IconButton
          icon="edit"
          colour="quiet"
          label={t('planner.task.editNamed', { title })}
          onPress={() => navigation.navigate('Task', { id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
});
