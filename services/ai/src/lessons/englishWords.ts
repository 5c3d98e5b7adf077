// Model-written. In each table of pairs, an entry belongs with its own partner and no other.
import type { Pair } from './activities';

const pairs = (list: string): Pair[] =>
  list.split(', ').map((pair) => pair.split('=') as [string, string]);

/** No two start with the same sound. */
export const PICTURES = pairs(
  'sun=☀️, cat=🐱, dog=🐶, fish=🐟, pig=🐷, bus=🚌, moon=🌙, hat=🎩, tree=🌳, egg=🥚',
);
/** A word that starts as each picture's does. */
export const SAME_START = pairs(
  'sock=sun, cup=cat, duck=dog, fox=fish, pen=pig, bed=bus, mud=moon, hen=hat, tap=tree, elf=egg',
);
export const RHYMES = pairs(
  'fun=sun, log=dog, dish=fish, wig=pig, fuss=bus, spoon=moon, bee=tree, leg=egg',
);

export const OPPOSITES = pairs(
  'hot=cold, up=down, wet=dry, fast=slow, day=night, happy=sad, full=empty, push=pull, open=shut',
);
export const PLURALS = pairs(
  'child=children, mouse=mice, foot=feet, tooth=teeth, leaf=leaves, baby=babies, box=boxes, knife=knives',
);
export const PAST_TENSES = pairs(
  'go=went, eat=ate, see=saw, buy=bought, bring=brought, swim=swam, catch=caught, think=thought, fly=flew',
);
export const SYNONYMS = pairs(
  'big=huge, quick=fast, begin=start, angry=cross, tired=sleepy, shut=close, gift=present',
);
export const HARDER_SYNONYMS = pairs(
  'reluctant=unwilling, ominous=threatening, candid=frank, fleeting=brief, benevolent=kind, meticulous=careful, futile=pointless, affluent=wealthy',
);
export const PREFIXES = pairs(
  're-=again, pre-=before, mis-=wrongly, sub-=under, anti-=against, inter-=between, semi-=half',
);
export const CONTRACTIONS = pairs(
  'do not=don’t, will not=won’t, it is=it’s, they are=they’re, I have=I’ve, could have=could’ve, we will=we’ll',
);
export const DEVICES = pairs(
  'simile=as quiet as a mouse, metaphor=life is a journey, personification=the wind was sulking, alliteration=big brown bears, onomatopoeia=buzz, oxymoron=an open secret',
);
export const RHETORIC = pairs(
  'rhetorical question=Who would not want peace?, imperative=Act now., statistic=Nine in ten agree., hyperbole=The queue was a million miles long., anecdote=Last week I met a nurse who had a story to tell.',
);

export const WORD_CLASSES = {
  noun: ['kitten', 'teacher', 'village', 'giraffe', 'kitchen', 'library'],
  verb: ['explain', 'bring', 'decide', 'arrive', 'forget', 'sing'],
  adjective: ['enormous', 'fierce', 'curious', 'tiny', 'hungry', 'famous'],
  adverb: ['quickly', 'softly', 'bravely', 'carefully', 'happily', 'loudly'],
};

/** The right option comes first. */
export const SPELLINGS = {
  easier: [
    'because becos becuase',
    'friend freind frend',
    'people peeple poeple',
    'school skool scool',
    'said sed siad',
    'could cud coud',
  ],
  harder: [
    'necessary neccessary necesary',
    'separate seperate separete',
    'definitely definately definitly',
    'accommodate accomodate acommodate',
    'rhythm rythm rhythem',
    'conscience concience consience',
  ],
};

/** A sentence with a gap, the word that fills it, and words that do not. */
export const HOMOPHONES = [
  ['The children put on … coats.', 'their', 'there', 'they’re'],
  ['This bag is … heavy to lift.', 'too', 'to', 'two'],
  ['I can … the birds singing.', 'hear', 'here'],
  ['The dog wagged … tail.', 'its', 'it’s'],
  ['I think … going to like this.', 'you’re', 'your'],
  ['I don’t know … to go or stay.', 'whether', 'weather'],
] as const;

export const QUESTIONS = [
  'Where is my hat',
  'Can we go to the park',
  'Who ate the cake',
  'What time is it',
  'Is it raining',
];
export const STATEMENTS = [
  'The cat is asleep',
  'We went to the shop',
  'My boots are red',
  'I like jam',
];
