import { isContentWord, wordsOf } from './words';

const SENTENCE_BREAK = /(?<=[.!?;])\s+|\n+/;
const CLAUSE_BREAK =
  /(?<=[.!?;:,])\s+|\n+|\s+[-–—]+\s+|\s+(?=(?:so|but|then|because|cos|instead of|rather than|and (?:we|he|she|they|then|did|went|spent|just)|in favour of)\b)/i;
const PIECE_WORDS = 50;

const anyOf = (patterns: string[]): RegExp => new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');

/** A plan that fell through. A struggle ("couldn't carry the ten") did happen, and is not here. */
const NOT_DONE = anyOf([
  "(?:would|wo|did|was|were|is|have|has)(?:n['’]?t| not) (?:even |really |actually )?(?:do|doing|done|touch|touched|go|going|open|fancy|bother|happen|happening|get (?:to|round|near|any)|feel like|want|up for|in the mood|having|look at|sit|make it|manage any|practi[sc]e|on|running|interested)",
  "(?:could|ca)(?:n['’]?t| not) (?:face|be bothered|go|get to)",
  'refus(?:ed|ing|es)|skipp?ed (?!with|rope|for|to|\\d)\\w+|ditched|(?<!an )abandoned|binned|scrapped|shelved|sacked off|swerved|bailed|postponed|dodg(?:ed|ing)|avoiding',
  'cancell?ed|(?:called|rained|snowed) off|(?:was|is|were) (?:off|shut|closed|ill|poorly|a no|a write.?off|a non.?starter|a washout|going nowhere|a lost cause|not happening)',
  '(?:meant|supposed|ment|suposed) to(?<=(?:^|was |were |d )\\w+ to)|should have been|(?:was|were) going to|had planned|plan was|planned (?:to do|on)',
  'never (?:got|happened|opened|made it|did)|gave up on|forgot (?:about|to do)|too (?:tired|wet|ill|poorly|cold|hot|windy) (?:for|to)',
  'went out (?:of )?the window|(?:stayed|left) (?:shut|closed|in the)|can wait|sat out \\w+(?<! (?:in|on|side|with))|untouched|unopened|fell through|no (?:interest in|time for|chance of|appetite for)',
  '^(?:instead of|rather than)',
  '^(?:no|not|zero|missed) (?!idea|help|tears|fuss|one|sure|bad|only|just|quite|a |hands|stabil|arm)\\w+(?: \\w+){0,3}(?=[.,;:!]?$)',
]);

const ERRAND = anyOf([
  "^(?:remember to|remind me|don['’]?t forget|note to self|pay for|renew|cancel(?! down))",
  '^(?:buy(?! one)|pick up(?! sticks)|order (?:a|more|new|some)|book (?:a|more|next))',
  '^(?:i |we )?(?:need to|must) (?:buy|book|order|pay|ring|call|email|renew|cancel|pick up)',
]);

/** A parent's reminder ("pick up the violin") shows no learning, whatever it names. */
export const withoutErrands = (text: string): string =>
  text
    .split(SENTENCE_BREAK)
    .filter((sentence) => !ERRAND.test(sentence.trim()))
    .join('\n');

const clausesOf = (text: string): string[] => text.split(CLAUSE_BREAK).filter(Boolean);

/** The stretches of a note that might each be an activity of its own. */
export const partsOf = (text: string): string[] =>
  clausesOf(text).flatMap((clause) => clause.split(/ (?:and|plus|&|\+) /));

/** Parts a note into what happened and what did not. */
export function splitByHappening(text: string): { done: string; notDone: string } {
  const clauses = clausesOf(text).flatMap((clause) =>
    // "skipped maths and built a den" turns at its "and".
    NOT_DONE.test(clause) ? clause.split(/\s+(?=(?:and|for a) (?:\S+ ){1,}\S)/i) : [clause],
  );
  const notDone = clauses.filter((clause) => NOT_DONE.test(clause));
  if (notDone.length === 0) return { done: text, notDone: '' };
  const done = clauses.filter((clause) => !notDone.includes(clause)).join(' ');
  return { done: wordsOf(done).some(isContentWord) ? done : '', notDone: notDone.join(' ') };
}

/** Cuts a long text, at sentences where it has them, into pieces about the size of a note. */
export function piecesOf(text: string): string[] {
  const pieces: string[][] = [[]];
  for (const sentence of text.split(SENTENCE_BREAK)) {
    const words = sentence.split(/\s+/).filter(Boolean);
    const size = Math.ceil(words.length / Math.ceil(words.length / PIECE_WORDS));
    for (let from = 0; from < words.length; from += size) {
      const run = words.slice(from, from + size);
      if (pieces.at(-1)!.length + run.length > PIECE_WORDS) pieces.push([]);
      pieces.at(-1)!.push(...run);
    }
  }
  return pieces.map((words) => words.join(' '));
}
