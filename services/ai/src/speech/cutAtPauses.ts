import { SAMPLE_RATE } from './decodeAudio';

const FRAMES_A_SECOND = 25;
const FRAME = SAMPLE_RATE / FRAMES_A_SECOND;
/** The model loses words from longer pieces. */
const LONGEST_PIECE = 15 * FRAMES_A_SECOND;
const SHORTEST_CUT = 5 * FRAMES_A_SECOND;
const LONG_PAUSE = 1.6 * FRAMES_A_SECOND;
const MARGIN = 0.24 * FRAMES_A_SECOND;
const LEAST_SPEECH = 0.24 * FRAMES_A_SECOND;
const QUIETEST_SPEECH = 0.002;
const ABOVE_BACKGROUND = 1.7;

type Span = [start: number, end: number];

function loudnessByFrame(samples: Float32Array): number[] {
  return Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) => {
    let energy = 0;
    let lastInput = samples[frame * FRAME] ?? 0;
    let filtered = 0;
    for (const sample of samples.subarray(frame * FRAME, (frame + 1) * FRAME)) {
      // A high-pass filter: the rumble of wind or a car swells and fades as speech does.
      filtered = 0.9 * (filtered + sample - lastInput);
      lastInput = sample;
      energy += filtered * filtered;
    }
    return Math.sqrt(energy / FRAME);
  });
}

/** Stretches that rise above the background. Steady noise, however loud, has none. */
function soundedSpans(loudness: number[]): Span[] {
  const background = loudness.toSorted((a, b) => a - b)[Math.floor(loudness.length / 10)] ?? 0;
  const threshold = Math.max(QUIETEST_SPEECH, background * ABOVE_BACKGROUND);
  const runs: { start: number; end: number; loudFrames: number }[] = [];
  loudness.forEach((level, frame) => {
    if (level < threshold) return;
    const run = runs.at(-1);
    if (!run || frame - run.end > LONG_PAUSE) {
      runs.push({ start: frame, end: frame + 1, loudFrames: 1 });
    } else {
      run.end = frame + 1;
      run.loudFrames++;
    }
  });
  return runs
    .filter(({ loudFrames }) => loudFrames >= LEAST_SPEECH)
    .map(({ start, end }) => [Math.max(0, start - MARGIN), end + MARGIN]);
}

function shorten([start, end]: Span, loudness: number[]): Span[] {
  if (end - start <= LONGEST_PIECE) return [[start, end]];
  const around = (frame: number): number =>
    loudness.slice(frame - 3, frame + 4).reduce((sum, level) => sum + level, 0);
  let quietest = start + SHORTEST_CUT;
  for (let frame = quietest; frame < Math.min(start + LONGEST_PIECE, end - SHORTEST_CUT); frame++) {
    if (around(frame) <= around(quietest)) quietest = frame;
  }
  return [[start, quietest], ...shorten([quietest, end], loudness)];
}

/** The parts that may hold speech. The model makes up words for silence, so it is given none. */
export function cutAtPauses(samples: Float32Array): Float32Array[] {
  const loudness = loudnessByFrame(samples);
  return soundedSpans(loudness)
    .flatMap((span) => shorten(span, loudness))
    .map(([start, end]) => samples.slice(start * FRAME, end * FRAME));
}
