import { dayOf, eachDay, instantAt, shiftDay, timeOf, type Day } from '../days';
import type { CalendarItem } from '../records/planner';
import { parseRepeat, repeatsOn } from './repeat';

type Scheduled = Pick<CalendarItem, 'startAt' | 'durationMin' | 'rrule' | 'exceptions'>;

export interface Occurrence<Item extends Scheduled = CalendarItem> {
  item: Item;
  day: Day;
  /** The UK clock time, `HH:mm`, which a repeat keeps when the clocks change. */
  time: string;
}

/** Each time that the items start on these days, both included, in order. */
export function occurrencesBetween<Item extends Scheduled>(
  items: Item[],
  from: Day,
  to: Day,
): Occurrence<Item>[] {
  const series = items
    .map((item) => ({
      item,
      firstDay: dayOf(item.startAt),
      time: timeOf(item.startAt),
      repeat: item.rrule ? parseRepeat(item.rrule) : null,
    }))
    .sort((one, other) => one.time.localeCompare(other.time));
  return eachDay(from, to).flatMap((day) =>
    series
      .filter(({ firstDay, repeat }) =>
        repeat ? repeatsOn(repeat, firstDay, day) : day === firstDay,
      )
      .filter(({ item }) => !item.exceptions.includes(day))
      .map(({ item, time }) => ({ item, day, time })),
  );
}

/** An item that names no child is for the whole family. */
export function isForChild({ childIds }: Pick<CalendarItem, 'childIds'>, childId: string): boolean {
  return childIds.length === 0 || childIds.includes(childId);
}

/** The item in progress at an instant; of several, the one that began last. */
export function itemUnderWay<Item extends Scheduled>(
  items: Item[],
  instant: string | Date,
): Item | undefined {
  const day = dayOf(instant);
  const underWay = occurrencesBetween(items, shiftDay(day, -1), day).filter((occurrence) => {
    const elapsedMs =
      new Date(instant).getTime() - Date.parse(instantAt(occurrence.day, occurrence.time));
    return elapsedMs >= 0 && elapsedMs <= occurrence.item.durationMin * 60_000;
  });
  return underWay.at(-1)?.item;
}
