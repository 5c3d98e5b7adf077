import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { IconButton } from './Button';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** A tab's heading: big, on the left, with no way back. */
  large?: boolean;
  /** An arrow unless stated. */
  back?: 'arrow' | 'close' | 'none';
  onBack?: () => unknown;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  large,
  back = 'arrow',
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = use(NavigationContext);
  const goBack = onBack ?? (navigation?.canGoBack() ? () => navigation.goBack() : undefined);
  return (
    <View style={[styles.bar, large && styles.largeBar]}>
      {!large && (
        <View style={styles.side}>
          {goBack && back !== 'none' && (
            <IconButton
              icon={back === 'close' ? 'close' : 'arrow-back'}
              label={t(back === 'close' ? 'common.close' : 'common.back')}
              onPress={goBack}
            />
          )}
        </View>
      )}
      <View style={large ? styles.largeTitles : styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={large ? 'title' : 'strong'}
            centred={!large}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant={large ? 'caption' : 'small'} colour="quiet" centred={!large}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.actions, !large && styles.side]}>{actions}</View>
    </View>
  );
}

const createStyles = ({ space, size, column }: Theme) =>
  StyleSheet.create({
    bar: {
      ...column,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      paddingHorizontal: space.md,
    },
    largeBar: {
      minHeight: 68,
      paddingLeft: space.gutter,
      paddingRight: space.lg,
      paddingTop: space.lg,
      paddingBottom: space.sm,
    },
    side: { flexDirection: 'row', flexGrow: 1, flexShrink: 0, minWidth: size.target },
    titles: { flexShrink: 1, paddingHorizontal: space.xs },
    largeTitles: { flex: 1, gap: 2 },
    actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  });
