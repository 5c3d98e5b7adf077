import * as endpoints from '@homeed/shared/api/lessons';
import { route, type Route } from '../http/route';
import { requireNotLapsed } from '../services/lapse';
import { signInChild } from '../services/lessons/childLogin';
import { draftFor } from '../services/lessons/drafts';
import { assignedLessons, markStarted, recordAttempt } from '../services/lessons/play';

export const routes: Route[] = [
  route(endpoints.draftLesson, ({ ctx, caller, body }) => {
    requireNotLapsed(caller.family);
    return draftFor(ctx, caller.familyId, body);
  }),
  route(endpoints.childLogin, async ({ ctx, caller, body }) => ({
    token: await signInChild(ctx, caller, body.childId, body.pin),
  })),
  route(endpoints.listOwnLessons, async ({ ctx, caller }) => {
    requireNotLapsed(caller.family);
    return { lessons: await assignedLessons(ctx, caller) };
  }),
  route(endpoints.startLesson, ({ ctx, caller, params }) => {
    requireNotLapsed(caller.family);
    return markStarted(ctx, caller, params.id);
  }),
  route(endpoints.finishLesson, ({ ctx, caller, params, body }) => {
    requireNotLapsed(caller.family, body.startedAt);
    return recordAttempt(ctx, caller, params.id, body);
  }),
];
