import type { Ranker } from '../../src/sorting/model';
import { activations, dot, softmax, sum } from '../../src/sorting/numbers';
import { seededRandom, shuffled } from './random';
import { rounded } from './regression';

const HIDDEN_UNITS = 16;
const EPOCHS = 12;
const FIRST_STEP = 0.01;
/** The part of the loss that wants the main answer, where the rest takes any acceptable one. */
const MAIN_SHARE = 0.3;

export interface Choice {
  candidates: number[][];
  /** The main answer first. */
  acceptable: number[];
}

function learn(ranker: Ranker, { candidates, acceptable }: Choice, step: number): void {
  const units = candidates.map((evidence) => activations(ranker, evidence));
  const odds = softmax(units.map((active) => dot(ranker.output, active)));
  const accepted = sum(acceptable.map((i) => odds[i]!));
  const errors = [...odds];
  errors[acceptable[0]!]! -= MAIN_SHARE;
  for (const i of acceptable) errors[i]! -= ((1 - MAIN_SHARE) * odds[i]!) / accepted;

  errors.forEach((error, i) => {
    if (Math.abs(error) < 1e-4) return;
    const evidence = candidates[i]!;
    units[i]!.forEach((active, unit) => {
      const change = step * error * ranker.output[unit]! * (active > 0 ? 1 : 0.1);
      const weights = ranker.hidden[unit]!;
      for (let j = 0; j < weights.length; j++) weights[j]! -= change * evidence[j]!;
      ranker.output[unit]! -= step * error * active;
    });
  });
}

/** Fitted by likelihood on notes that the experts had not seen, which is what calibrates it. */
export function fitRanker(choices: Choice[]): Ranker {
  const random = seededRandom(3);
  const noise = (length: number): number[] => Array.from({ length }, () => (random() - 0.5) * 0.6);
  const width = choices[0]!.candidates[0]!.length;
  const ranker = {
    hidden: Array.from({ length: HIDDEN_UNITS }, () => noise(width)),
    output: noise(HIDDEN_UNITS),
  };
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const step = FIRST_STEP * (1 - epoch / EPOCHS) ** 2;
    for (const choice of shuffled(choices, random)) learn(ranker, choice, step);
  }
  const tidy = (weights: number[]): number[] => weights.map((weight) => rounded(weight, 4));
  return { hidden: ranker.hidden.map(tidy), output: tidy(ranker.output) };
}
