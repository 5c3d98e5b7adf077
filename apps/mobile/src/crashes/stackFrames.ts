import { MAX_CRASH_FRAMES, stackFrameSchema, type StackFrame } from '@homeed/shared/api/family';

// "at name (place:1:2)" from Hermes and V8, "name@place:1:2" from Safari and Firefox.
const FRAME = /^\s*(?:at (?:(?:async |new )?(\S+).*? \()?|([^@\s]*)@)(.*):(\d+):(\d+)\)?$/;

/** Where the code stopped, without the error's message, which may quote a child, or any address. */
export function stackFrames(error: unknown): StackFrame[] {
  if (!(error instanceof Error)) return [];
  return (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .flatMap((text) => {
      const [, v8Name, otherName, place, line, column] = FRAME.exec(text) ?? [];
      const file = place
        ?.split(/[?&#]/)[0]
        ?.split(/[\\/ ]/)
        .findLast(Boolean);
      const frame = {
        name: v8Name ?? otherName ?? '',
        file,
        line: Number(line),
        column: Number(column),
      };
      return stackFrameSchema.safeParse(frame).data ?? [];
    })
    .slice(0, MAX_CRASH_FRAMES);
}
