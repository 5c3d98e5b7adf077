import type { sendCrashReport } from '@homeed/shared/api/family';
import { shiftDay, today } from '@homeed/shared/days';
import type { z } from 'zod';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/job';

const KEPT_DAYS = 90;
const REPORTS_TAKEN = { name: 'crash-report', tries: 120, seconds: 3600 };

export async function keepCrashReport(
  ctx: Context,
  report: z.output<typeof sendCrashReport.body>,
): Promise<void> {
  // One limit for everyone, since counting by sender would mean keeping their address.
  await ctx.limits.spend(REPORTS_TAKEN, 'everyone');
  await ctx.db.crashReport.create({ data: { ...report, day: today() } });
}

export const crashExpiryJob = defineJob({
  name: 'expire-crash-reports',
  everyMs: 86_400_000,
  async run({ db }) {
    await db.crashReport.deleteMany({ where: { day: { lt: shiftDay(today(), -KEPT_DAYS) } } });
  },
});
