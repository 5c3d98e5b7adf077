import type { SampleSwap } from '@homeed/shared/api/reports';
import { formatDay } from '@homeed/shared/days';
import type { Entry } from '@homeed/shared/report/entries';
import { HEADING_NAMES, spareEntries, type SubjectEvidence } from '@homeed/shared/report/evidence';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/theme';
import { SampleText } from './SampleText';
import { SwapSheet } from './SwapSheet';
import type { Draft } from './useDrafts';

/** A family record quotes every moment, which is more than a preview can use. */
const SHOWN_OF_A_FAMILY_RECORD = 2;

interface SamplesProps {
  draft: Draft;
  onSwap: (swap: SampleSwap) => void;
}

function SubjectCard({
  part,
  draft,
  onSwap,
}: SamplesProps & { part: SubjectEvidence }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const [swapping, setSwapping] = useState<Entry | null>(null);
  const { heading, entries, samples } = part;
  const subject = heading === 'other' ? null : heading;
  const spares = subject && draft.evidence.sampled ? spareEntries(draft.evidence, subject) : [];
  const shown =
    draft.request.style === 'family' ? samples.slice(0, SHOWN_OF_A_FAMILY_RECORD) : samples;
  const more = samples.length - shown.length;

  return (
    <Card edge={subject ? theme.subjects[subject].solid : theme.colours.outline}>
      <Column>
        <Row justify="space-between" wrap>
          <Text role="heading" variant="strong">
            {HEADING_NAMES[heading]}
          </Text>
          <Text variant="caption" colour="quiet">
            {t('reports.preview.moments', { count: entries.length })}
          </Text>
        </Row>
        {shown.map((entry) => (
          <Row key={entry.moment.id} gap="xs">
            <Column fill>
              <Touchable onPress={() => navigation.navigate('Moment', { id: entry.moment.id })}>
                <SampleText entry={entry} draft={draft} />
              </Touchable>
            </Column>
            {spares.length > 0 && (
              <IconButton
                icon="swap-horiz"
                variant="secondary"
                label={t('reports.preview.swapOf', {
                  subject: HEADING_NAMES[heading],
                  day: formatDay(entry.day),
                })}
                onPress={() => setSwapping(entry)}
              />
            )}
          </Row>
        ))}
        {(more > 0 || samples.length === 0) && (
          <Text variant="caption" colour="quiet">
            {more > 0 ? t('reports.preview.more', { count: more }) : t('reports.preview.elsewhere')}
          </Text>
        )}
      </Column>
      {swapping && subject && (
        <SwapSheet
          draft={draft}
          sample={swapping}
          spares={spares}
          onClose={() => setSwapping(null)}
          onChoose={({ moment }) => {
            onSwap({ subject, take: swapping.moment.id, put: moment.id });
            setSwapping(null);
          }}
        />
      )}
    </Card>
  );
}

/** What the PDF will quote under each subject, and the activities that it will list. */
export function Samples({ draft, onSwap }: SamplesProps): ReactElement {
  const { t } = useTranslation();
  const { subjects, activities } = draft.evidence;
  return (
    <>
      {subjects.map((part) => (
        <SubjectCard key={part.heading} part={part} draft={draft} onSwap={onSwap} />
      ))}
      {activities.length > 0 && (
        <RowGroup title={t('reports.form.activities')}>
          {activities.map(({ title, pattern }, at) => (
            <ListRow key={at} title={title} subtitle={pattern} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
