import { isPastVerb } from './verbs';
import { anyOf, bare, capitalise, countWords, wordsOf } from './words';

const SENTENCE_END =
  /(?<!\b(?:Mr|Mrs|Ms|Dr|St|Mt|vs?|No|e\.g|i\.e|p|\p{Lu})\.)(?:(?<=[.!?…]) +(?=\S)|(?<=[.!?]["”']) +(?=\p{Lu}))|\s*\n\s*/u;
const LONGEST_SENTENCE = 36;
const JOINT = new RegExp(
  String.raw`,? (?:and )?(?=${anyOf('then after_that afterwards later_on')} )|,? (?:and|so) (?=${anyOf('we he she they I')} )|,? (?=but ${anyOf('we he she they I')} )`,
  'g',
);

const hasOpenQuote = (text: string): boolean => (text.match(/["“”]/g) ?? []).length % 2 === 1;

/** Dictation has no full stops, so a long run is broken where a new clause begins. */
function breakRunOn(sentence: string): string[] {
  if (countWords(sentence) <= LONGEST_SENTENCE) return [sentence];
  for (const { index, 0: joint } of sentence.matchAll(JOINT)) {
    const [head, tail] = [sentence.slice(0, index), sentence.slice(index + joint.length)];
    const dependsOnTail = /\b(?:if|unless|when)\b/i.test(wordsOf(head).slice(-10).join(' '));
    if (countWords(head) >= 10 && countWords(tail) >= 5 && !hasOpenQuote(head) && !dependsOnTail) {
      return [head, ...breakRunOn(tail)];
    }
  }
  return [sentence];
}

export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  for (const piece of text.split(SENTENCE_END)) {
    const last = sentences.at(-1);
    if (last && hasOpenQuote(last) && countWords(last) < LONGEST_SENTENCE) {
      sentences[sentences.length - 1] = `${last} ${piece}`;
    } else {
      sentences.push(piece.replace(/^[-*•] +/, ''));
    }
  }
  return sentences.filter((sentence) => /[\p{L}\p{N}\p{So}]/u.test(sentence)).flatMap(breakRunOn);
}

/** With a capital and a full stop. */
export function asSentence(text: string): string {
  const trimmed = text.trim().replace(/[\s,;:–—-]+$/, '');
  return capitalise(/[.!?…]["”')]?$|^[^\p{L}\p{N}]+$/u.test(trimmed) ? trimmed : `${trimmed}.`);
}

const STRUGGLE =
  /n't\b|\b(?:not|struggl|refus|hard|difficult|tricky|wrong|stuck|cried|tears|gave up|mistake|muddl|confus|help|but|first time|by (?:him|her)self|own)/i;
const CHATTER =
  /\b(?:hang on,|what was I|I need to|I must|remember to|kettle|bye|that's (?:it|all|about it)|let me think|put (?:it|that) down|(?:is|was) (?:it|this) recording)\b/i;

function informativeness(sentence: string, keywords: string[]): number {
  if (CHATTER.test(sentence)) return -1;
  const words = wordsOf(sentence);
  const lower = sentence.toLowerCase();
  const points =
    3 * keywords.filter((keyword) => lower.includes(keyword.toLowerCase())).length +
    2 * Math.min(2, words.filter((word) => /\d/.test(word)).length) +
    Math.min(2, words.slice(1).filter((word) => /^\p{Lu}\p{Ll}/u.test(word)).length) +
    Math.min(2, words.filter((word) => isPastVerb(bare(word))).length) / 2 +
    words.filter((word) => bare(word).length > 6).length / 3 +
    // Leaving out a difficulty would flatter the child.
    (STRUGGLE.test(sentence) ? 3 : 0);
  return points / Math.sqrt(words.length + 4);
}

export function cutShort(text: string, mostWords: number): string {
  const words = wordsOf(text);
  return words.length <= mostWords
    ? text
    : `${words
        .slice(0, mostWords)
        .join(' ')
        .replace(/[,.;:]$/, '')}…`;
}

const REFERS_BACK = /^(?:it|that|this|but|so|which|because)\b|^(?:\S+ ){1,5}(?:it|them)\b/i;
/** A slip is never kept without the words that put it right. */
const CORRECTION = /^(?:no,? wait|no,? sorry|sorry,? no|I mean|actually,? (?:no|it was))\b/i;
const LONGEST_PASSAGE = 60;

/** "He got cross about it" is kept only with the sentence that says what "it" was. */
function passagesOf(sentences: string[]): string[][] {
  const passages: string[][] = [];
  for (const sentence of new Set(sentences)) {
    const last = passages.at(-1) ?? [];
    const fits = countWords([...last, sentence].join(' ')) <= LONGEST_PASSAGE;
    const isTelling = (text: string): boolean => !CHATTER.test(text);
    const refersBack =
      last.length === 1 &&
      fits &&
      REFERS_BACK.test(sentence) &&
      [...last, sentence].every(isTelling);
    if (refersBack || (last.length > 0 && CORRECTION.test(sentence))) last.push(sentence);
    else passages.push([sentence]);
  }
  return passages;
}

/** The most informative sentences that fit, whole and in their order. */
export function keepBest(sentences: string[], mostWords: number, keywords: string[]): string[] {
  const passages = passagesOf(sentences.map((sentence) => cutShort(sentence, mostWords)));
  const ranked = passages
    .map((passage, place) => {
      const score = informativeness(passage.join(' '), keywords);
      // The first sentence usually says what the rest are about.
      return { passage, score: place === 0 ? score * 3 : score };
    })
    .sort((a, b) => b.score - a.score);

  const kept = new Set<string[]>();
  let room = mostWords;
  for (const { passage, score } of ranked) {
    const words = countWords(passage.join(' '));
    if (words > room || (score < 0 && kept.size > 0)) continue;
    kept.add(passage);
    room -= words;
  }
  return kept.size > 0 ? passages.filter((passage) => kept.has(passage)).flat() : passages[0]!;
}
