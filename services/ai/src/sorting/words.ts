export interface Word {
  /** As written, and where. */
  written: string;
  start: number;
  /** Lower case, without accents or apostrophes. */
  plain: string;
  stem: string;
  /** Whether `plain` and `stem` come from a guess at a misspelling. */
  respelt: boolean;
}

const WORD = /\p{L}[\p{L}\p{M}\p{N}]*(?:['’]\p{L}+)*|\p{N}[\p{L}\p{N}]*|[%£=×÷+°]/gu;

const IRREGULAR = new Map(
  `drew:draw drawn:draw sang:sing sung:sing swam:swim swum:swim wrote:write written:write built:build
  ran:run rode:ride ridden:ride made:make grew:grow grown:grow threw:throw thrown:throw caught:catch
  spelt:spell learnt:learn sewn:sew wove:weave woven:weave froze:freeze frozen:freeze spoke:speak
  told:tell retold:retell took:take dug:dig bought:buy sold:sell paid:pay spent:spend blew:blow
  flew:fly sank:sink fought:fight held:hold found:find kept:keep lit:light burnt:burn fed:feed
  leaves:leaf halves:half knives:knife wives:wife teeth:tooth feet:foot mice:mouse women:woman
  men:man children:child`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

const FUNCTION_WORDS = new Set(
  `a an the and or but so then than that this these those there here it its i im ive me my we our us
  he hes him his she shes her they them their you your is are was were be been am has have had do
  did does done of to in on at by for from with about as into up out off over if when while which
  who what how why all some any very really just too also again today um er erm okay ok well like
  got get go went can could would will ds dd not no now still bit lot lots after before dont didnt couldnt
  actually though`.split(/\s+/),
);

export const isContentWord = ({ plain }: Word): boolean => !FUNCTION_WORDS.has(plain);

/** Strips inflections only: Porter's stemmer would merge "animation" with "animal". */
export function stemOf(plain: string): string {
  let stem = IRREGULAR.get(plain) ?? plain;
  if (stem.length <= 3) return stem;
  stem = stem.replace(/(..)ie[sd]$/, '$1y').replace(/([^sui])s$/, '$1');
  const bare = stem.replace(/(?:ing|(?<!e)ed)$/, '');
  if (bare !== stem && bare.length >= 3 && /[aeiouy]/.test(bare)) {
    stem = bare.length > 3 ? bare.replace(/([bdgmnprt])\1$/, '$1') : bare;
    // "baking" is from "bake", while "hopping" is from "hop".
    if (stem === bare && /^[^aeiou]*[aeiou][^aeiouwxy]$/.test(stem)) return `${stem}e`;
  }
  stem = stem.replace(/iz(e|ation)?$/, 'is$1').replace(/(..[aeiou])ll$/, '$1l');
  return /^[^aeiou]*[aeiou][^aeiouwxy]e$/.test(stem) ? stem : stem.replace(/(...)e$/, '$1');
}

function plainOf(written: string): string {
  return written
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '');
}

/** Notes and the topic map's terms both pass through here, so they always agree. */
export function wordsOf(text: string): Word[] {
  return Array.from(text.matchAll(WORD), ({ 0: written, index: start }) => {
    const plain = plainOf(written);
    return { written, start, plain, stem: stemOf(plain), respelt: false };
  });
}

export const phraseKey = (words: Word[]): string => words.map(({ stem }) => stem).join(' ');

/** The stretch of `text` that runs of its words cover. */
export function quote(text: string, words: Word[]): string {
  const last = words.at(-1)!;
  return text.slice(words[0]!.start, last.start + last.written.length);
}

/** Blanks the children's names, but leaves "the river" alone when a child is called River. */
export function withoutNames(text: string, firstNames: string[]): string {
  const names = new Set(firstNames.flatMap(wordsOf).map(({ plain }) => plain));
  return text.replace(WORD, (written: string, start: number) => {
    if (!names.has(plainOf(written.replace(/['’]s$/i, '')))) return written;
    const isNoun = /\b(?:the|an?|some|my|our|his|their) $/i.test(
      text.slice(Math.max(0, start - 8), start),
    );
    return isNoun ? written : '';
  });
}
