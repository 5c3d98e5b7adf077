import type { ErrorRequestHandler } from 'express';
import { describeError, type Log } from '../log';
import { diskFull, invalid, Refusal } from '../refusal';

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// A number too large for its column, or a NUL in text.
const UNSTORABLE = /^(P2020|22003|22021|22P05)$/;
const DATABASE_DOWN =
  /^(ECONNREFUSED|ECONNRESET|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|P100[128]|P1017|P202[48]|P2037|08...|57P0[123]|53300)$/;
// pg gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying to connect)/;

/** Prisma and its adapter each wrap the code that the system or PostgreSQL gave. */
function codesIn(error: unknown, depth = 4): string[] {
  if (typeof error !== 'object' || error === null || depth === 0) return [];
  const { code, originalCode, cause, meta, driverAdapterError } = error as Record<string, unknown>;
  return [
    ...[code, originalCode].filter((found) => typeof found === 'string'),
    ...[cause, meta, driverAdapterError].flatMap((inner) => codesIn(inner, depth - 1)),
  ];
}

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return new Refusal(400, 'invalid', 'That address is not valid.');
  // How Express's file server turns down a range or a precondition.
  const { status } = (error ?? {}) as { status?: unknown };
  if (status === 412 || status === 416) {
    return new Refusal(status, 'invalid', 'That part of the file cannot be sent.');
  }
  const codes = codesIn(error);
  if (codes.some((code) => DISK_FULL.test(code))) return diskFull();
  if (codes.some((code) => UNSTORABLE.test(code))) {
    return invalid('That holds a number or a character that cannot be stored.');
  }
  if (
    codes.some((code) => DATABASE_DOWN.test(code)) ||
    CONNECTION_LOST.test((error as Partial<Error> | null)?.message ?? '')
  ) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its records. Try again soon.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function handleErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, req, res, _next) => {
    const { status, code, message, details } = toRefusal(error);
    if (status >= 500) {
      // The route's pattern, since the path itself may hold something typed.
      const route = (req.route as { path?: string } | undefined)?.path;
      log.error('A request failed', { method: req.method, route, status, ...describeError(error) });
    }
    if (res.headersSent) {
      // Ending cleanly would pass off part of a file as the whole.
      res.destroy();
      return;
    }
    if (details.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
    res.removeHeader('Content-Disposition');
    res
      .status(status)
      .type('json')
      .json({ error: { ...details, code, message } });
  };
}
