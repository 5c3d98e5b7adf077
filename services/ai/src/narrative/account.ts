import { carrySubject, mendSplices } from './clauses';
import { isQuestion } from './fragments';
import { nameInOpening } from './opening';
import { asSentence } from './sentences';
import { mentions } from './tidy';
import type { Variety } from './variety';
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
    `Logged for ${names} at the time:`,
    `A note about ${names} reads:`,
    `In ${names}'s diary we put:`,
    `This was recorded for ${names}:`,
  ]);
  return `${lead} ${quotationOf(sentences)}`;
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

  const isNamedLater = firstNames.some((name) => rest.some((text) => mentions(text, name)));
  const opening = nameInOpening(first, firstNames, variety) ?? (isNamedLater ? first : null);
  if (!opening) return quote(sentences, firstNames, variety);

  const told = [asSentence(mendSplices(opening, firstNames))];
  for (const sentence of rest) {
    told.push(asSentence(mendSplices(carrySubject(sentence, told, firstNames), firstNames)));
  }
  const unnamed = firstNames.filter((name) => !told.some((text) => mentions(text, name)));
  if (unnamed.length > 0) told.push(`This was logged for ${listOf(unnamed)} too.`);
  return told.join(' ');
}
