import { SUBJECTS } from '@homeed/shared/subjects';
import { createReader, topicCandidates } from '../../src/sorting/evidence';
import type { Embed } from '../../src/sorting/sentenceVectors';
import { phraseKey } from '../../src/sorting/words';
import type { Example } from './examples';
import { fitExperts, isTerm, type Vectors } from './experts';
import { seededRandom } from './random';
import { terseAndMisspelt } from './roughNotes';
import type { Choice } from './ranker';

const FOLDS = 5;
const TERM_DROPOUT = 0.4;

export interface HeldOutNote {
  subject: Choice;
  topic: Choice | null;
}

/**
 * The notes were written alongside the terms, so they hit rare terms more often than a family's
 * notes will. Hiding some of the terms that no training note uses keeps the rankers modest.
 */
function withTermDropout(examples: Example[], seed: number): Example[] {
  const used = new Set<string>();
  for (const { words } of examples.filter(({ kind }) => kind === 'note')) {
    words.forEach((_, from) => {
      for (const length of [1, 2, 3]) used.add(phraseKey(words.slice(from, from + length)));
    });
  }
  const random = seededRandom(seed);
  return examples.filter(
    (example) => !isTerm(example) || used.has(phraseKey(example.words)) || random() > TERM_DROPOUT,
  );
}

/** The experts' evidence on each note, from experts trained without it. */
export async function readOutOfFold(
  examples: Example[],
  vectors: Vectors,
  embed: Embed,
): Promise<HeldOutNote[]> {
  const results: HeldOutNote[] = [];
  for (let fold = 0; fold < FOLDS; fold++) {
    const isHeldOut = ({ kind }: Example, i: number): boolean =>
      kind === 'note' && i % FOLDS === fold;
    const others = examples.filter((example, i) => !isHeldOut(example, i));
    const seen = withTermDropout(others, fold + 10);
    const experts = fitExperts(seen, vectors);
    const read = createReader(experts);
    const heldOut = examples.filter(isHeldOut);
    for (const note of [...heldOut, ...terseAndMisspelt(seen, heldOut, fold + 20)]) {
      const reading = read(note.text, await embed(note.text), note.notDone);
      const subject = SUBJECTS[note.label];
      const topics = subject && topicCandidates(experts, reading, subject);
      results.push({
        subject: { candidates: reading.evidence, acceptable: note.acceptable },
        topic: topics
          ? { candidates: topics.evidence, acceptable: [topics.own.indexOf(note.topic)] }
          : null,
      });
    }
  }
  return results;
}
