import {
  accountOf,
  MAX_AI_RETRIES,
  needsSubject,
  NO_EVIDENCE_CONFIDENCE,
  SURE_CONFIDENCE,
  type Moment,
  type SubjectTag,
} from '../records/moment';

const LIKELY_CONFIDENCE = 0.55;

/** Where a moment stands between being logged and being evidence. */
export type Stage = 'waiting' | 'failed' | 'outOfRetries' | 'needsSubject' | 'draft' | 'approved';

export function stageOf(moment: Moment): Stage {
  if (moment.approved) return 'approved';
  if (moment.aiState === 'failed')
    return moment.aiRetries < MAX_AI_RETRIES ? 'failed' : 'outOfRetries';
  if (moment.aiState !== 'done') return 'waiting';
  return needsSubject(moment) ? 'needsSubject' : 'draft';
}

export function canApprove(moment: Moment): boolean {
  return !moment.approved && Boolean(moment.narrative) && !needsSubject(moment);
}

/** A finished draft that may be approved along with others: nothing on it asks for a decision. */
export function isConfident(moment: Moment): boolean {
  const sure =
    moment.subjectsBy === 'parent' || (moment.subjects[0]?.confidence ?? 0) >= SURE_CONFIDENCE;
  return sure && stageOf(moment) === 'draft' && canApprove(moment) && !moment.displacedNarrative;
}

export type Certainty = 'chosen' | 'sure' | 'likely' | 'unsure' | 'guess';

export function certaintyOf({ confidence }: SubjectTag, by: Moment['subjectsBy']): Certainty {
  if (by === 'parent') return 'chosen';
  if (confidence >= SURE_CONFIDENCE) return 'sure';
  if (confidence >= LIKELY_CONFIDENCE) return 'likely';
  return confidence > NO_EVIDENCE_CONFIDENCE ? 'unsure' : 'guess';
}

/** What the parent typed and said. */
export function originalWords({ text, transcript }: Pick<Moment, 'text' | 'transcript'>): string {
  return [text?.trim(), transcript?.trim()].filter(Boolean).join('\n');
}

/** The words that stand for a moment in a list. A write-up with nothing to go on says less than the note. */
export function summaryOf(moment: Moment): string {
  const useful = moment.narrativeBy === 'parent' || !needsSubject(moment);
  return (useful && accountOf(moment)) || originalWords(moment);
}

/** A photo that nobody has said anything about, and that has no subject. */
export function isWordlessPhoto(moment: Moment): boolean {
  return (
    moment.kind === 'photo' &&
    !originalWords(moment) &&
    moment.narrativeBy !== 'parent' &&
    needsSubject(moment)
  );
}

export function heardNoSpeech({ kind, transcript }: Moment): boolean {
  return kind === 'voice' && transcript === '';
}
