import { StyleSheet } from 'react-native';
import type { Theme } from '@/theme';

export const createStyles = ({ colours, radius, space, type }: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '85%',
      gap: 2,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.lg,
    },
    mine: {
      alignSelf: 'flex-end',
      backgroundColor: colours.accent,
      borderBottomRightRadius: space.xs,
    },
    theirs: {
      alignSelf: 'flex-start',
      backgroundColor: colours.sunken,
      borderBottomLeftRadius: space.xs,
    },
    input: {
      ...type.body,
      flex: 1,
      minHeight: 44,
      maxHeight: 120,
      paddingHorizontal: space.lg,
      paddingVertical: 9,
      borderRadius: radius.xl,
      borderWidth: 1,
      borderColor: colours.outline,
      color: colours.text,
      backgroundColor: colours.card,
    },
  });
