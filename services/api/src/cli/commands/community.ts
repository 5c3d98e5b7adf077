import { idField } from '@homeed/shared/records/fields';
import { parseInput } from '../../http/input';
import { notFound } from '../../refusal';
import { NAME_ONLY } from '../../services/community/members';
import { withContext, type OperatorCommand } from '../command';

/** Keeps what a member typed from steering the terminal. */
const quoted = (text: string): string => `"${text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ')}"`;

const complaints: OperatorCommand = (program) => {
  program
    .command('complaints')
    .description('list what community members have reported, newest first')
    .action(() =>
      withContext(async ({ db }) => {
        const rows = await db.complaint.findMany({
          include: {
            reporter: NAME_ONLY,
            reported: { select: { ...NAME_ONLY.select, suspendedAt: true } },
          },
          orderBy: { createdAt: 'desc' },
        });
        if (rows.length === 0) console.log('Nobody has been reported.');
        for (const { createdAt, reporter, reported, reportedId, reason, quote } of rows) {
          const standing = reported.suspendedAt ? ', suspended' : '';
          console.log(
            `${createdAt.toISOString()}  ${quoted(reported.user.displayName)} (${reportedId}${standing})`,
          );
          console.log(`  ${quoted(reporter.user.displayName)} says ${quoted(reason)}`);
          if (quote) console.log(`  The message: ${quoted(quote)}`);
        }
      }),
    );
};

const suspend: OperatorCommand = (program) => {
  program
    .command('suspend')
    .description('bar a member from the community and hide their posts')
    .argument('<id>', 'the id that `complaints` prints')
    .option('--undo', 'let them back in')
    .action((id: string, { undo }: { undo?: boolean }) =>
      withContext(async ({ db }) => {
        const { count } = await db.communityMember.updateMany({
          where: { userId: parseInput(idField, id) },
          data: { suspendedAt: undo ? null : new Date() },
        });
        if (count === 0) throw notFound('member');
        console.log(undo ? 'They are a member again.' : 'They are suspended.');
      }),
    );
};

export const commands: OperatorCommand[] = [complaints, suspend];
