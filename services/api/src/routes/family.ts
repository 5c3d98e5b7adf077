import * as endpoints from '@homeed/shared/api/family';
import { today } from '@homeed/shared/days';
import { limitByNetwork } from '../http/networkLimit';
import { route, type Route } from '../http/route';
import { isTryOutRequest } from '../http/tryOut';
import { Refusal } from '../refusal';
import { keepCrashReport } from '../services/family/crashReports';
import { closeFamily, dismissPartner } from '../services/family/deletion';
import { writeExport } from '../services/family/exportArchive';
import {
  invitePartner,
  joinByInvite,
  pendingInvite,
  withdrawInvites,
} from '../services/family/invites';
import { setSubscription } from '../services/family/subscription';
import { requireNotLapsed } from '../services/lapse';
import { toRecord } from '../services/records/rows';

const INVITE_GUESSES = { name: 'invite-guess', tries: 20, seconds: 900 };

export const routes: Route[] = [
  route(endpoints.createInvite, ({ ctx, caller, body }) => {
    requireNotLapsed(caller.family);
    return invitePartner(ctx, caller.familyId, body.email);
  }),
  route(endpoints.getPendingInvite, async ({ ctx, caller }) => ({
    invite: await pendingInvite(ctx.db, caller.familyId),
  })),
  route(endpoints.cancelInvite, ({ ctx, caller }) => withdrawInvites(ctx.db, caller.familyId)),
  route(endpoints.acceptInvite, async ({ ctx, body, req }) => {
    await limitByNetwork(ctx, req, INVITE_GUESSES);
    return joinByInvite(ctx, body);
  }),
  route(endpoints.removePartner, ({ ctx, caller }) => dismissPartner(ctx, caller.familyId)),

  route(endpoints.getBilling, async ({ ctx, caller, req }) => ({
    family: toRecord(
      'families',
      await ctx.db.family.findUniqueOrThrow({ where: { id: caller.familyId } }),
    ),
    acceptsTestPurchases: isTryOutRequest(ctx.config, req),
  })),
  route(endpoints.makeTestPurchase, ({ ctx, caller, req }) => {
    if (!isTryOutRequest(ctx.config, req)) {
      throw new Refusal(
        403,
        'test_purchase_refused',
        'This server does not take test purchases. Ask whoever runs it about subscribing.',
      );
    }
    return setSubscription(ctx, caller.familyId, 'active');
  }),

  route(endpoints.exportFamily, ({ ctx, caller, res }) =>
    writeExport(ctx, caller, res.attachment(`home-education-record-${today()}.zip`)),
  ),
  route(endpoints.deleteFamily, ({ ctx, caller, body }) =>
    closeFamily(ctx, caller.familyId, body.familyName),
  ),
  route(endpoints.sendCrashReport, ({ ctx, body }) => keepCrashReport(ctx, body)),
];
