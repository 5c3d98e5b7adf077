import { suggestedLevel } from '@homeed/shared/lessons/adaptive';
import { LEVELS } from '@homeed/shared/levels';
import type { Child } from '@homeed/shared/records/family';
import type { LessonAttempt } from '@homeed/shared/records/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { firstName } from '@/components/common/ChildPickers';
import { Text } from '@/components/common/Text';
import { showError } from '@/components/common/toast';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useSession } from '@/session/useSession';

export function LevelSuggestion({
  child,
  attempts,
}: {
  child: Child;
  attempts: LessonAttempt[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { records } = useSession();
  const { gate } = useSubscribeGate();
  const lastFinishedFirst = [...attempts].sort((one, other) => other.version - one.version);
  const readingLevel = suggestedLevel(
    child,
    lastFinishedFirst.flatMap(({ scoreAfter }) => scoreAfter ?? []),
  );
  if (!readingLevel) return null;
  const way = LEVELS.indexOf(readingLevel) > LEVELS.indexOf(child.readingLevel) ? 'up' : 'down';
  return (
    <Card variant="tinted">
      <Text>
        {t(`lessons.suggestion.${way}`, {
          name: firstName(child),
          level: t(`common.levels.${readingLevel}`),
        })}
      </Text>
      <Button
        compact
        label={t('lessons.suggestion.accept')}
        onPress={gate(() =>
          records.update('children', child.id, { readingLevel }).catch(showError),
        )}
      />
    </Card>
  );
}
