import type { Ranker } from './model';

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += a[i]! * b[i]!;
  return total;
}

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const indexOfMax = (values: number[]): number => values.indexOf(Math.max(...values));

export function softmax(scores: number[]): number[] {
  const top = Math.max(...scores);
  const raised = scores.map((score) => Math.exp(score - top));
  const total = sum(raised);
  return raised.map((value) => value / total);
}

export const activations = ({ hidden }: Ranker, evidence: number[]): number[] =>
  hidden.map((weights) => {
    const input = dot(weights, evidence);
    return input > 0 ? input : 0.1 * input;
  });

/** The probability of each candidate, given a row of evidence for each. */
export const rank = (ranker: Ranker, candidates: number[][]): number[] =>
  softmax(candidates.map((evidence) => dot(ranker.output, activations(ranker, evidence))));
