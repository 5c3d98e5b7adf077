import { MAX_TAGS } from '@homeed/shared/records/moment';
import { SUBJECTS, type Subject } from '@homeed/shared/subjects';
import { BIRTH_DATE_MARK } from '../privacy/birthDates';
import { SURNAME_MARK } from '../privacy/surnames';
import { partsOf, piecesOf, splitByHappening, withoutErrands } from './clauses';
import { applyCorrections } from './corrections';
import { createReader, type Reading } from './evidence';
import { contentStems } from './features';
import { NONE, readModel, type SortingModel } from './model';
import { indexOfMax, rank, sum } from './numbers';
import { loadEmbedder, type Embed } from './sentenceVectors';
import { explainTag, pointsTo } from './tags';
import type { SortedTag, Sorter } from './types';
import { quote, withoutNames } from './words';

/** Together these bound the time that any text can take. */
const MAX_PIECES = 24;
const MAX_PARTS_TRIED = 3;
const RIVAL_ODDS = 0.02;
const OWN_EVIDENCE = 0.7;
/** A part of a note is read without its context, so its tag is never a sure one. */
const FURTHER_TAG_ODDS = 0.8;
const RELIABLE_TERM = 0.5;
/** A note that only says what did not happen is never among the sure ones. */
const NOT_DONE_CONFIDENCE = 0.5;
const WEAKEST_GUESS = 0.35;
const NOTHING_TO_GO_ON = 0.1;

/** The privacy gate's marks are not the parent's words, and "birth" would point to RE. */
const withoutMarks = (text: string): string =>
  text.replaceAll(BIRTH_DATE_MARK, '').replaceAll(SURNAME_MARK, '');

interface Verdict {
  reading: Reading;
  subject: Subject;
  /** For each label; empty where no second subject may be drawn from the text. */
  odds: number[];
  /** 0 where there is nothing to go on. */
  confidence: number;
}

export function createSorter(model: SortingModel, embed: Embed): Sorter {
  const read = createReader(model.experts);

  async function judge(text: string, notDone?: string): Promise<Verdict> {
    const reading = read(text, await embed(text), notDone);
    const odds = rank(model.subjectRanker, reading.evidence);
    const best = indexOfMax(odds.slice(0, NONE));
    const knowsAWord = contentStems(reading.words).some((stem) => model.experts.wordOdds.has(stem));
    // With no known word there is only the look of the letters, which has to be convincing.
    const isEmpty = odds[NONE]! > 0.5 || odds[best]! < (knowsAWord ? 0.15 : 0.7);
    const confidence = isEmpty ? 0 : Math.max(WEAKEST_GUESS, odds[best]!);
    return { reading, subject: SUBJECTS[best]!, odds, confidence };
  }

  async function judgeWhatHappened(text: string): Promise<Verdict> {
    const { done, notDone } = splitByHappening(text);
    const verdict = done ? await judge(done, notDone) : undefined;
    if (verdict && (!notDone || verdict.confidence > 0)) return verdict;
    const whole = await judge(text);
    return { ...whole, odds: [], confidence: Math.min(whole.confidence, NOT_DONE_CONFIDENCE) };
  }

  const standsAlone = ({ reading, subject, confidence }: Verdict): boolean =>
    confidence >= OWN_EVIDENCE &&
    reading.hits.some((hit) => pointsTo(model.experts, hit, subject) >= RELIABLE_TERM);

  /** Parts of a note ("spellings, then piano") that hold a rival subject's term and stand alone. */
  async function judgeParts({ reading, subject, odds }: Verdict): Promise<Verdict[]> {
    const rivals = SUBJECTS.filter(
      (rival, label) => rival !== subject && (odds[label] ?? 0) >= RIVAL_ODDS,
    );
    const rivalTerms = reading.hits.filter(
      (hit) =>
        !hit.setting &&
        pointsTo(model.experts, hit, subject) < RELIABLE_TERM &&
        rivals.some((rival) => pointsTo(model.experts, hit, rival) >= RELIABLE_TERM),
    );
    const parts = partsOf(reading.text);
    const tried = parts
      .filter((part) => rivalTerms.some(({ words }) => part.includes(quote(reading.text, words))))
      .slice(0, MAX_PARTS_TRIED);
    if (tried.length === 0 || tried.length === parts.length) return [];
    const verdicts: Verdict[] = [];
    for (const part of tried) verdicts.push(await judge(part));
    const further = verdicts.filter((v) => rivals.includes(v.subject) && standsAlone(v));
    if (further.length === 0) return [];
    // Two activities split the odds between them, so the first is judged again without the others.
    const remainder = await judge(parts.filter((part) => !tried.includes(part)).join(', '));
    return remainder.subject === subject && standsAlone(remainder) ? [remainder, ...further] : [];
  }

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
      const confidence = NOTHING_TO_GO_ON;
      return [{ subject: top.subject, confidence, topicId: null, topic: null, why: [] }];
    }

    const [first = top, ...others] = await judgeParts(top);
    return [first, ...others, ...rest.filter(standsAlone)]
      .filter(({ subject }, i, all) => all.findIndex((v) => v.subject === subject) === i)
      .map(({ reading, subject, confidence }, i) =>
        explainTag(
          model,
          reading,
          subject,
          i === 0 ? confidence : Math.min(first.confidence, FURTHER_TAG_ODDS),
        ),
      );
  }

  return {
    async sort(request) {
      const text = withoutErrands(withoutNames(withoutMarks(request.text), request.firstNames));
      const tags = await sortText(text);
      const { done } = splitByHappening(text);
      return applyCorrections(model.experts, done, tags, request).slice(0, MAX_TAGS);
    },
  };
}

export async function loadSorter(): Promise<Sorter> {
  return createSorter(readModel(), await loadEmbedder());
}
