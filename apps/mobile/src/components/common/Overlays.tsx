import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useStyles, type Theme } from '@/theme';
import { Button } from './Button';
import { useOpenQuestion } from './dialogs';
import { Column } from './Stack';
import { Text } from './Text';
import { hideToast, showError, useToast } from './toast';
import { Touchable } from './Touchable';

const TOAST_MS = 4000;
const UNDO_TOAST_MS = 8000;
/** Clears the tab bar and a button at the foot. */
const TOAST_LIFT = 84;

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws the open dialog and toast. The app has one, and so has each sheet: iOS can only present
 * from the topmost modal, so the latest to mount is the one that draws.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const onTop = useLayers(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!onTop) return null;
  return (
    <>
      <ToastBar />
      <Dialog />
    </>
  );
}

function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { question } = useOpenQuestion();
  if (!question) return null;
  const cancel = (): void => question.answer(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={cancel}
    >
      <View style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={cancel} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.dialogContent}>
          <Column gap="sm">
            <Text role="heading" variant="heading" centred>
              {question.title}
            </Text>
            {question.message ? (
              <Text colour="quiet" centred>
                {question.message}
              </Text>
            ) : null}
          </Column>
          <Column gap="sm">
            {question.options.map(({ value, label, variant = 'secondary' }) => (
              <Button
                key={value}
                label={label}
                variant={variant}
                onPress={() => question.answer(value)}
              />
            ))}
            <Button
              label={question.cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={cancel}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

function ToastBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const { toast } = useToast();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.onUndo ? UNDO_TOAST_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const undo = async (): Promise<void> => {
    hideToast();
    await toast.onUndo?.();
  };
  return (
    <View style={[styles.toastLayer, { bottom: bottom + TOAST_LIFT }]}>
      <View role="status" style={styles.toast}>
        <View style={styles.toastText}>
          <Text variant="caption" colour="onInverse">
            {toast.message}
          </Text>
        </View>
        {toast.onUndo && (
          <Touchable onPress={() => void undo().catch(showError)} style={styles.undo}>
            <Text variant="label" colour="inverseAccent">
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.gutter,
      backgroundColor: colours.scrim,
    },
    dialog: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 360,
      borderRadius: radius.xl,
      backgroundColor: colours.card,
    },
    dialogContent: { padding: space.xl, gap: space.xl },
    toastLayer: {
      position: 'absolute',
      left: space.gutter,
      right: space.gutter,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.lg,
      maxWidth: '100%',
      paddingHorizontal: space.lg,
      borderRadius: radius.md,
      backgroundColor: colours.inverse,
      pointerEvents: 'box-none',
    },
    toastText: { flexShrink: 1, paddingVertical: space.md, pointerEvents: 'none' },
    undo: { alignItems: 'center', justifyContent: 'center' },
  });
