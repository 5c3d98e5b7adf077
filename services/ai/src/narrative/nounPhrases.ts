import { DOING, NAMED_PLACES, PLACES, VERBS_BY_NOUN } from './fragmentWords';
import { mentionsPerson } from './people';
import { DETERMINERS, ENDS_PHRASE, withArticle } from './phrases';
import { isProperName } from './spelling';
import { isFiniteVerb, isPastVerb } from './verbs';
import { isCountable, isUncountable } from './vocabulary';
import { anyOf, bare, wordsOf } from './words';

/** A note with no verb, and the child or children who are to be its subject. */
export interface Fragment {
  /** The whole of it, as it would stand in mid-sentence. */
  phrase: string;
  /** Its bare words, up to the first comma, colon or dash. */
  words: string[];
  names: string;
  was: 'was' | 'were';
}

const TAKES_THE = new RegExp(
  String.raw`^(?:(?:ancient )?${anyOf('romans vikings tudors victorians egyptians greeks aztecs incas mayans saxons anglo-saxons celts normans')}|${anyOf('stone_age bronze_age iron_age middle_ages black_death great_fire_of_london gunpowder_plot industrial_revolution cold_war titanic blitz water_cycle rock_cycle solar_system periodic_table \\w+ive_system')}|(?:life cycle|parts|phases|layers|causes|history|battle|rules|story) of|\d+ ?(?:x|times) table)\b(?!s|')`,
  'i',
);
const SCORE =
  /(?<=\b(?:test|quiz|paper|worksheet|sheet|mock)),? (?:[-–] )?(\d+ ?(?:\/|out of) ?\d+|\d+%)(?=$|[,.!])/;
const PART_OF_A_WORK = /^(?:chapters?|pages?|unit|lesson|act|level|module) \d/i;
const AMOUNT = /^\d+ ?(?:k?m|k|miles?|lengths|laps|widths)$/;

function visitWordings({ phrase, words, names, was }: Fragment, head: string[]): string[] {
  const noun = head.at(-1) ?? '';
  const typed = wordsOf(phrase).slice(0, head.length);
  const isName = head.length > 1 && typed.every((word) => /^\p{Lu}/u.test(word));
  const isPlace = isName
    ? (PLACES.has(noun) || NAMED_PLACES.has(noun)) &&
      !/^(?:lego|minecraft|duplo|animal|jurassic)$/.test(head[0]!)
    : PLACES.has(noun) && (head.length === 1 || (noun === 'museum' && !DOING.has(head[0]!)));
  if (!isPlace || !/^(?:with|today|again|this|for|then|and|)$/.test(words[head.length] ?? ''))
    return [];
  const needsThe =
    !DETERMINERS.has(head[0]!) && (!isName || /^(?:museum|centre|gallery)$/.test(noun));
  const place = needsThe ? `the ${phrase}` : phrase;
  return [`${names} went to ${place}`, `${names} ${was} at ${place}`];
}

