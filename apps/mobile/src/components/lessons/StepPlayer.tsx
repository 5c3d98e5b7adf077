import type { Lesson, LessonStep } from '@homeed/shared/records/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { speak } from '@/device/speech';
import { useStyles, type Theme } from '@/theme';
import { useResponse } from './useResponse';

interface StepPlayerProps {
  lesson: Pick<Lesson, 'level' | 'steps'>;
  index: number;
  step: LessonStep;
  onRespond: (response: string[]) => void;
  onNext: () => void;
  onClose: () => void;
}

const isPicture = (tile: string): boolean => !/[\p{L}\p{N}]/u.test(tile);

export function StepPlayer({
  lesson,
  index,
  step,
  onRespond,
  onNext,
  onClose,
}: StepPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { tiles, picked, verdict, pick, clear, replay } = useResponse(step, onRespond);
  const { activityType, options } = step;
  const total = lesson.steps.length;
  const done = activityType === 'none' || verdict === 'right';
  const toMatch = activityType === 'match' && options[picked.length];
  const noteOn = (tile: string): string | undefined => {
    const place = picked.indexOf(tile);
    if (place < 0 || activityType === 'choice') return undefined;
    return activityType === 'match' ? options[place] : String(place + 1);
  };
  return (
    <Screen
      hideBanner
      back="close"
      onBack={onClose}
      title={t('lessons.player.progress', { number: index + 1, total })}
      toolbar={
        <Row gap="xs">
          {lesson.steps.map((_, place) => (
            <View key={place} style={[styles.bar, place <= index && styles.reached]} />
          ))}
        </Row>
      }
      footer={
        <>
          {verdict && (
            <Notice
              tone={verdict === 'right' ? 'success' : 'warning'}
              icon={verdict === 'right' ? 'check-circle' : 'replay'}
              message={t(`lessons.player.${verdict}`)}
            />
          )}
          <Button
            icon="arrow-forward"
            label={t(index + 1 < total ? 'lessons.player.next' : 'lessons.player.finish')}
            disabled={!done}
            onPress={onNext}
          />
        </>
      }
    >
      <Row gap="md" align="flex-start">
        <Column fill>
          <Text role="heading" variant="title">
            {step.text}
          </Text>
        </Column>
        <IconButton
          icon="volume-up"
          variant="secondary"
          label={t('lessons.player.replay')}
          onPress={replay}
        />
      </Row>
      {toMatch && (
        <Card variant="tinted">
          <Text variant="caption" centred>
            {t('lessons.player.matchFor')}
          </Text>
          <Text variant="title" centred aria-live="polite">
            {toMatch}
          </Text>
        </Card>
      )}
      {activityType === 'order' && <Text colour="quiet">{t('lessons.player.orderHint')}</Text>}
      {tiles.map((tile) => (
        <Row key={tile}>
          {picked.includes(tile) ? (
            <View style={[styles.tile, styles.picked]}>
              {noteOn(tile) && (
                <Text variant="label" colour="accent" centred>
                  {noteOn(tile)}
                </Text>
              )}
              <Text variant="heading" centred style={isPicture(tile) && styles.picture}>
                {tile}
              </Text>
            </View>
          ) : (
            <Touchable disabled={done} style={styles.tile} onPress={() => pick(tile)}>
              <Text variant="heading" centred style={isPicture(tile) && styles.picture}>
                {tile}
              </Text>
            </Touchable>
          )}
          {lesson.level === 'pre_reader' && !isPicture(tile) && (
            <IconButton
              icon="volume-up"
              colour="accent"
              label={t('lessons.player.listen', { option: tile })}
              onPress={() => speak(tile)}
            />
          )}
        </Row>
      ))}
      {picked.length > 0 && !done && (
        <Button
          variant="plain"
          icon="undo"
          label={t('lessons.player.startAgain')}
          onPress={clear}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    bar: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colours.sunken },
    reached: { backgroundColor: colours.accentBright },
    tile: {
      flex: 1,
      minHeight: 64,
      justifyContent: 'center',
      padding: space.md,
      borderWidth: 2,
      borderColor: colours.line,
      borderRadius: radius.lg,
      backgroundColor: colours.raised,
    },
    picked: { borderColor: colours.accentBright, backgroundColor: colours.accentTint },
    picture: { fontSize: 34, lineHeight: 46 },
  });
