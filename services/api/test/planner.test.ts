import { randomUUID } from 'node:crypto';
import { listHolidays } from '@homeed/shared/api/planner';
import { bankHolidays } from '../src/services/planner/holidays';
import { startTestServer } from './support/server';

let server: Awaited<ReturnType<typeof startTestServer>>;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const daysIn = async (nation, year) =>
  (await bankHolidays(nation, year)).map(({ day }) => day.slice(5));

test('each nation has its own bank holidays, moved off weekends', async () => {
  expect(await daysIn('england', 2027)).toEqual([
    '01-01',
    '03-26',
    '03-29',
    '05-03',
    '05-31',
    '08-30',
    '12-27',
    '12-28',
  ]);
  expect(await daysIn('scotland', 2026)).toEqual(
    expect.arrayContaining(['01-02', '06-15', '11-30']),
  );
  expect(await daysIn('northern_ireland', 2026)).toEqual(
    expect.arrayContaining(['03-17', '07-13']),
  );
});

test('a phone is given seven years of holidays', async () => {
  const { api } = await server.createFamily();
  const { holidays } = await api.call(listHolidays, { query: { nation: 'wales' } });
  expect(new Set(holidays.map(({ day }) => day.slice(0, 4))).size).toBe(7);
});

test('an activity with a repeat that cannot be followed is refused by name', async () => {
  const { api } = await server.createFamily();
  const reply = await api.request('PUT', `/calendar-items/${randomUUID()}`, {
    title: 'Swimming',
    startAt: '2027-01-04T10:00:00Z',
    durationMin: 45,
    rrule: 'FREQ=HOURLY',
  });
  expect(reply.status).toBe(422);
  expect(reply.body.error.message).toContain('A repeat can be');
});
