import * as endpoints from '@homeed/shared/api/community';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import type { ParentCaller } from '../services/accounts/sessions';
import {
  groupFor,
  groupsNear,
  join,
  leave,
  postGroup,
  removeGroup,
} from '../services/community/groups';
import { admit, block, blockedMembers, complain } from '../services/community/members';
import { messagesIn } from '../services/community/messages';
import { directThread, threadFor, threadsOf } from '../services/community/threads';
import { requireNotLapsed } from '../services/lapse';

const reader = ({ db }: Context, caller: ParentCaller): Promise<string> => admit(db, caller.userId);

function poster(ctx: Context, caller: ParentCaller): Promise<string> {
  requireNotLapsed(caller.family);
  return reader(ctx, caller);
}

export const routes: Route[] = [
  route(endpoints.searchGroups, async ({ ctx, caller, query }) => ({
    groups: await groupsNear(ctx.db, await reader(ctx, caller), query),
  })),
  route(endpoints.createGroup, async ({ ctx, caller, params, body }) =>
    postGroup(ctx, await poster(ctx, caller), params.id, body),
  ),
  route(endpoints.getGroup, async ({ ctx, caller, params }) =>
    groupFor(ctx.db, await reader(ctx, caller), params.id),
  ),
  route(endpoints.deleteGroup, ({ ctx, caller, params }) =>
    removeGroup(ctx.db, caller.userId, params.id),
  ),
  route(endpoints.joinGroup, async ({ ctx, caller, params }) =>
    join(ctx.db, await poster(ctx, caller), params.id),
  ),
  route(endpoints.leaveGroup, ({ ctx, caller, params }) => leave(ctx.db, caller.userId, params.id)),

  route(endpoints.listThreads, async ({ ctx, caller }) => ({
    threads: await threadsOf(ctx.db, await reader(ctx, caller)),
  })),
  route(endpoints.getThread, async ({ ctx, caller, params }) =>
    threadFor(ctx.db, await reader(ctx, caller), params.id),
  ),
  route(endpoints.openDirectThread, async ({ ctx, caller, body }) =>
    directThread(ctx.db, await poster(ctx, caller), body.userId),
  ),
  route(endpoints.listMessages, async ({ ctx, caller, params, query }) =>
    messagesIn(ctx.db, await reader(ctx, caller), params.id, query),
  ),

  route(endpoints.listBlocks, async ({ ctx, caller }) => ({
    members: await blockedMembers(ctx.db, caller.userId),
  })),
  route(endpoints.blockMember, async ({ ctx, caller, params }) =>
    block(ctx.db, await reader(ctx, caller), params.id),
  ),
  route(endpoints.unblockMember, async ({ ctx, caller, params }) => {
    await ctx.db.block.deleteMany({ where: { blockerId: caller.userId, blockedId: params.id } });
  }),
  route(endpoints.reportMember, async ({ ctx, caller, body }) =>
    complain(ctx, await reader(ctx, caller), body),
  ),
];
