import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { MAX_VOICE_SECONDS } from '@homeed/shared/records/moment';
import { AiFailure } from '../failure';

export const SAMPLE_RATE = 16_000;
/** A phone's recorder runs on a little after it is told to stop. */
const LONGEST_SECONDS = MAX_VOICE_SECONDS + 10;
const BYTES_A_SECOND = SAMPLE_RATE * Float32Array.BYTES_PER_ELEMENT;
const TIME_LIMIT_MS = 30_000;

/** Null where there is no such program. */
async function runFfmpeg(program: string, file: string): Promise<Buffer | null> {
  // The whitelists keep a playlist disguised as a recording from opening anything else.
  // The input is a file because an m4a's index is at its end, and a pipe cannot seek.
  const args = [
    ['-nostdin', '-v', 'error', '-protocol_whitelist', 'file'],
    ['-format_whitelist', 'mov,matroska,ogg,wav,mp3', '-i', `file:${file}`],
    ['-map', '0:a:0', '-t', `${LONGEST_SECONDS + 1}`],
    ['-ac', '1', '-ar', `${SAMPLE_RATE}`, '-f', 'f32le', 'pipe:1'],
  ].flat();
  try {
    const { stdout } = await promisify(execFile)(program, args, {
      encoding: 'buffer',
      maxBuffer: (LONGEST_SECONDS + 2) * BYTES_A_SECOND,
      timeout: TIME_LIMIT_MS,
      killSignal: 'SIGKILL',
    });
    return stdout;
  } catch (error) {
    if ((error as ExecFileException).code === 'ENOENT') return null;
    throw new AiFailure(
      'bad_media',
      'The recording is damaged, or is in a format that cannot be read.',
    );
  }
}

/** Mono samples at SAMPLE_RATE. */
export async function decodeAudio(file: string, allowPackaged: boolean): Promise<Float32Array> {
  let bytes = await runFfmpeg('ffmpeg', file);
  if (!bytes && allowPackaged) {
    bytes = await runFfmpeg((await import('@ffmpeg-installer/ffmpeg')).default.path, file);
  }
  if (!bytes)
    throw new AiFailure('unavailable', 'Voice notes need ffmpeg installed on the server.');
  if (bytes.length > LONGEST_SECONDS * BYTES_A_SECOND) {
    throw new AiFailure('bad_media', `The recording is over ${MAX_VOICE_SECONDS / 60} minutes.`);
  }
  return new Float32Array(new Uint8Array(bytes).buffer);
}
