const LONGEST_LINE = 32;
const MOST_OFFERED = 8;

const keyOf = (line: string): string =>
  line
    .toLowerCase()
    .replace(/[\s.!]+/g, ' ')
    .trim();

interface Sources {
  /** The family's recent notes, newest first. */
  notes: (string | null)[];
  /** The titles of their repeating calendar items. */
  regular: string[];
  /** Offered until the family has habits of its own. */
  starters: readonly string[];
}

/** Short lines that describe a photo in one tap: the most repeated first. */
export function usualActivities({ notes, regular, starters }: Sources): string[] {
  const tally = new Map<string, { line: string; uses: number }>();
  const count = (text: string | null, uses: number): void => {
    const line = text?.trim() ?? '';
    const key = keyOf(line);
    if (!key || line.length > LONGEST_LINE) return;
    const seen = tally.get(key);
    tally.set(key, { line: seen?.line ?? line, uses: (seen?.uses ?? 0) + uses });
  };
  for (const note of notes) count(note, 1);
  for (const title of regular) count(title, 3);
  // Just enough to be offered, behind anything that the family has said twice.
  for (const starter of starters) count(starter, 1.5);
  return [...tally.values()]
    .filter(({ uses }) => uses > 1)
    .sort((a, b) => b.uses - a.uses)
    .slice(0, MOST_OFFERED)
    .map(({ line }) => line);
}
