import type { Holiday } from '@homeed/shared/api/planner';
import { weekdayOf } from '@homeed/shared/days';
import type { Family } from '@homeed/shared/records/family';

type Nation = Family['nation'];

const REGION_CODES: Record<Nation, string> = {
  england: 'ENG',
  wales: 'WLS',
  scotland: 'SCT',
  northern_ireland: 'NIR',
};

/** Days proclaimed for one year only, which date-holidays lacks. */
const ONE_OFFS: Partial<Record<Nation, Holiday[]>> = {
  scotland: [{ day: '2026-06-15', title: 'World Cup bank holiday' }],
};

const SATURDAY = 5;
const known = new Map<string, Holiday[]>();

/** As GOV.UK lists them: a holiday that falls at a weekend appears on its substitute day. */
export async function bankHolidays(nation: Nation, year: number): Promise<Holiday[]> {
  const key = `${nation} ${year}`;
  const remembered = known.get(key);
  if (remembered) return remembered;
  // It holds every country's rules, so it is loaded only when asked for.
  const { default: Holidays } = await import('date-holidays');
  const regular = new Holidays('GB', REGION_CODES[nation], { types: ['public', 'bank'] })
    .getHolidays(year)
    .map(({ date, name }) => ({ day: date.slice(0, 10), title: name }))
    .filter(({ day }) => weekdayOf(day) < SATURDAY);
  const oneOffs = ONE_OFFS[nation]?.filter(({ day }) => day.startsWith(String(year))) ?? [];
  const holidays = [...regular, ...oneOffs].sort((one, other) => one.day.localeCompare(other.day));
  known.set(key, holidays);
  return holidays;
}
