import { LABELS, type WeightTable } from '../../src/sorting/model';
import { dot, softmax } from '../../src/sorting/numbers';
import { VECTOR_SIZE } from '../../src/sorting/sentenceVectors';
import type { Example } from './examples';
import { seededRandom, shuffled } from './random';

const SIZE = LABELS.length;
const EPOCHS = 8;
const FEATURE_DROPOUT = 0.3;

export const IMPORTANCE: Record<Example['kind'], number> = {
  note: 1,
  sentence: 0.7,
  term: 0.35,
  weak: 0.1,
};

export const rounded = (value: number, places: number): number => Number(value.toFixed(places));

/** The gradient of cross-entropy, where other acceptable subjects share a little of the target. */
function errorsOf(scores: number[], { kind, label, acceptable }: Example): number[] {
  const errors = softmax(scores);
  errors[label]! -= 0.4;
  for (const other of acceptable) errors[other]! -= 0.6 / acceptable.length;
  return errors.map((error) => error * IMPORTANCE[kind]);
}

/** Logistic regression over the features that `isKept` accepts, given how many examples have them. */
export function fitSparse(
  examples: Example[],
  featuresOf: (example: Example) => string[],
  isKept: (feature: string, count: number) => boolean,
): WeightTable {
  const features = examples.map(featuresOf);
  const counts = new Map<string, number>();
  for (const feature of features.flat()) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  const kept = [...counts].filter((entry) => isKept(...entry)).map(([feature]) => feature);
  const offsets = new Map(kept.map((feature, row) => [feature, row * SIZE]));
  const rows = examples.map((example, i) => ({
    example,
    scale: 1 / Math.sqrt(features[i]!.length),
    active: features[i]!.flatMap((feature) => offsets.get(feature) ?? []),
  }));

  const weights = new Float32Array(kept.length * SIZE);
  const history = new Float32Array(kept.length).fill(0.05);
  const random = seededRandom(1);
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const { example, scale, active } of shuffled(rows, random)) {
      const seen = active.filter(() => random() > FEATURE_DROPOUT);
      const scores = LABELS.map(() => 0);
      for (const at of seen) {
        for (let k = 0; k < SIZE; k++)
          scores[k]! += (weights[at + k]! * scale) / (1 - FEATURE_DROPOUT);
      }
      const errors = errorsOf(scores, example);
      const energy = dot(errors, errors) * scale * scale;
      for (const at of seen) {
        // AdaGrad, so that a word seen once still learns.
        const step = (0.8 * scale) / Math.sqrt((history[at / SIZE]! += energy));
        for (let k = 0; k < SIZE; k++) weights[at + k]! -= step * errors[k]!;
      }
    }
  }
  return new Map(
    [...offsets].map(([feature, at]) => [
      feature,
      Array.from(weights.subarray(at, at + SIZE), (weight) => rounded(weight, 1)),
    ]),
  );
}

/** Logistic regression over sentence vectors. */
export function fitDense(
  examples: Example[],
  vectorOf: (example: Example) => Float32Array,
): number[][] {
  const weights = LABELS.map(() => new Float32Array(VECTOR_SIZE));
  const random = seededRandom(2);
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const step = 1.2 * (1 - epoch / EPOCHS);
    for (const example of shuffled(examples, random)) {
      const vector = vectorOf(example);
      const scores = weights.map((row) => dot(row, vector));
      errorsOf(scores, example).forEach((error, label) => {
        if (Math.abs(error) < 1e-3) return;
        const row = weights[label]!;
        for (let i = 0; i < VECTOR_SIZE; i++) row[i]! -= step * error * vector[i]!;
      });
    }
  }
  return weights.map((row) => Array.from(row, (weight) => rounded(weight, 2)));
}
