import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { eachDay, instantAt, shiftDay, timeOf, weekdayOf } from '../src/days';
import { mondayOf } from '../src/planner/agenda';
import { itemUnderWay, occurrencesBetween } from '../src/planner/occurrences';
import { describeRepeat, formatRepeat, parseRepeat } from '../src/planner/repeat';
import { calendarItemSchema } from '../src/records/planner';

const item = (day: string, time: string, rrule: string | null, more = {}) => ({
  startAt: instantAt(day, time),
  durationMin: 60,
  rrule,
  exceptions: [] as string[],
  ...more,
});
const daysOf = (series, from, to) => occurrencesBetween([series], from, to).map(({ day }) => day);
const anyDay = fc.integer({ min: 0, max: 2000 }).map((days) => shiftDay('2026-01-01', days));

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'repeats follow UK clocks and calendars with the process in %s',
  (TZ) => {
    const program = `
    import { instantAt } from '@homeed/shared/days';
    import { occurrencesBetween } from '@homeed/shared/planner/occurrences';
    const starts = (startAt, rrule, from, to, exceptions = []) =>
      occurrencesBetween([{ startAt, rrule, exceptions }], from, to).map(({ day, time }) => instantAt(day, time));
    console.log(JSON.stringify([
      starts('2027-03-22T10:00:00Z', 'FREQ=WEEKLY;BYDAY=MO', '2027-03-01', '2027-03-31'),
      starts('2027-01-04T00:30:00Z', 'FREQ=WEEKLY', '2027-07-01', '2027-07-20', ['2027-07-12']),
      starts('2027-01-30T23:30:00Z', 'FREQ=MONTHLY', '2027-02-01', '2027-03-31'),
      starts('2027-03-27T01:30:00Z', 'FREQ=DAILY', '2027-03-28', '2027-03-29'),
    ]));`;
    const printed = execFileSync(
      process.execPath,
      ['--import', 'tsx', '--input-type=module', '-e', program],
      { env: { ...process.env, TZ } },
    );
    expect(JSON.parse(String(printed))).toEqual([
      ['2027-03-22T10:00:00.000Z', '2027-03-29T09:00:00.000Z'],
      ['2027-07-04T23:30:00.000Z', '2027-07-18T23:30:00.000Z'],
      ['2027-02-28T23:30:00.000Z', '2027-03-30T22:30:00.000Z'],
      ['2027-03-28T01:30:00.000Z', '2027-03-29T00:30:00.000Z'],
    ]);
  },
);

test('a monthly repeat happens once in every month, on its date or the last day', () => {
  fc.assert(
    fc.property(anyDay, (first) => {
      const days = daysOf(item(first, '09:00', 'FREQ=MONTHLY'), '2032-01-01', '2032-12-31');
      expect(new Set(days.map((day) => day.slice(0, 7))).size).toBe(12);
      expect(days).toHaveLength(12);
      for (const day of days.filter((day) => day.slice(8) !== first.slice(8))) {
        expect(shiftDay(day, 1).slice(8)).toBe('01');
        expect(day.slice(8) < first.slice(8)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a weekly repeat gives its weekdays from its first day on, less any exception', () => {
  const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  fc.assert(
    fc.property(anyDay, weekdays, fc.nat(27), (first, weekdays, skip) => {
      const rrule = formatRepeat({ every: 'week', weekdays });
      const skipped = shiftDay(first, skip);
      const last = shiftDay(first, 27);
      expect(
        daysOf(item(first, '23:30', rrule, { exceptions: [skipped] }), shiftDay(first, -9), last),
      ).toEqual(
        eachDay(first, last).filter((day) => day !== skipped && weekdays.includes(weekdayOf(day))),
      );
    }),
    { seed: 2 },
  );
});

test('a single event happens once, and a day lists its items by time', () => {
  const items = [item('2027-06-01', '14:00', null), item('2027-06-01', '00:15', null)];
  expect(
    occurrencesBetween(items, '2027-05-30', '2027-06-09').map(({ day, time }) => `${day} ${time}`),
  ).toEqual(['2027-06-01 00:15', '2027-06-01 14:00']);
  expect(timeOf(items[1].startAt)).toBe('00:15');
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
});

test('the item under way is the latest begun, and may have begun the day before', () => {
  const camp = item('2027-06-01', '18:00', null, { durationMin: 1000 });
  const swim = item('2027-05-26', '09:00', 'FREQ=WEEKLY');
  expect(itemUnderWay([swim, camp], instantAt('2027-06-02', '08:59'))).toBe(camp);
  expect(itemUnderWay([swim, camp], instantAt('2027-06-02', '09:30'))).toBe(swim);
  expect(itemUnderWay([swim, camp], instantAt('2027-06-02', '12:00'))).toBeUndefined();
});

test('a rule that the planner cannot follow is refused, not half obeyed', () => {
  const accepts = (rrule: string) => calendarItemSchema.shape.rrule.safeParse(rrule).success;
  expect(['rrule:freq=weekly;byday=mo,th', 'FREQ=DAILY;INTERVAL=1'].filter(accepts)).toHaveLength(
    2,
  );
  expect(
    [
      '',
      'FREQ=YEARLY',
      'FREQ=DAILY;INTERVAL=2',
      'FREQ=WEEKLY;BYDAY=2MO',
      'FREQ=MONTHLY;BYMONTHDAY=32',
    ].filter(accepts),
  ).toEqual([]);
  expect(describeRepeat(parseRepeat('FREQ=WEEKLY;BYDAY=FR,MO,TH')!, '2027-01-04')).toBe(
    'Every Monday, Thursday and Friday',
  );
});
