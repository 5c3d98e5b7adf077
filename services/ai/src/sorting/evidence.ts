import type { Subject } from '@homeed/shared/subjects';
import { contentStems, findTerms, letterFeatures, wordFeatures, type TermHit } from './features';
import { LABELS, NONE, type Experts, type TermSense, type WeightTable } from './model';
import { dot, softmax, sum } from './numbers';
import { createSpeller } from './spelling';
import { wordsOf, type Word } from './words';

/** What the experts make of one short text. */
export interface Reading {
  text: string;
  words: Word[];
  hits: TermHit[];
  /** For each topic. */
  likenessInMeaning: number[];
  likenessInWords: number[];
  /** A row for each label, for the subject ranker. */
  evidence: number[][];
}

export type Read = (text: string, vector: Float32Array, notDone?: string) => Reading;

function scoreWith(table: WeightTable, features: string[]): number[] {
  const scores = LABELS.map(() => 0);
  const scale = 1 / Math.sqrt(features.length);
  for (const feature of features) {
    table.get(feature)?.forEach((weight, label) => (scores[label]! += weight * scale));
  }
  return scores;
}

/** The reliability of each hit that has a sense which `fits`. */
function supportFrom(hits: TermHit[], fits: (sense: TermSense) => boolean): number[] {
  return hits.flatMap(({ senses }) => senses.find(fits)?.reliability ?? []);
}

const damped = (values: number[]): number => Math.log1p(sum(values));
const isSure = ({ covered, words }: TermHit): boolean =>
  !covered && !words.some(({ respelt }) => respelt);

function termEvidence(hits: TermHit[], fits: (sense: TermSense) => boolean): number[] {
  const sure = hits.filter(isSure);
  const isStrong = (sense: TermSense): boolean => sense.strong && fits(sense);
  const phrases = sure.filter(({ words }) => words.length > 1);
  const respelt = hits.filter((hit) => !hit.covered && !isSure(hit));
  // A long word has few neighbours, so a guess at it is seldom wrong.
  const respeltLong = respelt.filter(({ key }) => key.length >= 7);
  const settings = sure.filter(({ setting }) => setting);
  const covered = hits.filter((hit) => hit.covered);
  return [
    Math.max(0, ...supportFrom(sure, fits)) ** 2,
    damped(supportFrom(sure, isStrong).map((reliability) => reliability ** 2)),
    damped(supportFrom(sure, (sense) => !sense.strong && fits(sense))),
    damped(supportFrom(phrases, isStrong)),
    damped(supportFrom(respelt, fits)),
    damped(supportFrom(respeltLong, isStrong)),
    damped(supportFrom(covered, fits)),
    damped(supportFrom(settings, fits)),
  ];
}

const behindBest = (values: number[]): number[] => {
  const best = Math.max(...values);
  return values.map((value) => value - best);
};

export function createReader(experts: Experts): Read {
  const { topics } = experts;
  const respell = createSpeller(experts);
  const topicsByLabel = LABELS.map((label) =>
    topics.flatMap(({ subject }, topic) => (subject === label ? [topic] : [])),
  );
  const bestByLabel = (likeness: number[]): number[] =>
    topicsByLabel.map((own) => Math.max(0, ...own.map((topic) => likeness[topic]!)));

  return (text, vector, notDone = '') => {
    const words = wordsOf(text).map(respell);
    const stems = contentStems(words);
    const hits = findTerms(experts.terms, words);
    const hitsNotDone = findTerms(experts.terms, wordsOf(notDone));
    const likenessInMeaning = topics.map(({ centre }) => dot(centre, vector));
    const likenessInWords = topics.map(() => 0);
    for (const stem of stems) {
      for (const [topic, weight] of experts.topicWords.get(stem) ?? []) {
        likenessInWords[topic]! += weight / Math.sqrt(stems.length);
      }
    }

    const opinions = [
      scoreWith(experts.words, wordFeatures(words)),
      scoreWith(experts.letters, letterFeatures(words)),
      scoreWith(experts.wordOdds, stems),
      experts.meaning.map((weights) => dot(weights, vector)),
    ].map(softmax);
    const nearestInMeaning = behindBest(bestByLabel(likenessInMeaning));
    const nearestInWords = bestByLabel(likenessInWords);
    const unknown = stems.filter((stem) => !experts.wordOdds.has(stem)).length;
    const evidence = LABELS.map((name, label) => {
      const fits = ({ topic }: TermSense): boolean => topics[topic]!.subject === name;
      const namesSubject = (sense: TermSense): boolean =>
        fits(sense) && sense.strong && topics[sense.topic]!.id === 'general';
      return [
        1,
        Number(label === NONE),
        Math.log1p(stems.length) / 2,
        unknown / Math.max(1, stems.length),
        ...opinions.flatMap((odds) => [odds[label]!, Math.log(odds[label]! + 1e-4) / 4 + 1]),
        label === NONE ? 0 : 5 * nearestInMeaning[label]!,
        3 * nearestInWords[label]!,
        ...termEvidence(hits, fits),
        damped(supportFrom(hits.filter(isSure), namesSubject)),
        damped(supportFrom(hitsNotDone, fits)),
      ];
    });
    return { text, words, hits, likenessInMeaning, likenessInWords, evidence };
  };
}

/** A subject's topics, with a row for each for the topic ranker. */
export function topicCandidates(
  { topics }: Experts,
  reading: Reading,
  subject: Subject,
): { own: number[]; evidence: number[][] } {
  const own = topics.flatMap((profile, topic) => (profile.subject === subject ? [topic] : []));
  const inMeaning = behindBest(own.map((topic) => reading.likenessInMeaning[topic]!));
  const inWords = behindBest(own.map((topic) => reading.likenessInWords[topic]!));
  const evidence = own.map((topic, i) => [
    1,
    Number(topics[topic]!.id === 'general'),
    5 * inMeaning[i]!,
    3 * inWords[i]!,
    3 * reading.likenessInWords[topic]!,
    ...termEvidence(reading.hits, (sense) => sense.topic === topic),
  ]);
  return { own, evidence };
}
