import type { Lesson } from '@homeed/shared/records/lesson';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { firstName } from '@/components/common/ChildPickers';
import { Icon } from '@/components/common/Icon';
import { SUBJECT_ICONS } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { useChildren } from '@/hooks/queries/family';
import { useOwnLessons } from '@/hooks/queries/lessons';
import { useChildMode, type SignedInChild } from '@/stores/childMode';
import { useTheme } from '@/theme';

function BigCard({ id, title, subject, state }: Lesson): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { tint, text } = useTheme().subjects[subject];
  return (
    <Card
      variant="raised"
      style={{ backgroundColor: tint }}
      onPress={() => navigate('PlayLesson', { id })}
    >
      <Icon name={SUBJECT_ICONS[subject]} size={56} tint={text} />
      <Text variant="title">{title}</Text>
      <Row justify="flex-end">
        <Text variant="strong" style={{ color: text }}>
          {t(state === 'in_progress' ? 'lessons.child.carryOn' : 'lessons.child.start')}
        </Text>
        <Icon name="play-circle" size={40} tint={text} />
      </Row>
    </Card>
  );
}

export function ChildHome({ child }: { child: SignedInChild }): ReactElement {
  const { t } = useTranslation();
  const profile = useChildren().find(({ id }) => id === child.id);
  return (
    <Screen
      large
      hideBanner
      title={t('lessons.child.hello', { name: profile ? firstName(profile) : '' })}
      footer={
        <Button
          variant="neutral"
          icon="logout"
          label={t('lessons.child.signOut')}
          onPress={() => useChildMode.setState({ child: null })}
        />
      }
    >
      <QueryView
        query={useOwnLessons(child)}
        empty={
          <EmptyState
            icon="celebration"
            title={t('lessons.child.none')}
            message={t('lessons.child.noneHint')}
          />
        }
      >
        {(lessons) => lessons.map((lesson) => <BigCard key={lesson.id} {...lesson} />)}
      </QueryView>
    </Screen>
  );
}
