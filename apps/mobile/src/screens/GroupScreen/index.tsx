import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { GroupFacts } from '@/components/community/GroupFacts';
import { MemberSheet } from '@/components/community/MemberSheet';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/session/useSession';
import { useGroup } from './useGroup';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId } = useSession();
  const { id } = route.params;
  const { query, join, leave, remove, blockOrganiser } = useGroup(id);
  const [showsOrganiser, setShowsOrganiser] = useState(false);
  const isMine = query.data?.creatorUserId === userId;
  const mainAction = query.data?.joined
    ? { label: t('community.groups.openChat'), onPress: () => navigate('Chat', { id }) }
    : { label: t('community.groups.join'), onPress: join };
  return (
    <Screen back="arrow" footer={query.data && <Button {...mainAction} />}>
      <QueryView query={query}>
        {(group) => (
          <>
            <Column gap="sm">
              <Text role="heading" variant="title">
                {group.title}
              </Text>
              <GroupFacts group={group} />
            </Column>
            {group.description ? <Text selectable>{group.description}</Text> : null}
            <RowGroup>
              <ListRow
                icon="person"
                title={group.creatorName}
                subtitle={t('community.groups.organiser')}
                onPress={isMine ? undefined : () => setShowsOrganiser(true)}
              />
            </RowGroup>
            {group.joined && !isMine && (
              <Button variant="neutral" label={t('community.groups.leave')} onPress={leave} />
            )}
            {isMine && (
              <Button variant="danger" label={t('common.delete')} onPress={() => remove(group)} />
            )}
            {showsOrganiser && (
              <MemberSheet
                canMessage
                member={{ id: group.creatorUserId, displayName: group.creatorName }}
                onBlock={blockOrganiser}
                onClose={() => setShowsOrganiser(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
