import { ageOn, today } from '@homeed/shared/days';
import { MAX_CHILDREN } from '@homeed/shared/records/family';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { useChildren } from '@/hooks/queries/family';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';

export function ChildRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useChildren();
  const { gate } = useSubscribeGate();
  const full = children.length >= MAX_CHILDREN;
  return (
    <RowGroup title={t('accounts.family.children')}>
      {children.map((child) => (
        <ListRow
          key={child.id}
          leading={<Avatar {...child} />}
          title={child.name}
          subtitle={t('accounts.child.summary', {
            age: ageOn(child.dateOfBirth, today()),
            level: t(`common.levels.${child.readingLevel}`),
          })}
          onPress={() => navigation.navigate('Child', { id: child.id })}
        />
      ))}
      <ListRow
        icon="add"
        title={t('accounts.child.add')}
        subtitle={full ? t('accounts.child.full', { most: MAX_CHILDREN }) : undefined}
        onPress={full ? undefined : gate(() => navigation.navigate('Child'))}
      />
    </RowGroup>
  );
}
