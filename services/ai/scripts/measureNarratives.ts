import { readFileSync } from 'node:fs';
import { shiftDay, today } from '@homeed/shared/days';
import { NARRATIVE_WORDS } from '@homeed/shared/records/moment';
import { z } from 'zod';
import { bare, countWords, escapePattern, wordsOf } from '../src/narrative/words';
import { gateWriteUp } from '../src/privacy/gate';
import type { Sorter } from '../src/sorting/types';
import { writeUpWith } from '../src/writeUp/builtIn';
import { SAMPLE_INPUT } from '../src/writeUp/task';

const RUN_LENGTH = 6;
const MOST_SHARING_A_RUN = 0.1;
/** In a smaller set, two narratives that share a run are already over the limit. */
const FEWEST_TO_JUDGE_RUNS = 50;

const rowSchema = z.object({
  text: z.string(),
  child: z.string(),
  age: z.number(),
  surname: z.string().optional(),
  dob: z.iso.date().optional(),
  mustKeep: z.array(z.string()).default([]),
  mustNotSay: z.array(z.string()).default([]),
});
export type NoteRow = z.infer<typeof rowSchema>;

export interface NarrativeFigures {
  narratives: string[];
  /** One for each phrase dropped, invented or leaked, and each narrative of the wrong length. */
  faults: string[];
  /** The share of narratives that hold the commonest six-word run. */
  commonestRunShare: number;
  lines: string[];
  passed: boolean;
}

/** Reads one JSON object a line. */
export function readNoteRows(path: string): NoteRow[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => rowSchema.parse(JSON.parse(line)));
}

async function narrativeFor(row: NoteRow, sorter: Sorter): Promise<string> {
  const dateOfBirth = row.dob ?? shiftDay(today(), -Math.round((row.age + 0.5) * 365.25));
  const day = shiftDay(dateOfBirth, Math.round((row.age + 0.5) * 365.25));
  const child = { id: 'child', name: `${row.child} ${row.surname ?? ''}`, dateOfBirth };
  const input = await gateWriteUp(
    { familyName: row.surname ?? '', parentNames: [], children: [child] },
    { ...SAMPLE_INPUT, note: row.text, photo: null, childIds: [child.id], day },
  );
  const { account, link } = await writeUpWith(sorter, input);
  return `${account} ${link}`.trim();
}

/** A phrase to keep may be a stem, such as "count" for "counted". */
function keeps(narrative: string, phrase: string): boolean {
  return narrative.toLowerCase().includes(phrase.toLowerCase());
}

function says(narrative: string, phrase: string): boolean {
  const wholeWords = String.raw`(?<![\p{L}\d])${escapePattern(phrase)}(?![\p{L}\d])`;
  return new RegExp(wholeWords, 'iu').test(narrative);
}

function faultsIn(narrative: string, row: NoteRow): string[] {
  const words = countWords(narrative);
  return [
    ...(words < NARRATIVE_WORDS.min || words > NARRATIVE_WORDS.max ? [`has ${words} words`] : []),
    ...row.mustKeep
      .filter((phrase) => !keeps(narrative, phrase))
      .map((phrase) => `drops "${phrase}"`),
    ...row.mustNotSay
      .filter((phrase) => says(narrative, phrase))
      .map((phrase) => `says "${phrase}"`),
  ];
}

function commonestRun(narratives: string[]): [run: string, count: number] {
  const counts = new Map<string, number>();
  for (const narrative of narratives) {
    const words = wordsOf(narrative).map(bare);
    const runs = words
      .slice(RUN_LENGTH - 1)
      .map((_, at) => words.slice(at, at + RUN_LENGTH).join(' '));
    for (const run of new Set(runs)) counts.set(run, (counts.get(run) ?? 0) + 1);
  }
  return [...counts].reduce((most, entry) => (entry[1] > most[1] ? entry : most), ['', 0]);
}

/** Puts each note through the privacy gate and the built-in provider, as the server does. */
export async function measureNarratives(
  rows: NoteRow[],
  sorter: Sorter,
): Promise<NarrativeFigures> {
  const narratives: string[] = [];
  const faults: string[] = [];
  for (const [index, row] of rows.entries()) {
    const narrative = await narrativeFor(row, sorter);
    narratives.push(narrative);
    faults.push(...faultsIn(narrative, row).map((fault) => `Note ${index + 1} ${fault}`));
  }
  const lengths = narratives.map(countWords);
  const [run, count] = commonestRun(narratives);
  const commonestRunShare = count / rows.length;
  const judgesRuns = rows.length >= FEWEST_TO_JUDGE_RUNS;

  const lines = [
    `Narratives: ${rows.length}, of ${Math.min(...lengths)} to ${Math.max(...lengths)} words (target ${NARRATIVE_WORDS.min} to ${NARRATIVE_WORDS.max})`,
    `Commonest six-word run: in ${(commonestRunShare * 100).toFixed(1)}% (${judgesRuns ? 'target 10% or less' : 'too few notes to judge'}): "${run}"`,
    `Invented, leaked, dropped or of the wrong length: ${faults.length} (target 0)`,
    ...faults.map((fault) => `  ${fault}`),
  ];
  const passed = faults.length === 0 && (!judgesRuns || commonestRunShare <= MOST_SHARING_A_RUN);
  return { narratives, faults, commonestRunShare, lines, passed };
}
