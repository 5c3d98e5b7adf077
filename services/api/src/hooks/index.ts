import type { ServerHook } from './hook';
import { hooks as moments } from './moments';
import { hooks as reports } from './reports';
import { hooks as books } from './books';
import { hooks as community } from './community';

export const allHooks: ServerHook[] = [...moments, ...reports, ...books, ...community];
