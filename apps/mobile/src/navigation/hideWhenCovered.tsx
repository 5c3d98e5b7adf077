import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

const HIDDEN = { visibility: 'hidden' } as ViewStyle;

function Coverable({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <View style={[{ flex: 1 }, !focused && HIDDEN]}>{children}</View>;
}

/** In a browser, keeps the Tab key out of the screens behind the one in front. */
export function hideWhenCovered({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <Coverable>{children}</Coverable> : children;
}
