import { setImmediate } from 'node:timers/promises';
import { cutAtPauses } from './cutAtPauses';
import type { SpeechModel } from './speechModel';

/** Below this the model is putting words to a noise. */
const LEAST_CERTAINTY = 0.4;
/** When it loses its place, the model says one phrase over and over. */
const LOOP = /(\b.{2,60}?[\s,.]+)\1{3,}/g;

function normalised(samples: Float32Array): Float32Array {
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * 0.7);
}

export async function transcribe(model: SpeechModel, samples: Float32Array): Promise<string> {
  const pieces: string[] = [];
  for (const piece of cutAtPauses(samples)) {
    const { text, certainty } = await model(normalised(piece));
    if (certainty >= LEAST_CERTAINTY && /[\p{L}\d]/u.test(text)) pieces.push(text);
    // The model never yields by itself, and the worker must notice if the server has gone.
    await setImmediate();
  }
  return `${pieces.join(' ')} `.replace(LOOP, '$1').trim();
}
