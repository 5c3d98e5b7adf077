import { contentStems, findTerms, letterFeatures, wordFeatures } from '../../src/sorting/features';
import { LABELS, type Experts, type WeightTable } from '../../src/sorting/model';
import { dot, sum } from '../../src/sorting/numbers';
import { VECTOR_SIZE } from '../../src/sorting/sentenceVectors';
import { phraseKey } from '../../src/sorting/words';
import { allTopics } from '../../src/topics/topicMap';
import type { Example } from './examples';
import { fitDense, fitSparse, IMPORTANCE, rounded } from './regression';

export type Vectors = Map<string, Float32Array>;

export const isTerm = ({ kind }: Example): boolean => kind === 'term' || kind === 'weak';

/** A term's reliability starts from how the map lists it, and moves with the notes that hold it. */
function fitTerms(examples: Example[]): Experts['terms'] {
  const terms: Experts['terms'] = new Map();
  for (const { kind, words, topic } of examples.filter(isTerm)) {
    const key = phraseKey(words);
    terms.set(key, [...(terms.get(key) ?? []), { topic, strong: kind === 'term', reliability: 0 }]);
  }
  const uses = new Map([...terms.keys()].map((key) => [key, [] as Example[]]));
  for (const note of examples.filter((example) => !isTerm(example))) {
    for (const { key, covered } of findTerms(terms, note.words)) {
      if (!covered) uses.get(key)!.push(note);
    }
  }
  const labels = allTopics().map(({ subject }) => LABELS.indexOf(subject));
  for (const [key, senses] of terms) {
    senses.sort((a, b) => Number(b.strong) - Number(a.strong));
    const notes = uses.get(key)!;
    const subjects = new Set(senses.map(({ topic }) => labels[topic])).size;
    for (const sense of senses) {
      const prior = (sense.strong ? 0.85 : 0.45) / Math.sqrt(subjects);
      const right = notes.filter(({ acceptable }) => acceptable.includes(labels[sense.topic]!));
      sense.reliability = rounded((right.length + 2 * prior) / (notes.length + 2), 2);
    }
  }
  return terms;
}

/** For each stem, its weighted count in each group. */
function countStems(
  examples: Example[],
  groupOf: (example: Example) => number,
): Map<string, Map<number, number>> {
  const counts = new Map<string, Map<number, number>>();
  for (const example of examples) {
    const stems = contentStems(example.words);
    const weight = isTerm(example)
      ? (4 * IMPORTANCE[example.kind]) / stems.length
      : IMPORTANCE[example.kind];
    const group = groupOf(example);
    for (const stem of stems) {
      const groups = counts.get(stem) ?? new Map<number, number>();
      counts.set(stem, groups.set(group, (groups.get(group) ?? 0) + weight));
    }
  }
  return counts;
}

/** Naive Bayes: how much likelier each stem is under each label than overall, as a logarithm. */
function fitWordOdds(examples: Example[]): WeightTable {
  const counts = countStems(examples, ({ label }) => label);
  const totals = LABELS.map((_, label) => sum([...counts.values()].map((n) => n.get(label) ?? 0)));
  const shares = totals.map((total) => total / sum(totals));
  return new Map(
    [...counts].map(([stem, byLabel]) => {
      const total = sum([...byLabel.values()]);
      const odds = shares.map((share, label) =>
        Math.log(((byLabel.get(label) ?? 0) / share + 3) / (total + 3)),
      );
      return [stem, odds.map((value) => rounded(value, 1))];
    }),
  );
}

/** A TF-IDF vector of unit length for each topic, stored by stem. */
function fitTopicWords(examples: Example[]): Experts['topicWords'] {
  const topicCount = allTopics().length;
  const squares = new Array<number>(topicCount).fill(0);
  const weighted = [...countStems(examples, ({ topic }) => topic)].map(([stem, byTopic]) => {
    const rarity = Math.log(topicCount / byTopic.size);
    const weights = [...byTopic].map(([topic, count]): [number, number] => {
      const weight = Math.log1p(count) * rarity;
      squares[topic]! += weight ** 2;
      return [topic, weight];
    });
    return { stem, rarity, weights };
  });
  return new Map(
    weighted.map(({ stem, rarity, weights }) => [
      stem,
      weights
        .map(([topic, weight]): [number, number] => [
          topic,
          rounded((weight * rarity) / 3 / Math.sqrt(squares[topic]!), 2),
        ])
        .filter(([, weight]) => weight > 0.01),
    ]),
  );
}

function fitTopics(sentences: Example[], vectors: Vectors): Experts['topics'] {
  return allTopics().map(({ subject, id, name }, topic) => {
    const total = new Float32Array(VECTOR_SIZE);
    for (const { text } of sentences.filter((example) => example.topic === topic)) {
      vectors.get(text)!.forEach((value, i) => (total[i]! += value));
    }
    const length = Math.sqrt(dot(total, total));
    return { subject, id, name, centre: Array.from(total, (value) => rounded(value / length, 3)) };
  });
}

export function fitExperts(examples: Example[], vectors: Vectors): Experts {
  const sentences = examples.filter((example) => !isTerm(example));
  const spellings = new Map<string, number>();
  for (const { plain } of examples.flatMap(({ words }) => words)) {
    spellings.set(plain, (spellings.get(plain) ?? 0) + 1);
  }
  return {
    topics: fitTopics(sentences, vectors),
    terms: fitTerms(examples),
    spellings,
    topicWords: fitTopicWords(examples.filter(({ topic }) => topic >= 0)),
    words: fitSparse(
      examples,
      ({ words }) => wordFeatures(words),
      (feature, count) => count >= 2 || !/[ ~]/.test(feature),
    ),
    letters: fitSparse(
      examples,
      ({ words }) => letterFeatures(words),
      (_, count) => count >= 3,
    ),
    wordOdds: fitWordOdds(examples),
    meaning: fitDense(sentences, ({ text }) => vectors.get(text)!),
  };
}
