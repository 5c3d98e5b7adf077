import type { Learner } from '../writeUp/types';
import { mendSpelling, restoreCapitals } from './spelling';
import { isPastVerb } from './verbs';
import { isOrdinaryWord } from './vocabulary';
import { anyOf, bare, escapePattern, listOf, wordsOf } from './words';

const QUOTATION = /("[^"\n]*"|“[^”\n]*”|(?<=^|\s)'[^'\n]+'(?=$|[\s,.!?]))/;
/** Faces, hearts and applause are the parent's tone. Other emoji may be facts: "found a 🐸". */
const TONE_EMOJI =
  /(?<!\u200d)[\u{1f600}-\u{1f637}\u{1f641}-\u{1f644}\u{1f64c}\u{1f64f}\u{1f923}\u{1f929}\u{1f970}-\u{1f97a}\u{1f495}-\u{1f49c}❤👍👏🎉💪✨](?:\p{Emoji_Modifier}|\ufe0f|\u200d.)*/gu;
/** Where a misspelling may be the child's own, and so the point of the note. */
const ABOUT_SPELLING =
  /\b(?:spel[lt](?:ed|s|ing it)?|misspel\w+|instead of|(?:wrote|writes) \S+ (?:as|for))\b/i;

/** Where "er" may be a sound or an ending. */
const ABOUT_LETTERS =
  /\b(?:phonic|sound|digraph|verb|ending|suffix)|\b(?:ai|ay|oi|ir|ur|ee|oo|est)\b/i;
const ER = /,?(?<![\p{L}'-])[Ee]r(?![\p{L}'-])(?:,|\.{2,}|…)?/gu;

const FILLERS: [RegExp, string][] = [
  [/,?(?<![\p{L}'-])(?:[Uu]m+|[Uu]h+m?|[Ee]rm+)(?![\p{L}'-])(?:,|\.{2,}|…)?/gu, ''],
  [
    /(?:\band then +)?\b(?:hang|hold) on(?:,? (?:a (?:sec|second|minute)|put (?:it|that) down|sorry))+\b[,.]?/gi,
    '',
  ],
  [
    /(?<=^|[.!?] )[ ,]*(?:what else|where was I|let me think|oh yes|oh and)(?:[,.?]|(?= (?:we|s?he)\b))/gi,
    '',
  ],
  [/, (?:you know|like|I mean),|(?<!\b(?:do|did|if|as)) you know\b,?/gi, ''],
  [/\b(?:lol|lmao|omg|tbh|haha\w*|yeah yeah)\b|(?<=\s)[:;]-?[)(D](?=\s|$)/gi, ''],
  [/(?<=[.!] )x+\s*$|\sxx+\s*$/i, ''],
  [/\b(the|and|a|to|we|he|she|they|so|it|I|of|with)(?:,? +\1\b(?!'))+/gi, '$1'],
];

const SHORTHAND: [RegExp, string][] = [
  [
    /(?<=^|\s)w\/ ?(?!o\b)|(?<=\p{L}{3},? )(?<!letter |and |the |sound )w (?=\p{L}{2})(?!and\b|sound)/gu,
    'with ',
  ],
  [
    new RegExp(
      String.raw`(?<=^|, |[.!] |was |is |got |and |not |but )v\.? (?=[a-z]{4})(?!sound|shape|verb)`,
      'g',
    ),
    'very ',
  ],
  [/(?<=\p{Ll}{2},?) [&+n] (?=\p{Ll}{2})(?![^.]*=)/gu, ' and '],
  [/(?<=\s)@ /g, 'at '],
  [/\b1 ?hr\b/gi, '1 hour'],
  [/(\d) ?hrs\b/gi, '$1 hours'],
  [/(\d) ?hr\b/gi, '$1-hour'],
  [/\ban hr\b/gi, 'an hour'],
  [/(\d) ?mins\b/gi, '$1 minutes'],
  [/(?<= )mins\b/g, 'minutes'],
  [/(\d) ?secs\b/gi, '$1 seconds'],
  [/\bch\.? ?(?=\d)/g, 'chapter '],
  [/\bep\.? ?(?=\d)/g, 'episode '],
  [/\bp ?(?=\d+ ?[-–] ?\d)/g, 'pages '],
  [/\bpg\.? ?(?=\d)/g, 'page '],
];

const OPENING_NOISE = new RegExp(
  String.raw`(^|[.!?] )(?:${anyOf('so okay ok yeah anyway basically alright')}\b(?! (?:far|much|many|proud|pleased|good|glad))[ ,.]+|(?:right|well|oh)(?:,| so\b) *)+`,
  'gi',
);

const applyAll = (text: string, rules: [RegExp, string][]): string =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

const ONES_OWN_CHILD =
  /\b(?:my|our) (?:son|daughter|little (?:one|boy|girl)|\d{1,2} ?(?:yo|year old))\b/gi;

/** DS and DD are a son and a daughter; DS7 is seven, and DD2 may be the second. */
function expandChildShorthand(text: string, children: Learner[]): string {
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

export function namePattern(firstName: string, flags = ''): RegExp {
  return new RegExp(
    String.raw`(?<![\p{L}\d])${escapePattern(firstName)}(?![\p{L}\d])`,
    `u${flags}`,
  );
}

export function mentions(text: string, firstName: string): boolean {
  return namePattern(firstName).test(text);
}

/** "rose" and "will" are names only where they lead into a verb. */
function capitaliseName(text: string, { firstName }: Learner): string {
  return text.replace(namePattern(firstName, 'gi'), (typed: string, index: number) => {
    const [next] = wordsOf(text.slice(index + typed.length, index + typed.length + 30));
    const leadsVerb =
      isPastVerb(bare(next)) && !/\b(?:the|a|his|her) $/i.test(text.slice(0, index));
    const isOneOfTwo = /^ and (?:[iI]|\p{Lu}\w+) /u.test(text.slice(index + typed.length));
    return leadsVerb || isOneOfTwo || !isOrdinaryWord(typed.toLowerCase()) ? firstName : typed;
  });
}

function isShouted(text: string): boolean {
  return !/\p{Ll}/u.test(text) && (text.match(/\p{Lu}{3,}/gu) ?? []).length >= 3;
}

/** The parent's own words, without fillers, shorthand or slips. Quotations are left as they are. */
export function tidy(note: string, children: Learner[]): string {
  const plain = (isShouted(note) ? note.toLowerCase() : note)
    .replace(TONE_EMOJI, /\p{L}/u.test(note) ? ' ' : '$&')
    .replace(/[^\P{Cc}\n]|\p{Surrogate}/gu, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[^\S\n]+/g, ' ');
  const keepSpelling = ABOUT_SPELLING.test(plain);

  const mended = plain
    .split(QUOTATION)
    .map((part, index) => {
      if (index % 2) return part;
      const expanded = applyAll(ABOUT_LETTERS.test(plain) ? part : part.replace(ER, ''), [
        ...FILLERS,
        ...SHORTHAND,
      ]);
      const spelt = restoreCapitals(keepSpelling ? expanded : mendSpelling(expanded));
      return children.reduce(capitaliseName, spelt);
    })
    .join('');

  return expandChildShorthand(mended, children)
    .replace(/ +/g, ' ')
    .replace(/ ([,.!?])(?=\s|$)/g, '$1')
    .replace(/([!?,])[!?,]+/g, '$1')
    .replace(/^[\s,.]+(?!\d)/, '')
    .replace(OPENING_NOISE, '$1')
    .trim();
}
