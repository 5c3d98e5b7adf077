import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACE } from '@/theme/spacing';

/** A sideways row that runs out through the page's gutters. */
export function Shelf({
  gap = 'md',
  ...rest
}: ScrollViewProps & { gap?: keyof typeof SPACE }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.shelf}
      contentContainerStyle={{ gap: SPACE[gap], paddingHorizontal: SPACE.gutter }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
});
