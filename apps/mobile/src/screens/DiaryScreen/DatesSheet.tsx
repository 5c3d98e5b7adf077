import { shiftDay, today } from '@homeed/shared/days';
import { dayRangeSchema } from '@homeed/shared/moments/inputs';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Chip } from '@/components/common/Chips';
import { FormDate } from '@/components/common/FormFields';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { SubmitButton } from '@/components/common/SubmitButton';
import { shortDay } from '@/components/moments/labels';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/locales';
import type { Filters } from './useDiary';

type Range = Pick<Filters, 'from' | 'to'>;
const SHORTCUT_DAYS = [7, 30, 90];

export function rangeLabel({ from, to }: Range): string | undefined {
  if (from && to)
    return from === to
      ? shortDay(from)
      : t('moments.diary.range', { from: shortDay(from), to: shortDay(to) });
  if (from) return t('moments.diary.since', { from: shortDay(from) });
  return to && t('moments.diary.until', { to: shortDay(to) });
}

interface DatesSheetProps {
  range: Range;
  onApply: (range: Range) => void;
  onClose: () => void;
}

export function DatesSheet({ range, onApply, onClose }: DatesSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(dayRangeSchema),
    defaultValues: { from: range.from ?? '', to: range.to ?? '' },
  });
  const submission = useSubmit(form, async ({ from, to }) =>
    onApply({ from: from ?? undefined, to: to ?? undefined }),
  );
  return (
    <Sheet
      visible
      title={t('moments.diary.dates')}
      onClose={onClose}
      footer={<SubmitButton label={t('moments.diary.apply')} submission={submission} />}
    >
      <Row wrap style={{ rowGap: 0 }}>
        <Chip
          label={t('moments.diary.anyDates')}
          onPress={() => onApply({ from: undefined, to: undefined })}
        />
        {SHORTCUT_DAYS.map((count) => (
          <Chip
            key={count}
            label={t('moments.diary.lastDays', { count })}
            onPress={() => onApply({ from: shiftDay(today(), 1 - count), to: undefined })}
          />
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormDate control={form.control} name="from" label={t('moments.diary.from')} />
        </Column>
        <Column fill>
          <FormDate control={form.control} name="to" label={t('moments.diary.to')} />
        </Column>
      </Row>
    </Sheet>
  );
}
