import { bare, wordSet, wordsOf } from './words';

const IRREGULAR_PAST = wordSet(`ate became began bent bit blew bought broke brought built burnt came
  caught chose cut dealt did drank drew drove dug fed fell felt flew forgot fought found froze gave
  got grew had heard held hid hit hung kept knelt knew laid lay learnt led left lent let lit lost
  made meant met overcame paid put ran rang read rebuilt redid reread retold rewrote rode said sang
  sank sat saw sent set shone shook shot slept slid sold spelt spent split spoke spun stood stuck
  swam swept swung taught thought threw told took tore understood went woke won wore wove wrote beat
  agreed disagreed freed refereed used died dyed tied lied owed`);

const PRESENT = wordSet(`knows understands loves likes hates keeps wants struggles finds gets thinks
  says seems needs asks remembers refuses enjoys prefers recognises insists tries goes does reads
  writes makes takes gives comes turns works looks means helps uses happens becomes lives eats`);

export const AUXILIARIES = wordSet(`is was are were has have had does did do can could will would
  should might must isn't wasn't aren't weren't hasn't haven't hadn't doesn't didn't don't can't
  cannot couldn't won't wouldn't shouldn't`);

const ADVERBS = wordSet(`just then also now still almost nearly never only even first later already
  again always eventually finally really actually suddenly happily carefully independently totally
  absolutely completely successfully accidentally properly quickly slowly randomly spontaneously`);

/** Past forms that a child is not the subject of: "rained all day", "cancelled due to snow". */
const NOT_THE_CHILD = wordSet(`rained snowed poured_down cancelled postponed happened occurred based
  called_off supposed tired bored excited fascinated obsessed interested scared frightened confused
  frustrated pleased chuffed amazed thrilled delighted exhausted inspired hooked worried annoyed
  impressed surprised shocked embarrassed overwhelmed gutted determined fed_up turned_out knackered shattered horrified lay_ups`);

/** Past forms that describe the next word: "mixed numbers" is a topic and not a deed. */
const DESCRIPTIONS = wordSet(`mixed_numbers mixed_number mixed_fractions mixed_media mixed_martial
  stained_glass split_digraph split_digraphs guided_reading guided_tour guided_walk guided_meditation
  fronted_adverbials fronted_adverbial inverted_commas reported_speech expanded_noun balanced_diet
  balanced_forces balanced_argument left_and left_hand left_handed set_theory set_text felt_tip
  felt_tips felt_pens cut_and lost_property scrambled_eggs scrambled_egg baked_beans nested_loops
  closed_questions limited_palette repeated_addition directed_numbers timed_essay timed_test
  advanced_level united_nations controlled_assessment required_practical specialised_cells
  extended_writing shared_reading dotted_rhythms dotted_notes woodland_walk bit_of shot_put`);

/** Verbs that only a person does, so that after a heading their subject is the child. */
const HUMAN_VERBS =
  wordSet(`added answered asked baked bought built calculated caught checked chopped
  chose climbed collected coloured compared completed copied counted cried decided described designed
  did discussed drew dug enjoyed estimated explained fed figured finished forgot found gave got guessed
  hated helped identified invented joined knew labelled laughed learned learnt liked listened loved
  made managed matched measured met mixed named needed noticed painted picked planned planted played
  plotted practised ran read realised recognised refused remembered researched rode said sang saw
  scored sewed sketched solved sorted spelt spotted struggled swam talked tested thought told tried
  typed understood used wanted watched weighed whittled won wrote knows understands loves struggles
  wants keeps remembers didn't couldn't wouldn't can't`);

