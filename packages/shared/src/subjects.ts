import { z } from 'zod';

/** In the order that lists and reports use: English and maths first. */
export const SUBJECTS = [
  'english',
  'maths',
  'science',
  'art_design',
  'computing',
  'design_technology',
  'geography',
  'history',
  'languages',
  'music',
  'pe',
  'pshe',
  're',
  'citizenship',
] as const;
export const subjectSchema = z.enum(SUBJECTS);
export type Subject = z.infer<typeof subjectSchema>;

export const SUBJECT_NAMES: Record<Subject, string> = {
  english: 'English',
  maths: 'Maths',
  science: 'Science',
  art_design: 'Art and design',
  computing: 'Computing',
  design_technology: 'Design and technology',
  geography: 'Geography',
  history: 'History',
  languages: 'Languages',
  music: 'Music',
  pe: 'PE',
  pshe: 'PSHE',
  re: 'RE',
  citizenship: 'Citizenship',
};
