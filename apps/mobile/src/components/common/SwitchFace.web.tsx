import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';

/** Drawn, since a browser's switch is an input, which may not sit inside the row that takes the tap. */
export function SwitchFace({ value }: { value: boolean }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const createStyles = ({ colours, radius }: Theme) =>
  StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colours.outline },
    on: { alignItems: 'flex-end', backgroundColor: colours.accentBright },
    thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colours.page },
  });