/** After a comma these describe the thing and not the child: "made a kite, took ages". */
const OF_THE_THING =
  /^(?:took (?:ages|forever|all|an?\b|\d|two|three)|went (?:well|badly|wrong|everywhere|down)|came out|turned|looked (?!at|up|for)|tasted|smelt|worked(?! out| on)|(?:did|would|could)n't (?:work|rise|set|float|fly|light|run|start|stick|fit|grow|last|take|go)|sank|floated|fell|collapsed|broke|lasted|ended|cost|called|made (?:of|from|with|by|us|me)|got (?:dark|wet|cold|cancelled|rained)|led to|followed by|held|flew|was|is|has|melted|exploded|fizzed|burnt|snapped|set(?! up)|needs|works)\b/i;

export function isOfTheThing(clause: string): boolean {
  const words = wordsOf(clause);
  return OF_THE_THING.test(words.slice(leadingVerb(words)?.index).join(' '));
}

export function isHumanDeed(clause: string): boolean {
  const verb = leadingVerb(wordsOf(clause))?.verb ?? '';
  return (
    (HUMAN_VERBS.has(verb) || /^worked (?:out|on)|^looked (?:at|up|for)/i.test(clause)) &&
    !isOfTheThing(clause)
  );
}

export function isPastVerb(word: string): boolean {
  return (
    IRREGULAR_PAST.has(word) ||
    (/^[a-zé-]{2,}[^e]ed$/.test(word) && !/^(?:hundred|sacred|naked|wicked|shed|shred)$/.test(word))
  );
}

export function isFiniteVerb(word: string): boolean {
  return isPastVerb(word) || AUXILIARIES.has(word) || PRESENT.has(word);
}

export interface LeadingVerb {
  verb: string;
  /** Its place among the words. */
  index: number;
  /** "knows" and "was" cannot follow two names. */
  isSingular: boolean;
}

const SUBJECT_WORDS = wordSet('i we he she they you it this that there');
const FEELINGS =
  /^(?:very|really|so|a|like|how|the|for|sad|proud|sick|left|\w+ed|nervous|anxious|angry)$/;
const DESCRIBES_CHILD =
  /^(?:\w+ing|\w+ed|\w+ly|still|now|very|so|not|able|on|in|into|up|at|keen|mad|much|upset|sure|good|great)$/;

/** "is getting quicker" is about the child; "is a mushroom a plant" is a question. */
function continuesAboutChild(auxiliary: string, nextWord: string): boolean {
  const next = bare(nextWord);
  if (/^(?:raining|snowing|pouring|i|we|he|she|they|you)$/.test(next)) return false;
  if (/^(?:did|had|has)$/.test(auxiliary)) return true;
  if (SUBJECT_WORDS.has(next)) return false;
  if (/^(?:is|was)$/.test(auxiliary)) return DESCRIBES_CHILD.test(next);
  if (/^(?:can|could|would)$/.test(auxiliary))
    return !/^(?:an?|the|\p{Lu}.*|.*[^s]s)$/u.test(nextWord);
  return /^(?:is|was|has|had|does|did|ca|could|wo|would)n't$|^cannot$/.test(auxiliary);
}

/** The verb that opens a clause whose subject was left out, as in "finally tied her laces". */
export function leadingVerb(words: string[]): LeadingVerb | null {
  const index = words.findIndex((word) => !ADVERBS.has(bare(word)));
  const typed = words[index] ?? '';
  const [verb, next] = [bare(typed), bare(words[index + 1])];
  const pair = `${verb}_${next}`;
  if (!/^\p{L}/u.test(typed) || !isFiniteVerb(verb) || /:$/.test(typed)) return null;
  if (NOT_THE_CHILD.has(verb) || NOT_THE_CHILD.has(pair) || DESCRIPTIONS.has(pair)) return null;
  // A passive ("stung by a wasp"), or a name ("Ted built a den", "Drew made a cake").
  if (next === 'by' && !/^(?:him|her|them)sel/.test(bare(words[index + 2]))) return null;
  if (!AUXILIARIES.has(verb) && /^\p{Lu}/u.test(typed) && AUXILIARIES.has(next)) return null;
  if (AUXILIARIES.has(verb) && !continuesAboutChild(verb, words[index + 1] ?? '')) return null;
  // "Didn't." has lost too much to be given a subject.
  if (AUXILIARIES.has(verb) && !next) return null;
  if (verb === 'felt' && !FEELINGS.test(next)) return null;
  const isSingular = PRESENT.has(verb) || /^(?:is|was|has|does)(?:n't)?$/.test(verb);
  return { verb, index, isSingular };
}

/** "obsessed with volcanoes", "so proud of her cartwheel": only the first sort is surely the child. */
export function isFeeling(words: string[]): boolean {
  const [first, second] = words.map(bare);
  return (
    /^(?:fascinated|obsessed|interested|scared|frightened|confused|hooked|inspired|bored|upset|worried|curious|nervous)$/.test(
      first ?? '',
    ) && /^(?:by|with|in|of|on|about)$/.test(second ?? '')
  );
}
