import { firstClause, withSubject } from './opening';
import { hasDoubtfulSubject, namesSomeoneElse, objectPronounIn } from './people';
import { isFiniteVerb, isPastVerb, leadingVerb } from './verbs';
import { bare, wordsOf } from './words';

const SUBORDINATE =
  /\b(?:when|if|after|before|because|although|though|while|once|as|since|until|said|says|asked|told|thinks?|thought)\b|["“(]/i;
/** After a comma these describe the thing and not the child: "made a kite, took ages". */
const OF_THE_THING =
  /^(?:took (?:ages|forever|all|an?\b|\d|two|three)|went (?:well|badly|wrong|everywhere|down)|came out|turned|looked (?!at|up|for)|tasted|smelt|worked(?! out| on)|didn't work|sank|floated|fell|collapsed|broke|lasted|ended|cost|called|made (?:of|from|with|by)|led to|followed by|held|flew|was|is|has|melted|exploded|fizzed|burnt|snapped|set\b(?! up)|needs|works)/i;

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
    const lead = leadingVerb(wordsOf(clause));
    const continues =
      lead &&
      isAboutChild &&
      index === others.length - 1 &&
      !text.includes('. ') &&
      !SUBORDINATE.test(previous);
    const isDeed =
      lead && (isPastVerb(lead.verb) || lead.verb.endsWith("n't")) && !OF_THE_THING.test(clause);
    if (!continues || !isDeed || /^then\b/.test(clause)) return `${text}, ${clause}`;
    return `${text}${/ (?:and|but) /.test(`${previous} ${clause}`) ? ', and' : ' and'} ${clause}`;
  }, head);
}

/** Gives a later sentence its missing subject, where the one before leaves no doubt who that is. */
export function carrySubject(sentence: string, earlier: string[], firstNames: string[]): string {
  const previous = earlier.at(-1) ?? '';
  const clause = firstClause(sentence);
  if (OF_THE_THING.test(sentence) || objectPronounIn(clause) || hasDoubtfulSubject(clause)) {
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
