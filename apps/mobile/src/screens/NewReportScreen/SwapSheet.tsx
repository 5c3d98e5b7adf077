import { daysBetween } from '@homeed/shared/days';
import type { Entry } from '@homeed/shared/report/entries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { SampleText } from './SampleText';
import type { Draft } from './useDrafts';

const PAGE = 20;

interface SwapSheetProps {
  draft: Draft;
  sample: Entry;
  spares: Entry[];
  onChoose: (entry: Entry) => void;
  onClose: () => void;
}

/** Offers the nearest in date first, which keeps the samples spread across the period. */
export function SwapSheet({
  draft,
  sample,
  spares,
  onChoose,
  onClose,
}: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  const distance = ({ day }: Entry): number => Math.abs(daysBetween(sample.day, day));
  const nearestFirst = [...spares].sort((a, b) => distance(a) - distance(b));
  return (
    <Sheet visible title={t('reports.preview.swapTitle')} onClose={onClose}>
      {nearestFirst.slice(0, shown).map((entry) => (
        <Card key={entry.moment.id} onPress={() => onChoose(entry)}>
          <SampleText entry={entry} draft={draft} />
        </Card>
      ))}
      {shown < spares.length && (
        <Button
          variant="plain"
          label={t('reports.preview.showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Sheet>
  );
}
