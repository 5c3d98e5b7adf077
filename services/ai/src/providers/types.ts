import type { z } from 'zod';
import type { Gated } from '../privacy/gate';
import type { SortedTag, SortRequest } from '../sorting/types';
import type { WriteUpInput, WriteUpReply } from '../writeUp/types';

/** The packaged models, each call answered by a worker process. */
export interface BuiltInTools {
  sort(request: SortRequest): Promise<SortedTag[]>;
  writeUp(input: WriteUpInput): Promise<WriteUpReply>;
}

export interface Prompt {
  instructions: string;
  /** Sent as JSON in a turn of its own, so that people's text is never part of the instructions. */
  data: object;
  /** A JPEG. */
  photo?: Uint8Array | null;
}

/** One thing that the AI can be asked for, with what each provider needs in order to answer. */
export interface AiTask<Input, Result> {
  name: string;
  /** The shape asked of a model server. */
  replySchema: z.ZodType;
  /** Null where a model could only guess; the built-in answer is used. */
  prompt(input: Input): Prompt | null;
  builtIn(input: Input, tools: BuiltInTools): Promise<unknown>;
  canned(input: Input): unknown;
  /** Every provider's reply passes through this. Throws if the reply is malformed. */
  validate(reply: unknown, input: Input): Result;
}

export interface AiProvider {
  answer<Input>(task: AiTask<Input, unknown>, input: Gated<Input>): Promise<unknown>;
}
