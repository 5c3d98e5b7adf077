import { firstClause, withSubject } from './opening';
import { hasDoubtfulSubject, mayChangeSubject, namesSomeoneElse, objectPronounIn } from './people';
import { isFiniteVerb, isHumanDeed, isOfTheThing } from './verbs';
import { bare, wordsOf } from './words';

const SUBORDINATE =
  /\b(?:when|if|after|before|because|although|though|while|once|as|since|until|said|says|asked|told|thinks?|thought)\b|["“(]/i;

/** Surely said of the activity or the thing made, whether that is one thing or several. */
const HOW_IT_WENT =
  /^(?:took (?:ages|forever|a while|all (?:day|morning|afternoon))|went (?:really |very |quite )?(?:well|badly|wrong|ok|okay)|(?:finally )?clicked(?! on| the)|(?:turned|came) out (?:really |very |a bit )?(?:well|great|flat|lovely|wonky)|sounded (?:much |really )?(?:better|good|great|lovely|awful)|was (?:a (?:nightmare|disaster|struggle|battle|success|hit)|hard work|(?:great |good )?fun)|should be ready|tasted (?:great|good|awful|lovely)|didn't (?:rise|go well))\b/i;

/** "Tears." and "Took ages." as whole sentences. */
export function completeRemark(sentence: string): string {
  const lower = sentence.replace(/^./, (letter) => letter.toLowerCase());
  if (
    /^(?:(?:a few|some|no|lots of|more) )?tears(?: again| today| at the end)?[.!]?$/.test(lower)
  ) {
    return `There were ${lower}`;
  }
  if (/^(?:rained|snowed)\b/.test(lower)) return `It ${lower}`;
  return HOW_IT_WENT.test(lower) && !/rise|tasted|ready| out /.test(lower)
    ? `It ${lower}`
    : sentence;
}

/** The child is still the subject: "counted to 13, missed out 11", but not "made a den, covered in moss". */
function goesOn(clause: string): boolean {
  if (hasDoubtfulSubject(clause) || objectPronounIn(clause)) return false;
  return (
    isHumanDeed(clause) ||
    /^(?:sat|missed|moaned|stayed|was (?:the )?(?:banker|goalie|in goal|narrator)|tidied|practised|needs (?:more|help|to))\b/.test(
      clause,
    )
  );
}

/** Mends a comma that stands between two clauses: "lost at Uno, said well played". */
export function mendSplices(sentence: string, firstNames: string[]): string {
  const [head = '', ...others] = sentence
    .replace(/ [-–—] (?=(.*))/, (dash, rest: string) =>
      goesOn(rest) || HOW_IT_WENT.test(rest) ? ', ' : dash,
    )
    .split(', ');
  const startsWithName = (text: string): boolean =>
    firstNames.some((name) => text.startsWith(`${name} `));
  const isAboutChild =
    startsWithName(head.replace(/^.*: /, '')) || /^(?:we|he|she|they)\b/i.test(head);
  const hasVerb = (text: string): boolean => wordsOf(text).map(bare).some(isFiniteVerb);

  return others.reduce((text, clause, index) => {
    const previous = others[index - 1] ?? head;
    const hasOwnSubject =
      /^(?:I|we|he|she|they|it)(?:'\w+)? \w/.test(clause) ||
      (startsWithName(clause) && hasVerb(clause) && !/ and /.test(clause.slice(0, 20)));
    if (hasOwnSubject && hasVerb(text) && !SUBORDINATE.test(previous)) {
      return `${text}. ${clause.charAt(0).toUpperCase()}${clause.slice(1)}`;
    }
    if (HOW_IT_WENT.test(clause) && hasVerb(text) && !SUBORDINATE.test(previous)) {
      return `${text}, which ${clause}`;
    }
    const isLast = !others.slice(index + 1).some(hasVerb) && !text.includes('. ');
    const continues =
      isAboutChild &&
      isLast &&
      !SUBORDINATE.test(previous) &&
      goesOn(clause) &&
      !mayChangeSubject(text, clause);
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
    mayChangeSubject(previous, sentence) ||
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
    const [one, other] = firstNames.filter((name) => previous.includes(name));
    const wasOne = one && !other && previous.startsWith(`${one} `) && isHumanDeed(sentence);
    if (
      wasOne &&
      !namesSomeoneElse(previous.replace(one, 'it')) &&
      !/\b(?:both|they|their|each|together)\b/.test(sentence)
    ) {
      return withSubject(sentence, one, false) ?? sentence;
    }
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
    !/n't\b|\b(?:not|never)\b/.test(first) &&
    !/ (?:and|but|so|because) |[,:;"“]|[.!?] /.test(text.replace(/["“][^"”]*["”]\.$/, ''));
  const [, deed = '', nextDeed = ''] = /^(.*) and (.*)\.$/.exec(first) ?? [];
  if (
    isSimple(deed) &&
    isHumanDeed(nextDeed) &&
    isSimple(`${name} ${nextDeed}`) &&
    isSimple(second)
  ) {
    const isPlain =
      !SUBORDINATE.test(first) &&
      !SUBORDINATE.test(second) &&
      isHumanDeed(second.slice(name.length + 1));
    if (isPlain) return `${deed}, ${nextDeed} and${second.slice(name.length)}`;
  }
  if (!isSimple(first) || !isSimple(second) || !first.endsWith('.') || SUBORDINATE.test(first))
    return null;
  return `${first.slice(0, -1)} and${second.slice(name.length)}`;
}
