import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';
import type { Swatch } from '@/theme/colours';
import { SPACE } from '@/theme/spacing';
import { Button } from './Button';
import { messageOf } from '@/api/errors';
import { IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export function LoadingView({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <Column style={styles.view}>
      <ActivityIndicator
        aria-label={message ?? t('common.loading')}
        size="large"
        color={colours.accentBright}
      />
      {message ? (
        <Text colour="quiet" centred>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown; icon?: IconName };
  swatch?: Swatch;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  swatch,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.view}>
      <IconTile name={icon} size={72} swatch={swatch} />
      <Column gap="xs" style={styles.words}>
        <Text role="heading" variant="heading" centred>
          {title}
        </Text>
        {message ? (
          <Text colour="quiet" centred>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <EmptyState
      icon="error-outline"
      swatch={tones.danger}
      title={t('common.error.title')}
      message={messageOf(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Explains a refused permission and leads to where it can be given. */
export function PermissionDenied({
  children,
  ...view
}: Omit<EmptyStateProps, 'action'>): ReactElement {
  const { t } = useTranslation();
  const inBrowser = Platform.OS === 'web';
  const action = {
    label: t('common.permission.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  return (
    <EmptyState {...view} action={inBrowser ? undefined : action}>
      {inBrowser && (
        <Text variant="caption" colour="quiet" centred>
          {t('common.permission.inBrowser')}
        </Text>
      )}
      {children}
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Shown for null or an empty list. */
  empty?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Shows a query's loading, error or empty state, or else its data. */
export function QueryView<Data>({ query, empty, children }: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={() => query.refetch()} /> : <LoadingView />;
  }
  if (data === null || (empty && Array.isArray(data) && data.length === 0)) return empty;
  return children(data);
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.xxl },
  words: { maxWidth: 320 },
  action: { paddingHorizontal: SPACE.xl },
});
