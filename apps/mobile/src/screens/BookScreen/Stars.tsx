import { MAX_STARS } from '@homeed/shared/records/book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';

interface StarsProps {
  label: string;
  value: number | null;
  onChange: (stars: number | null) => void;
}

/** Tapping the chosen star again clears the rating. */
export function Stars({ label, value, onChange }: StarsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="none">
      {Array.from({ length: MAX_STARS }, (_, index) => index + 1).map((count) => {
        const lit = count <= (value ?? 0);
        return (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('books.page.star', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count === value ? null : count)}
            style={{ alignItems: 'center', justifyContent: 'center' }}
          >
            <Icon name={lit ? 'star' : 'star-border'} size={30} colour={lit ? 'star' : 'outline'} />
          </Touchable>
        );
      })}
    </Row>
  );
}
