import { lowerOpening, sentenceFromFragment } from './fragments';
import {
  hasDoubtfulSubject,
  namesSomeoneElse,
  objectPronounIn,
  POINTS_TO_ONE_CHILD,
} from './people';
import { mentions } from './tidy';
import type { Variety } from './variety';
import { isFiniteVerb, isPastVerb, leadingVerb } from './verbs';
import { anyOf, bare, listOf, wordsOf } from './words';

const WHEN = new RegExp(
  String.raw`^(?:${anyOf('today yesterday tonight afterwards then later')}|(?:this|last|all|on) ${anyOf('morning afternoon evening week weekend night day \\w+day')}|(?:after|before|at|over|during) ${anyOf('breakfast lunch tea dinner bed bedtime bathtime')})[,:]? +`,
  'i',
);
const PERSON = /^(?:i|we|he|she|they|it|there|our|my)(?:'\w+)?$/;
const PLURAL_OF: Record<string, string> = { is: 'are', was: 'were', has: 'have', does: 'do' };

export function firstClause(sentence: string): string {
  return sentence.split(/[,;:]| [-–—] | (?:and|but|because) /)[0] ?? '';
}

/** Puts `subject` before a clause that starts with its verb. Null if it does not, or cannot agree. */
export function withSubject(clause: string, subject: string, isPlural: boolean): string | null {
  const words = wordsOf(clause);
  const lead = leadingVerb(words);
  if (!lead || /\?$/.test(clause)) return null;
  if (isPlural && lead.isSingular) {
    const plural = PLURAL_OF[lead.verb.replace(/n't$/, '')];
    if (!plural) return null;
    words[lead.index] = plural + (lead.verb.endsWith("n't") ? "n't" : '');
  }
  // "Drew Barrymore" and "Frozen Planet" aside, a capital on the first word is only the keyboard's.
  return [subject, words[0]!.toLowerCase(), ...words.slice(1)].join(' ');
}

function replaceAt(text: string, found: RegExpExecArray, replacement: string): string {
  return text.slice(0, found.index) + replacement + text.slice(found.index + found[0].length);
}

/** Names the child in place of the first pronoun, unless that could mean someone else. */
function namePronoun(sentence: string, names: string, isPlural: boolean): string | null {
  const pronoun = isPlural ? /\bthey\b(?!')/i : /\b(?:s?he(?:'s|'d)?|him|his|her)\b(?!')/i;
  const found = pronoun.exec(sentence);
  if (!found) return null;
  const before = sentence.slice(0, found.index);
  if (namesSomeoneElse(before) || /["“]|\b(?:said|asked|says)\b/.test(before)) return null;
  if (isPlural && /\w{2}s\b/.test(before)) return null;

  const word = found[0].toLowerCase();
  const next = bare(wordsOf(sentence.slice(found.index))[1]);
  if (word === 'his' || word === 'her') {
    if (objectPronounIn(sentence)?.index === found.index) return replaceAt(sentence, found, names);
    return next && next !== 'own' ? replaceAt(sentence, found, `${names}'s`) : null;
  }
  // "She's" may be "is" or "has", and "Ada's" is both.
  return replaceAt(sentence, found, names + (/'\w/.exec(word)?.[0] ?? ''));
}

function isFullClause(clause: string): boolean {
  const words = wordsOf(clause).map(bare);
  return PERSON.test(words[0] ?? '') || words.slice(1).some(isFiniteVerb);
}

function nameInWe(sentence: string, firstNames: string[]): string | null {
  const found = /^we('re|'ve|'d)?( all| both)? /i.exec(sentence);
  if (!found) return null;
  const [opening, contraction, all] = found;
  const rest = sentence.slice(opening.length);
  if (contraction === "'d") return null;
  const verb = { "'re": 'are ', "'ve": 'have ' }[contraction ?? ''] ?? '';
  if (all === ' all') return `We all, ${listOf(firstNames)} included, ${verb}${rest}`;
  return `${listOf([...firstNames, 'I'])} ${verb}${all ? 'both ' : ''}${rest}`;
}

function weave(sentence: string, firstNames: string[], variety: Variety): string | null {
  const names = listOf(firstNames);
  const isPlural = firstNames.length > 1;
  const clause = firstClause(sentence);
  const isNamed = (text: string): boolean => firstNames.some((name) => mentions(text, name));
  if (firstNames.some((name) => sentence.startsWith(name))) return sentence;
  if (
    isPlural &&
    POINTS_TO_ONE_CHILD.test(clause) &&
    !isNamed(clause) &&
    !namesSomeoneElse(clause)
  ) {
    return null;
  }

  if (leadingVerb(wordsOf(sentence))) {
    if (isNamed(clause)) return withSubject(sentence, 'We', true) ?? sentence;
    const object = objectPronounIn(clause);
    if (object) return withSubject(replaceAt(sentence, object, names), 'I', false);
    if (hasDoubtfulSubject(clause)) return null;
    // "Went to the castle and Ada drew it", or "went to the park and we fed the ducks".
    if (isNamed(sentence)) return withSubject(sentence, 'We', true) ?? sentence;
    return withSubject(sentence, names, isPlural);
  }
  if (isNamed(sentence)) return sentence;

  if (/^we\b/i.test(sentence)) {
    return namePronoun(sentence, names, isPlural) ?? nameInWe(sentence, firstNames);
  }
  if (isFullClause(clause) && !/^(?:why|how|what|where|who|which)\b/i.test(clause)) {
    return namePronoun(sentence, names, isPlural);
  }
  const fromFragment = sentenceFromFragment(sentence, names, isPlural, variety);
  if (fromFragment) return fromFragment;

  // "At the farm, fed the lambs", and "Rainy day so we made a den".
  const [, setting = '', joint = '', rest = ''] =
    /^(.+?)(,? (?:so|and|but|then) |[,:] | [-–—] )(.+)$/.exec(sentence) ?? [];
  const isSetting = /^(?:at|in|on|after|during|before|while|with)\b/i.test(setting);
  if (
    !rest ||
    !(isSetting || PERSON.test(bare(wordsOf(rest)[0])) || isPastVerb(bare(wordsOf(rest)[0])))
  )
    return null;
  if (namesSomeoneElse(setting) && !isSetting) return null;
  const woven =
    isSetting || PERSON.test(bare(wordsOf(rest)[0])) ? weave(rest, firstNames, variety) : null;
  return (
    woven &&
    `${setting}${joint === ', ' && !isSetting ? ': ' : joint}${lowerUnlessName(woven, firstNames)}`
  );
}

function lowerUnlessName(text: string, firstNames: string[]): string {
  return firstNames.some((name) => text.startsWith(name)) ? text : lowerOpening(text);
}

/** A note's first sentence with the children named in it, or null where no rewrite is safe. */
export function nameInOpening(
  sentence: string,
  firstNames: string[],
  variety: Variety,
): string | null {
  const when = WHEN.exec(sentence)?.[0] ?? '';
  const woven = weave(sentence.slice(when.length), firstNames, variety);
  return woven && when ? when + lowerUnlessName(woven, firstNames) : woven;
}
