import fc from 'fast-check';
import { reportRequestSchema } from '@homeed/shared/api/reports';
import { shiftDay } from '@homeed/shared/days';
import { reportFileName } from '@homeed/shared/report/fileName';
import { monthsOf, periodLabel, periodProblem, periodYears } from '@homeed/shared/report/period';
import { periodPresets } from '@homeed/shared/report/presets';
import { CHILD } from './fixtures';

const period = (periodStart: string, periodEnd: string) => ({ periodStart, periodEnd });
const anyDay = fc.integer({ min: 0, max: 3000 }).map((days) => shiftDay('2023-01-01', days));

test('the label has no years, which stand apart', () => {
  expect(periodLabel(period('2027-01-01', '2027-03-31'))).toBe('1 Jan to 31 Mar');
  expect(periodLabel(period('2026-09-01', '2027-08-31'))).toBe('1 Sep to 31 Aug');
  expect(periodYears(period('2027-01-01', '2027-03-31'))).toBe('2027');
  expect(periodYears(period('2026-09-01', '2027-08-31'))).toBe('2026 to 2027');
});

test.each([
  ['2027-01-01', '2027-01-01', null],
  ['2028-01-01', '2028-12-31', null],
  ['2027-01-01', '2028-01-01', null],
  ['2028-01-01', '2029-01-01', 'A report can cover at most 366 days, and this period has 367.'],
  ['2027-03-31', '2027-03-30', 'The end date must be on or after the start date.'],
])('%s to %s', (start, end, problem) => {
  expect(periodProblem(period(start, end))).toBe(problem);
  const parsed = reportRequestSchema.safeParse({ childId: CHILD, ...period(start, end) });
  expect(parsed.error?.issues[0]?.message ?? null).toBe(problem);
});

test('a day that does not exist gets that message alone', () => {
  const parsed = reportRequestSchema.safeParse({
    childId: CHILD,
    ...period('2027-02-30', '2027-01-01'),
  });
  expect(parsed.error?.issues.map((issue) => issue.message)).toEqual(['Enter a real date.']);
});

test('months run across a new year', () => {
  expect(monthsOf(period('2026-11-30', '2027-01-01'))).toEqual([
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
  ]);
});

test('presets in February', () => {
  expect(periodPresets('2027-02-10', '2026-10-15')).toEqual([
    { name: 'this_term', ...period('2027-01-01', '2027-02-10') },
    { name: 'last_term', ...period('2026-09-01', '2026-12-31') },
    { name: 'school_year', ...period('2026-09-01', '2027-02-10') },
    { name: 'last_12_months', ...period('2026-02-11', '2027-02-10') },
    { name: 'since_last_report', ...period('2026-10-16', '2027-02-10') },
  ]);
});

test('every preset on every day is a valid period that has ended or ends today', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (today, reportedUntil) => {
      const presets = periodPresets(today, reportedUntil);
      for (const preset of presets) {
        expect(periodProblem(preset)).toBeNull();
        expect(preset.periodEnd <= today).toBe(true);
      }
      expect(shiftDay(presets[1]!.periodEnd, 1)).toBe(presets[0]!.periodStart);
    }),
    { seed: 4, numRuns: 500, examples: [['2028-02-29', '2020-01-01']] },
  );
});

test('the file name keeps a name’s letters and nothing that a path would read', () => {
  const report = { style: 'authority' as const, ...period('2027-01-01', '2027-03-31') };
  expect(reportFileName('../Siân O’Neill:\n*', report)).toBe(
    'Siân O’Neill - Home education report - 1 Jan 2027 to 31 Mar 2027.pdf',
  );
});
