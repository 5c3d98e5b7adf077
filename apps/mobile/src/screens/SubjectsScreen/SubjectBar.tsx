import type { SubjectCoverage } from '@homeed/shared/moments/coverage';
import { SUBJECT_NAMES } from '@homeed/shared/subjects';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/common/Icon';
import { SUBJECT_ICONS } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useStyles, useTheme, type Theme } from '@/theme';

interface SubjectBarProps extends SubjectCoverage {
  /** The count that fills the bar. */
  most: number;
  onPress: () => void;
}

export function SubjectBar({
  subject,
  count,
  quiet,
  most,
  onPress,
}: SubjectBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const swatch = useTheme().subjects[subject];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile name={SUBJECT_ICONS[subject]} size={36} swatch={swatch} />
      <Column gap="xs" fill>
        <Row>
          <Text variant="label" style={styles.name}>
            {SUBJECT_NAMES[subject]}
          </Text>
          {quiet && (
            <Text variant="tag" colour="warning">
              {t('moments.subjects.quiet')}
            </Text>
          )}
          <Text variant="label">{count.toLocaleString('en-GB')}</Text>
        </Row>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * count) / most}%`, backgroundColor: swatch.solid },
            ]}
          />
        </View>
      </Column>
    </Touchable>
  );
}

const createStyles = ({ colours, space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
    name: { flex: 1 },
    track: { borderRadius: 4, backgroundColor: colours.sunken },
    bar: { height: 8, minWidth: 8, borderRadius: 4 },
  });
