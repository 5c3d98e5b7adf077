import { confirmationMailJob } from '../services/accounts/confirmation';
import { signInLinkMailJob } from '../services/accounts/signInLinks';
import { defineJob, type Job } from './job';

export const tidyJob = defineJob({
  name: 'tidy',
  everyMs: 3_600_000,
  async run({ db, media }) {
    await db.emailToken.deleteMany({ where: { expiresAt: { lt: new Date() } } });
    await db.rateLimit.deleteMany({ where: { expire: { lt: Date.now() } } });
    await media.removeAbandoned();
  },
});

export const jobs: Job[] = [confirmationMailJob, signInLinkMailJob, tidyJob];
