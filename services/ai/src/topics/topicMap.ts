import { readFileSync } from 'node:fs';
import { SUBJECTS, type Subject } from '@homeed/shared/subjects';
import { parse } from 'yaml';
import { z } from 'zod';

export const KEY_STAGES = ['eyfs', 'ks1', 'ks2', 'ks3', 'ks4'] as const;
export type KeyStage = (typeof KEY_STAGES)[number];

const termList = z
  .string()
  .default('')
  .transform((terms) =>
    terms
      .split(',')
      .map((term) => term.trim())
      .filter(Boolean),
  );

const topicSchema = z.object({
  id: z.string(),
  name: z.string(),
  stages: z.array(z.enum(KEY_STAGES)).min(1),
  involves: z.array(z.string()).min(1),
  terms: termList,
  weak: termList,
  pairs: z
    .object({ prompt: z.string(), items: z.array(z.tuple([z.string(), z.string()])) })
    .optional(),
  order: z.object({ prompt: z.string(), items: z.array(z.string()) }).optional(),
});

const subjectFileSchema = z.object({
  strands: z.array(z.object({ name: z.string(), topics: z.array(topicSchema) })),
});

export interface Topic extends z.infer<typeof topicSchema> {
  subject: Subject;
  strand: string;
}

function readTopics(subject: Subject): Topic[] {
  const file = new URL(`../../data/topics/${subject}.yaml`, import.meta.url);
  // The failsafe schema keeps "1066" and "no" as text.
  const { strands } = subjectFileSchema.parse(
    parse(readFileSync(file, 'utf8'), { schema: 'failsafe' }),
  );
  return strands.flatMap(({ name, topics }) =>
    topics.map((topic) => ({ ...topic, subject, strand: name })),
  );
}

const topicsBySubject = new Map<Subject, Topic[]>();

export function topicsOf(subject: Subject): Topic[] {
  const topics = topicsBySubject.get(subject) ?? readTopics(subject);
  topicsBySubject.set(subject, topics);
  return topics;
}

export function allTopics(): Topic[] {
  return SUBJECTS.flatMap(topicsOf);
}
