import type { Subject } from '@homeed/shared/subjects';
import type { Experts } from './model';
import { sum } from './numbers';
import type { Correction, SortedTag } from './types';
import { isContentWord, withoutNames, wordsOf, type Word } from './words';

const TAUGHT_CONFIDENCE = 0.85;
const SIDELINED_CONFIDENCE = 0.6;
/** Below "sure", which is held back for bulk approval and so asks too much here. */
const CLEAR_EVIDENCE = 0.7;
/** A word in at most this many training examples may be a family's own name for something. */
const RARE_COUNT = 3;
const COMMON_COUNT = 400;
const MAX_WORDS_READ = 200;
/** "On the way to Woodies" is not about Woodies. */
const IN_PASSING = /\b(?:(?:way|car|bus|train|drive) to|before|after|back from|home from) \S+/gi;

interface Lesson {
  subjects: Subject[];
  shared: Word[];
  /** The part of the corrected note that the new one repeats. */
  overlap: number;
  /** Whether the corrected note was mostly a name that the new one uses too. */
  byName: boolean;
}

/** Whom a child was with says nothing of the subject. */
function keyWordsOf(text: string): Word[] {
  const words = wordsOf(text.replace(/\b[Ww]ith \p{Lu}\p{L}+(?: and \p{Lu}\p{L}+)?/gu, ''));
  const kept = words.slice(0, MAX_WORDS_READ).filter((word) => isContentWord(word));
  return [...new Map(kept.map((word) => [word.stem, word])).values()].filter(({ plain }) =>
    /^\p{L}./u.test(plain),
  );
}

function findLesson(
  { spellings }: Experts,
  text: string,
  corrections: Correction[],
): Lesson | undefined {
  const countOf = ({ plain }: Word): number => spellings.get(plain) ?? 0;
  const weigh = (words: Word[]): number =>
    sum(words.map((word) => Math.max(0.2, Math.log(COMMON_COUNT / (countOf(word) + 1))) ** 2));
  const words = keyWordsOf(text);

  let best: Lesson | undefined;
  for (const { text: corrected, subjects } of corrections) {
    const taught = keyWordsOf(corrected);
    const shared = words.filter((word) => taught.some(({ stem }) => stem === word.stem));
    if (shared.length === 0 || subjects.length === 0) continue;
    const overlap = weigh(shared) / weigh(taught);
    const sharesName = shared.some(
      (word) =>
        countOf(word) === 0 ||
        (countOf(word) <= RARE_COUNT &&
          taught.some(({ stem, written }) => stem === word.stem && /^\p{Lu}/u.test(written))),
    );
    const isAlike = overlap >= 0.5 && weigh(shared) / weigh(words) >= 0.25;
    // Newest first, so an older correction has to fit much better to win.
    if ((isAlike || (sharesName && overlap >= 0.15)) && (!best || overlap > best.overlap + 0.5)) {
      best = { subjects, shared, overlap, byName: sharesName && overlap >= 0.5 };
    }
  }
  return best;
}

/** Nothing is stored: one family's corrections arrive with its request and touch only that. */
export function applyCorrections(
  experts: Experts,
  text: string,
  tags: SortedTag[],
  { corrections, firstNames }: { corrections: Correction[]; firstNames: string[] },
): SortedTag[] {
  const lesson = findLesson(
    experts,
    text.replace(IN_PASSING, ''),
    corrections.map((taught) => ({ ...taught, text: withoutNames(taught.text, firstNames) })),
  );
  if (!lesson) return tags;

  const sharedStems = new Set(lesson.shared.map(({ stem }) => stem));
  const standing = tags.filter(
    ({ subject, confidence, topicId, why = [] }) =>
      (confidence >= CLEAR_EVIDENCE || topicId) &&
      !lesson.subjects.includes(subject) &&
      why.length > 0 &&
      !why.flatMap(wordsOf).some(({ stem }) => sharedStems.has(stem)),
  );
  const why = lesson.shared.slice(0, 3).map(({ written }) => written.slice(0, 80));
  const isOutweighed = !lesson.byName && standing.some((tag) => tag.confidence >= CLEAR_EVIDENCE);
  const confidence = isOutweighed ? SIDELINED_CONFIDENCE : TAUGHT_CONFIDENCE;
  const taught = lesson.subjects.map(
    (subject): SortedTag =>
      tags.find((tag) => tag.subject === subject && tag.confidence >= confidence) ?? {
        subject,
        confidence,
        topicId: null,
        topic: null,
        why,
      },
  );
  const kept = isOutweighed
    ? standing
    : standing.map((tag) => ({ ...tag, confidence: SIDELINED_CONFIDENCE }));
  return [...kept, ...taught].sort((a, b) => b.confidence - a.confidence);
}
