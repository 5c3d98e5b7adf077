import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';
import type { ColourName } from '@/theme/colours';
import { RADIUS, SIZE, SPACE } from '@/theme/spacing';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentTint', ink: 'accent' },
  neutral: { ground: 'sunken', ink: 'text' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} satisfies Record<string, { ground: ColourName | null; ink: ColourName }>;
export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  compact,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      onPress={() => void (busy || onPress())}
      style={[
        styles.button,
        !compact && styles.full,
        ground && { backgroundColor: colours[ground] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size={20} color={colours[ink]} />}
      {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} colour={ink} />}
      <Text variant={compact ? 'label' : 'strong'} colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  colour?: ColourName;
  /** Gives it a round ground, as that kind of button has. */
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
  variant,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const { colours } = useTheme();
  const look = variant && VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      onPress={() => void onPress()}
      style={[styles.round, look?.ground && { backgroundColor: colours[look.ground] }, style]}
    >
      <Icon name={icon} colour={colour ?? look?.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  full: { minHeight: SIZE.control, borderRadius: 14 },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
