import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/theme';

/** Only shows the state: the row round it takes the tap, and speaks for it. */
export function SwitchFace({ value }: { value: boolean }): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        trackColor={{ false: colours.outline, true: colours.accentBright }}
        thumbColor="#FFFFFF"
      />
    </View>
  );
}
