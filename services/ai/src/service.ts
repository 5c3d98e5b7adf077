import { ZodError } from 'zod';
import { AiFailure } from './failure';
import type { Gated } from './privacy/gate';
import { createProvider } from './providers/createProvider';
import type { AiTask } from './providers/types';
import type { AiSettings } from './settings';
import type { PhotoMethods } from './workers/photoWorker';
import type { SpeechMethods } from './workers/speechWorker';
import type { TextMethods } from './workers/textWorker';
import { WorkerProcess } from './workers/workerProcess';
import { SAMPLE_INPUT } from './writeUp/task';

export interface AiService {
  /** Whether the provider looks at a photo itself, beyond the text read from it. */
  readonly seesPhotos: boolean;
  /** Asks the provider, and validates its reply. */
  perform<Input, Result>(task: AiTask<Input, Result>, input: Gated<Input>): Promise<Result>;
  /** Empty where no speech was heard. */
  transcribe(file: string): Promise<string>;
  /** The printed text that could be read with confidence. */
  readPhoto(file: string): Promise<string>;
  /** Everything that might be print, at any quarter turn, for the privacy gate to check. */
  scourPhoto(file: string): Promise<string>;
  /** Loads the packaged models, so that the first moment does not wait for them. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
  isClosed(): boolean;
}

const script = (name: string): URL => new URL(`./workers/${name}`, import.meta.url);

function describeFault(error: unknown): string {
  if (!(error instanceof ZodError)) return (error as Error).message;
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
}

export function createAiService(settings: AiSettings): AiService {
  // A process each, so that a long recording holds up neither notes nor photos.
  const text = new WorkerProcess<TextMethods>(script('textWorker'), 60_000);
  const speech = new WorkerProcess<SpeechMethods>(script('speechWorker'), 300_000);
  const photos = new WorkerProcess<PhotoMethods>(script('photoWorker'), 120_000);
  const provider = createProvider(settings.provider, {
    sort: (request) => text.call('sort', request),
    writeUp: (input) => text.call('writeUp', input),
  });
  const { name } = settings.provider;

  return {
    seesPhotos: name === 'model-server',
    async perform(task, input) {
      const reply = await provider.answer(task, input);
      try {
        return task.validate(reply, input);
      } catch (error) {
        throw new AiFailure('malformed', `Malformed ${task.name}. ${describeFault(error)}`);
      }
    },
    transcribe: (file) => speech.call('transcribe', file, settings.allowPackagedFfmpeg),
    readPhoto: (file) => photos.call('read', file),
    scourPhoto: (file) => photos.call('scour', file),
    async warmUp() {
      if (name === 'canned' || name === 'malformed') return;
      if (name === 'built-in') await text.call('writeUp', SAMPLE_INPUT);
      await photos.call('ready');
      await speech.call('ready');
    },
    isClosed: () => text.closed,
    async close() {
      await Promise.all([text.close(), speech.close(), photos.close()]);
    },
  };
}
