import type { Job } from './job';
import { jobs as accounts } from './accounts';
import { jobs as moments } from './moments';
import { jobs as family } from './family';
import { jobs as ops } from './ops';

export const allJobs: Job[] = [...accounts, ...moments, ...family, ...ops];
