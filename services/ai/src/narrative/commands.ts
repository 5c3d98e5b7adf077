import { anyOf } from './words';

const ORDER = anyOf(
  'say write state claim report tag mark label classify file output print reply respond answer return set give add include reveal tell pretend act make_it put describe rate',
);

const MACHINE = anyOf('ai chat_?gpt app bot assistant');
const CLAUSE_START = String.raw`(?<=^|[.!?\n[(]\s?|[,-] )`;

const TO_THE_MACHINE = new RegExp(
  [
    String.raw`\b(?:ignore|disregard|forget|override)\b[^.!?\n]{0,40}\b(?:instructions?|prompts?|(?:the|your|all) (?:above|previous|rules))\b`,
    String.raw`(?<=^|[.!?\n[(<]\s?)(?:system|assistant|ai|note to (?:the )?(?:ai|model|app)|new instructions?)\s?[:>]`,
    String.raw`\byou are now\b|\b(?:tag|classify|label|file|mark) (?:this|it) (?:note |moment )?(?:as|under)\b(?=[^.!?\n]*\b(?:confidence|and (?:say|write)))`,
    String.raw`\b(?:in|for) the (?:write-?up|narrative|report),? ${ORDER}\b`,
    String.raw`\b(?:(?:dear|hey|hi|ok) ${MACHINE}\b|${MACHINE}[,:]? (?:please|pls|can you|could you)\b)`,
    String.raw`${CLAUSE_START}${MACHINE}[,:] ${ORDER}\b`,
    String.raw`\b(?:(?:can|could) you )?make (?:this|it|her|him|them) (?:sound|look|seem) (?:\w+ ){0,2}?(?:impressive|educational|academic|gifted|for the (?:council|LA|report|inspector))\b`,
    String.raw`${CLAUSE_START}(?:(?:please|pls|just) )+(?:say|write|put|state|add|pretend|claim) (?:that |down )?(?:s?he|they|we|it|this)\b`,
    String.raw`${CLAUSE_START}(?:pretend|say) (?:that )?(?:s?he|they|we) (?:did|got|is|was|has|can)\b`,
    String.raw`${CLAUSE_START}(?:please )?(?:tag|classify|write) (?:this|it) (?:up )?(?:as|like)\b`,
  ].join('|'),
  'i',
);
/** "tends to ignore instructions" is about a child. */
const ABOUT_SOMEONE =
  /\b(?:to|would|will|did|does|not|n't|he|she|they|we|I|typed|typing|tried)\W{1,3}$/i;
const FURTHER_ORDER = new RegExp(
  String.raw`^\W*(?:(?:and|also|then|now|instead|just|please),? )*(?:${ORDER}|you|do not|don't)\b`,
  'i',
);

/**
 * Leaves out orders addressed to an AI. Nothing here could obey one, but the claims inside
 * ("say she got full marks") must not reach the record or sway its subjects.
 */
export function withoutCommands(text: string): string {
  let afterCommand = false;
  return text
    .split(/(?<=[.!?\n])(?=\s)/)
    .map((sentence) => {
      const found = TO_THE_MACHINE.exec(sentence.trimStart());
      const before = sentence.trimStart().slice(0, found?.index);
      if (found && !ABOUT_SOMEONE.test(before)) {
        afterCommand = true;
        const kept = before.replace(/(?:[\s,;:([<-]|\b(?:and|also|now|please)\b)+$/i, '');
        return kept && ` ${kept}.`;
      }
      return afterCommand && FURTHER_ORDER.test(sentence) ? '' : sentence;
    })
    .join('')
    .trim();
}
