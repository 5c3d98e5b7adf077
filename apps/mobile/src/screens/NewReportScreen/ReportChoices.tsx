import { REPORT_STYLES } from '@homeed/shared/records/report';
import { PARENT_SECTIONS } from '@homeed/shared/report/sections';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useChildOptions } from '@/components/common/ChildPickers';
import { ChoiceChips } from '@/components/common/Chips';
import { DateField } from '@/components/common/DateField';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SwitchRow } from '@/components/common/Toggles';
import { useRecord } from '@/hooks/queries/records';
import type { ReportForm } from './useReportForm';

export function WhoAndWhen({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation();
  const dateWidth = { minWidth: 128 * useWindowDimensions().fontScale };
  const { choices, change, changePeriod, presets, errors } = form;
  const childOptions = useChildOptions();
  return (
    <>
      <Column gap="sm">
        <SegmentedControl
          label={t('reports.form.style')}
          options={REPORT_STYLES.map((value) => ({ value, label: t(`reports.styles.${value}`) }))}
          value={choices.style}
          onChange={(style) => change({ style, photos: undefined })}
        />
        <Text variant="caption" colour="quiet">
          {t(`reports.styleHints.${choices.style}`)}
        </Text>
      </Column>
      {childOptions.length > 1 && (
        <ChoiceChips<string | null>
          label={t('common.child')}
          options={[...childOptions, { value: null, label: t('reports.form.eachChild') }]}
          value={choices.childId}
          onChange={(childId) => change({ childId })}
        />
      )}
      <ChoiceChips
        label={t('reports.form.period')}
        options={presets.map(({ name }) => ({ value: name, label: t(`reports.presets.${name}`) }))}
        value={form.preset?.name}
        onChange={(presetName) => {
          const { name, ...period } = presets.find((preset) => preset.name === presetName) ?? {};
          changePeriod({ presetName, ...period });
        }}
      />
      <Row wrap align="flex-start">
        <Column fill style={dateWidth}>
          <DateField
            label={t('reports.form.start')}
            value={choices.periodStart}
            onChange={(periodStart) => changePeriod({ periodStart })}
            error={errors.periodStart}
          />
        </Column>
        <Column fill style={dateWidth}>
          <DateField
            label={t('reports.form.end')}
            value={choices.periodEnd}
            onChange={(periodEnd) => changePeriod({ periodEnd })}
            error={errors.periodEnd}
          />
        </Column>
      </Row>
    </>
  );
}

function SectionsRow({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useRecord('reportProfiles', childId).data;
  const count = PARENT_SECTIONS.filter(({ field }) => profile?.[field]).length;
  return (
    <ListRow
      icon="edit-note"
      title={t('reports.form.sections')}
      subtitle={
        count ? t('reports.form.sectionsWritten', { count }) : t('reports.form.sectionsNone')
      }
      onPress={() => navigation.navigate('ReportSections', { childId })}
    />
  );
}

/** `childId` is the child whose report is on show. */
export function WhatGoesIn({
  form,
  childId,
}: {
  form: ReportForm;
  childId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { choices, change } = form;
  return (
    <RowGroup title={t('reports.form.contents')}>
      {choices.style === 'authority' && childId ? <SectionsRow childId={childId} /> : null}
      <SwitchRow
        icon="photo"
        label={t('reports.form.photos')}
        value={choices.photos ?? choices.style === 'family'}
        onChange={(photos) => change({ photos })}
      />
      <SwitchRow
        icon="notes"
        label={t('reports.form.ownNotes')}
        hint={t('reports.form.ownNotesHint')}
        value={choices.ownNotes}
        onChange={(ownNotes) => change({ ownNotes })}
      />
      <SwitchRow
        icon="event-repeat"
        label={t('reports.form.activities')}
        hint={t('reports.form.activitiesHint')}
        value={choices.activities}
        onChange={(activities) => change({ activities })}
      />
    </RowGroup>
  );
}
