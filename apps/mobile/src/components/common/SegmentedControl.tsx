import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const colour = selected ? 'text' : 'quiet';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth: LEAST_WIDTH * fontScale }]}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={18} colour={colour} />}
              <Text variant="label" colour={colour} centred style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** With large text, segments go onto a second line rather than run into each other. */
const LEAST_WIDTH = 56;

const createStyles = ({ colours, radius, space, shadow }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.md,
      backgroundColor: colours.sunken,
    },
    target: { flex: 1, padding: 3 },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      padding: space.xs,
      borderRadius: radius.md - 3,
    },
    selected: { backgroundColor: colours.thumb, ...shadow },
    label: { flexShrink: 1 },
  });
