import { dayOf, formatDayMonth, instantAt, timeOf, today, type Day } from '@homeed/shared/days';
import { formatRepeat, parseRepeat } from '@homeed/shared/planner/repeat';
import { dayField } from '@homeed/shared/records/fields';
import { calendarItemSchema, type CalendarItem } from '@homeed/shared/records/planner';
import { timeField } from '@homeed/shared/typedDates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { choose } from '@/components/common/dialogs';
import { showError } from '@/components/common/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

export const FREQUENCIES = ['never', 'day', 'week', 'month'] as const;

const schema = calendarItemSchema.pick({ title: true, childIds: true }).extend({
  day: dayField,
  time: timeField,
  minutes: z.string().transform(Number).pipe(calendarItemSchema.shape.durationMin),
  every: z.enum(FREQUENCIES),
  weekdays: z.array(z.number()),
});
type Typed = z.input<typeof schema>;
type Checked = z.output<typeof schema>;

interface ItemForm {
  control: Control<Typed, unknown, Checked>;
  every: Typed['every'];
  submission: Submission;
  remove?: () => Promise<void>;
}

function startingValues(item: CalendarItem | undefined, day: Day): Typed {
  const repeat = item?.rrule ? parseRepeat(item.rrule) : null;
  return {
    title: item?.title ?? '',
    childIds: item?.childIds ?? [],
    day: item ? dayOf(item.startAt) : day,
    time: item ? timeOf(item.startAt) : '10:00',
    minutes: String(item?.durationMin ?? 60),
    every: repeat?.every ?? 'never',
    weekdays: repeat?.every === 'week' ? repeat.weekdays : [],
  };
}

export function useItemForm(item: CalendarItem | undefined, openedDay: Day | undefined): ItemForm {
  const { records } = useSession();
  const { lapsed, prompt } = useSubscribeGate();
  const defaultValues = startingValues(item, openedDay ?? today());
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues });
  const leave = useDiscardGuard(form.formState.isDirty);

  const submission = useSubmit(form, async ({ day, time, minutes, every, weekdays, ...rest }) => {
    if (lapsed) return prompt();
    const fields = {
      ...rest,
      startAt: instantAt(day, time),
      durationMin: minutes,
      rrule: every === 'never' ? null : formatRepeat({ every, weekdays }),
    };
    // A date deleted from the old series must not hide what is now a single event.
    const exceptions = every === 'never' ? [] : item?.exceptions;
    await (item
      ? records.update('calendarItems', item.id, { ...fields, exceptions }, item)
      : records.create('calendarItems', fields));
    leave();
  });

  const remove = async (opened: CalendarItem): Promise<void> => {
    const oneDate =
      opened.rrule && openedDay && !lapsed
        ? [
            {
              value: openedDay,
              label: t('planner.item.thisDate', { day: formatDayMonth(openedDay) }),
            },
          ]
        : [];
    const chosen = await choose({
      title: t('planner.item.deleteTitle', { title: opened.title }),
      options: [
        ...oneDate,
        {
          value: 'all',
          label: t(opened.rrule ? 'planner.item.allDates' : 'common.delete'),
          variant: 'danger',
        },
      ],
    });
    if (!chosen) return;
    await (chosen === 'all'
      ? records.remove('calendarItems', opened.id)
      : records.update(
          'calendarItems',
          opened.id,
          { exceptions: [...opened.exceptions, chosen] },
          opened,
        ));
    leave();
  };

  return {
    control: form.control,
    every: useWatch({ control: form.control, name: 'every' }),
    submission,
    remove: item && (() => remove(item).catch(showError)),
  };
}
