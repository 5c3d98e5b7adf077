import { momentEndpoints } from '@homeed/shared/api/moments';
import { route, type Route } from '../http/route';
import { requestWriteUp } from '../services/writeUps/request';

export const routes: Route[] = [
  route(momentEndpoints.writeUp, ({ ctx, caller, params }) =>
    requestWriteUp(ctx, caller.familyId, params.id),
  ),
];
