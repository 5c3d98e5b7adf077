import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import tokenizer from 'llama-tokenizer-js';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { SAMPLE_RATE } from './decodeAudio';

// Moonshine tiny's dimensions and special tokens.
const ATTENTION_HEADS = 8;
const HEAD_SIZE = 36;
const START_TOKEN = 1;
const END_TOKEN = 2;
const MOST_TOKENS_A_SECOND = 8;

export interface Heard {
  text: string;
  /** The geometric mean of the tokens' probabilities. */
  certainty: number;
}

export type SpeechModel = (samples: Float32Array) => Promise<Heard>;

async function openSession(name: string): Promise<InferenceSession> {
  // The package's own loader fetches from a CDN, so only its weights are used.
  const entry = import.meta.resolve('@moonshine-ai/moonshine-js');
  const weights = await readFile(new URL(`model/tiny/quantized/${name}.onnx`, entry));
  // With this setting the weights are unpacked once at loading, and not again for every token.
  return InferenceSession.create(weights, {
    logSeverityLevel: 3,
    extra: { session: { disable_quant_qdq: '1' } },
  });
}

function likeliest(logits: Float32Array): { token: number; logProbability: number } {
  let token = 0;
  for (let index = 1; index < logits.length; index++) {
    if (logits[index]! > logits[token]!) token = index;
  }
  const best = logits[token]!;
  let total = 0;
  for (const logit of logits) if (logit > best - 12) total += Math.exp(logit - best);
  return { token, logProbability: -Math.log(total) };
}

export async function loadSpeechModel(): Promise<SpeechModel> {
  // Half of a small machine is left to the server.
  env.wasm.numThreads = availableParallelism() >= 4 ? 2 : 1;
  const encoder = await openSession('encoder_model');
  const decoder = await openSession('decoder_model_merged');
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith('past_key_values.'));
  const emptyCache = new Tensor('float32', [], [0, ATTENTION_HEADS, 1, HEAD_SIZE]);

  return async (samples) => {
    const encoded = await encoder.run({
      input_values: new Tensor('float32', samples, [1, samples.length]),
    });
    const cache: Record<string, Tensor> = Object.fromEntries(
      cacheNames.map((name) => [name, emptyCache]),
    );
    const tokens: number[] = [];
    let logProbability = 0;

    while (tokens.length < (samples.length / SAMPLE_RATE + 1) * MOST_TOKENS_A_SECOND) {
      const isFirst = tokens.length === 0;
      const output = await decoder.run({
        ...cache,
        input_ids: new Tensor('int64', [tokens.at(-1) ?? START_TOKEN], [1, 1]),
        encoder_hidden_states: encoded.last_hidden_state!,
        use_cache_branch: new Tensor('bool', [!isFirst]),
      });
      const next = likeliest(output.logits!.data as Float32Array);
      if (next.token === END_TOKEN) break;
      tokens.push(next.token);
      logProbability += next.logProbability;
      // Attention over the audio is worked out on the first step only.
      for (const name of cacheNames.filter((name) => isFirst || name.includes('.decoder.'))) {
        cache[name] = output[name.replace('past_key_values', 'present')]!;
      }
    }

    const known = tokens.filter((token) => token < tokenizer.vocabById.length);
    return {
      text: tokenizer.decode(known, false, false).trim(),
      certainty: Math.exp(logProbability / Math.max(1, tokens.length)),
    };
  };
}
