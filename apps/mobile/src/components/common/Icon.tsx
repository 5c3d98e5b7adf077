import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import type { ColourName, Swatch } from '@/theme/colours';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
  /** A colour that is not a token, such as a subject's. */
  tint?: string;
}

/** Decorative: whatever holds an icon carries the label. */
export function Icon({ name, size = 24, colour = 'text', tint }: IconProps): ReactElement {
  const { colours } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={tint ?? colours[colour]} />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  swatch?: Swatch;
}

/** An icon in a tinted square. */
export function IconTile({ name, size = 40, swatch }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: (swatch ?? tones.accent).tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} tint={swatch?.text ?? tones.accent.solid} />
    </View>
  );
}
