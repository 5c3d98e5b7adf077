import { carrySubject, completeRemark, joinSentences, mendSplices } from './clauses';
import { nameInOpening } from './opening';
import { namesSomeoneElse, POINTS_TO_ONE_CHILD } from './people';
import { asSentence } from './sentences';
import { isQuestion, isWry } from './stance';
import { mentions } from './childNames';
import type { Variety } from './variety';
import { isHumanDeed } from './verbs';
import { listOf } from './words';

function quotationOf(sentences: string[]): string {
  const text = sentences
    .map((sentence) =>
      asSentence(isQuestion(sentence) ? sentence.replace(/[.?]?$/, '?') : sentence),
    )
    .join(' ')
    .replace(/["“]([^"“”]*)["”]/g, '‘$1’');
  return `“${text}”`;
}

/** The parent's words as they stand, for when a rewrite might change their meaning. */
export function quote(sentences: string[], firstNames: string[], variety: Variety): string {
  const names = listOf(firstNames);
  const lead = variety.pick([
    `Our note for ${names} reads:`,
    `From ${names}'s day:`,
    `We noted this for ${names}:`,
    `The entry for ${names} says:`,
    `Logged for ${names}:`,
    `A note about ${names} reads:`,
    `In ${names}'s diary we put:`,
    `This was recorded for ${names}:`,
    `For ${names}, we wrote:`,
    `${names}'s diary has this:`,
    `Of ${names}'s day, we noted:`,
    `We jotted down for ${names}:`,
  ]);
  return `${lead} ${quotationOf(sentences)}`;
}

/** The sentences with the children named in the first that allows it; null if none does. */
function nameChildren(
  sentences: string[],
  firstNames: string[],
  variety: Variety,
): string[] | null {
  for (const [index, sentence] of sentences.entries()) {
    const named = nameInOpening(sentence, firstNames, variety);
    if (named) return sentences.with(index, named);
    // Past another person, a pronoun or a missing subject could be theirs.
    if (namesSomeoneElse(sentence) || POINTS_TO_ONE_CHILD.test(sentence) || /\bI\b/.test(sentence))
      break;
    if (
      !isHumanDeed(sentences[index + 1] ?? '') &&
      !/^(?:we|s?he)\b/i.test(sentences[index + 1] ?? '')
    )
      break;
  }
  const isNamed = firstNames.some((name) => sentences.some((text) => mentions(text, name)));
  return isNamed ? sentences : null;
}

/** Retells tidied sentences as a parent's account, by first name, adding no fact. */
export function retell(sentences: string[], firstNames: string[], variety: Variety): string {
  const [first = '', ...rest] = sentences;
  const names = listOf(firstNames);
  if (isQuestion(first) && !rest.length) {
    const lead = variety.pick([
      `A question came up in ${names}'s day:`,
      `We noted a question for ${names}:`,
      `${names}'s entry is a question:`,
    ]);
    return `${lead} ${quotationOf(sentences)}`;
  }

  const opened = !sentences.some(isWry) && nameChildren(sentences, firstNames, variety);
  if (!opened) return quote(sentences, firstNames, variety);

  const told: string[] = [];
  for (const sentence of opened) {
    const whole = carrySubject(completeRemark(sentence), told, firstNames);
    const next = asSentence(mendSplices(whole, firstNames));
    const joined = firstNames
      .map((name) => joinSentences(told.at(-1) ?? '', next, name))
      .find(Boolean);
    if (joined) told.pop();
    told.push(joined || next);
  }
  const unnamed = firstNames.filter((name) => !told.some((text) => mentions(text, name)));
  if (unnamed.length > 0) told.push(`This was logged for ${listOf(unnamed)} too.`);
  return told.join(' ');
}
