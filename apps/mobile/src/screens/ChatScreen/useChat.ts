import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { Conversation, type ConversationState } from '@/chat/conversation';
import { useSyncStatus } from '@/hooks/queries/sync';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useSession } from '@/session/useSession';

export function useConversation(
  threadId: string,
): ConversationState & { conversation: Conversation } {
  const { api, token } = useSession();
  const { online } = useSyncStatus();
  const conversation = useMemo(
    () => new Conversation(api, token, threadId),
    [api, token, threadId],
  );
  // A change of network leaves a dead socket that would take most of a minute to notice.
  useEffect(() => {
    conversation.open();
    return () => conversation.close();
  }, [conversation, online]);
  return { ...useStore(conversation.state), conversation };
}

export interface Draft {
  body: string;
  type: (body: string) => void;
  send: () => void;
  busy: boolean;
  error: unknown;
}

/** What was typed stays until the server has it. */
export function useDraft(conversation: Conversation): Draft {
  const { gate } = useSubscribeGate();
  const [draft, setDraft] = useState({ id: '', body: '' });
  useDiscardGuard(draft.body.trim() !== '');
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ id, body }: typeof draft) => conversation.send(id, body),
    onSuccess: (_, sent) =>
      setDraft((current) => (current.id === sent.id ? { id: '', body: '' } : current)),
  });
  return {
    body: draft.body,
    type: (body) => setDraft({ id: uuid(), body }),
    send: gate(() => mutate(draft)),
    busy: isPending,
    error,
  };
}
