import { listHolidays } from '@homeed/shared/api/planner';
import { today } from '@homeed/shared/days';
import { route, type Route } from '../http/route';
import { bankHolidays } from '../services/planner/holidays';

const YEARS_FROM_NOW = [-1, 0, 1, 2, 3, 4, 5];

export const routes: Route[] = [
  route(listHolidays, async ({ query }) => {
    const year = Number(today().slice(0, 4));
    const years = await Promise.all(
      YEARS_FROM_NOW.map((ahead) => bankHolidays(query.nation, year + ahead)),
    );
    return { holidays: years.flat() };
  }),
];
