import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/theme/spacing';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  wrap,
  fill,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : SPACE[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...rest} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: StackProps): ReactElement {
  return <Column {...rest} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
