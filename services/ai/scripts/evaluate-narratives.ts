import { parseArgs } from 'node:util';
import { loadSorter } from '../src/sorting/sorter';
import { measureNarratives, readNoteRows } from './measureNarratives';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { print: { type: 'boolean' } },
});
const [path] = positionals;
if (!path) {
  console.error('Usage: evaluate-narratives.ts <notes.jsonl> [--print]');
  process.exit(2);
}

const rows = readNoteRows(path);
const { narratives, lines, passed } = await measureNarratives(rows, await loadSorter());
if (values.print)
  rows.forEach(({ text }, index) => console.log(`> ${text}\n${narratives[index]}\n`));
console.log(lines.join('\n'));
process.exitCode = passed ? 0 : 1;
