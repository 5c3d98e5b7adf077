export type FailureReason = 'malformed' | 'unavailable' | 'bad_media';

/** The message names the cause and holds none of a family's words, so it can be logged. */
export class AiFailure extends Error {
  override name = 'AiFailure';

  constructor(
    readonly reason: FailureReason,
    message: string,
  ) {
    super(message);
  }
}
