import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useStyles, type Theme } from '@/theme';
import { IconButton } from './Button';
import { Overlays } from './Overlays';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Asks before closing, since something typed would be lost. */
  dirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  dirty,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const close = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + 24 }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + 8 }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} colour="quiet" onPress={close} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const createStyles = ({ colours, radius, space, column }: Theme) =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
    sheet: {
      ...column,
      flexShrink: 1,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: colours.card,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: space.md,
      paddingBottom: space.xs,
      paddingLeft: space.gutter,
    },
    title: { flex: 1 },
    body: { flexGrow: 0 },
    content: {
      gap: space.lg,
      paddingHorizontal: space.gutter,
      paddingTop: space.sm,
      paddingBottom: space.lg,
    },
    footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  });
