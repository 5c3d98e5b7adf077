import type { Route } from '../http/route';
import { routes as accounts } from './accounts';
import { routes as media } from './media';
import { routes as records } from './records';
import { routes as moments } from './moments';
import { routes as reports } from './reports';
import { routes as books } from './books';
import { routes as planner } from './planner';
import { routes as lessons } from './lessons';
import { routes as family } from './family';
import { routes as community } from './community';

export const allRoutes: Route[] = [
  ...accounts,
  ...media,
  ...records,
  ...moments,
  ...reports,
  ...books,
  ...planner,
  ...lessons,
  ...family,
  ...community,
];
