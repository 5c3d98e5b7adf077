import { listThreads, type Thread } from '@homeed/shared/api/community';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { useCommunity } from '@/hooks/queries/community';
import { useTheme } from '@/theme';

function ThreadCard({ id, groupId, title, lastMessage }: Thread): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { colours, tones } = useTheme();
  return (
    <Card
      edge={groupId ? colours.accentBright : tones.success.solid}
      onPress={() => navigate('Chat', { id })}
    >
      <Row gap="md">
        <IconTile
          name={groupId ? 'groups' : 'person'}
          swatch={groupId ? undefined : tones.success}
        />
        <Column gap="none" fill>
          <Text variant="strong">{title ?? t('community.chats.formerMember')}</Text>
          <Text variant="caption" colour="quiet" numberOfLines={1}>
            {lastMessage
              ? t('community.chats.lastMessage', {
                  name: lastMessage.senderName,
                  body: lastMessage.body,
                })
              : t('community.chats.noMessages')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function ThreadList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useCommunity(listThreads)}>
      {({ threads }) =>
        threads.length === 0 ? (
          <EmptyState
            icon="forum"
            title={t('community.chats.none')}
            message={t('community.chats.noneHint')}
          />
        ) : (
          threads.map((thread) => <ThreadCard key={thread.id} {...thread} />)
        )
      }
    </QueryView>
  );
}
