import type { Moment } from '@homeed/shared/records/moment';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { KIND_ICONS } from '@/components/moments/labels';
import { COLOURS } from '@/theme/colours';
import { RADIUS, SPACE } from '@/theme/spacing';

// The card is a picture, so it keeps its colours in the dark.
const { accent, onAccent } = COLOURS.light;
const SKY = [accent, '#4527B8'] as const;
const KINDS = ['photo', 'voice', 'text'] as const;

const sparkle = (x: number, y: number, size: number): string =>
  `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}`;

function Backdrop(): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={200} height={200} viewBox="0 0 200 200">
        <Circle cx={150} cy={62} r={54} fill={onAccent} opacity={0.09} />
        <Circle cx={150} cy={62} r={92} fill={onAccent} opacity={0.05} />
        <Path d={sparkle(104, 22, 7)} fill={COLOURS.dark.star} />
        <Path d={sparkle(185, 104, 4)} fill={onAccent} opacity={0.7} />
        <Path d={sparkle(182, 18, 3)} fill={onAccent} opacity={0.7} />
      </Svg>
    </View>
  );
}

interface CaptureCardProps {
  name: string;
  onCapture: (kind: Moment['kind']) => void;
}

export function CaptureCard({ name, onCapture }: CaptureCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={SKY} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <Backdrop />
      <Column gap="xs" justify="center" style={styles.main}>
        <Text aria-hidden variant="title" style={styles.ink}>
          {t('moments.today.log')}
        </Text>
        <Text variant="caption" numberOfLines={2} style={styles.ink}>
          {t('moments.today.prompt', { name })}
        </Text>
        <Touchable
          aria-label={t('moments.today.log')}
          onPress={() => onCapture('text')}
          style={[StyleSheet.absoluteFill, styles.target]}
        >
          <View style={styles.plus}>
            <Icon name="add" size={32} tint={accent} />
          </View>
        </Touchable>
      </Column>
      <Row wrap style={styles.kinds}>
        {KINDS.map((kind) => (
          <Touchable
            key={kind}
            aria-label={t(`moments.today.logKind.${kind}`)}
            onPress={() => onCapture(kind)}
            style={styles.kind}
          >
            <Icon name={KIND_ICONS[kind]} size={20} tint={onAccent} />
            <Text variant="label" style={styles.ink}>
              {t(`moments.kinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.xl, overflow: 'hidden' },
  backdrop: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  main: { minHeight: 124, padding: 20, paddingRight: 92 },
  target: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: 20 },
  ink: { color: onAccent },
  plus: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: onAccent,
  },
  kinds: { padding: SPACE.md, paddingTop: 0 },
  kind: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 48,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: 'rgba(20, 8, 70, 0.28)',
  },
});
