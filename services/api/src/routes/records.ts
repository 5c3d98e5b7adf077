import {
  CHANGE_HEADERS,
  changeStampSchema,
  pullChanges,
  recordEndpoints,
  restoreRecord,
  type ChangeStamp,
} from '@homeed/shared/api/records';
import type { Moment } from '@homeed/shared/records/moment';
import { KINDS, specOf, type Kind } from '@homeed/shared/sync/kinds';
import type { Request } from 'express';
import { parseInput } from '../http/input';
import { route, type Route } from '../http/route';
import { notFound } from '../refusal';
import { changesSince } from '../services/records/changesSince';
import { deleteRecord, saveRecord } from '../services/records/parentChanges';
import { restoreFromPhone } from '../services/records/restore';
import { findRecord } from '../services/records/rows';

function stampOf(req: Request): ChangeStamp {
  const headers = Object.entries(CHANGE_HEADERS).map(([name, header]) => [name, req.get(header)]);
  return parseInput(changeStampSchema, Object.fromEntries(headers), 400);
}

function routesFor(kind: Kind): Route[] {
  const { allows, noun } = specOf(kind);
  // Every kind's routes have one shape, so a moment's types stand for them all.
  const { get, put, remove } = recordEndpoints[kind as 'moments'];
  const getRoute = route(get, async ({ ctx, caller, params }) => {
    const record = await findRecord(ctx.db, caller.familyId, kind, params.id);
    if (!record) throw notFound(noun);
    return record as Moment;
  });
  const putRoute = route(put, async ({ ctx, caller, params, body: { seen, ...fields }, req }) => {
    const target = { kind, id: params.id, stamp: stampOf(req) };
    return (await saveRecord(ctx, caller, target, { fields, seen })) as Moment;
  });
  const deleteRoute = route(remove, ({ ctx, caller, params, req }) =>
    deleteRecord(ctx, caller, { kind, id: params.id, stamp: stampOf(req) }),
  );
  return [
    getRoute,
    ...(allows.includes('update') ? [putRoute] : []),
    ...(allows.includes('delete') ? [deleteRoute] : []),
  ];
}

export const routes: Route[] = [
  route(pullChanges, ({ ctx, caller, query }) =>
    changesSince(ctx.db, caller.familyId, query.since),
  ),
  route(restoreRecord, ({ ctx, caller, body: { kind, record }, req }) =>
    restoreFromPhone(ctx, caller, { kind, id: record.id, stamp: stampOf(req) }, record),
  ),
  ...KINDS.flatMap(routesFor),
];
