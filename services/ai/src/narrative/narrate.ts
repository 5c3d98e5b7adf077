import { NARRATIVE_WORDS, NO_EVIDENCE_CONFIDENCE } from '@homeed/shared/records/moment';
import type { SortedTag } from '../sorting/types';
import type { WriteUpInput } from '../writeUp/types';
import { quote, retell } from './account';
import { linkSentences } from './link';
import { noEvidenceSentences, wordlessAccount } from './noEvidence';
import { cutShort, keepBest, splitSentences } from './sentences';
import { recordsNothingDone } from './stance';
import { tidy } from './tidy';
import { varietyFor, type Variety } from './variety';
import { countWords, listOf } from './words';

/** A little over the least, since people count hyphens and dashes differently. */
const FEWEST_WORDS = NARRATIVE_WORDS.min + 2;
/** An account that must be cut leaves room for its link. */
const CUT_ACCOUNT_WORDS = 98;
const PRINT_WORDS = 24;
const TITLE_WORDS = 12;
/** Keeps 120 words, however long each is, inside a narrative's 4,000 characters. */
const LONGEST_WORD = /(\S{30})\S{2,}/gu;

type Tags = [SortedTag, ...SortedTag[]];

function contextSentences({ photoText, activity }: WriteUpInput, variety: Variety): string[] {
  const print = cutShort(photoText.split(/\s*\n\s*/).join(' / '), PRINT_WORDS);
  const title = cutShort(activity, TITLE_WORDS);
  return [
    print &&
      variety.pick([
        `The print in the photo includes “${print}”.`,
        `Printed words in the photo read “${print}”.`,
      ]),
    title &&
      variety.pick([
        `The calendar had “${title}” at that time.`,
        `“${title}” was on the calendar at the time.`,
      ]),
  ].filter(Boolean);
}

/** Adds each sentence in turn for as long as `isWanted`, passing over any that would not fit. */
function extend(
  text: string,
  sentences: string[],
  isWanted = (_: string): boolean => true,
): string {
  return sentences.reduce((soFar, sentence) => {
    const longer = `${soFar} ${sentence}`.trim();
    return isWanted(soFar) && countWords(longer) <= NARRATIVE_WORDS.max ? longer : soFar;
  }, text);
}

function writeAccount(input: WriteUpInput, tags: Tags, variety: Variety): string {
  const firstNames = [...new Set(input.children.map(({ firstName }) => firstName))];
  const sentences = [input.note, input.transcript].flatMap((text) =>
    splitSentences(tidy(text, input.children)),
  );
  if (sentences.length === 0) return wordlessAccount(input, listOf(firstNames));

  const tell = tags[0].confidence > NO_EVIDENCE_CONFIDENCE ? retell : quote;
  if (countWords(sentences.join(' ')) <= NARRATIVE_WORDS.max) {
    const whole = tell(sentences, firstNames, variety);
    if (countWords(whole) <= NARRATIVE_WORDS.max) return whole;
  }
  const keywords = [...firstNames, ...tags.flatMap(({ why }) => why ?? [])];
  const best = tell(keepBest(sentences, CUT_ACCOUNT_WORDS, keywords), firstNames, variety);
  return cutShort(best, NARRATIVE_WORDS.max);
}

/** What happened, in the parent's facts alone, and then its link to the curriculum. */
export function narrate(input: WriteUpInput, tags: Tags): { account: string; link: string } {
  const variety = varietyFor(input.seed, input.note, input.transcript);
  const told = extend(writeAccount(input, tags, variety), contextSentences(input, variety));
  const account = told.length > 3000 ? told.replace(LONGEST_WORD, '$1…') : told;
  const isShort = (text: string): boolean => countWords(text) < FEWEST_WORDS;

  let narrative: string;
  if (tags[0].confidence <= NO_EVIDENCE_CONFIDENCE) {
    const [first = '', ...more] = noEvidenceSentences(variety);
    narrative = extend(extend(account, [first]), more, isShort);
  } else {
    const ages = input.inEngland ? input.children.map(({ age }) => age) : [];
    const { placing, otherSubjects, background } = linkSentences(
      tags,
      account,
      ages,
      recordsNothingDone(input),
      variety,
    );
    const placed = extend(account, [placing]);
    const explained = extend(placed, background, (text) => isShort(`${text} ${otherSubjects}`));
    narrative = placed === account ? account : extend(explained, [otherSubjects]);
  }
  return { account, link: narrative.slice(account.length).trim() };
}
