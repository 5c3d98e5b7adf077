import { instantAt } from '../days';
import { dayField } from '../records/fields';

const EXIF_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]((?:[01]\d|2[0-3]):[0-5]\d):([0-5]\d)/;
const EXIF_OFFSET = /^[+-](?:0\d|1[0-4]):[0-5]\d$/;
/** Cameras whose clocks were never set say 1970, 1980 or 2000. */
const EARLIEST_DAY = '2001-01-01';
/** A clock time with no zone may come from as far east as this. */
const FURTHEST_AHEAD_MS = 14 * 3_600_000;

/** When a photo's EXIF says that it was taken; null if it does not say, or cannot be right. */
export function takenAtOf(
  exif: Record<string, unknown> | null | undefined,
  now = Date.now(),
): string | null {
  const written = exif?.DateTimeOriginal ?? exif?.DateTimeDigitized ?? exif?.CreateDate;
  const [, year, month, date, time, seconds] = EXIF_TIME.exec(String(written)) ?? [];
  const day = `${year}-${month}-${date}`;
  if (!dayField.safeParse(day).success || day < EARLIEST_DAY) return null;
  const offset = String(exif?.OffsetTimeOriginal);
  const minute = Date.parse(
    EXIF_OFFSET.test(offset) ? `${day}T${time}:00${offset}` : instantAt(day, time),
  );
  const taken = minute + Number(seconds) * 1000;
  return taken > now + FURTHEST_AHEAD_MS ? null : new Date(Math.min(taken, now)).toISOString();
}
