import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';

export function Stars({ count, size }: { count: number; size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none" accessible role="img" aria-label={t('lessons.stars', { count })}>
      {[1, 2, 3].map((place) => (
        <Icon
          key={place}
          name={place <= count ? 'star' : 'star-border'}
          size={size}
          colour={place <= count ? 'star' : 'outline'}
        />
      ))}
    </Row>
  );
}
