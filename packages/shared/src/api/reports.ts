import { z } from 'zod';
import { dayField, idField } from '../records/fields';
import { REPORT_STYLES, reportSchema } from '../records/report';
import { periodProblem } from '../report/period';
import { subjectSchema } from '../subjects';
import { defineEndpoint } from './endpoint';

export const NO_EVIDENCE_MESSAGE = 'No approved evidence in this period';

/** Under `subject`, quote the moment `put` in place of `take`. */
const swapSchema = z.object({ subject: subjectSchema, take: idField, put: idField });
export type SampleSwap = z.infer<typeof swapSchema>;

export const reportRequestSchema = z
  .object({
    childId: idField,
    periodStart: dayField,
    periodEnd: dayField,
    style: z.enum(REPORT_STYLES, 'The style must be "authority" or "family".').default('authority'),
    /** Unless stated, on for a family record and off for the Local Authority. */
    photos: z.boolean().optional(),
    /** Print what the parent typed or said in place of the write-ups. */
    ownNotes: z.boolean().default(false),
    /** List the child's repeating calendar items. */
    activities: z.boolean().default(false),
    swaps: z.array(swapSchema).max(500, 'A report can have at most 500 swaps.').default([]),
  })
  .superRefine(
    (period, context) => {
      const message = periodProblem(period);
      if (message) context.addIssue({ code: 'custom', path: ['periodEnd'], message });
    },
    { when: ({ issues }) => issues.length === 0 },
  );
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const createReport = defineEndpoint({
  method: 'POST',
  path: '/reports',
  access: 'parent',
  body: reportRequestSchema,
  response: reportSchema,
  status: 201,
});
