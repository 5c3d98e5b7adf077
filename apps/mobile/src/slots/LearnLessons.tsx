import type { Lesson, LessonAttempt } from '@homeed/shared/records/lesson';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChildSwitcher, firstName } from '@/components/common/ChildPickers';
import { Icon, IconTile } from '@/components/common/Icon';
import { Pill, SUBJECT_ICONS, SubjectPill } from '@/components/common/Pill';
import { Footer, List, Toolbar } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { LevelSuggestion } from '@/components/lessons/LevelSuggestion';
import { Stars } from '@/components/lessons/Stars';
import { useRecords } from '@/hooks/queries/records';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useSelectedChild } from '@/stores/selectedChild';
import { useTheme } from '@/theme';

const TONES = {
  draft: 'neutral',
  assigned: 'accent',
  in_progress: 'warning',
  completed: 'success',
} as const;

function LessonCard({
  lesson,
  attempt,
}: {
  lesson: Lesson;
  attempt?: LessonAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { subjects } = useTheme();
  return (
    <Card
      edge={subjects[lesson.subject].solid}
      onPress={() => navigate('Lesson', { id: lesson.id })}
    >
      <Row gap="md">
        <IconTile
          name={SUBJECT_ICONS[lesson.subject]}
          swatch={subjects[lesson.subject]}
          size={48}
        />
        <Column gap="xs" fill>
          <Text variant="strong">{lesson.title}</Text>
          <Row gap="xs" wrap>
            <SubjectPill subject={lesson.subject} />
            <Pill tone={TONES[lesson.state]} label={t(`lessons.states.${lesson.state}`)} />
            {attempt && <Stars count={attempt.stars} size={20} />}
          </Row>
        </Column>
        <Icon name="chevron-right" colour="outline" />
      </Row>
    </Card>
  );
}

export function LearnLessons(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { gate } = useSubscribeGate();
  const child = useSelectedChild();
  const query = useRecords('lessons', { childId: child?.id });
  const lessonIds = new Set(query.data?.map(({ id }) => id));
  const attempts =
    useRecords('lessonAttempts').data?.filter(({ lessonId }) => lessonIds.has(lessonId)) ?? [];
  // Those still to do come first, then the latest completed.
  const recency = ({ completedAt }: Lesson): string => completedAt ?? 'open';
  return (
    <>
      <Toolbar>
        <ChildSwitcher />
      </Toolbar>
      <QueryView query={query}>
        {(lessons) => (
          <List
            data={[...lessons].sort((one, other) => recency(other).localeCompare(recency(one)))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <LessonCard
                lesson={item}
                attempt={attempts.find(({ lessonId }) => lessonId === item.id)}
              />
            )}
            ListHeaderComponent={child && <LevelSuggestion child={child} attempts={attempts} />}
            ListEmptyComponent={
              <EmptyState
                icon="extension"
                title={t('lessons.none')}
                message={child && t('lessons.noneHint', { name: firstName(child) })}
              />
            }
          />
        )}
      </QueryView>
      <Footer>
        <Button
          icon="add"
          label={t('lessons.create')}
          disabled={!child}
          onPress={gate(() => navigate('NewLesson'))}
        />
      </Footer>
    </>
  );
}
