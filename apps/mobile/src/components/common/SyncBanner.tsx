import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '@/hooks/queries/sync';
import { useSessionStore } from '@/session/sessionStore';
import { useSession } from '@/session/useSession';
import { useChildModeStatus } from '@/stores/childMode';
import { useStyles, type Theme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tells a signed-in parent that they are offline, or that changes could not be sent. */
export function SyncBanner(): ReactElement | null {
  const signedIn = useSessionStore((state) => state.status === 'signedIn');
  const childMode = useChildModeStatus();
  return signedIn && childMode === 'off' ? <Banner /> : null;
}

function Banner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { sync } = useSession();
  const { online, unsent, failed } = useSyncStatus();
  if (online && failed === 0) return null;
  return (
    <View role="status" style={styles.frame}>
      {online ? (
        <Touchable style={[styles.banner, styles.failed]} onPress={() => void sync.retry()}>
          <Icon name="sync-problem" size={18} colour="warning" />
          <Text variant="small" colour="warning" style={styles.words}>
            {t('common.sync.failed', { count: failed })}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.banner}>
          <Icon name="cloud-off" size={18} colour="quiet" />
          <Text variant="small" colour="quiet" style={styles.words}>
            {unsent > 0
              ? t('common.sync.offlineUnsent', { count: unsent })
              : t('common.sync.offline')}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colours, radius, space, column }: Theme) =>
  StyleSheet.create({
    frame: { ...column, paddingHorizontal: space.gutter, paddingBottom: space.xs },
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.md,
      backgroundColor: colours.sunken,
    },
    failed: { backgroundColor: colours.warningTint },
    words: { flex: 1 },
  });
