import { firstClause, withSubject } from './opening';
import { hasDoubtfulSubject, namesSomeoneElse, objectPronounIn } from './people';
import { isFiniteVerb, isHumanDeed, isOfTheThing } from './verbs';
import { bare, wordsOf } from './words';

const SUBORDINATE =
  /\b(?:when|if|after|before|because|although|though|while|once|as|since|until|said|says|asked|told|thinks?|thought)\b|["“(]/i;

/** Mends a comma that stands between two clauses: "lost at Uno, said well played". */
export function mendSplices(sentence: string, firstNames: string[]): string {
  const [head = '', ...others] = sentence.split(', ');
  const startsWithName = (text: string): boolean =>
    firstNames.some((name) => text.startsWith(`${name} `));
  const isAboutChild = startsWithName(head) || /^(?:we|he|she|they)\b/i.test(head);
  const hasVerb = (text: string): boolean => wordsOf(text).map(bare).some(isFiniteVerb);

  return others.reduce((text, clause, index) => {
    const previous = others[index - 1] ?? head;
    const hasOwnSubject =
      /^(?:I|we|he|she|they|it)(?:'\w+)? \w/.test(clause) ||
      (startsWithName(clause) && hasVerb(clause) && !/ and /.test(clause.slice(0, 20)));
    if (hasOwnSubject && hasVerb(text) && !SUBORDINATE.test(previous)) {
      return `${text}. ${clause.charAt(0).toUpperCase()}${clause.slice(1)}`;
    }
    const isLast = index === others.length - 1 && !text.includes('. ');
    const continues = isAboutChild && isLast && !SUBORDINATE.test(previous) && isHumanDeed(clause);
    if (!continues || /^then\b/.test(clause)) return `${text}, ${clause}`;
    const isPlain = !/ (?:and|but|-) |:/.test(`${previous} ${clause}`) && hasVerb(previous);
    return `${text}${isPlain ? ' and' : ', and'} ${clause}`;
  }, head);
}

/** Gives a later sentence its missing subject, where the one before leaves no doubt who that is. */
export function carrySubject(sentence: string, earlier: string[], firstNames: string[]): string {
  const previous = earlier.at(-1) ?? '';
  const clause = firstClause(sentence);
  // After the child's own doings, "helped with the last one" is the parent's.
  const isParentsPart = /^(?:helped|explained|showed|reminded)\b/i.test(clause);
  if (
    isParentsPart ||
    isOfTheThing(sentence) ||
    objectPronounIn(clause) ||
    hasDoubtfulSubject(clause)
  ) {
    return sentence;
  }
  const [only] = firstNames;
  if (/^We\b/.test(previous) || previous.includes(' and I ')) {
    return /\b(?:his|her|s?he|himself|herself)\b/.test(clause)
      ? sentence
      : (withSubject(sentence, 'We', true) ?? sentence);
  }
  if (!only || firstNames.length > 1) {
    const wasAll =
      previous.startsWith('They ') ||
      firstNames.every((name) => firstClause(previous.replace(' and ', ' ')).includes(name));
    return (wasAll && withSubject(sentence, 'They', true)) || sentence;
  }
  const pronoun = /^(?:He|She)\b/.exec(previous)?.[0];
  if (!pronoun && !previous.startsWith(`${only} `)) return sentence;

  // A pronoun is used only where the parent has used it, of nobody else.
  const isClear = ![...earlier, sentence].some((text) =>
    namesSomeoneElse(text.replaceAll(only, '')),
  );
  const said = [...earlier, sentence].join(' ');
  const own = /\b(?:she|her|herself)\b/i.test(said)
    ? 'She'
    : /\b(?:he|his|him|himself)\b/i.test(said) && 'He';
  return withSubject(sentence, pronoun ?? ((isClear && own) || only), false) ?? sentence;
}

/** Two short sentences that open with the same name read better as one. Null if these would not. */
export function joinSentences(first: string, second: string, name: string): string | null {
  const isSimple = (text: string): boolean =>
    text.startsWith(`${name} `) &&
    !/ (?:and|but|so|because) |[,:;"“]|[.!?] /.test(text.replace(/["“][^"”]*["”]\.$/, ''));
  if (!isSimple(first) || !isSimple(second) || !first.endsWith('.') || SUBORDINATE.test(first))
    return null;
  return `${first.slice(0, -1)} and${second.slice(name.length)}`;
}
