import { getThread, type Message } from '@homeed/shared/api/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { List, Screen } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { showError } from '@/components/common/toast';
import { MemberSheet } from '@/components/community/MemberSheet';
import { useCommunity } from '@/hooks/queries/community';
import type { ScreenProps } from '@/navigation/types';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { useConversation } from './useChat';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const thread = useCommunity(getThread, { params: { id } }).data;
  const { conversation, messages, hasEarlier, live, error } = useConversation(id);
  const [tapped, setTapped] = useState<Message>();
  return (
    <Screen
      scroll={false}
      title={
        thread ? (thread.title ?? t('community.chats.formerMember')) : t('community.segments.chats')
      }
      subtitle={messages && !live ? t('community.chats.reconnecting') : undefined}
      footer={<Composer conversation={conversation} />}
    >
      <QueryView
        query={{ data: messages, error, refetch: () => conversation.open() }}
        empty={<EmptyState icon="waving-hand" title={t('community.chats.sayHello')} />}
      >
        {(shown) => (
          <List
            inverted
            data={[...shown].reverse()}
            keyExtractor={(message) => message.id}
            renderItem={({ item }) => <Bubble message={item} onPress={() => setTapped(item)} />}
            ListFooterComponent={
              hasEarlier ? (
                <Button
                  variant="plain"
                  label={t('community.chats.earlier')}
                  onPress={() => conversation.loadEarlier().catch(showError)}
                />
              ) : null
            }
          />
        )}
      </QueryView>
      {tapped && (
        <MemberSheet
          member={{ id: tapped.senderId, displayName: tapped.senderName }}
          messageId={tapped.id}
          canMessage={!!thread?.groupId}
          onBlock={(userId) => conversation.block(userId)}
          onClose={() => setTapped(undefined)}
        />
      )}
    </Screen>
  );
}
