import { SURE_CONFIDENCE } from '@homeed/shared/records/moment';
import type { Subject } from '@homeed/shared/subjects';
import { topicCandidates, type Reading } from './evidence';
import type { TermHit } from './features';
import { LABELS, type Experts, type SortingModel } from './model';
import { indexOfMax, rank } from './numbers';
import type { SortedTag } from './types';
import { isContentWord, quote } from './words';

/** A wrong topic would be printed in a council's report, and no topic costs little. */
export const SURE_TOPIC = 0.85;
const LIKELY_ODDS = 0.6;
/** Parents approve sure tags in bulk, so the ranker has to be surer than they claim. */
export const SURE_ODDS = 0.92;
const TELLING_TERM = 0.4;
const TELLING_WORD_ODDS = 1.3;
const MAX_REASONS = 4;
const MAX_REASON_CHARACTERS = 80;

/** How reliably a hit points to a subject; 0 if it does not. */
export function pointsTo({ topics }: Experts, hit: TermHit, subject: Subject): number {
  if (hit.covered) return 0;
  return hit.senses.find(({ topic }) => topics[topic]!.subject === subject)?.reliability ?? 0;
}

function reasonsFor(experts: Experts, { text, hits, words }: Reading, subject: Subject): string[] {
  const terms = hits
    .map((hit) => ({ words: hit.words, weight: pointsTo(experts, hit, subject) }))
    .filter(({ weight }) => weight >= TELLING_TERM);
  const label = LABELS.indexOf(subject);
  const loose = words
    .filter(isContentWord)
    .map((word) => ({ words: [word], weight: experts.wordOdds.get(word.stem)?.[label] ?? 0 }))
    .filter(({ weight }) => weight >= TELLING_WORD_ODDS);
  const quotes = (terms.length > 0 ? terms : loose)
    .sort((a, b) => b.weight - a.weight)
    .map((reason) => quote(text, reason.words))
    .filter((reason) => reason.length <= MAX_REASON_CHARACTERS);
  return [...new Set(quotes)].slice(0, MAX_REASONS);
}

/** Named only where the ranker is sure and one of the topic's own terms is in the note. */
function topicFor(model: SortingModel, reading: Reading, subject: Subject): number | undefined {
  const { own, evidence } = topicCandidates(model.experts, reading, subject);
  const odds = rank(model.topicRanker, evidence);
  const best = indexOfMax(odds);
  const isNamed = reading.hits.some(
    ({ covered, senses }) => !covered && senses.some(({ topic }) => topic === own[best]),
  );
  return isNamed && odds[best]! >= SURE_TOPIC ? own[best] : undefined;
}

/** Never 1, which is kept for a parent's own choice. */
function confidenceFrom(odds: number): number {
  const slope = (SURE_CONFIDENCE - LIKELY_ODDS) / (SURE_ODDS - LIKELY_ODDS);
  const belowSure = Math.min(odds, LIKELY_ODDS + (odds - LIKELY_ODDS) * slope);
  const aboveSure = 1 - ((1 - odds) * (1 - SURE_CONFIDENCE)) / (1 - SURE_ODDS);
  return Math.min(0.99, Math.round(Math.max(belowSure, aboveSure) * 100) / 100);
}

export function explainTag(
  model: SortingModel,
  reading: Reading,
  subject: Subject,
  odds: number,
): SortedTag {
  const profile = model.experts.topics[topicFor(model, reading, subject) ?? -1];
  const topic = profile?.id === 'general' || odds < LIKELY_ODDS ? undefined : profile;
  return {
    subject,
    confidence: confidenceFrom(odds),
    topicId: topic?.id ?? null,
    topic: topic?.name ?? null,
    why: reasonsFor(model.experts, reading, subject),
  };
}
