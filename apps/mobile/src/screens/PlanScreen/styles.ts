import { StyleSheet } from 'react-native';
import type { Theme } from '@/theme';

export const createStyles = ({ colours, space, radius }: Theme) =>
  StyleSheet.create({
    week: { flexGrow: 1 },
    dayRow: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: 60,
      paddingVertical: space.xs,
      borderTopWidth: 1,
      borderTopColor: colours.line,
    },
    date: {
      minWidth: 44,
      paddingVertical: space.xs,
      alignItems: 'center',
      borderRadius: radius.md,
    },
    today: { backgroundColor: colours.accentTint },
    chosen: { backgroundColor: colours.accent },
    entry: { flexShrink: 1 },
    // On the narrowest phones it spreads into the gutters, so that each day stays a full target.
    grid: { alignSelf: 'center', width: '100%', minWidth: 7 * 44, paddingLeft: 0, paddingRight: 0 },
    cell: {
      alignSelf: 'stretch',
      minWidth: 0,
      minHeight: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
    },
    dot: { width: 5, height: 5, borderRadius: radius.round },
  });
