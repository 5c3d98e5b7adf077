/** A request that the server turns down. The message is shown to the parent as it stands. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Sent beside `code` and `message`; `retryAfterSeconds` also sets the Retry-After header. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Also the answer for another family's record. `what` is a noun: "moment". */
export const notFound = (what = 'record'): Refusal =>
  new Refusal(404, 'not_found', `That ${what} could not be found.`);

export const invalid = (message: string, code = 'invalid'): Refusal =>
  new Refusal(422, code, message);

export const forbidden = (message: string, code = 'forbidden'): Refusal =>
  new Refusal(403, code, message);

export const conflict = (message: string, code = 'conflict'): Refusal =>
  new Refusal(409, code, message);

export const diskFull = (): Refusal =>
  new Refusal(507, 'disk_full', 'The server has run out of space. Try again later.');

export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
