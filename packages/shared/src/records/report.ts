import { z } from 'zod';
import { dayField, idField, instantField, syncedFields, textField } from './fields';

export const REPORT_STYLES = ['authority', 'family'] as const;

export const reportSchema = z.object({
  ...syncedFields,
  childId: idField,
  periodStart: dayField,
  periodEnd: dayField,
  style: z.enum(REPORT_STYLES),
  pdfKey: idField,
  createdAt: instantField,
});
export type Report = z.infer<typeof reportSchema>;

const section = textField('A section', 4000).nullable();

/** The parent's own sections, remembered for each child. Its id is the child's. */
export const reportProfileSchema = z.object({
  ...syncedFields,
  councilReference: textField('The reference', 60).nullable(),
  approach: section,
  fullTime: section,
  specialNeeds: section,
  literacy: section,
  numeracy: section,
  socialAndPhysical: section,
  resources: section,
});
export type ReportProfile = z.infer<typeof reportProfileSchema>;
