import type { Server } from 'node:http';
import type { Context } from '../context';

export type StopHook = () => unknown;

/** Runs as the server starts, before it listens. What it returns runs first at shutdown. */
export type ServerHook = (ctx: Context, http: Server) => Promise<StopHook | void> | StopHook | void;
