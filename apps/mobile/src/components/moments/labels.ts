import {
  dayOf,
  formatDay,
  formatDayMonth,
  shiftDay,
  timeOf,
  today,
  type Day,
} from '@homeed/shared/days';
import type { Moment } from '@homeed/shared/records/moment';
import { format, parseISO } from 'date-fns';
import { useChildOptions } from '@/components/common/ChildPickers';
import type { IconName } from '@/components/common/Icon';
import { t } from '@/locales';

export const KIND_ICONS: Record<Moment['kind'], IconName> = {
  photo: 'photo-camera',
  voice: 'mic',
  text: 'edit',
};

const isThisYear = (day: Day): boolean => day.slice(0, 4) === today().slice(0, 4);

/** "3 Jan", with the year if it is another. */
export function shortDay(day: Day): string {
  return isThisYear(day) ? formatDayMonth(day) : formatDay(day);
}

/** "Monday 3 January", with the year if it is another. */
export function longDay(day: Day): string {
  return format(parseISO(day), isThisYear(day) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function nearDay(day: Day): string | undefined {
  if (day === today()) return t('moments.days.today');
  return day === shiftDay(today(), -1) ? t('moments.days.yesterday') : undefined;
}

/** "Today, 14:05" */
export function whenLabel({ capturedAt }: Pick<Moment, 'capturedAt'>): string {
  const day = dayOf(capturedAt);
  return t('moments.detail.at', { day: nearDay(day) ?? shortDay(day), time: timeOf(capturedAt) });
}

/** "4:07" */
export function clockLabel(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "Ada, Tom and Wren" */
export function useChildNames({ childIds }: Pick<Moment, 'childIds'>): string {
  const names = useChildOptions()
    .filter(({ value }) => childIds.includes(value))
    .map(({ label }) => label);
  const last = names.pop() ?? '';
  return names.length > 0 ? t('moments.and', { first: names.join(', '), last }) : last;
}

export type Wording = 'text' | 'transcript' | 'narrative';

/** The name of an editor, and of the button that opens it. */
export function editorTitle({ text, narrative }: Moment, wording: Wording): string {
  if (wording === 'transcript') return t('moments.original.correct');
  if (wording === 'text') return t(text ? 'moments.original.editNote' : 'moments.original.addLine');
  return t(narrative ? 'moments.writeUp.edit' : 'moments.writeUp.own');
}
