import { sentenceFromFragment } from './fragments';
import { lowerOpening, mainWords } from './phrases';
import { isQuestion } from './stance';
import {
  couldMeanSomeoneElse,
  hasDoubtfulSubject,
  mentionsPerson,
  namesSomeoneElse,
  objectPronounIn,
  POINTS_TO_ONE_CHILD,
} from './people';
import { mentions } from './childNames';
import type { Variety } from './variety';
import { isFiniteVerb, isHumanDeed, leadingVerb } from './verbs';
import { anyOf, bare, capitalise, escapePattern, listOf, wordsOf } from './words';

const WHEN = new RegExp(
  String.raw`^(?:${anyOf('today yesterday tonight afterwards then later')}|(?:this|last|all|on) ${anyOf('morning afternoon evening week weekend night day \\w+day')}|(?:after|before|at|over|during) ${anyOf('breakfast lunch tea dinner bed bedtime bathtime')})[,:]? +`,
  'i',
);
const PERSON = /^(?:i|we|he|she|they|it|there|our|my)(?:'\w+)?$/;
const DONE_TOGETHER =
  /^(?:read|watched|did|baked|cooked|sang|played|listened|looked|talked|wrote)\b.*\btogether$|\bour (?:own|heads|shoes|hands)\b|^(?:(?:talked|chatted) about|discussed)\b(?!.*\b(?:with|to|at|his|her|for|non-?stop|all)\b)/i;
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
  const isObject = objectPronounIn(sentence)?.index === found.index;
  if (
    (!isObject && couldMeanSomeoneElse(found[0], before)) ||
    /["“]|\b(?:said|says)\b/.test(before)
  )
    return null;
  if (isPlural && /\w{2}s\b/.test(before)) return null;

  const word = found[0].toLowerCase();
  const next = bare(wordsOf(sentence.slice(found.index))[1]);
  if (word === 'his' || word === 'her') {
    if (isObject) return replaceAt(sentence, found, names);
    // After another subject, what is "hers" may be that person's.
    const isChilds = !before || /^(?:I|we)\b/i.test(before);
    return isChilds && next && next !== 'own' ? replaceAt(sentence, found, `${names}'s`) : null;
  }
  if (
    /'s$/.test(word) &&
    /^(?:been|got|done|had|made|written|drawn|learnt|started|finished)$/.test(next)
  ) {
    return replaceAt(sentence, found, `${names} has`);
  }
  // "She's" may be "is" or "has", and "Ada's" is both.
  return replaceAt(sentence, found, names + (/'\w/.exec(word)?.[0] ?? ''));
}

function isFullClause(clause: string): boolean {
  const words = mainWords(wordsOf(clause).map(bare));
  return PERSON.test(words[0] ?? '') || words.slice(1).some(isFiniteVerb);
}

function nameInWe(sentence: string, firstNames: string[]): string | null {
  const found = /^we('re|'ve|'d)?( all| both)? /i.exec(sentence);
  if (!found) return null;
  const [opening, contraction, all] = found;
  const rest = sentence.slice(opening.length);
  // "We Will Rock You" is a title.
  if (contraction === "'d" || /^\p{Lu}/u.test(rest)) return null;
  const verb = { "'re": 'are ', "'ve": 'have ' }[contraction ?? ''] ?? '';
  if (all === ' all') return `We all, ${listOf(firstNames)} included, ${verb}${rest}`;
  return `${listOf([...firstNames, 'I'])} ${verb}${all ? 'both ' : ''}${rest}`;
}

function weave(sentence: string, firstNames: string[], variety: Variety): string | null {
  const names = listOf(firstNames);
  const isPlural = firstNames.length > 1;
  const clause = firstClause(sentence);
  const isNamed = (text: string): boolean => firstNames.some((name) => mentions(text, name));
  if (isNamed(wordsOf(sentence)[0] ?? '')) return sentence;
  if (
    isPlural &&
    POINTS_TO_ONE_CHILD.test(clause) &&
    !isNamed(clause) &&
    !namesSomeoneElse(clause)
  ) {
    return null;
  }

  const weather = /^(?:it )?((?:rained|snowed)(?: all \w+)?),? so (.*)$/i.exec(sentence);
  if (weather) {
    const [, fell = '', rest = ''] = weather;
    const woven = weave(rest, firstNames, variety);
    return woven && `It ${fell.toLowerCase()}, so ${lowerUnlessName(woven, firstNames)}`;
  }
  if (leadingVerb(wordsOf(sentence))) {
    if (isNamed(clause)) return withSubject(sentence, 'We', true) ?? sentence;
    const object = objectPronounIn(clause);
    if (object && (object[0] === 'them') === isPlural) {
      return withSubject(replaceAt(sentence, object, names), 'I', false);
    }
    if (object || hasDoubtfulSubject(clause)) return null;
    // In "took a flask up the hill and he painted", "he" marks a change of subject.
    if (/^,? and s?he\b/.test(sentence.slice(clause.length)))
      return namePronoun(sentence, names, isPlural);
    // "Went to the castle and Ada drew it".
    if (isNamed(sentence) && !isPlural) {
      const actsLater = new RegExp(`${escapePattern(names)}(?:'s)? `).test(sentence);
      return (actsLater && withSubject(sentence, 'We', true)) || sentence;
    }
    const isShared = !isPlural && DONE_TOGETHER.test(clause);
    return withSubject(sentence, isShared ? `${names} and I` : names, isPlural || isShared);
  }
  if (isNamed(sentence)) return sentence;

  if (/^we\b/i.test(sentence)) {
    return namePronoun(sentence, names, isPlural) ?? nameInWe(sentence, firstNames);
  }
  const afterHeading = (): string | null => weaveAfterHeading(sentence, firstNames, variety);
  if (isFullClause(clause) && !/^(?:why|how|what|where|who|which)\b/i.test(clause)) {
    return (
      namePronoun(sentence, names, isPlural) ??
      (/^\w+ \w+ so /.test(clause) ? afterHeading() : null)
    );
  }
  const asFragment = (): string | null => sentenceFromFragment(sentence, names, isPlural, variety);
  return /^(?::|(?:,| [-–—]) s?he\b)/.test(sentence.slice(clause.length))
    ? (afterHeading() ?? asFragment())
    : (asFragment() ?? afterHeading());
}

/** "At the farm, fed the lambs" and "Forest school, whittled a stick": the clause comes second. */
function weaveAfterHeading(
  sentence: string,
  firstNames: string[],
  variety: Variety,
): string | null {
  for (const { 0: joint, index } of sentence.matchAll(/,? (?:so|but|then) |[,:] | [-–—] /g)) {
    const [heading, rest] = [sentence.slice(0, index), sentence.slice(index + joint.length)];
    if (/["“(]/.test(heading)) return null;
    const isSetting = /^(?:at|in|on|after|during|before|while|with)\b/i.test(heading);
    const opensWithPronoun = /^(?:we|s?he)\b/i.test(rest);
    if (!opensWithPronoun && !isHumanDeed(rest)) continue;
    if (!isSetting && (mentionsPerson(heading) || (opensWithPronoun && namesSomeoneElse(heading))))
      return null;

    const woven = weave(rest, firstNames, variety);
    if (woven && isQuestion(heading)) return `${heading}? ${capitalise(woven)}`;
    const mark = /\w/.test(joint) || isSetting ? joint : ': ';
    return woven && heading + mark + lowerUnlessName(woven, firstNames);
  }
  return null;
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
  return woven && when ? when.replace(':', '') + lowerUnlessName(woven, firstNames) : woven;
}
