import { placeNameSchema } from '@homeed/shared/moments/inputs';
import { placeAt, placeLabel, spotOf } from '@homeed/shared/moments/places';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/common/Button';
import { ChoiceChips } from '@/components/common/Chips';
import { FormSwitch, FormText } from '@/components/common/FormFields';
import type { EditorProps } from '@/components/moments/WordingSheet';
import { useRecords } from '@/hooks/queries/records';
import { useMomentActions } from '@/hooks/useMomentActions';
import { useSession } from '@/session/useSession';
import { FormSheet } from './FormSheet';

export function PlaceSheet({ moment, onClose }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useSession();
  const { change } = useMomentActions();
  const { data: places = [] } = useRecords('places');
  const spot = spotOf(moment);
  const names = [...new Set(places.map(({ name }) => name))];
  const form = useForm({
    resolver: zodResolver(placeNameSchema),
    // A trip written up later at home must not rename home.
    defaultValues: { placeName: moment.placeName ?? '', remember: !moment.placeName },
  });

  async function save({ placeName, remember }: z.output<typeof placeNameSchema>): Promise<void> {
    await records.update('moments', moment.id, { placeName }, moment);
    if (!spot || !placeName || !remember) return;
    const known = placeAt(spot, places);
    await (known
      ? records.update('places', known.id, { name: placeName })
      : records.create('places', { ...spot, name: placeName }));
  }

  async function removePlace(): Promise<void> {
    await change(moment, { lat: null, lng: null, placeName: null });
    onClose();
  }

  return (
    <FormSheet title={t('moments.detail.where')} form={form} onSave={save} onClose={onClose}>
      <FormText
        control={form.control}
        name="placeName"
        label={t('moments.detail.placeName')}
        placeholder={t('moments.detail.placePlaceholder')}
        hint={placeLabel({ ...moment, placeName: null }) ?? undefined}
        autoFocus={names.length === 0}
      />
      {names.length > 0 && (
        <ChoiceChips
          scroll
          label={t('moments.detail.knownPlaces')}
          options={names.map((name) => ({ value: name, label: name }))}
          value={form.watch('placeName')}
          onChange={(name) => form.setValue('placeName', name, { shouldDirty: true })}
        />
      )}
      {spot && (
        <FormSwitch
          control={form.control}
          name="remember"
          label={t('moments.detail.remember')}
          hint={t('moments.detail.rememberHint')}
        />
      )}
      {placeLabel(moment) && (
        <Button
          compact
          variant="neutral"
          icon="location-off"
          label={t('moments.detail.removePlace')}
          onPress={removePlace}
        />
      )}
    </FormSheet>
  );
}
