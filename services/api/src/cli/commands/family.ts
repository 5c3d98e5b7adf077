import type { StackFrame } from '@homeed/shared/api/family';
import { Argument } from 'commander';
import { invalid } from '../../refusal';
import { setSubscription } from '../../services/family/subscription';
import { withContext, type OperatorCommand } from '../command';

const subscription: OperatorCommand = (program) => {
  program
    .command('subscription')
    .description('set a family’s subscription')
    .argument('<email>', 'either parent’s e-mail address')
    .addArgument(new Argument('<state>').choices(['active', 'lapsed']))
    .action((email: string, state: 'active' | 'lapsed') =>
      withContext(async (ctx) => {
        const user = await ctx.db.user.findUnique({ where: { email: email.trim().toLowerCase() } });
        if (!user) throw invalid(`No parent has the address ${email}.`);
        await setSubscription(ctx, user.familyId, state);
        console.log(`The subscription is now ${state}.`);
      }),
    );
};

const crashes: OperatorCommand = (program) => {
  program
    .command('crashes')
    .description('list the latest 50 crash reports')
    .action(() =>
      withContext(async ({ db }) => {
        const reports = await db.crashReport.findMany({ orderBy: { day: 'desc' }, take: 50 });
        if (reports.length === 0) console.log('There are no crash reports.');
        for (const { day, appVersion, deviceModel, frames } of reports) {
          console.log(`${day}  ${appVersion}  ${deviceModel}`);
          for (const { name, file, line, column } of frames as StackFrame[])
            console.log(`  at ${name} (${file}:${line}:${column})`);
        }
      }),
    );
};

export const commands: OperatorCommand[] = [subscription, crashes];
