import type { ServerHook } from './hook';

export const hooks: ServerHook[] = [];
