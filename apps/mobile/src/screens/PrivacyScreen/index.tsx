import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

const SECTIONS = ['stored', 'seen', 'writeUps', 'places', 'crashes', 'leaving'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('family.privacy.title')}>
      {SECTIONS.map((section) => (
        <Column key={section} gap="xs">
          <Text role="heading" variant="heading">
            {t(`family.privacy.${section}.title`)}
          </Text>
          <Text colour="quiet">{t(`family.privacy.${section}.text`)}</Text>
        </Column>
      ))}
    </Screen>
  );
}
