import { scoreOf } from '@homeed/shared/lessons/steps';
import type { Lesson } from '@homeed/shared/records/lesson';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { speak } from '@/device/speech';
import { Stars } from './Stars';
import { StepPlayer } from './StepPlayer';

export interface Progress {
  /** The step being played; past the last, the lesson is finished. */
  index: number;
  /** The first response to each step, which is the one that is scored. */
  responses: string[][];
}

export const NOT_STARTED: Progress = { index: 0, responses: [] };

interface LessonPlayerProps {
  lesson: Pick<Lesson, 'level' | 'steps'>;
  progress: Progress;
  onProgress: (progress: Progress) => void;
  onClose: () => void;
  endFooter: ReactNode;
}

function EndScreen({ stars, footer }: { stars: number; footer: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const words = `${t('lessons.player.finished')} ${t('lessons.stars', { count: stars })}`;
  useEffect(() => void speak(words), [words]);
  return (
    <Screen hideBanner footer={footer}>
      <Column fill align="center" justify="center" gap="lg">
        <Stars count={stars} size={80} />
        <Text role="heading" variant="display" centred>
          {t('lessons.player.finished')}
        </Text>
      </Column>
    </Screen>
  );
}

export function LessonPlayer({
  lesson,
  progress,
  onProgress,
  onClose,
  endFooter,
}: LessonPlayerProps): ReactElement {
  const { index, responses } = progress;
  const step = lesson.steps[index];
  if (!step) return <EndScreen stars={scoreOf(lesson.steps, responses).stars} footer={endFooter} />;
  const withFirst = (response: string[]): string[][] =>
    responses[index] ? responses : [...responses, response];
  return (
    <StepPlayer
      key={index}
      lesson={lesson}
      index={index}
      step={step}
      onRespond={(response) => onProgress({ index, responses: withFirst(response) })}
      onNext={() => onProgress({ index: index + 1, responses: withFirst([]) })}
      onClose={onClose}
    />
  );
}
