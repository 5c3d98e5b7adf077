// Usage: tsx services/ai/scripts/evaluate.ts <file.jsonl> [--misses]
// docs/sorting.md gives the forms of file. Exits with 1 if a target is missed.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { shiftDay, today } from '@homeed/shared/days';
import { subjectSchema } from '@homeed/shared/subjects';
import { z } from 'zod';
import { gateWriteUp } from '../src/privacy/gate';
import { createAiService } from '../src/service';
import { loadSorter } from '../src/sorting/sorter';
import { SAMPLE_INPUT, writeUpTask } from '../src/writeUp/task';
import { noteFigures, outcomeFigures, type Figure, type Marked } from './evaluation/sortingFigures';
import { measureNarratives, readNoteRows } from './measureNarratives';

const rowSchema = z.object({
  text: z.string(),
  child: z.string().optional(),
  age: z.number().default(10),
  primary: subjectSchema.optional(),
  acceptable: z.array(subjectSchema).default([]),
  /** A lesson outcome's one right answer. */
  subject: subjectSchema.optional(),
});
type Row = z.infer<typeof rowSchema>;

function readRows(path: string): Row[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() ? [rowSchema.parse(JSON.parse(line))] : [];
      } catch (error) {
        const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not JSON.';
        throw new Error(`Line ${index + 1} of ${path} cannot be used. ${cause}`, { cause: error });
      }
    });
}

/** Through the privacy gate, the built-in provider's worker and the validator, as on the server. */
async function measureSorting(rows: Row[], showMisses: boolean): Promise<Figure[]> {
  const ai = createAiService({ provider: { name: 'built-in' }, allowPackagedFfmpeg: false });
  const marked: Marked[] = [];
  const times: number[] = [];
  try {
    for (const { text, child = 'Sam', age, acceptable, ...labels } of rows) {
      const started = performance.now();
      const dateOfBirth = shiftDay(today(), -Math.round((age + 0.5) * 365.25));
      const input = await gateWriteUp(
        { familyName: '', parentNames: [], children: [{ id: 'child', name: child, dateOfBirth }] },
        { ...SAMPLE_INPUT, note: text, photo: null, childIds: ['child'], day: today() },
      );
      const { subjects: tags } = await ai.perform(writeUpTask, input);
      times.push(performance.now() - started);
      const primary = (labels.primary ?? labels.subject)!;
      marked.push({ primary, acceptable: [primary, ...acceptable], tags });
      const { subject, confidence } = tags[0]!;
      if (showMisses && subject !== primary && !acceptable.includes(subject)) {
        console.log(`${primary}, sorted as ${subject} (${confidence}): ${text}`);
      }
    }
  } finally {
    await ai.close();
  }
  const slow = times.sort((a, b) => a - b)[Math.floor(times.length * 0.95)]!;
  return [
    ...(rows.some(({ primary }) => primary) ? noteFigures(marked) : outcomeFigures(marked)),
    { line: `Write-up time, without the queue: 95% within ${slow.toFixed(0)} ms`, passed: true },
  ];
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean', default: false } },
});
const [path] = positionals;
if (!path) throw new Error('Give the path of a .jsonl file of notes or lesson outcomes.');

const rows = readRows(path);
const labelled = rows.filter(({ primary, subject }) => primary ?? subject);
const figures = labelled.length > 0 ? await measureSorting(labelled, values.misses) : [];
if (rows.some(({ child }) => child)) {
  const { lines, passed } = await measureNarratives(readNoteRows(path), await loadSorter());
  figures.push({ line: lines.join('\n'), passed });
}
if (figures.length === 0) throw new Error(`${path} has no row with a subject or a child.`);
for (const { line } of figures) console.log(line);
process.exitCode = figures.every(({ passed }) => passed) ? 0 : 1;
