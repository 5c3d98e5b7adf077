import { capitalise, wordSet, wordsOf } from '../narrative/words';
import type { Household } from './household';

export const TITLES = wordSet('mr mrs ms miss mx dr doctor master sir lady lord rev prof');
export const RELATIVES = wordSet(`mum mummy mam mama dad daddy papa gran granny grandma grandad
  granddad grandpa nan nana nanna nanny nain taid aunt auntie aunty uncle cousin baby`);
const PARTICLES = wordSet('de del della di da du la le van von der den ap ab bin ibn al el st o');
const FAMILY_NAME_PADDING = wordSet(`the our my a of at and family families household house clan
  crew gang team tribe lot home homeschool school schoolers ed education academy learning jr`);

const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', ı: 'i' };

/** A name without case, accents or punctuation, as it might be typed in a hurry. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[łøđßæı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}]/gu, '');
}

function splitName(name: string): { first: string; rest: string[] } {
  const [beforeComma = '', afterComma = ''] = name.normalize('NFC').split(',');
  const words = wordsOf(`${afterComma} ${beforeComma}`).filter(fold);
  const afterTitles = words.filter((word) => !TITLES.has(fold(word)));
  // "Mrs Green" has no first name.
  if (afterTitles.length === 1 && words.length > 1) return { first: '', rest: afterTitles };
  const [first = '', ...rest] = afterTitles.length > 0 ? afterTitles : words;
  return { first, rest };
}

export function firstNameOf(name: string): string {
  return capitalise(splitName(name).first) || 'Our child';
}

/** Each part of a surname, and each run of parts: "van der Berg" is also "Berg" and "Vanderberg". */
function formsOf(words: string[]): string[] {
  const parts = words.flatMap((word) => word.split(/[-‐–/&+]/)).map(fold);
  return parts
    .flatMap((_, start) =>
      parts.slice(start).map((_, more) => parts.slice(start, start + more + 1)),
    )
    .filter((run) => run.some((part) => part.length > 1 && !PARTICLES.has(part)))
    .map((run) => run.join(''));
}

function familyNameForms(familyName: string): string[] {
  const words = wordsOf(familyName.replace(/['’]s\b/g, ''));
  const forms = formsOf(words.filter((word) => !FAMILY_NAME_PADDING.has(fold(word))));
  // "The Greens" and "The Joneses".
  const singulars = forms.flatMap((form) => [
    form.replace(/s$/, ''),
    form.replace(/(?<=s|x|z|ch|sh)es$/, ''),
  ]);
  const isPlural = (form: string): boolean => /^the\b/i.test(familyName.trim()) || form.length > 4;
  return [...forms, ...singulars.filter((form) => form.length > 1 && isPlural(form))];
}

export interface KnownNames {
  firstNames: Set<string>;
  /** Middle names count too, since nothing tells them from surnames. */
  surnames: Set<string>;
}

/** All folded. */
export function knownNames({ familyName, parentNames, children }: Household): KnownNames {
  const people = [...parentNames, ...children.map(({ name }) => name)].map(splitName);
  return {
    firstNames: new Set(people.map(({ first }) => fold(first)).filter(Boolean)),
    surnames: new Set([
      ...people.flatMap(({ rest }) => formsOf(rest.filter((word) => fold(word) !== 'and'))),
      ...familyNameForms(familyName),
    ]),
  };
}
