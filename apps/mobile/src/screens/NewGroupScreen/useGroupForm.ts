import { createGroup, groupFields } from '@homeed/shared/api/community';
import { instantAt } from '@homeed/shared/days';
import type { Spot } from '@homeed/shared/moments/places';
import { optionalDayField, timeField } from '@homeed/shared/typedDates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import type { z } from 'zod';
import { useCommunityChange } from '@/hooks/queries/community';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import { t } from '@/locales';

const schema = groupFields
  .pick({ kind: true, title: true, placeName: true, description: true })
  .extend({ day: optionalDayField, time: timeField })
  .refine(({ kind, day }) => kind === 'group' || day, {
    path: ['day'],
    error: () => t('community.groups.needsDate'),
  });
type Typed = z.input<typeof schema>;
type Checked = z.output<typeof schema>;

export function useGroupForm(spot: Spot): {
  control: Control<Typed, unknown, Checked>;
  isEvent: boolean;
  submission: Submission;
} {
  const change = useCommunityChange();
  const [id] = useState(() => uuid());
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: {
      kind: 'group',
      title: '',
      placeName: '',
      description: '',
      day: '',
      time: '10:00',
    },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async ({ day, time, ...fields }) => {
    await change(createGroup, {
      params: { id },
      body: { ...fields, ...spot, startsAt: day && instantAt(day, time) },
    });
    leave();
  });
  return {
    control: form.control,
    isEvent: useWatch({ control: form.control, name: 'kind' }) === 'event',
    submission,
  };
}
