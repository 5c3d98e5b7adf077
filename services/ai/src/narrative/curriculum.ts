import type { Subject } from '@homeed/shared/subjects';
import type { KeyStage, Topic } from '../topics/topicMap';

/** As each reads in mid-sentence. */
export const SUBJECT_WORDS: Record<Subject, string> = {
  english: 'English',
  maths: 'maths',
  science: 'science',
  art_design: 'art and design',
  computing: 'computing',
  design_technology: 'design and technology',
  geography: 'geography',
  history: 'history',
  languages: 'languages',
  music: 'music',
  pe: 'physical education',
  pshe: 'PSHE',
  re: 'religious education',
  citizenship: 'citizenship',
};

/** Where England's national curriculum has a programme of study. RE and PSHE have none. */
const NATIONAL_STAGES: Record<Subject, KeyStage[]> = {
  english: ['ks1', 'ks2', 'ks3', 'ks4'],
  maths: ['ks1', 'ks2', 'ks3', 'ks4'],
  science: ['ks1', 'ks2', 'ks3', 'ks4'],
  computing: ['ks1', 'ks2', 'ks3', 'ks4'],
  pe: ['ks1', 'ks2', 'ks3', 'ks4'],
  art_design: ['ks1', 'ks2', 'ks3'],
  design_technology: ['ks1', 'ks2', 'ks3'],
  geography: ['ks1', 'ks2', 'ks3'],
  history: ['ks1', 'ks2', 'ks3'],
  music: ['ks1', 'ks2', 'ks3'],
  languages: ['ks2', 'ks3'],
  citizenship: ['ks3', 'ks4'],
  pshe: [],
  re: [],
};

/** These have no counterpart in the early years framework. */
const AFTER_EARLY_YEARS: Subject[] = ['computing', 'languages', 'citizenship'];

const LAST_AGES: [KeyStage, number][] = [
  ['eyfs', 4],
  ['ks1', 6],
  ['ks2', 10],
  ['ks3', 13],
  ['ks4', 16],
];

/** Two ways to say where a topic sits: "Key Stage 2 maths" and "maths at Key Stage 2". */
export type Placement = [stageFirst: string, subjectFirst: string];

/**
 * A stage is named only where every child is of that age and the topic belongs there. Naming
 * another stage would suggest that a child is ahead or behind.
 */
export function placeTopic({ subject, stages }: Topic, ages: number[]): Placement {
  const name = SUBJECT_WORDS[subject];
  const [stage, ...others] = new Set(
    ages.map((age) => LAST_AGES.find(([, last]) => age <= last)?.[0]),
  );
  if (!stage || others.length > 0 || !stages.includes(stage)) return [name, name];
  if (stage === 'eyfs' && !AFTER_EARLY_YEARS.includes(subject)) {
    return [`early years ${name}`, `${name} in the early years`];
  }
  const keyStage = `Key Stage ${stage.slice(2)}`;
  return NATIONAL_STAGES[subject].includes(stage)
    ? [`${keyStage} ${name}`, `${name} at ${keyStage}`]
    : [name, name];
}
