import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/theme';
import type { ColourName } from '@/theme/colours';
import type { TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  style,
  ...rest
}: TextProps): ReactElement {
  const { type, colours } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[type[variant], { color: colours[colour] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
