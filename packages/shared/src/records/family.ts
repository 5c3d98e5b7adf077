import { z } from 'zod';
import {
  dayField,
  emailField,
  idField,
  instantField,
  requiredTextField,
  syncedFields,
} from './fields';
import { levelSchema } from '../levels';
import { today } from '../days';

export const MAX_CHILDREN = 8;
export const STARTING_ADAPTIVE_SCORE = 70;
export const NATIONS = ['england', 'wales', 'scotland', 'northern_ireland'] as const;

export const familySchema = z.object({
  ...syncedFields,
  name: requiredTextField('The family name', 80),
  nation: z.enum(NATIONS),
  ownerUserId: idField,
  createdAt: instantField,
  subscriptionState: z.enum(['trial', 'active', 'lapsed']),
  trialEndsAt: instantField,
});
export type Family = z.infer<typeof familySchema>;

export const userSchema = z.object({
  ...syncedFields,
  familyId: idField,
  role: z.enum(['owner', 'partner']),
  displayName: requiredTextField('Your name', 60),
  email: emailField,
  emailConfirmed: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const childSchema = z.object({
  ...syncedFields,
  familyId: idField,
  name: requiredTextField("The child's name", 80),
  dateOfBirth: dayField.refine((day) => day <= today(), 'A date of birth cannot be in the future.'),
  readingLevel: levelSchema,
  avatar: requiredTextField('The avatar', 30),
  adaptiveScore: z.number().int().min(0).max(100),
  hasPin: z.boolean(),
});
export type Child = z.infer<typeof childSchema>;
