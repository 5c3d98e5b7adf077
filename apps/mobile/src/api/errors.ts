import { ZodError } from 'zod';

const UNREACHABLE_MESSAGE = 'We could not reach the server. Check your connection and try again.';
const UNKNOWN_MESSAGE = 'Something went wrong. Please try again.';

/** A call that failed: either nothing that is our server answered, or it refused in these words. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** 0 where the server was unreachable. */
  readonly status: number;
  readonly code: string;
  /** The whole `error` object of a refusal. */
  readonly details: Record<string, unknown>;

  constructor(
    status: number,
    code: string,
    message: string,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  static unreachable(): ApiError {
    return new ApiError(0, 'unreachable', UNREACHABLE_MESSAGE);
  }

  get unreachable(): boolean {
    return this.status === 0;
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.unreachable;
}

export function isLapsed(error: unknown): boolean {
  return error instanceof ApiError && error.status === 402;
}

/** Words fit to show a parent. */
export function messageOf(error: unknown): string {
  if (error instanceof ZodError) return error.issues[0]?.message ?? UNKNOWN_MESSAGE;
  return error instanceof Error && error.message ? error.message : UNKNOWN_MESSAGE;
}
