import { crashExpiryJob } from '../services/family/crashReports';
import { purgeJob } from '../services/family/deletion';
import { inviteMailJob } from '../services/family/invites';
import type { Job } from './job';

export const jobs: Job[] = [inviteMailJob, purgeJob, crashExpiryJob];
