import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme/spacing';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { SwitchFace } from './SwitchFace';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  disabled?: boolean;
}

function Labels({
  label,
  hint,
  strong,
}: Pick<ToggleProps, 'label' | 'hint'> & { strong?: boolean }): ReactElement {
  return (
    <Column gap="none" fill>
      <Text variant={strong ? 'strong' : 'body'}>{label}</Text>
      {hint ? (
        <Text variant="caption" colour="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** With an icon, it is laid out to sit among the rows of a `RowGroup`. */
export function SwitchRow({
  label,
  value,
  onChange,
  hint,
  disabled,
  icon,
}: ToggleProps & { icon?: IconName }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, icon && styles.grouped]}
    >
      {icon && <IconTile name={icon} />}
      <Labels label={label} hint={hint} strong={!!icon} />
      <SwitchFace value={value} />
    </Touchable>
  );
}

export function Checkbox({
  label,
  value,
  onChange,
  hint,
  disabled,
  hideLabel,
}: ToggleProps & { hideLabel?: boolean }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, hideLabel && styles.alone]}
    >
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        size={26}
        colour={value ? 'accentBright' : 'outline'}
      />
      {!hideLabel && <Labels label={label} hint={hint} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 44 },
  grouped: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  alone: { justifyContent: 'center' },
});
