import { NO_EVIDENCE_CONFIDENCE } from '@homeed/shared/records/moment';
import { SUBJECTS, type Subject } from '@homeed/shared/subjects';
import { clausesOf, piecesOf, splitByHappening } from './clauses';
import { applyCorrections } from './corrections';
import { createReader, type Reading } from './evidence';
import { NONE, readModel, type SortingModel } from './model';
import { indexOfMax, rank, sum } from './numbers';
import { loadEmbedder, type Embed } from './sentenceVectors';
import { explainTag, pointsTo } from './tags';
import type { SortedTag, Sorter } from './types';
import { isContentWord, withoutNames } from './words';

const MAX_TAGS = 3;
/** Together these bound the time that any text can take. */
const MAX_PIECES = 24;
const MAX_CLAUSES_TRIED = 3;
const OWN_EVIDENCE = 0.9;
const RELIABLE_TERM = 0.7;
/** A note that only says what did not happen is never among the sure ones. */
const NOT_DONE_CONFIDENCE = 0.5;
const WEAKEST_GUESS = 0.35;

interface Verdict {
  reading: Reading;
  subject: Subject;
  /** 0 where there is nothing to go on. */
  confidence: number;
}

/** A sorter over any model, so that training can try one before saving it. */
export function createSorter(model: SortingModel, embed: Embed): Sorter {
  const read = createReader(model.experts);

  async function judge(text: string, notDone?: string): Promise<Verdict> {
    const reading = read(text, await embed(text), notDone);
    const odds = rank(model.subjectRanker, reading.evidence);
    const best = indexOfMax(odds.slice(0, NONE));
    const isEmpty = odds[NONE]! > Math.max(0.4, odds[best]!) || !reading.words.some(isContentWord);
    const confidence = isEmpty || odds[best]! < 0.2 ? 0 : Math.max(WEAKEST_GUESS, odds[best]!);
    return { reading, subject: SUBJECTS[best]!, confidence };
  }

  async function judgeWhatHappened(text: string): Promise<Verdict> {
    const { done, notDone } = splitByHappening(text);
    const verdict = done ? await judge(done, notDone) : undefined;
    if (verdict && (!notDone || verdict.confidence > WEAKEST_GUESS)) return verdict;
    const whole = await judge(text);
    return { ...whole, confidence: Math.min(whole.confidence, NOT_DONE_CONFIDENCE) };
  }

  /** Clauses that hold a reliable term for another subject, and are sorted there on their own. */
  async function judgeOtherClauses({ reading, subject }: Verdict): Promise<Verdict[]> {
    const clauses = clausesOf(reading.text);
    const others = reading.hits.filter(
      (hit) =>
        pointsTo(model.experts, hit, subject) === 0 &&
        SUBJECTS.some((other) => pointsTo(model.experts, hit, other) >= RELIABLE_TERM),
    );
    const tried = clauses
      .filter((clause) => others.some(({ words }) => clause.includes(words[0]!.written)))
      .slice(0, clauses.length > 1 ? MAX_CLAUSES_TRIED : 0);
    const verdicts: Verdict[] = [];
    for (const clause of tried) verdicts.push(await judge(clause));
    return verdicts;
  }

  const standsAlone = ({ reading, subject, confidence }: Verdict): boolean =>
    confidence >= OWN_EVIDENCE &&
    reading.hits.some((hit) => pointsTo(model.experts, hit, subject) >= RELIABLE_TERM);

  async function sortText(text: string): Promise<SortedTag[]> {
    const verdicts: Verdict[] = [];
    for (const piece of piecesOf(text).slice(0, MAX_PIECES)) {
      verdicts.push(await judgeWhatHappened(piece));
    }
    const support = (subject: Subject): number =>
      sum(verdicts.filter((v) => v.subject === subject).map((v) => v.confidence ** 3));
    const [top, ...rest] = verdicts.sort(
      (a, b) => support(b.subject) - support(a.subject) || b.confidence - a.confidence,
    ) as [Verdict, ...Verdict[]];
    if (top.confidence === 0) {
      const confidence = NO_EVIDENCE_CONFIDENCE / 3;
      return [{ subject: top.subject, confidence, topicId: null, topic: null, why: [] }];
    }

    const further = [...rest, ...(await judgeOtherClauses(top))].filter(standsAlone);
    return [top, ...further]
      .filter(({ subject }, i, all) => all.findIndex((v) => v.subject === subject) === i)
      .map(({ reading, subject, confidence }) =>
        explainTag(model, reading, subject, Math.min(confidence, top.confidence)),
      );
  }

  return {
    async sort(request) {
      const text = withoutNames(request.text, request.firstNames);
      const tags = await sortText(text);
      const { done } = splitByHappening(text);
      return applyCorrections(model.experts, done, tags, request).slice(0, MAX_TAGS);
    },
  };
}

export async function loadSorter(): Promise<Sorter> {
  return createSorter(readModel(), await loadEmbedder());
}
