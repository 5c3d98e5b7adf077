import type { Lesson } from '@homeed/shared/records/lesson';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { EmptyState, LoadingView } from '@/components/common/StateViews';
import { LessonPlayer } from '@/components/lessons/LessonPlayer';
import { ownLessonsKey } from '@/hooks/queries/lessons';
import type { ScreenProps } from '@/navigation/types';
import { useChildMode, type SignedInChild } from '@/stores/childMode';
import { useAttempt } from './useAttempt';

function Playing({ child, lesson }: { child: SignedInChild; lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { progress, advance, resend, sending, error } = useAttempt(child, lesson);
  if (!progress)
    return (
      <Screen hideBanner>
        <LoadingView />
      </Screen>
    );
  const endFooter = (
    <>
      <ErrorNotice error={error} />
      {error ? <Button variant="secondary" label={t('common.retry')} onPress={resend} /> : null}
      <Button icon="home" label={t('lessons.player.home')} busy={sending} onPress={goBack} />
    </>
  );
  return (
    <LessonPlayer
      lesson={lesson}
      progress={progress}
      onProgress={advance}
      onClose={goBack}
      endFooter={endFooter}
    />
  );
}

export function PlayLessonScreen({ route }: ScreenProps<'PlayLesson'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { child } = useChildMode();
  // As it was on the card, since finishing takes it off the list.
  const [lesson] = useState(
    () =>
      child &&
      queryClient
        .getQueryData<Lesson[]>(ownLessonsKey(child.id))
        ?.find(({ id }) => id === route.params.id),
  );
  if (child && lesson) return <Playing child={child} lesson={lesson} />;
  return (
    <Screen hideBanner back="close">
      <EmptyState icon="face" title={t('lessons.child.none')} />
    </Screen>
  );
}
