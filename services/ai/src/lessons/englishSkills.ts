import type { Dice } from '@homeed/shared/lessons/dice';
import { choice, matching, ordering, type Pair, type Skill } from './activities';
import * as words from './englishWords';

function matchSkill(
  topic: RegExp,
  ranks: Skill['ranks'],
  teach: string,
  text: string,
  pairs: Pair[],
): Skill {
  return { topic, ranks, teach, make: (dice) => matching(text, dice.some(pairs, 3)) };
}

/** Names the pictures aloud, so that a child need not guess what they show. */
function pictureChoice(
  dice: Dice,
  ask: (word: string) => string,
  clues: Pair[],
): ReturnType<Skill['make']> {
  const [[clue, right] = ['', ''], ...others] = dice.some(clues, 3);
  const names = dice.some([right, ...others.map(([, name]) => name)]);
  const pictureOf = (name: string): string => new Map(words.PICTURES).get(name) ?? name;
  return {
    text: `${ask(clue)}: ${names.join(', ')}?`,
    activityType: 'choice',
    options: names.map(pictureOf),
    answer: [pictureOf(right)],
  };
}

export const ENGLISH_SKILLS: Skill[] = [
  {
    topic: /rhym/,
    ranks: [0, 1],
    teach: 'Words that rhyme sound the same at the end, like cat and hat.',
    make: (dice) => pictureChoice(dice, (word) => `Which one rhymes with ${word}`, words.RHYMES),
  },
  {
    topic: /phonic|sounds?\b|blending|cvc|first words/,
    ranks: [0, 1],
    teach: 'Say each word slowly, and listen to its sounds.',
    make: (dice, rank) =>
      rank === 0
        ? pictureChoice(
            dice,
            (word) => `Which one starts with the same sound as ${word}`,
            words.SAME_START,
          )
        : matching('Match each word to its picture.', dice.some(words.PICTURES, 3)),
  },
  {
    topic: /alphabet|dictionary/,
    ranks: [1, 2],
    teach: 'To put words in alphabetical order, look at their first letters.',
    make: (dice) =>
      ordering(
        'Put these in alphabetical order.',
        dice
          .some(words.PICTURES, 4)
          .map(([word]) => word)
          .sort(),
      ),
  },
  {
    topic: /punctuat|question mark|full stop/,
    ranks: [1, 2],
    teach: 'A question ends with a question mark. A statement ends with a full stop.',
    make: (dice) =>
      choice(
        dice,
        'Which one needs a question mark?',
        dice.pick(words.QUESTIONS),
        words.STATEMENTS,
      ),
  },
  {
    topic: /spell/,
    ranks: [2, 5],
    teach: 'Look closely at each word. Some letters cannot be heard.',
    make(dice, rank) {
      const [right = '', ...wrong] = dice
        .pick(rank < 3 ? words.SPELLINGS.easier : words.SPELLINGS.harder)
        .split(' ');
      return choice(dice, 'Which is spelt correctly?', right, wrong);
    },
  },
  {
    topic: /homophone/,
    ranks: [2, 4],
    teach: 'Homophones sound the same, but have different spellings and meanings.',
    make(dice) {
      const [sentence, right, ...wrong] = dice.pick(words.HOMOPHONES);
      return choice(dice, `Which word fills the gap? ${sentence}`, right, wrong);
    },
  },
  {
    topic: /grammar|\bnouns?\b|verbs?\b|adjective|word class/,
    ranks: [2, 4],
    teach:
      'A noun names something, and a verb says what happens. An adjective describes a noun, and an adverb can describe a verb.',
    make: (dice) =>
      matching(
        'Match each word to its class.',
        dice
          .some(Object.entries(words.WORD_CLASSES), 3)
          .map(([name, examples]) => [dice.pick(examples), name]),
      ),
  },
  {
    topic: /synonym|vocab/,
    ranks: [2, 5],
    teach: 'Synonyms are words with nearly the same meaning.',
    make: (dice, rank) =>
      matching(
        'Match the words that mean the same.',
        dice.some(rank < 4 ? words.SYNONYMS : words.HARDER_SYNONYMS, 3),
      ),
  },
  matchSkill(
    /opposite|antonym/,
    [1, 2],
    'Opposites are as different as can be, like big and small.',
    'Match each word to its opposite.',
    words.OPPOSITES,
  ),
  matchSkill(
    /plural/,
    [2, 3],
    'A plural means more than one. Many add s, but some change their spelling.',
    'Match each word to its plural.',
    words.PLURALS,
  ),
  matchSkill(
    /\btenses?\b/,
    [2, 3],
    'The past tense tells what has already happened. Some verbs change completely.',
    'Match each verb to its past tense.',
    words.PAST_TENSES,
  ),
  matchSkill(
    /apostrophe|contraction/,
    [2, 3],
    'An apostrophe can show where letters have been left out.',
    'Match each to its short form.',
    words.CONTRACTIONS,
  ),
  matchSkill(
    /prefix/,
    [3, 4],
    'A prefix goes at the start of a word and changes its meaning.',
    'Match each prefix to its meaning.',
    words.PREFIXES,
  ),
  matchSkill(
    /simile|metaphor|figurative|device|technique|imagery|poetry|personif|alliterat/,
    [3, 5],
    'Writers use comparisons and the sounds of words to make us see and feel things.',
    'Match each technique to its example.',
    words.DEVICES,
  ),
  matchSkill(
    /persua|rhetoric|speech writing/,
    [4, 5],
    'Persuasive writing chooses techniques for their effect on the reader.',
    'Match each technique to its example.',
    words.RHETORIC,
  ),
];
