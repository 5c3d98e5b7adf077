import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { splitByHappening } from '../../src/sorting/clauses';
import { LABELS, type Label } from '../../src/sorting/model';
import { wordsOf, type Word } from '../../src/sorting/words';
import { allTopics } from '../../src/topics/topicMap';

export interface Example {
  kind: 'note' | 'sentence' | 'term' | 'weak';
  /** What happened, and what the note says did not. */
  text: string;
  notDone: string;
  words: Word[];
  label: number;
  /** The label and any others that a fair marker would accept. */
  acceptable: number[];
  /** An index into `allTopics()`; -1 for a note with nothing to go on. */
  topic: number;
}

function exampleOf(kind: Example['kind'], text: string, label: Label, topic: number): Example {
  const index = LABELS.indexOf(label);
  return {
    kind,
    text,
    notDone: '',
    words: wordsOf(text),
    label: index,
    acceptable: [index],
    topic,
  };
}

function readNotes(label: Label): Example[] {
  const topics = allTopics();
  const lines = readFileSync(new URL(`../../data/notes/${label}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line.trim() && !line.startsWith('#'));
  return lines.map((line) => {
    const [id, others = '', ...rest] = line.split('|').map((field) => field.trim());
    const note = rest.join('|');
    const topic = topics.findIndex((known) => known.subject === label && known.id === id);
    const also = (others.match(/\w+/g) ?? []).map((other) => LABELS.indexOf(other as Label));
    if (!note || (topic < 0 && label !== 'none') || also.includes(-1)) {
      throw new Error(`${label}.txt has an unknown topic or subject, or no note, in: ${line}`);
    }
    const { done, notDone } = splitByHappening(note);
    const example = exampleOf('note', done || note, label, topic);
    return { ...example, notDone: done && notDone, acceptable: [example.label, ...also] };
  });
}

export function readExamples(): Example[] {
  const fromMap = allTopics().flatMap(({ subject, name, involves, terms, weak }, topic) => [
    ...[name, ...involves].map((text) => exampleOf('sentence', text, subject, topic)),
    ...terms.map((text) => exampleOf('term', text, subject, topic)),
    ...weak.map((text) => exampleOf('weak', text, subject, topic)),
  ]);
  return [...LABELS.flatMap(readNotes), ...fromMap].filter(
    ({ kind, words }) => kind === 'note' || words.length > 0,
  );
}

/** Changes with the data, and with the code that turns it into words. */
export function fingerprintOf(examples: Example[]): string {
  const topicIds = allTopics().map(({ id }) => id);
  return createHash('sha256')
    .update(JSON.stringify([topicIds, examples]))
    .digest('hex');
}
