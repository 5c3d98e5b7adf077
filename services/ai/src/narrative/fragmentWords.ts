import { wordSet } from './words';

/** Verbs that say only that the thing took place, by the noun that heads the fragment. */
export const VERBS_BY_NOUN: [nouns: Set<string>, verbs: string[], needsArticle: boolean][] = [
  [
    wordSet('lesson class session workshop rehearsal chat discussion conversation tutorial'),
    ['had'],
    true,
  ],
  [wordSet('trip walk tour visit hike ride outing hunt ramble'), ['went on'], true],
  [
    wordSet('worksheet sheet puzzle jigsaw workbook paper project poster essay booklet lapbook'),
    ['worked on'],
    true,
  ],
  [
    wordSet(`letter story poem postcard paragraph plan review timeline chart graph diagram collage
      leaflet comic factfile presentation portrait self-portrait crossword wordsearch sudoku model`),
    ['worked on', 'spent time on'],
    true,
  ],
  [wordSet('game'), ['played'], true],
  [wordSet('test quiz experiment exam investigation survey mock'), ['did'], true],
  [wordSet('documentary episode'), ['watched'], true],
  [wordSet('podcast audiobook'), ['listened to'], true],
  [wordSet('lessons training'), ['had'], false],
  [wordSet('practice revision'), ['did', 'did some'], false],
  [wordSet('worksheets sheets puzzles page pages questions sums exercises'), ['worked on'], false],
  [wordSet('group co-op'), ['was at'], true],
  [
    wordSet('club choir orchestra beavers cubs scouts rainbows cadets parkrun'),
    ['went to', 'was at'],
    false,
  ],
];

export const DOING =
  wordSet(`adding annotating baking balancing blending bouldering bowling building canoeing
  carving checking chopping climbing coding collecting colouring comparing cooking copying counting
  crabbing cutting cycling dancing debating debugging designing digging drawing dribbling estimating
  expanding exploring factorising finding fishing fixing gardening geocaching identifying kayaking
  knitting labelling learning listening looking making matching measuring mixing multiplying ordering
  orienteering painting planning planting playing plotting practising printing programming reading
  researching revising riding rockpooling rounding running sewing simplifying singing skateboarding
  skating sketching skipping sledging soldering solving sorting sowing spotting subtracting swimming
  talking telling testing tinkering tracing trampolining trying typing using walking watching weaving
  weeding weighing whittling working writing`);

/** Only ever visited, where a castle or a farm may be a model or a topic. */
export const PLACES = wordSet(`library museum zoo aquarium gallery planetarium beach park woods
  allotment theatre pool skatepark`);

/** Places when they end a name, as in "Warwick Castle". */
export const NAMED_PLACES = wordSet(
  'castle centre cathedral abbey farm gardens palace observatory',
);
