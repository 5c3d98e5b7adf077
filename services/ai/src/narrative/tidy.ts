import type { Learner } from '../writeUp/types';
import { capitaliseName, expandChildShorthand, nameSiblings } from './childNames';
import { restoreArticles } from './phrases';
import { mendSpelling, restoreCapitals } from './spelling';
import { anyOf } from './words';

const QUOTATION = /("[^"\n]*"|“[^”\n]*”|(?<=^|\s)'[^'\n]+'(?=$|[\s,.!?]))/;
/** Faces, hearts and applause are the parent's tone. Others may be facts (🐸) or irony (🙄). */
const TONE_EMOJI =
  /(?<!\u200d)[\u{1f600}-\u{1f60e}\u{1f610}\u{1f611}\u{1f613}-\u{1f637}\u{1f641}\u{1f642}\u{1f64c}\u{1f64f}\u{1f923}\u{1f929}\u{1f970}-\u{1f97a}\u{1f495}-\u{1f49c}❤👍👏🎉💪✨](?:\p{Emoji_Modifier}|\ufe0f|\u200d.)*/gu;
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
  [/(?:,? (?:and|so))? that's (?:about )?(?:it|all) (?:really|for today|I think)\b/gi, '.'],
  [/^(?:\p{Extended_Pictographic}[\p{Emoji_Modifier}\ufe0f\u200d]*)+ *(?=\w+ \w)/gu, ''],
  [/(?<=[.!] )x+\s*$|\sxx+\s*$/i, ''],
  [/\b((?:s?he|we|I|they|it)(?:'\w+)? [a-z]+),? \1\b/gi, '$1'],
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
  [/\bch\.? ?(?=\d+ ?[-–] ?\d)/g, 'chapters '],
  [/(?<=\b[Bb]it of \w+), (?:a )?bit of (?=\w+(?:$|\.))/g, ' and a bit of '],
  [/\bch\.? ?(?=\d)/g, 'chapter '],
  [/\bep\.? ?(?=\d)/g, 'episode '],
  [/\bp ?(?=\d+ ?[-–] ?\d)/g, 'pages '],
  [/\bpg\.? ?(?=\d)/g, 'page '],
  [/(?<=\b(?:birthday|date of birth),?) \(?\[birth date\]\)?/gi, ''],
  [/,? \b(no wait|no sorry|sorry no),? (?=(?:it|that|s?he|they|we|I)\b)/gi, '. $1, '],
];

const OPENING_NOISE = new RegExp(
  String.raw`(^|[.!?] )(?:${anyOf('so okay ok yeah anyway basically alright')}\b(?! (?:far|much|many|proud|pleased|good|glad))[ ,.]+|(?:right|well|oh)(?:,| so\b) *)+`,
  'gi',
);

const applyAll = (text: string, rules: [RegExp, string][]): string =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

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
      return children.reduce(capitaliseName, restoreArticles(spelt));
    })
    .join('');

  return nameSiblings(expandChildShorthand(mended, children), children)
    .replace(/ +/g, ' ')
    .replace(/ ([,.!?])(?=\s|$)/g, '$1')
    .replace(/([!?,])[!?,]+/g, '$1')
    .replace(/^[\s,.]+(?!\d)/, '')
    .replace(OPENING_NOISE, '$1')
    .trim();
}
