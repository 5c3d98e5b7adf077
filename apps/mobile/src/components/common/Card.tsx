import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The colour of a stripe down the left edge. */
  edge?: string;
  /** White with a faint shadow, or a flat grey or violet panel. */
  variant?: 'outlined' | 'raised' | 'tinted';
  padded?: boolean;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => unknown;
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  edge,
  variant = 'outlined',
  padded = true,
  onPress,
  label,
  style,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  const frame = {
    testID,
    style: [
      styles.card,
      styles[variant],
      padded && styles.padded,
      padded && !!edge && styles.edged,
      style,
    ],
  };
  const content = (
    <>
      {children}
      {edge ? <View style={[styles.edge, { backgroundColor: edge }]} /> : null}
    </>
  );
  return onPress ? (
    <Touchable {...frame} aria-label={label} onPress={() => void onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

const createStyles = ({ colours, radius, space, shadow }: Theme) =>
  StyleSheet.create({
    card: { borderRadius: radius.lg, overflow: 'hidden' },
    outlined: {
      backgroundColor: colours.card,
      borderWidth: 1,
      borderColor: colours.line,
      ...shadow,
    },
    raised: { backgroundColor: colours.raised },
    tinted: { backgroundColor: colours.accentTint },
    padded: { padding: space.lg, gap: space.sm },
    edged: { paddingLeft: space.lg + space.xs },
    edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  });