/** The wordings that are grammatical and true for a noun phrase. Empty if there are none. */
export function nounPhraseWordings(fragment: Fragment): string[] {
  const { words, names, was } = fragment;
  const phrase = fragment.phrase.replace(SCORE, ' ($1)');
  const end = words.findIndex(
    (word, at) =>
      at > 0 &&
      (ENDS_PHRASE.has(word) || /^x?\d+(?:$|[/%s]|-\d)/.test(word)) &&
      !/^(?:grade|stage|level|year)$/.test(words[at - 1]!),
  );
  const head = words.slice(0, end < 0 ? undefined : end);
  const [first = '', noun = ''] = [head[0], head.at(-1)];
  const spentOn = (topic: string): string[] =>
    ['spent time on', 'spent some time on'].map((verb) => `${names} ${verb} ${topic}`);

  if (PART_OF_A_WORK.test(phrase)) return spentOn(phrase);
  if (
    TAKES_THE.test(phrase) &&
    !isCountable(noun) &&
    !VERBS_BY_NOUN.some(([nouns]) => nouns.has(noun))
  )
    return spentOn(`the ${phrase}`);
  const isLoose = head
    .slice(1)
    .some((word) => DETERMINERS.has(word) || (DOING.has(word) && word !== noun && head.length > 3));
  if (head.length > 5 || isLoose || mentionsPerson(noun) || (isPastVerb(first) && head.length < 2))
    return [];
  if (
    /^(?:lots|loads|just|still|so|really|very|too|such|oh|good|great|lovely|bad|awful|terrible|nice|brilliant|best|only|also|maybe)$/.test(
      first,
    )
  )
    return [];

  const timed = /^([^,]+?),? (?:for )?(\d+ (?:minutes|hours?))\b(?! \w)(.*)$/.exec(phrase);
  if (timed && (isUncountable(noun) || DOING.has(noun) || /^(?:practice|revision)$/.test(noun))) {
    return [`${names} spent ${timed[2]} on ${timed[1]}${timed[3]}`];
  }
  const lasting = /^(.+?),? (\d+ (?:minutes|hours?))[.!]?$/.exec(phrase);
  if (lasting && wordsOf(lasting[1]!).length === head.length) {
    return nounPhraseWordings({ ...fragment, phrase: lasting[1]!, words: head }).map(
      (wording) => `${wording} (${lasting[2]})`,
    );
  }
  const isNumbered = /^x?\d/.test(words[end] ?? '') && phrase === fragment.phrase;
  if (isNumbered && /^(?:minutes|hours?|day|days)$/.test(words[end + 1] ?? '')) return [];
  if (isNumbered && /^x|[/%]/.test(words[end]!)) return [];
  const isCounted = /^\d+$/.test(first) && (noun.endsWith('s') || first === '1');
  if (
    AMOUNT.test(first) &&
    (/^(?:parkrun|run|walk|swim|ride)$/.test(noun) || isUncountable(noun) || DOING.has(noun))
  )
    return [
      `${names} did ${isUncountable(noun) || DOING.has(noun) ? phrase : withArticle(phrase, head)}`,
    ];

  const [, verbs, needsArticle] = VERBS_BY_NOUN.find(([nouns]) => nouns.has(noun)) ?? [];
  if (verbs) {
    const object = needsArticle && !isNumbered && !isCounted ? withArticle(phrase, head) : phrase;
    const choices = DETERMINERS.has(first) || isCounted ? verbs.slice(0, 1) : verbs;
    return choices.map((verb) => `${names} ${verb.replace(/^was/, was)} ${object}`);
  }
  const visits = visitWordings(fragment, head);
  if (visits.length > 0) return visits;
  if (DOING.has(first) && /^\p{Ll}/u.test(phrase) && (head.length === 1 || noun.endsWith('s'))) {
    return [`${names} spent time ${phrase}`, `${names} spent some time ${phrase}`];
  }

  // Whatever follows a comma may need the child as its subject.
  const tail = wordsOf(phrase).slice(words.length).map(bare);
  const included = (what: string): string[] =>
    tail.some(isFiniteVerb) ? [] : [`${names}'s day included ${what}`];
  if (isCountable(noun) && !isNumbered) return included(withArticle(phrase, head));
  const isTitle = isProperName(head.join(' ')) && !/^(?:with|for|today)$/.test(words[end] ?? '');
  const isTopic =
    isUncountable(noun) ||
    DOING.has(noun) ||
    (isTitle && !/day$|^(?:tesco|aldi|lidl|asda)$/.test(noun)) ||
    (/[^su']s$/.test(noun) && head.length <= 3 && noun !== 'tears') ||
    (first === 'the' && head.length <= 3 && tail.length === 0);
  if (!isTopic) return [];
  const topic = TAKES_THE.test(phrase) ? `the ${phrase}` : phrase;
  return isCounted ? included(topic) : [...spentOn(topic), ...included(topic)];
}
