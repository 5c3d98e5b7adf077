import { isProperName } from './spelling';
import { isPastVerb } from './verbs';
import { isOrdinaryWord } from './vocabulary';
import { anyOf, bare, wordSet, wordsOf } from './words';

const OTHER_PEOPLE = wordSet(`mum mummy dad daddy gran granny grandma grandad granddad grandpa nan
  nana nanna nanny nain taid aunt auntie aunty uncle cousin brother sister sibling baby toddler friend
  neighbour husband wife partner son daughter tutor teacher coach instructor leader librarian guide
  ranger vicar imam rabbi priest monk nun doctor dentist nurse vet farmer keeper officer policeman
  firefighter mp councillor author artist poet man woman lady boy girl king queen prince princess
  someone dog cat puppy kitten pony horse hamster rabbit hen teddy doll character postman beekeeper`);

export const POINTS_TO_ONE_CHILD = /\b(?:he|she|him|his|her|hers|himself|herself)\b/i;

/** Whether these words bring in someone else whom a later "he" or "she" could mean. */
export function namesSomeoneElse(text: string): boolean {
  return wordsOf(text).some((word, index) => {
    const plain = bare(word).replace(/'s$/, '');
    if (OTHER_PEOPLE.has(plain)) return true;
    const isCapitalised = /^\p{Lu}\p{Ll}/u.test(word);
    if (!isCapitalised || /^i'/.test(plain) || /day$|ish$|^french$/.test(plain)) return false;
    return index > 0 || isProperName(plain) || !(isOrdinaryWord(plain) || isPastVerb(plain));
  });
}

const NOT_A_POSSESSION = anyOf(
  'to how what why where who if whether about that a an the some out up down in into on at for with round around through and off again swimming go do try have make choose use pick',
);
const CHILD_AS_OBJECT = new RegExp(
  String.raw`\b(?:him|her(?=$|[,.!]| ${NOT_A_POSSESSION}\b| \d))\b`,
  'i',
);
const DONE_TO_CHILDREN =
  /^(?:took|showed|taught|gave|let|told|asked|got|helped|left|set|challenged|read to) them\b/i;
const FOUND_DOING =
  /^(?:found|caught|heard|overheard|watched|saw|noticed|spotted|took|had|got|left) her \w+ing\b/i;

/** In "showed him how to knit" the parent is the subject that was left out. */
export function objectPronounIn(clause: string): RegExpExecArray | null {
  if (FOUND_DOING.test(clause)) return /\bher\b/.exec(clause);
  if (DONE_TO_CHILDREN.test(clause)) return /\bthem\b/.exec(clause);
  const found = CHILD_AS_OBJECT.exec(clause);
  if (!found) return null;
  const before = clause.slice(0, found.index);
  // "took a snack with him" and "what worries her" still have the child as their subject.
  const isReflexive = /\b(?:with|behind|around|near|beside|of|what|that|which|who|how)\b/.test(
    before,
  );
  return isReflexive || namesSomeoneElse(before) || /\b(?:his|her|s?he)\b/.test(before)
    ? null
    : found;
}

/** "asked what she thought", "noticed he had counted them": the parent again, or perhaps not. */
export function hasDoubtfulSubject(clause: string): boolean {
  return /^(?:asked (?:\w+ ){1,3}s?he (?:thought|knew|remembered|wanted|would|felt)|(?:\w+ ){0,4}(?:while|as|so) s?he\b(?! (?:could|can|went|was|would))|(?:noticed|heard|didn't (?:know|realise)|had no idea|can't believe|couldn't believe|love|loved) (?:that |how )?s?he\b)/i.test(
    clause,
  );
}
