import { dayOf } from '@homeed/shared/days';
import type { Moment } from '@homeed/shared/records/moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/toast';
import { Touchable } from '@/components/common/Touchable';
import { shortDay, whenLabel } from '@/components/moments/labels';
import { MomentPhoto } from '@/components/moments/MomentPhoto';
import { UsualActivities } from '@/components/moments/UsualActivities';
import { useMomentActions } from '@/hooks/useMomentActions';
import { useStyles, type Theme } from '@/theme';

/** The rest move up as these are dealt with. */
const MOST_SHOWN = 12;

/** Gives many photos the same line in one tap. */
export function WordlessPhotos({ photos }: { photos: Moment[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { describe } = useMomentActions();
  const [unticked, setUnticked] = useState<string[]>([]);
  const shown = photos.slice(0, MOST_SHOWN);
  const ticked = shown.filter(({ id }) => !unticked.includes(id));
  const toggle = (id: string): void =>
    setUnticked(
      unticked.includes(id) ? unticked.filter((other) => other !== id) : [...unticked, id],
    );
  const pick = async (line: string): Promise<void> => {
    if (ticked.length === 0) return showToast(t('moments.review.tickFirst'));
    await describe(ticked, line);
    setUnticked([]);
  };
  return (
    <Card style={styles.card} testID="wordless-photos">
      <Column gap="xs">
        <Text role="heading" variant="strong">
          {t('moments.review.wordless', { count: photos.length })}
        </Text>
        <Text variant="caption" colour="quiet">
          {t('moments.review.wordlessHint')}
        </Text>
      </Column>
      <Row wrap align="flex-start">
        {shown.map((photo) => {
          const isTicked = ticked.includes(photo);
          return (
            <Touchable
              key={photo.id}
              role="checkbox"
              aria-checked={isTicked}
              aria-label={t('moments.review.photoFrom', { when: whenLabel(photo) })}
              onPress={() => toggle(photo.id)}
              style={styles.choice}
            >
              <MomentPhoto
                thumbnail
                mediaKey={photo.mediaKey}
                style={[styles.photo, !isTicked && styles.left]}
              />
              <View style={styles.tick}>
                <Icon
                  name={isTicked ? 'check-circle' : 'radio-button-unchecked'}
                  colour={isTicked ? 'accent' : 'outline'}
                />
              </View>
              <Text variant="small" colour="quiet">
                {shortDay(dayOf(photo.capturedAt))}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <UsualActivities onPick={pick} />
    </Card>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    card: { gap: space.md },
    choice: { width: 92, gap: space.xs },
    photo: { aspectRatio: 1, borderRadius: radius.md },
    left: { opacity: 0.45 },
    tick: {
      position: 'absolute',
      top: space.xs,
      right: space.xs,
      borderRadius: radius.round,
      backgroundColor: colours.card,
    },
  });
