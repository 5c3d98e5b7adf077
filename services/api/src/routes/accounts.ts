import * as api from '@homeed/shared/api/accounts';
import { limitByNetwork } from '../http/networkLimit';
import { route, type Route } from '../http/route';
import { confirmationMailJob, confirmByCode } from '../services/accounts/confirmation';
import { startFamily } from '../services/accounts/families';
import { ACCOUNT_LIMITS } from '../services/accounts/limits';
import { hashPassword } from '../services/accounts/passwords';
import { endSession } from '../services/accounts/sessions';
import { replacePassword, requirePassword, signInByPassword } from '../services/accounts/signIn';
import { sendSignInLink, signInByLink } from '../services/accounts/signInLinks';

export const routes: Route[] = [
  route(api.health, async ({ ctx }) => {
    await ctx.db.$queryRaw`SELECT 1`;
    return { status: 'ok' as const };
  }),

  route(api.createFamily, async ({ ctx, req, body }) => {
    await limitByNetwork(ctx, req, ACCOUNT_LIMITS.networkFamily);
    return startFamily(ctx, body);
  }),

  route(api.signIn, async ({ ctx, req, body }) => {
    await limitByNetwork(ctx, req, ACCOUNT_LIMITS.networkSignIn);
    return signInByPassword(ctx, body.email, body.password);
  }),

  route(api.requestSignInLink, async ({ ctx, req, body }) => {
    await limitByNetwork(ctx, req, ACCOUNT_LIMITS.networkSignIn);
    await sendSignInLink(ctx, body.email);
  }),

  route(api.redeemSignInLink, async ({ ctx, req, body }) => {
    await limitByNetwork(ctx, req, ACCOUNT_LIMITS.networkSignIn);
    return signInByLink(ctx, body.token, body.newPassword);
  }),

  route(api.confirmEmail, ({ ctx, caller, body }) => confirmByCode(ctx, caller, body.code)),

  route(api.resendConfirmation, async ({ ctx, caller: { userId } }) => {
    await ctx.limits.spend(ACCOUNT_LIMITS.codeMail, userId);
    await ctx.jobs.add(confirmationMailJob, { userId });
  }),

  route(api.checkPassword, ({ ctx, caller, body }) =>
    requirePassword(ctx, caller.userId, body.password),
  ),

  route(api.changePassword, async ({ ctx, caller: { userId, sessionId }, body }) => {
    await requirePassword(ctx, userId, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    await ctx.db.$transaction((tx) => replacePassword(tx, userId, passwordHash, sessionId));
  }),

  route(api.signOut, ({ ctx, caller }) => endSession(ctx.db, caller)),
];
