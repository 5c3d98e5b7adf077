import { isProperName } from './spelling';
import { isPastVerb } from './verbs';
import { isOrdinaryWord } from './vocabulary';
import { anyOf, bare, wordSet, wordsOf } from './words';

const OTHER_PEOPLE = wordSet(`mum mummy dad daddy gran granny grandma grandad granddad grandpa nan
  nana nanna nanny nain taid aunt auntie aunty uncle cousin brother sister sibling baby toddler friend
  neighbour husband wife partner son daughter tutor teacher coach instructor leader librarian guide
  ranger vicar imam rabbi priest monk nun doctor dentist nurse vet farmer keeper officer policeman
  firefighter mp councillor author artist poet man woman lady boy girl king queen prince princess
  someone dog cat puppy kitten pony horse hamster rabbit hen teddy doll character postman beekeeper optician
  volunteer presenter conductor assistant builder plumber mechanic driver player kid child teen
  expert scientist astronaut soldier knight pharaoh emperor god goddess hero witch wizard giant`);

export const POINTS_TO_ONE_CHILD = /\b(?:he|she|him|his|her|hers|himself|herself)\b/i;

export function mentionsPerson(text: string): boolean {
  return wordsOf(text).some((word) => OTHER_PEOPLE.has(bare(word).replace(/'?s$/, '')));
}

/** Whether these words bring in someone else whom a later "he" or "she" could mean. */
export function namesSomeoneElse(text: string): boolean {
  if (mentionsPerson(text)) return true;
  return wordsOf(text).some((word, index) => {
    const plain = bare(word).replace(/'s$/, '');

    const isCapitalised = /^\p{Lu}\p{L}/u.test(word);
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
  /^(?:took|showed|taught|gave|let|told|asked|got|helped|left|set|challenged|read to) them\b(?! both| all)/i;
const FOUND_DOING =
  /^(?:found|caught|heard|overheard|watched|saw|noticed|spotted|took|had|got|left) her \w+ing\b/i;

/** In "showed him how to knit" and "Gran took her swimming", the child is not the one acting. */
export function objectPronounIn(clause: string): RegExpExecArray | null {
  if (FOUND_DOING.test(clause)) return /\bher\b/.exec(clause);
  if (DONE_TO_CHILDREN.test(clause)) return /\bthem\b/.exec(clause);
  const found = CHILD_AS_OBJECT.exec(clause);
  if (!found) return null;
  const before = clause.slice(0, found.index);
  // "took a snack with him" and "what worries her" still have the child as their subject.
  const isReflexive =
    /\b(?:with|behind|around|near|beside|of|what|that|which|who|how|his|her|s?he)\b/;
  const afterFirstWord = before.replace(/^\S+/, '');
  // A capital after "read" is a title.
  const others = /^read\b/i.test(before) ? afterFirstWord.toLowerCase() : `x ${afterFirstWord}`;
  return isReflexive.test(before) || namesSomeoneElse(others) ? null : found;
}

const PARENTS_REMARKS = [
  /^(?:took|showed|taught|gave|let|told|asked|got) (?:them|both|the (?:kids|children|boys|girls))\b/i,
  /^asked (?:\w+ ){1,3}s?he (?:thought|knew|remembered|wanted|would|felt)/i,
  /^(?:\w+ ){0,5}(?:while|as|so) s?he\b(?! (?:could|can|went|was|would))/i,
  /^(?:noticed|heard|didn't (?:know|realise)|had no idea|(?:can|could)n?'t believe|loved?) (?:that |how )?s?he\b/i,
  /^had to (?:help|remind|show|explain|step|prompt|hold|do the)\b/i,
  /^(?:will|might|needs? to|was (?:so |very |really )?(?:proud|impressed|amazed|surprised))\b/i,
  /^(?:bought|ordered (?:a|an|some|new)|booked|printed (?:off|out)|signed (?:\w+ )?up|drove|dropped (?:\w+ )?off)\b(?!.*\b(?:his|her|own|himself|herself|in \p{Lu}))/iu,
];

/** "bought a microscope", "asked what she thought": the subject left out may be the parent. */
export function hasDoubtfulSubject(clause: string): boolean {
  return PARENTS_REMARKS.some((remark) => remark.test(clause));
}
