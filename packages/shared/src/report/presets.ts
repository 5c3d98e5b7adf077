import { shiftDay, type Day } from '../days';
import { MAX_PERIOD_DAYS, type Period } from './period';

export type PresetName =
  'this_term' | 'last_term' | 'school_year' | 'last_12_months' | 'since_last_report';

export interface Preset extends Period {
  name: PresetName;
}

// Home educators keep no school's dates, so terms meet end to end and no day falls between two.
const TERM_STARTS = ['09-01', '04-01', '01-01'];
const SCHOOL_YEAR_START = '09-01';

function termStart(day: Day): Day {
  return `${day.slice(0, 4)}-${TERM_STARTS.find((start) => start <= day.slice(5))}`;
}

function lastAnniversary(monthDay: string, day: Day): Day {
  return `${Number(day.slice(0, 4)) - (day.slice(5) < monthDay ? 1 : 0)}-${monthDay}`;
}

function yearEndingOn(day: Day): Day {
  const sameDay = day.slice(5) === '02-29' ? '02-28' : day.slice(5);
  return shiftDay(`${Number(day.slice(0, 4)) - 1}-${sameDay}`, 1);
}

/** The ready-made periods on `today`. `reportedUntil` is the end of the child's last report. */
export function periodPresets(today: Day, reportedUntil?: Day): Preset[] {
  const lastTermEnd = shiftDay(termStart(today), -1);
  const presets: Preset[] = [
    { name: 'this_term', periodStart: termStart(today), periodEnd: today },
    { name: 'last_term', periodStart: termStart(lastTermEnd), periodEnd: lastTermEnd },
    {
      name: 'school_year',
      periodStart: lastAnniversary(SCHOOL_YEAR_START, today),
      periodEnd: today,
    },
    { name: 'last_12_months', periodStart: yearEndingOn(today), periodEnd: today },
  ];
  if (reportedUntil && reportedUntil < today) {
    const furthest = shiftDay(reportedUntil, MAX_PERIOD_DAYS);
    presets.push({
      name: 'since_last_report',
      periodStart: shiftDay(reportedUntil, 1),
      periodEnd: furthest < today ? furthest : today,
    });
  }
  return presets;
}
