import { z } from 'zod';
import { subjectSchema } from '../subjects';
import { MAX_CHILDREN } from './family';
import { idField, instantField, requiredTextField, syncedFields, textField } from './fields';

export const MAX_NOTE_CHARACTERS = 1000;
export const MAX_PHOTO_BYTES = 2_000_000;
export const MAX_VOICE_SECONDS = 300;
export const MAX_AI_RETRIES = 3;
export const MAX_TAGS = 3;
export const NARRATIVE_WORDS = { min: 40, max: 120 } as const;
/** At or below this, the AI had nothing to go on. */
export const NO_EVIDENCE_CONFIDENCE = 0.3;
export const SURE_CONFIDENCE = 0.8;

export const subjectTagSchema = z.object({
  subject: subjectSchema,
  /** 1 where a parent chose the subject. */
  confidence: z.number().min(0).max(1),
  /** The topic's name, as it reads in mid-sentence. */
  topic: textField('The topic', 120).nullish(),
  /** The words that led to the tag. */
  why: z.array(textField('A reason', 80)).max(8).optional(),
});
export type SubjectTag = z.infer<typeof subjectTagSchema>;

const authorSchema = z.enum(['ai', 'parent']);
export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

export const momentSchema = z.object({
  ...syncedFields,
  childIds: z.array(idField).min(1, 'Choose at least one child.').max(MAX_CHILDREN),
  authorUserId: idField,
  kind: z.enum(['photo', 'voice', 'text']),
  mediaKey: idField.nullable(),
  durationSec: z.number().min(0).max(3600).nullable(),
  text: textField('The note', MAX_NOTE_CHARACTERS).nullable(),
  /** Null until heard; empty where there was no speech. */
  transcript: textField('The transcript', 12_000).nullable(),
  /** Printed text read from the photo. */
  photoText: z.string().nullable(),
  capturedAt: instantField,
  lat: latitudeField.nullable(),
  lng: longitudeField.nullable(),
  placeName: textField('The place', 120).nullable(),
  narrative: textField('The write-up', 4000).nullable(),
  /** Characters of the narrative that say what happened; the rest links it to the curriculum. Null: all of it. */
  accountLength: z.int32().min(0).nullable(),
  narrativeBy: authorSchema.nullable(),
  /** The other parent's wording, where two edited at once. */
  displacedNarrative: textField('The other write-up', 4000).nullable(),
  subjects: z.array(subjectTagSchema).max(MAX_TAGS, 'A moment can have at most 3 subjects.'),
  subjectsBy: authorSchema.nullable(),
  aiState: z.enum(['pending', 'processing', 'done', 'failed']),
  aiRetries: z.int32().min(0),
  approved: z.boolean(),
  starred: z.boolean(),
  /** Always `synced` from the server; a phone lays its own state over it. */
  syncState: z.enum(['local', 'uploading', 'synced', 'error']),
});
export type Moment = z.infer<typeof momentSchema>;

/** A spot that the family has named. */
export const placeSchema = z.object({
  ...syncedFields,
  name: requiredTextField('The place', 120),
  lat: latitudeField,
  lng: longitudeField,
});
export type Place = z.infer<typeof placeSchema>;

/** Such a moment can be approved only once a parent has picked or confirmed a subject. */
export function needsSubject({
  subjects,
  subjectsBy,
}: Pick<Moment, 'subjects' | 'subjectsBy'>): boolean {
  const [top] = subjects;
  return !top || (subjectsBy !== 'parent' && top.confidence <= NO_EVIDENCE_CONFIDENCE);
}

/** What happened, without the curriculum sentences. */
export function accountOf({
  narrative,
  accountLength,
}: Pick<Moment, 'narrative' | 'accountLength'>): string {
  return (narrative ?? '').slice(0, accountLength ?? undefined).trim();
}
