import { isIPv6 } from 'node:net';
import type { Request } from 'express';
import type { Context } from '../context';
import type { Limit } from '../services/rateLimits';
import { isLocalRequest } from './tryOut';

/** One home is given a whole IPv6 /64, so its addresses count as one. */
export function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/** Counts a try against the caller's network address. The server's own machine is not limited. */
export async function limitByNetwork(ctx: Context, req: Request, limit: Limit): Promise<void> {
  if (!isLocalRequest(req)) await ctx.limits.spend(limit, networkOf(req.ip ?? ''));
}
