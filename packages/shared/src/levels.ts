import { z } from 'zod';

/** From easiest to hardest. */
export const LEVELS = ['pre_reader', 'early', 'developing', 'confident', 'ks3', 'gcse'] as const;
export const levelSchema = z.enum(LEVELS, 'Choose a reading level.');
export type Level = z.infer<typeof levelSchema>;
