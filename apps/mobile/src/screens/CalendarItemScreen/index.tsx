import { WEEKDAY_NAMES, type Day } from '@homeed/shared/days';
import { dayField } from '@homeed/shared/records/fields';
import type { CalendarItem } from '@homeed/shared/records/planner';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useChildOptions } from '@/components/common/ChildPickers';
import {
  FormChoice,
  FormDate,
  FormMultiChoice,
  FormText,
  FormTime,
} from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { SubmitButton } from '@/components/common/SubmitButton';
import { RecordEditor } from '@/components/common/RecordEditor';
import type { ScreenProps } from '@/navigation/types';
import { FREQUENCIES, useItemForm } from './useItemForm';

function ItemEditor({ item, day }: { item?: CalendarItem; day?: Day }): ReactElement {
  const { t } = useTranslation();
  const { control, every, submission, remove } = useItemForm(item, day);
  return (
    <Screen
      title={t(item ? 'planner.item.edit' : 'planner.item.add')}
      subtitle={item?.rrule ? t('planner.item.seriesHint') : undefined}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <FormText control={control} name="title" label={t('planner.item.title')} autoFocus={!item} />
      <FormMultiChoice
        control={control}
        name="childIds"
        label={t('common.whoFor')}
        hint={t('planner.item.whoHint')}
        options={useChildOptions()}
      />
      <FormDate
        control={control}
        name="day"
        label={t(every === 'never' ? 'planner.item.date' : 'planner.item.firstDate')}
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTime control={control} name="time" label={t('planner.item.time')} />
        </Column>
        <Column fill>
          <FormText
            control={control}
            name="minutes"
            label={t('planner.item.duration')}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <FormChoice
        control={control}
        name="every"
        label={t('planner.item.repeat')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`planner.item.every.${value}`) }))}
      />
      {every === 'week' && (
        <FormMultiChoice
          control={control}
          name="weekdays"
          label={t('planner.item.weekdays')}
          hint={t('planner.item.weekdaysHint')}
          options={WEEKDAY_NAMES.map((name, value) => ({ value, label: name.slice(0, 3) }))}
        />
      )}
      {remove && <Button variant="danger" label={t('planner.item.delete')} onPress={remove} />}
    </Screen>
  );
}

export function CalendarItemScreen({ route }: ScreenProps<'CalendarItem'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordEditor kind="calendarItems" id={route.params?.id} goneTitle={t('planner.item.gone')}>
      {(item) => <ItemEditor item={item} day={dayField.safeParse(route.params?.day).data} />}
    </RecordEditor>
  );
}
