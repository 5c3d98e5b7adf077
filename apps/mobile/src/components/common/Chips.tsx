import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import type { Swatch } from '@/theme/colours';
import { RADIUS, SPACE } from '@/theme/spacing';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Shelf } from './Shelf';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Its colours when chosen. */
  swatch?: Swatch;
}

interface ChipProps extends Omit<ChipOption<never>, 'value'> {
  onPress: () => unknown;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  leading,
  swatch,
  onPress,
  selected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const { colours, tones } = useTheme();
  const { solid, tint, text } = selected
    ? (swatch ?? tones.accent)
    : { solid: colours.sunken, tint: colours.sunken, text: colours.text };
  const shownIcon = role === 'checkbox' && selected && !leading ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => void onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          !!leading && styles.led,
          { backgroundColor: tint, borderColor: solid },
        ]}
      >
        {leading}
        {shownIcon && <Icon name={shownIcon} size={16} tint={text} />}
        <Text variant="label" numberOfLines={1} style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface GroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  /** One sideways line, where the default is to wrap. */
  scroll?: boolean;
  hint?: string;
  error?: string;
}

function Group({
  role,
  scroll,
  children,
  ...field
}: Omit<GroupProps<never>, 'options'> & {
  role: 'radiogroup' | 'group';
  children: ReactNode;
}): ReactElement {
  const chips = (
    <View role={role} aria-label={field.label} style={[styles.group, !scroll && styles.wrapped]}>
      {children}
    </View>
  );
  return <Field {...field}>{scroll ? <Shelf>{chips}</Shelf> : chips}</Field>;
}

export interface ChoiceChipsProps<Value> extends GroupProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...group
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Group {...group} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="radio"
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

export interface MultiChipsProps<Value> extends GroupProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChips<Value>({
  options,
  value,
  onChange,
  ...group
}: MultiChipsProps<Value>): ReactElement {
  const toggle = (item: Value): void =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return (
    <Group {...group} role="group">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="checkbox"
          selected={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
  },
  led: { paddingLeft: SPACE.xs },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: SPACE.sm, rowGap: 2 },
  wrapped: { flexWrap: 'wrap' },
});
