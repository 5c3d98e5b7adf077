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
  [wordSet('test quiz experiment exam investigation survey'), ['did'], true],
  [wordSet('documentary'), ['watched'], true],
  [wordSet('podcast audiobook'), ['listened to'], true],
  [wordSet('lessons training'), ['had'], false],
  [wordSet('practice revision'), ['did', 'did some'], false],
  [wordSet('worksheets sheets puzzles page pages'), ['worked on'], false],
  [wordSet('group co-op'), ['was at'], true],
  [
    wordSet('club choir orchestra beavers cubs scouts rainbows cadets parkrun'),
    ['went to', 'was at'],
    false,
  ],
];

/** Pursuits and topics, which stand without "a" or "the". */
export const PURSUITS =
  wordSet(`maths English science art music history geography phonics algebra geometry
  trigonometry arithmetic grammar punctuation handwriting poetry comprehension dictation division
  multiplication addition subtraction probability chemistry physics biology electricity magnetism
  photosynthesis evolution gravity french spanish german latin italian welsh mandarin japanese football
  rugby cricket tennis badminton netball basketball hockey golf gymnastics athletics ballet yoga karate
  judo taekwondo archery parkour chess piano violin guitar cello flute recorder ukulele clarinet
  trumpet pottery origami crochet embroidery woodwork lego minecraft duolingo drama photography theory
  value money vocabulary vocab work play dance aid safety english`);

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
