import type { ReactElement } from 'react';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/theme/spacing';

export function Intro({ headline, message }: { headline: string; message: string }): ReactElement {
  return (
    <Column gap="sm" style={{ marginBottom: SPACE.sm }}>
      <Text role="heading" variant="display">
        {headline}
      </Text>
      <Text colour="quiet">{message}</Text>
    </Column>
  );
}
