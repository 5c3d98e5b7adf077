import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label} wrap>
      <Text variant="label" style={{ flexGrow: 1 }}>
        {label}
      </Text>
      <Row>
        <IconButton
          icon="remove"
          variant="neutral"
          label={t('common.less', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="strong" centred aria-live="polite" style={{ minWidth: 72 }}>
          {format(value)}
        </Text>
        <IconButton
          icon="add"
          variant="neutral"
          label={t('common.more', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}
