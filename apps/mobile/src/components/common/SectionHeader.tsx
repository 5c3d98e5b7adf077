import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE } from '@/theme/spacing';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  onAction?: () => unknown;
  /** "See all" unless given. */
  actionLabel?: string;
}

export function SectionHeader({ title, onAction, actionLabel }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Touchable
          aria-label={actionLabel ?? t('common.seeAllOf', { title })}
          onPress={() => void onAction()}
          style={styles.action}
        >
          <Text variant="caption" colour="quiet">
            {actionLabel ?? t('common.seeAll')}
          </Text>
          <Icon name="chevron-right" size={18} colour="quiet" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.target, marginBottom: -8 },
  title: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
});
