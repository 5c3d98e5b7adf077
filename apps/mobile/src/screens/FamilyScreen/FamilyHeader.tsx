import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFamily, useMe } from '@/hooks/queries/family';
import { SPACE } from '@/theme/spacing';

export function FamilyHeader(): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const me = useMe();
  return (
    <Row gap="lg" style={{ paddingTop: SPACE.lg, paddingBottom: SPACE.xs }}>
      <Avatar name={me.displayName} size={68} />
      <Column gap="xs" fill>
        <Text role="heading" variant="title">
          {family.name}
        </Text>
        <Row wrap>
          <Text colour="quiet" style={{ flexShrink: 1 }}>
            {me.displayName}
          </Text>
          <Pill tone="accent" label={t(`accounts.family.roles.${me.role}`)} />
        </Row>
      </Column>
    </Row>
  );
}
