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

const MEN = /\b(?:dad|daddy|grand?dad|grandpa|taid|uncle|brother|husband)\b/gi;
const WOMEN =
  /\b(?:mum|mummy|gran|granny|grandma|nan|nana|nanna|nanny|nain|aunt|auntie|aunty|sister|wife)\b/gi;

/** After "Dad built it", "she" cannot be Dad. */
export function couldMeanSomeoneElse(pronoun: string, before: string): boolean {
  return namesSomeoneElse(before.replace(/^(?:she|her)/i.test(pronoun) ? MEN : WOMEN, 'it'));
}

const PUPILS_RESPONSE =
  /^(?:(?:then|also|really) )?(?:asked|labelled|sketched|counted|identified|looked (?:it|them) up|loved|enjoyed|learnt|noticed|remembered|named (?:the|all|\d)|measured|compared|struggled|cried at|(?:drew|painted|wrote about|photographed) (?:it|them|one)|(?:made|drew|did|wrote) an? (?:\w+ )?(?:poster|timeline|picture|worksheet|quiz|model|fact ?file|paragraph|summary|diagram))\b/i;

/** In "Saw a heron. Caught a fish", the second subject left out is not the child. */
export function mayChangeSubject(previous: string, next: string): boolean {
  const bringsInAnother =
    mentionsPerson(previous) ||
    /\b(?:saw|met|watched|spotted|found an?|(?:about|with|of|on) \p{Lu}\p{Ll}+ \p{Lu}\w*|(?:about|with) \p{Lu}\w+|about (?:the )?\w+s)\b/u.test(
      previous,
    );
  return bringsInAnother && !PUPILS_RESPONSE.test(next);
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
  String.raw`\b(?:him|her(?=$|[,.!]| ${NOT_A_POSSESSION}\b))\b`,
  'i',
);
const DONE_TO_CHILDREN =
  /^(?:took|showed|taught|gave|let|told|asked|got|helped|left|set|challenged|read to) them\b(?! both| all| right| wrong)/i;
/** "read her two chapters", where "did her two times table" is the child's own. */
const GIVEN_TO_HER =
  /^(?:[Rr]ead|[Gg]ave|[Ss]et|[Ss]howed|[Tt]aught|[Tt]old|[Aa]sked|[Bb]ought) her (?:\d|(?:one|two|three|four|five|six|ten|another|more|lots)\b|(?!\w+ (?:book|story|poem))\p{Lu})|^(?:[Tt]aught|[Ll]et) her (?!own|self|little|big|baby|brother|sister|friend|cousin|ted|doll|dog|dad|gran|nan)/u;
const FOUND_DOING =
  /^(?:found|caught|heard|overheard|watched|saw|noticed|spotted|took|had|got|left) her \w+ing\b/i;

/** In "showed him how to knit" and "Gran took her swimming", the child is not the one acting. */
export function objectPronounIn(clause: string): RegExpExecArray | null {
  if (FOUND_DOING.test(clause) || (GIVEN_TO_HER.test(clause) && !mentionsPerson(clause)))
    return /\bher\b/.exec(clause);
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
  /^(?:took|showed|taught|gave|let|told|asked|got) (?:them|both|the (?:kids|children|boys|girls))\b(?! (?:all )?(?:right|wrong|correct))/i,
  /^asked (?:\w+ ){1,3}s?he (?:thought|knew|remembered|wanted|would|felt)/i,
  /^(?:\w+ ){0,5}(?:while|as|so) s?he\b(?! (?:could|can|went|was|would))/i,
  /^(?:noticed|heard|found out|discovered|realised|forgot|hoped?|thought|didn't (?:know|realise)|had no idea|(?:can|could)n?'t believe|loved?) (?:that |how )?s?he\b/i,
  /^had to (?:help|remind|show|explain|step|prompt|hold|do the)\b/i,
  /^(?:will|might|needs? to|was (?:so |very |really )?(?:proud|impressed|amazed|surprised))\b/i,
  /^(?:bought|ordered (?:a|an|some|new)|booked|printed (?:off|out)|signed (?:\w+ )?up|drove|dropped (?:\w+ )?off)\b(?!.*\b(?:his|her|own|himself|herself|in \p{Lu}))/iu,
  /^(?!took|brought|carried|had)(?:\S+ )+with (?:him|her)(?:$|[.!]| (?:today|again|on|for|at|in|until|after|before)\b)/i,
  /^(?:scribed|(?:took (?:a |some )?(?:photos?|pictures?|videos?) of|filmed|photographed|checked|corrected|typed up) (?:his|her) (?!own)(?:model|work|answers|story|painting|picture|drawing|sums|maths))/i,
  /\b(?:LA|EHE|EHCP|local authority|(?:his|her|their) progress|like an? (?:\w+ )?(?:teacher|mum|dad|parent|failure)|planning (?:next|the term|lessons)|curriculum|lesson plan\w*)\b/,
  /\b(?:myself|my (?:temper|patience|rag|cool|mind|best|way|fault|life))\b/i,
  /^(?:\w+ ){1,2}(?:(?:a|an|the|some) )?(?:\w+ )?(?:chart|timetable|flashcards|worksheets?|cards|list|quiz|trail|hunt) for (?:her|his|them)\b(?! (?:little|big|baby|brother|sister|friend|dad|gran|nan))/i,
];

/** A teacher's jobs, which a child sometimes does too. */
const ADULTS_JOB =
  /^(?:marked (?!out|the (?:\w+ )?(?:on|with))|laminated|ordered (?:the|her|his)\b(?!.*\b(?:from|by|in|smallest|numbers|planets|fractions)\b)|put (?:up|out)|set (?:up|out) an? (?:\w+ )?(?:tray|activity|invitation|station|table|hunt)|laid out|explained|demonstrated|introduced|showed how|modelled how|downloaded|subscribed|renewed|enrolled|registered|paid for|prepped|hid (?!in|under|behind)|tested (?:her|his)|quizzed|dictated (?:\d|some|spellings))/i;
const SHOWS_THE_CHILD =
  /\b(?:me|us|own|himself|herself|back|unprompted|correctly|perfectly|to (?:his|her|the|\p{Lu}\w+|dad|gran\w*|nan\w*)\b)/u;

/** "bought a microscope", "asked what she thought": the subject left out may be the parent. */
export function hasDoubtfulSubject(clause: string): boolean {
  const deed = clause.replace(/^(?:just|then|also|finally) /i, '');
  return (
    PARENTS_REMARKS.some((remark) => remark.test(deed)) ||
    (ADULTS_JOB.test(deed) && !SHOWS_THE_CHILD.test(deed))
  );
}
