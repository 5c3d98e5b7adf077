import { accountOf, type Moment, type SubjectTag } from '../records/moment';
import type { Change } from './kindSpec';
import { sameMembers } from './values';

type Source = Pick<Moment, 'text' | 'transcript' | 'childIds' | 'mediaKey'>;

/** Whether what a write-up is made from has changed. */
export function sourceChanged(before: Source, after: Source): boolean {
  return (
    before.text !== after.text ||
    before.transcript !== after.transcript ||
    before.mediaKey !== after.mediaKey ||
    !sameMembers(before.childIds, after.childIds)
  );
}

export function momentGuards(fields: Partial<Moment>): (keyof Moment)[] {
  if (fields.approved) return ['narrative', 'text'];
  return fields.narrative === undefined ? [] : ['narrative'];
}

/** A fresh start for the write-up. What a parent wrote or chose stays. */
function redoWriteUp(before: Moment, merged: Moment, fields: Partial<Moment>): Partial<Moment> {
  const newMedia = before.mediaKey !== merged.mediaKey;
  return {
    aiState: 'pending',
    aiRetries: 0,
    approved: fields.approved === true && Boolean(fields.narrative),
    ...(before.narrativeBy !== 'parent' &&
      fields.narrative === undefined && {
        narrative: null,
        narrativeBy: null,
        accountLength: null,
      }),
    ...(newMedia && { photoText: null, transcript: fields.transcript ?? null }),
  };
}

function takeNarrative(before: Moment, { fields, seen }: Change<Moment>): Partial<Moment> {
  const narrative = fields.narrative?.trim() ? fields.narrative : null;
  const overwritesUnseenWords =
    before.narrativeBy === 'parent' &&
    seen?.narrative !== undefined &&
    seen.narrative !== before.narrative &&
    narrative !== before.narrative;
  return {
    narrative,
    narrativeBy: narrative === null ? null : 'parent',
    ...(narrative !== before.narrative && { accountLength: null }),
    ...(narrative === null && before.narrative !== null && { approved: false }),
    ...(overwritesUnseenWords && { displacedNarrative: before.narrative }),
  };
}

/** Whether a draft's curriculum sentences were written for a subject that no longer applies. */
export function outdatesLink(before: Moment, subjects: SubjectTag[]): boolean {
  const [main] = before.subjects;
  const isKept = ({ subject }: SubjectTag): boolean =>
    subjects.some((tag) => tag.subject === subject);
  return (
    before.narrativeBy === 'ai' &&
    (main?.subject !== subjects[0]?.subject || !before.subjects.every(isKept))
  );
}

/** Only what happened stays, so the words never contradict the subjects, even offline. */
function dropLink(before: Moment): Partial<Moment> {
  const account = accountOf(before);
  return account ? { narrative: account, accountLength: account.length } : {};
}

/** Whether the words on the moment are other than those that the parent approved. */
function approvesUnseenWords(before: Moment, { fields, seen }: Change<Moment>): boolean {
  if (!fields.approved || fields.narrative !== undefined || !seen) return false;
  return (['narrative', 'text'] as const).some(
    (name) => seen[name] !== undefined && seen[name] !== before[name],
  );
}

export function afterMomentEdit(
  before: Moment,
  merged: Moment,
  change: Change<Moment>,
): Partial<Moment> {
  const { fields } = change;
  const writesItThemselves = before.aiState === 'failed' && Boolean(fields.narrative?.trim());
  return {
    ...(approvesUnseenWords(before, change) && { approved: before.approved }),
    ...(writesItThemselves && { aiState: 'done' }),
    ...(fields.subjects &&
      fields.narrative === undefined &&
      outdatesLink(before, fields.subjects) &&
      dropLink(before)),
    ...(sourceChanged(before, merged) && redoWriteUp(before, merged, fields)),
    ...(fields.narrative !== undefined && takeNarrative(before, change)),
    ...(fields.subjects && { subjectsBy: fields.subjects.length > 0 ? 'parent' : null }),
    ...(fields.subjects?.length === 0 && !fields.approved && { approved: false }),
  };
}
