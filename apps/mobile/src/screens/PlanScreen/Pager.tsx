import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

interface PagerProps {
  unit: 'Week' | 'Month';
  title: string;
  onStep: (direction: 1 | -1) => void;
  children?: ReactNode;
}

export function Pager({ unit, title, onStep, children }: PagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <Text role="heading" variant="strong" aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Text>
      {children}
      <IconButton
        icon="chevron-left"
        label={t(`planner.previous${unit}`)}
        onPress={() => onStep(-1)}
      />
      <IconButton icon="chevron-right" label={t(`planner.next${unit}`)} onPress={() => onStep(1)} />
    </Row>
  );
}
