import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { firstName, useChildOptions } from '@/components/common/ChildPickers';
import { ChoiceChips } from '@/components/common/Chips';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { useSyncStatus } from '@/hooks/queries/sync';
import type { ScreenProps } from '@/navigation/types';
import { Overview } from './Overview';
import { WhatGoesIn, WhoAndWhen } from './ReportChoices';
import { Samples } from './Samples';
import { useDrafts, type Draft } from './useDrafts';
import { useGenerate } from './useGenerate';
import { useReportForm } from './useReportForm';

function GenerateFooter({ drafts }: { drafts: Draft[] }): ReactElement {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  const ready = drafts.filter(({ evidence }) => evidence.entries.length > 0);
  const names = drafts
    .filter((draft) => !ready.includes(draft))
    .map(({ child }) => firstName(child));
  const { generate, progress, error } = useGenerate(ready);
  const status = progress ?? (!online && t('reports.form.offline'));
  const skipped =
    ready.length > 0 && names.length > 0 && t('reports.form.skipped', { names: names.join(', ') });
  return (
    <>
      <ErrorNotice error={error} />
      {status || skipped ? (
        <Text variant="caption" colour="quiet" centred aria-live="polite">
          {status || skipped}
        </Text>
      ) : null}
      <Button
        label={
          drafts.length > 1 && ready.length > 0
            ? t('reports.form.generateEach', { count: ready.length })
            : t('reports.form.generate')
        }
        disabled={ready.length === 0}
        busy={progress !== null}
        onPress={generate}
      />
    </>
  );
}

export function NewReportScreen({ route }: ScreenProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  const form = useReportForm(route.params?.childId);
  const drafts = useDrafts(form.orders);
  const childOptions = useChildOptions();
  const [previewedId, setPreviewedId] = useState<string>();
  const draft = drafts.data?.find(({ child }) => child.id === previewedId) ?? drafts.data?.[0];

  return (
    <Screen title={t('reports.new')} footer={<GenerateFooter drafts={drafts.data ?? []} />}>
      <WhoAndWhen form={form} />
      {form.orders.length > 0 && <SectionHeader title={t('reports.preview.title')} />}
      {form.orders.length > 1 && (
        <ChoiceChips
          label={t('reports.preview.of')}
          hideLabel
          scroll
          options={childOptions}
          value={draft?.child.id}
          onChange={setPreviewedId}
        />
      )}
      <QueryView query={drafts}>{() => draft && <Overview draft={draft} />}</QueryView>
      <WhatGoesIn form={form} childId={draft?.child.id} />
      {draft && <Samples draft={draft} onSwap={(swap) => form.swap(draft.child.id, swap)} />}
    </Screen>
  );
}
