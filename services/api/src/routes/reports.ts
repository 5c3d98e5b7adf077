import { createReport } from '@homeed/shared/api/reports';
import { route, type Route } from '../http/route';
import { requireNotLapsed } from '../services/lapse';
import { makeReport } from '../services/reports/makeReport';

export const routes: Route[] = [
  route(createReport, ({ ctx, caller, body }) => {
    requireNotLapsed(caller.family);
    return makeReport(ctx, caller, body);
  }),
];
