import {
  listMessages,
  type ChatEvent,
  type ChatReply,
  type Message,
} from '@homeed/shared/api/community';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand';
import type { ApiClient } from '@/api/client';
import { t } from '@/locales';

const REPLY_MS = 10_000;
const RETRY_MS = 5000;

export interface ConversationState {
  /** Oldest first; undefined until some have been fetched. */
  messages: Message[] | undefined;
  hasEarlier: boolean;
  live: boolean;
  error: unknown;
}

/** One thread's messages, each once and in order, however often the connection drops. */
export class Conversation {
  readonly state = createStore<ConversationState>(() => ({
    messages: undefined,
    hasEarlier: false,
    live: false,
    error: null,
  }));
  private readonly socket: Socket;
  /** Only a fetch moves this on: a live message says nothing of those before it. */
  private fetchedTo: number | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private isOpen = false;

  constructor(
    private readonly api: ApiClient,
    token: string,
    private readonly threadId: string,
  ) {
    // socket.io reconnects by itself, with a growing, jittered wait.
    this.socket = io(api.baseUrl, {
      transports: ['websocket'],
      auth: { token },
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: 20_000,
    })
      .on('connect', () => void this.catchUp())
      .on('disconnect', () => this.state.setState({ live: false }))
      .on('connect_error', () => {
        const reconnects = this.socket.active;
        this.state.setState({ error: new Error(t('community.chats.reconnecting')) });
        if (!reconnects) this.tryAgainSoon();
      })
      .on('message:new', (message: Message) => this.merge([message]));
  }

  open(): void {
    this.isOpen = true;
    if (this.socket.connected) void this.catchUp();
    else this.socket.connect();
  }

  close(): void {
    this.isOpen = false;
    clearTimeout(this.retry);
    this.socket.close();
  }

  /** Sending the same id again cannot post it twice. */
  async send(id: string, body: string): Promise<void> {
    const { message } = await this.ask('message:send', { id, threadId: this.threadId, body });
    if (message) this.merge([message]);
  }

  async block(userId: string): Promise<void> {
    await this.ask('user:block', { userId });
    this.state.setState(({ messages }) => ({
      messages: messages?.filter(({ senderId }) => senderId !== userId),
    }));
  }

  async loadEarlier(): Promise<void> {
    const { messages, hasMore } = await this.fetch({
      before: this.state.getState().messages?.[0]?.seq,
    });
    this.merge(messages);
    this.state.setState({ hasEarlier: hasMore });
  }

  /** Joins first, so that nothing can fall between the fetch and the live messages. */
  private async catchUp(): Promise<void> {
    try {
      await this.ask('thread:join', { threadId: this.threadId });
      for (let more = true; more;) {
        const after = this.fetchedTo;
        const { messages, hasMore } = await this.fetch({ after });
        this.merge(messages);
        this.fetchedTo = messages.at(-1)?.seq ?? after ?? 0;
        if (after === undefined) this.state.setState({ hasEarlier: hasMore });
        more = hasMore && after !== undefined;
      }
      this.state.setState({ live: this.socket.connected, error: null });
    } catch (error) {
      this.state.setState({ error });
      this.tryAgainSoon();
    }
  }

  private tryAgainSoon(): void {
    clearTimeout(this.retry);
    if (this.isOpen) this.retry = setTimeout(() => this.open(), RETRY_MS);
  }

  private fetch(query: {
    after?: number;
    before?: number;
  }): Promise<{ messages: Message[]; hasMore: boolean }> {
    return this.api.call(listMessages, { params: { id: this.threadId }, query });
  }

  private async ask(event: ChatEvent, input: object): Promise<ChatReply> {
    const reply: ChatReply | null = this.socket.connected
      ? await this.socket
          .timeout(REPLY_MS)
          .emitWithAck(event, input)
          .catch(() => null)
      : null;
    if (!reply || reply.error)
      throw new Error(reply?.error?.message ?? t('community.chats.unsent'));
    return reply;
  }

  private merge(arrived: Message[]): void {
    this.state.setState(({ messages = [] }) => {
      const byId = new Map([...messages, ...arrived].map((message) => [message.id, message]));
      return { messages: [...byId.values()].sort((one, other) => one.seq - other.seq) };
    });
  }
}
