import { startChat } from '../sockets/chat';
import type { ServerHook } from './hook';

export const hooks: ServerHook[] = [startChat];
