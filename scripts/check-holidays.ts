// Compares our bank holidays for 2026 to 2028 with a copy of GOV.UK's bank-holidays.json.
import { readFileSync } from 'node:fs';
import { NATIONS } from '@homeed/shared/records/family';
import { bankHolidays } from '../services/api/src/services/planner/holidays';

const [file] = process.argv.slice(2);
if (!file) throw new Error('Give the path of bank-holidays.json.');
const published: Record<string, { events: { date: string }[] }> = JSON.parse(
  readFileSync(file, 'utf8'),
);
const DIVISIONS = {
  england: 'england-and-wales',
  wales: 'england-and-wales',
  scotland: 'scotland',
  northern_ireland: 'northern-ireland',
};

for (const nation of NATIONS) {
  for (const year of [2026, 2027, 2028]) {
    const ours = (await bankHolidays(nation, year)).map(({ day }) => day).join(' ');
    const theirs = published[DIVISIONS[nation]]?.events
      .map(({ date }) => date)
      .filter((date) => date.startsWith(String(year)))
      .sort()
      .join(' ');
    console.log(
      `${nation} ${year}: ${ours === theirs ? 'match' : `differ\n  ours   ${ours}\n  theirs ${theirs}`}`,
    );
    if (ours !== theirs) process.exitCode = 1;
  }
}
