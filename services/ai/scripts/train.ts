// Rebuilds model/sorter.json.gz from data/. The same data always gives the same model.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { MODEL_FILE, type Ranker, type SortingModel } from '../src/sorting/model';
import { indexOfMax, rank } from '../src/sorting/numbers';
import { SURE_ODDS, SURE_TOPIC } from '../src/sorting/tags';
import { fingerprintOf, readExamples } from './training/examples';
import { fitExperts, isTerm, type Vectors } from './training/experts';
import { readOutOfFold } from './training/folds';
import { fitRanker, type Choice } from './training/ranker';
import { loadCachedEmbedder } from './training/vectorCache';

function fitAndReport(name: string, choices: Choice[], sureFrom: number): Ranker {
  const ranker = fitRanker(choices);
  const results = choices.map(({ candidates, acceptable }) => {
    const odds = rank(ranker, candidates);
    return { right: acceptable.includes(indexOfMax(odds)), sure: Math.max(...odds) >= sureFrom };
  });
  const sure = results.filter((result) => result.sure);
  const percent = (part: unknown[], whole: unknown[]): string =>
    `${((100 * part.length) / whole.length).toFixed(1)}%`;
  const accuracy = (some: typeof results): string =>
    percent(
      some.filter(({ right }) => right),
      some,
    );
  console.log(
    `${name}, out of fold: ${accuracy(results)} of ${results.length} right; ` +
      `sure of ${percent(sure, results)}, and ${accuracy(sure)} of those right`,
  );
  return ranker;
}

const examples = readExamples();
const embed = await loadCachedEmbedder();
const vectors: Vectors = new Map();
for (const { text } of examples.filter((example) => !isTerm(example))) {
  vectors.set(text, await embed(text));
}

const heldOut = await readOutOfFold(examples, vectors, embed);
const subjectChoices = heldOut.map(({ subject }) => subject);
const topicChoices = heldOut.flatMap(({ topic }) => topic ?? []);
const model: SortingModel = {
  fingerprint: fingerprintOf(examples),
  experts: fitExperts(examples, vectors),
  subjectRanker: fitAndReport('Subjects', subjectChoices, SURE_ODDS),
  topicRanker: fitAndReport('Topics', topicChoices, SURE_TOPIC),
};
const json = JSON.stringify(model, (_, value) => (value instanceof Map ? [...value] : value));
writeFileSync(MODEL_FILE, gzipSync(json, { level: 9 }));
