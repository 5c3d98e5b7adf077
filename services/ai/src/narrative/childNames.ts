import type { Learner } from '../writeUp/types';
import { isFiniteVerb, isPastVerb } from './verbs';
import { isOrdinaryWord } from './vocabulary';
import { bare, escapePattern, listOf, wordsOf } from './words';

const ONES_OWN_CHILD =
  /\b(?:my|our) (?:son|daughter|little (?:one|boy|girl)|\d{1,2} ?(?:yo|year old))\b/gi;

/** DS and DD are a son and a daughter; DS7 is seven, and DD2 may be the second. */
export function expandChildShorthand(text: string, children: Learner[]): string {
  const shorthand =
    /(?<![\p{L}\d]|[Nn]intendo |\b(?:his|her|the|a) )(?:[Mm]y |[Oo]ur )?(DS|DD|DC|LO|[Dd]s|[Dd]d)(\d{1,2})?(?![\p{L}\d/])/gu;
  const people = new Set([...text.matchAll(shorthand)].map(([typed]) => typed.toUpperCase()));
  const unnamed = children.filter(({ firstName }) => !mentions(text, firstName));
  const names = listOf(children.map(({ firstName }) => firstName));
  const relatives = text.match(ONES_OWN_CHILD) ?? [];
  const isOnlyChildMeant = children.length === 1 && unnamed.length === 1 && relatives.length === 1;
  return text
    .replace(ONES_OWN_CHILD, (typed) => (isOnlyChildMeant && people.size === 0 ? names : typed))
    .replace(/\bD[SD]\d* and D[SD]\d*\b/, (both) =>
      unnamed.length === 2 && children.length === 2 ? names : both,
    )
    .replace(shorthand, (_, letters: string, number?: string) => {
      const code = letters.toUpperCase();
      const ofThatAge = unnamed.filter(({ age }) => age === Number(number));
      if (ofThatAge.length === 1) return ofThatAge[0]!.firstName;
      if (code === 'DC' && !number && children.length > 1) return names;
      const [only] = unnamed;
      const mayBeAge = Number(number) > 3 && Math.abs(Number(number) - (only?.age ?? 0)) > 1;
      if (only && children.length === 1 && people.size === 1 && !mayBeAge) return only.firstName;
      const relation = { DS: 'son', DD: 'daughter' }[code] ?? 'child';
      return `our ${relation}${number ? ` (${number})` : ''}`;
    })
    .replace(/\bDH\b/g, 'my husband')
    .replace(/\bDW\b/g, 'my wife');
}

function namePattern(firstName: string, flags = ''): RegExp {
  return new RegExp(
    String.raw`(?<![\p{L}\d])${escapePattern(firstName)}(?![\p{L}\d])`,
    `u${flags}`,
  );
}

export function mentions(text: string, firstName: string): boolean {
  return namePattern(firstName).test(text);
}

/** "rose" and "will" are names only where they lead into a verb. */
export function capitaliseName(text: string, { firstName }: Learner): string {
  return text.replace(namePattern(firstName, 'gi'), (typed: string, index: number) => {
    const [next] = wordsOf(text.slice(index + typed.length, index + typed.length + 30));
    const leadsVerb =
      isPastVerb(bare(next)) && !/\b(?:the|a|his|her) $/i.test(text.slice(0, index));
    const isOneOfTwo = /^ and (?:[iI]|\p{Lu}\w+) /u.test(text.slice(index + typed.length));
    return leadsVerb || isOneOfTwo || !isOrdinaryWord(typed.toLowerCase()) ? firstName : typed;
  });
}

const ALL_OF_THEM =
  /^(?:(?:they )?both(?: (?:kids|children|of them))?|(?:the )?(?:kids|children|boys|girls|twins)(?: both)?) (?=(\S+))/i;
const PET_NAME = /^(?:madam|little (?:one|man|miss)|kiddo) (?=(\S+))/i;
const ELDER =
  /(?<=^|[,.] |and |while |\w+ed |taught |read to )(?:(?:my|our|the) )?(?:eldest|oldest)\b(?= (?:\w+ed|taught|did|read|made|wrote|built|drew|how|to|and)\b|[,.]|$)/gi;
const YOUNGER = new RegExp(ELDER.source.replace('eldest|oldest', 'youngest'), 'gi');

/** "kids made a film", "eldest taught youngest" and "me and Ada went". */
export function nameSiblings(text: string, children: Learner[]): string {
  const names = children.map(({ firstName }) => firstName);
  const polite = text.replace(
    /^me and (\p{L}+) (?=(\S+))/iu,
    (typed, name: string, next: string) =>
      names.includes(name) && isFiniteVerb(bare(next)) ? `${name} and I ` : typed,
  );
  const [only, ...others] = names;
  if (only && others.length === 0 && !mentions(polite, only)) {
    return polite.replace(PET_NAME, (typed, next: string) =>
      isPastVerb(bare(next)) ? `${only} ` : typed,
    );
  }
  if (children.length < 2 || names.some((name) => mentions(polite, name))) return polite;

  const [younger, elder, third] = children.toSorted((a, b) => a.age - b.age) as [
    Learner,
    Learner,
    Learner?,
  ];
  // One of the two words alone may mean a child who is not in this moment.
  if (!third && younger.age < elder.age && polite.match(ELDER) && polite.match(YOUNGER)) {
    return polite.replace(YOUNGER, () => younger.firstName).replace(ELDER, () => elder.firstName);
  }
  return polite.replace(ALL_OF_THEM, (typed, next: string) => {
    const isBoth = /both/i.test(typed);
    if (!isFiniteVerb(bare(next)) || (isBoth && third)) return typed;
    return `${listOf(names)} ${isBoth ? 'both ' : ''}`;
  });
}
