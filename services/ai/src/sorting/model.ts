import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { SUBJECTS, type Subject } from '@homeed/shared/subjects';

export const LABELS = [...SUBJECTS, 'none'] as const;
export type Label = (typeof LABELS)[number];
export const NONE = LABELS.indexOf('none');

/** Weights for each label, by feature. */
export type WeightTable = Map<string, number[]>;

export interface TermSense {
  /** An index into `Experts.topics`. */
  topic: number;
  strong: boolean;
  /** How often a note with this term belongs to the topic's subject. */
  reliability: number;
}

export interface TopicProfile {
  subject: Subject;
  id: string;
  name: string;
  /** The mean sentence vector of its examples. */
  centre: number[];
}

/** Several weak judges of a note, each trained alone. */
export interface Experts {
  topics: TopicProfile[];
  /** By the stems of a term. */
  terms: Map<string, TermSense[]>;
  /** How many examples hold each spelling. */
  spellings: Map<string, number>;
  /** By stem: pairs of topic and weight. */
  topicWords: Map<string, [number, number][]>;
  words: WeightTable;
  letters: WeightTable;
  wordOdds: WeightTable;
  /** A row for each label, over the sentence vector. */
  meaning: number[][];
}

/** One hidden layer, which scores each candidate from the same kinds of evidence. */
export interface Ranker {
  hidden: number[][];
  output: number[];
}

export interface SortingModel {
  /** Of the data that it was trained on. */
  fingerprint: string;
  experts: Experts;
  subjectRanker: Ranker;
  topicRanker: Ranker;
}

export const MODEL_FILE = new URL('../../model/sorter.json.gz', import.meta.url);

export const MAP_FIELDS = [
  'terms',
  'spellings',
  'topicWords',
  'words',
  'letters',
  'wordOdds',
] as const;

export function readModel(): SortingModel {
  const stored = JSON.parse(gunzipSync(readFileSync(MODEL_FILE)).toString());
  for (const field of MAP_FIELDS) stored.experts[field] = new Map(stored.experts[field]);
  return stored as SortingModel;
}
