import { decodeAudio } from '../speech/decodeAudio';
import { loadSpeechModel } from '../speech/speechModel';
import { transcribe } from '../speech/transcribe';
import { giveWay, serve } from './serve';

giveWay();
const model = await loadSpeechModel();

const methods = {
  ready: () => true,
  transcribe: async (file: string, allowPackagedFfmpeg: boolean) =>
    transcribe(model, await decodeAudio(file, allowPackagedFfmpeg)),
};
export type SpeechMethods = typeof methods;

serve(methods);
