import { distance } from 'fastest-levenshtein';
import { isOrdinaryWord } from '../narrative/vocabulary';
import { wordSet } from '../narrative/words';
import { fold, RELATIVES, TITLES, type KnownNames } from './names';

export const SURNAME_MARK = '[surname]';

/** After these, "Tom cook" and "Isla green" are not names: "helped Tom cook", "gave Isla green". */
const TAKES_TWO_OBJECTS = wordSet('gave give help helped helping let watched bought showed made');
const FAMILY_WORDS = wordSet('family household kids children boys girls twins');
const ABOUT_NAMES = /\b(?:surname|(?:last|family|full|second|whole) name|signed|signature)\b/i;
const AFTER_NAME_LABEL = /\b(?:names?|spel[lt]\w*|called)\b(?: is| was)?[\s:,"“'‘-]*$/i;

interface Word {
  text: string;
  folded: string;
  start: number;
  end: number;
}

/** One or more words that spell a surname, and what stands either side. */
interface Mention {
  first: Word;
  last: Word;
  surname: string;
  isPlural: boolean;
  /** The word before, if only a space, initial or hyphen lies between. */
  previous?: Word;
  beforePrevious?: Word;
  next?: Word;
}

function findWords(text: string): Word[] {
  // The second branch splits "AdaOkafor".
  return [...text.matchAll(/\p{Lu}[\p{Ll}\p{M}]+(?=\p{Lu}\p{Ll})|[\p{L}\p{M}]+/gu)].map(
    ({ 0: word, index }) => ({
      text: word,
      folded: fold(word),
      start: index,
      end: index + word.length,
    }),
  );
}

/** Each way that a surname may be written, with the surname itself. */
function spellingsOf({ surnames }: KnownNames): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const name of surnames)
    spellings.set(name + (/(s|x|z|ch|sh)$/.test(name) ? 'es' : 's'), name);
  for (const name of surnames) if (!spellings.has(name)) spellings.set(name, name);
  return spellings;
}

const isCapitalised = (word?: Word): boolean => /^\p{Lu}/u.test(word?.text ?? '');

function isUsedAsName(text: string, mention: Mention, names: KnownNames): boolean {
  const { firstNames } = names;
  const { first, last, surname, previous, beforePrevious, next } = mention;
  const before = text.slice(Math.max(0, first.start - 80), first.start);
  const followsFirstName = previous && firstNames.has(previous.folded);
  if (previous && TITLES.has(previous.folded)) return true;
  if (firstNames.has(first.folded) && first === last)
    return !!followsFirstName && isCapitalised(first);
  if (!isOrdinaryWord(surname) || first !== last) return true;

  if (
    followsFirstName &&
    (!mention.isPlural || isCapitalised(first) || names.surnames.has(first.folded))
  ) {
    return isCapitalised(first) || !TAKES_TWO_OBJECTS.has(beforePrevious?.folded ?? '');
  }
  if (next && FAMILY_WORDS.has(next.folded)) return true;
  if (AFTER_NAME_LABEL.test(before)) return true;
  if (ABOUT_NAMES.test(before.split(/[.!?]/).at(-1) + text.slice(last.end).split(/[.!?]/, 1)[0]!)) {
    return true;
  }
  if (!isCapitalised(first)) return false;
  if (next && firstNames.has(next.folded)) return true;
  if (/(?:^|[.!?\n])[\s"“'‘(]*$/.test(before) && !/\b\p{Lu}\.\s*$/u.test(before)) {
    return !next || /^['’]s\b/.test(text.slice(last.end));
  }
  // "Anne of Green Gables" is a title, and "Aunt Jo Green" a name.
  const startsTitle = isCapitalised(next) && /^ \p{Lu}\p{Ll}/u.test(text.slice(last.end));
  return !startsTitle || (!!previous && RELATIVES.has(previous.folded));
}

/** A mistyped or misheard surname, straight after a first name or title. */
function nearSurname(
  word: Word,
  previous: Word | undefined,
  names: KnownNames,
): string | undefined {
  if (!previous || !(names.firstNames.has(previous.folded) || TITLES.has(previous.folded))) return;
  if (word.folded.length < 5 || isOrdinaryWord(word.folded)) return;
  const allowed = isCapitalised(word) ? 2 : 1;
  return [...names.surnames].find(
    (surname) => !isOrdinaryWord(surname) && distance(surname, word.folded) <= allowed,
  );
}

function findMentions(text: string, names: KnownNames): Mention[] {
  const words = findWords(text);
  const spellings = spellingsOf(names);
  const longest = Math.max(...[...spellings.keys()].map(({ length }) => length));
  const joins = (left?: Word, right?: Word): boolean =>
    !!left && !!right && /^[ \t\n.'’‐–_-]{0,2}$/.test(text.slice(left.end, right.start));
  const mentions: Mention[] = [];

  for (let index = 0; index < words.length; index++) {
    const first = words[index]!;
    const before = words[index - 1];
    const endsSentence =
      !!before && !TITLES.has(before.folded) && /\.\s|\n/.test(text.slice(before.end, first.start));
    const previous = joins(before, first) && !endsSentence ? before : undefined;
    const near = nearSurname(first, previous, names);
    let found = near ? { surname: near, isPlural: false, lastIndex: index } : undefined;

    // Joining words finds "O Brien", "van der Berg" and "O-K-A-F-O-R".
    let joined = '';
    for (let end = index; end === index || joins(words[end - 1], words[end]); end++) {
      if (end > index && /^['’]s$/i.test(text.slice(words[end - 1]!.end, words[end]!.end))) break;
      joined += words[end]!.folded;
      if (joined.length > longest) break;
      const surname = spellings.get(joined);
      const run = words.slice(index, end + 1);
      // "to mass" does not spell Tomas.
      const isAccident =
        run.length > 1 &&
        !run.some((word) => names.surnames.has(word.folded) || !isOrdinaryWord(word.folded)) &&
        !run.every(({ folded }) => folded.length === 1);
      if (surname && !isAccident) found = { surname, isPlural: surname !== joined, lastIndex: end };
    }
    if (!found) continue;

    const { lastIndex, ...spelt } = found;
    const last = words[lastIndex]!;
    const neighbours = { previous, beforePrevious: words[index - 2], next: words[lastIndex + 1] };
    const mention = { first, last, ...spelt, ...neighbours };
    // "Ada Rose Green": a surname straight after another is one too.
    const continuesName = !!previous && mentions.at(-1)?.last === previous;
    if (
      (continuesName && !names.firstNames.has(spelt.surname)) ||
      isUsedAsName(text, mention, names)
    ) {
      mentions.push(mention);
      index = lastIndex;
    }
  }
  return mentions;
}

/** Removes the household's surnames. One that is also a word is removed only where it is a name. */
export function removeSurnames(text: string, names: KnownNames): string {
  let kept = '';
  let position = 0;
  for (const { first, last, previous, next, isPlural } of findMentions(text, names)) {
    const followsName =
      previous &&
      (previous.end === position ||
        names.firstNames.has(previous.folded) ||
        RELATIVES.has(previous.folded));
    const describesFamily = previous?.folded === 'the' && next && FAMILY_WORDS.has(next.folded);
    if (followsName || describesFamily) {
      kept += text.slice(position, previous.end);
    } else {
      const isFamily = isPlural && previous?.folded === 'the';
      kept += text.slice(position, first.start) + (isFamily ? 'family' : SURNAME_MARK);
    }
    position = last.end;
  }
  return kept + text.slice(position);
}
