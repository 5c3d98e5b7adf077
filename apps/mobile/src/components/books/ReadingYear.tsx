import { countByMonth } from '@homeed/shared/books/readings';
import { MONTH_NAMES } from '@homeed/shared/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/common/BarChart';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useRecordFields } from '@/hooks/queries/records';
import { useToday } from '@/hooks/useToday';

export function ReadingYear({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const thisYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const { data = [] } = useRecordFields('books', ['finishedOn'], {
    childId,
    where: { status: 'finished', finishedOn: { from: `${year}-01-01`, to: `${year}-12-31` } },
  });
  const counts = countByMonth(
    year,
    data.map(({ finishedOn }) => finishedOn),
  );
  const bars = MONTH_NAMES.map((name, month) => ({
    label: name.charAt(0),
    spokenLabel: name,
    value: counts[month] ?? 0,
  }));
  return (
    <Card variant="raised">
      <Row gap="none">
        <Column gap="none" fill accessible>
          <Text variant="display">{data.length}</Text>
          <Text variant="caption" colour="quiet">
            {t('books.log.yearTotal', { count: data.length, year })}
          </Text>
        </Column>
        <IconButton
          icon="chevron-left"
          label={t('books.log.earlierYear')}
          onPress={() => setYear(year - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('books.log.laterYear')}
          disabled={year >= thisYear}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <BarChart label={t('books.log.byMonth')} bars={bars} height={80} />
    </Card>
  );
}
