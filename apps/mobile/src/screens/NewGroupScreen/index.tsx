import { groupFields } from '@homeed/shared/api/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormDate, FormText, FormTime } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import type { ScreenProps } from '@/navigation/types';
import { useGroupForm } from './useGroupForm';

export function NewGroupScreen({ route }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation();
  const { control, isEvent, submission } = useGroupForm({
    lat: Number(route.params.lat),
    lng: Number(route.params.lng),
  });
  const kinds = groupFields.shape.kind.options.map((value) => ({
    value,
    label: t(`community.groups.kinds.${value}`),
  }));
  return (
    <Screen
      title={t('community.groups.add')}
      footer={<SubmitButton label={t('community.groups.post')} submission={submission} />}
    >
      <FormChoice
        control={control}
        name="kind"
        label={t('community.groups.kind')}
        options={kinds}
      />
      <FormText control={control} name="title" label={t('community.groups.title')} />
      <FormText
        control={control}
        name="placeName"
        label={t('community.groups.place')}
        hint={t('community.groups.placeHint')}
      />
      <FormDate
        control={control}
        name="day"
        label={t(isEvent ? 'community.groups.date' : 'community.groups.optionalDate')}
      />
      <FormTime control={control} name="time" label={t('community.groups.time')} />
      <FormText
        control={control}
        name="description"
        label={t('community.groups.description')}
        hint={t('community.groups.descriptionHint')}
        multiline
      />
    </Screen>
  );
}
