import { ageOn, today, type Day } from '@homeed/shared/days';
import type { Level } from '@homeed/shared/levels';
import type { Subject } from '@homeed/shared/subjects';
import { openPhoto } from '../photos/openPhoto';
import type { Learner, WriteUpInput } from '../writeUp/types';
import { birthDateRemover } from './birthDates';
import type { Household } from './household';
import { firstNameOf, fold, knownNames } from './names';
import { removeSurnames } from './surnames';

declare const passedGate: unique symbol;

/** Providers accept nothing else, and only this file makes one. */
export type Gated<Input> = Input & { readonly [passedGate]: true };

export interface MomentFacts extends Omit<WriteUpInput, 'children' | 'photo'> {
  childIds: string[];
  day: Day;
  /** With everything in it that might be print. */
  photo: { file: string; print: string } | null;
}

export interface LessonInput {
  child: Learner;
  topic: string;
  subject: Subject;
  level: Level;
}

const PHOTO_SIDE = 1024;
/** Soft hyphens, zero-width spaces and direction marks, which pasted text hides inside words. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const visible = (text: string): string => text.normalize('NFC').replace(INVISIBLE, '').trim();

function scrubberFor(household: Household): (text: string) => string {
  const names = knownNames(household);
  const removeBirthDates = birthDateRemover(household.children.map((child) => child.dateOfBirth));
  return (text) => removeSurnames(removeBirthDates(visible(text)), names).trim();
}

function learnerOf({ children }: Household, childId: string, day: Day): Learner {
  const child = children.find(({ id }) => id === childId);
  if (!child) throw new Error('That child is not in this household.');
  return { firstName: firstNameOf(child.name), age: ageOn(child.dateOfBirth, day) };
}

/** Stricter than for a note: print has no sentences to show whether "Green" is a name. */
function showsIdentity(print: string, household: Household): boolean {
  const { firstNames, surnames } = knownNames(household);
  const capitalised = (print.match(/\p{Lu}[\p{L}\p{M}]+/gu) ?? []).map(fold);
  return (
    capitalised.some((word) => surnames.has(word) && !firstNames.has(word)) ||
    scrubberFor(household)(print) !== visible(print)
  );
}

export async function gateWriteUp(
  household: Household,
  facts: MomentFacts,
): Promise<Gated<WriteUpInput>> {
  const scrub = scrubberFor(household);
  const { photo } = facts;
  // Field by field, so that nothing extra on `facts` can ride along.
  const input: WriteUpInput = {
    kind: facts.kind,
    children: facts.childIds.map((id) => learnerOf(household, id, facts.day)),
    note: scrub(facts.note),
    transcript: scrub(facts.transcript),
    photoText: scrub(facts.photoText),
    activity: scrub(facts.activity),
    photo:
      photo && !showsIdentity(photo.print, household)
        ? await openPhoto(photo.file, PHOTO_SIDE).jpeg().toBuffer()
        : null,
    chosenSubjects: facts.chosenSubjects,
    corrections: facts.corrections.map(({ text, subjects }) => ({ text: scrub(text), subjects })),
    inEngland: facts.inEngland,
    seed: facts.seed,
  };
  return input as Gated<WriteUpInput>;
}

export function gateLesson(
  household: Household,
  { childId, topic, subject, level }: Omit<LessonInput, 'child'> & { childId: string },
): Gated<LessonInput> {
  const input: LessonInput = {
    child: learnerOf(household, childId, today()),
    topic: scrubberFor(household)(topic),
    subject,
    level,
  };
  return input as Gated<LessonInput>;
}
