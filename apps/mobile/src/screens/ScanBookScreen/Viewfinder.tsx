import type { Frame } from '@homeed/shared/books/scanning';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { EmptyState, PermissionDenied } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { askForCamera, BarcodeCamera, isCameraAllowed } from '@/device/BarcodeCamera';
import { RADIUS, SPACE } from '@/theme/spacing';

// Drawn over a camera's picture, so the same in light and dark.
const INK = '#FFFFFF';
const SHADE = '#14121C';

export function Viewfinder({ onFrame }: { onFrame: (frame: Frame) => void }): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [camera, setCamera] = useState<'asking' | 'on' | 'denied' | 'failed'>('asking');
  const [torch, setTorch] = useState(false);

  useEffect(() => {
    if (camera === 'asking') {
      askForCamera().then(
        (granted) => setCamera(granted ? 'on' : 'denied'),
        () => setCamera('failed'),
      );
    }
  }, [camera]);

  useEffect(() => {
    if (camera !== 'denied') return;
    // The parent may be back from allowing it in Settings.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        void isCameraAllowed().then((allowed) => allowed && setCamera('asking'));
    });
    return () => listener.remove();
  }, [camera]);

  if (camera === 'denied') {
    return (
      <PermissionDenied
        icon="no-photography"
        title={t('books.scanner.deniedTitle')}
        message={t('books.scanner.deniedMessage')}
      />
    );
  }
  if (camera === 'failed') {
    return (
      <EmptyState
        icon="no-photography"
        title={t('books.scanner.failedTitle')}
        message={t('books.scanner.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setCamera('asking') }}
      />
    );
  }
  return (
    <View style={styles.finder}>
      {camera === 'on' && focused && (
        <BarcodeCamera torch={torch} onFrame={onFrame} onFailure={() => setCamera('failed')} />
      )}
      <View style={styles.guide} />
      <Text variant="label" centred style={styles.aim}>
        {t('books.scanner.aim')}
      </Text>
      <Touchable
        aria-label={t(torch ? 'books.scanner.torchOff' : 'books.scanner.torchOn')}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, { backgroundColor: torch ? INK : SHADE }]}
      >
        <Icon
          name={torch ? 'flashlight-on' : 'flashlight-off'}
          size={22}
          tint={torch ? SHADE : INK}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: SHADE,
  },
  guide: {
    width: 250,
    height: 136,
    borderWidth: 3,
    borderColor: INK,
    borderRadius: RADIUS.lg,
    boxShadow: '0 0 0 600px rgba(10, 10, 10, 0.45)',
  },
  aim: {
    position: 'absolute',
    bottom: SPACE.md,
    overflow: 'hidden',
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.lg,
    color: INK,
    backgroundColor: SHADE,
  },
  torch: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
