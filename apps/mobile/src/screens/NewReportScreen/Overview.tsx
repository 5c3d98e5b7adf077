import { NO_EVIDENCE_MESSAGE } from '@homeed/shared/api/reports';
import { shortMonth } from '@homeed/shared/days';
import { otherChildrenNamed, type Advice } from '@homeed/shared/report/advice';
import { periodLabel, periodYears } from '@homeed/shared/report/period';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/common/BarChart';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useChildren } from '@/hooks/queries/family';
import type { Draft } from './useDrafts';

const ROOM_FOR_MONTH_NAMES = 8;

function AdviceNotice({ advice, draft }: { advice: Advice; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childId, periodStart: from, periodEnd: to } = draft.request;
  switch (advice.kind) {
    case 'awaiting_approval':
      return (
        <Notice icon="pending-actions" message={t('reports.advice.awaiting', advice)}>
          <Button
            compact
            label={t('reports.advice.review')}
            onPress={() => navigation.navigate('Review', { childId, from, to })}
          />
        </Notice>
      );
    case 'missing_subject':
      return <Notice tone="neutral" message={t(`reports.advice.${advice.subject}`)} />;
    case 'empty_months': {
      const months = advice.months.map(shortMonth).join(', ');
      return <Notice tone="neutral" message={t('reports.advice.emptyMonths', { months })} />;
    }
    case 'untitled_books':
      return <Notice tone="neutral" message={t('reports.advice.untitled', advice)} />;
  }
}

function Figures({ draft: { evidence } }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const counts = {
    moments: evidence.entries.length,
    books: evidence.booksFinished.length,
    reading: evidence.booksBeingRead.length,
    lessons: evidence.lessons.length,
  };
  const letters = evidence.months.length > ROOM_FOR_MONTH_NAMES ? 1 : 3;
  const bars = evidence.months.map(({ month, count }) => ({
    label: shortMonth(month).slice(0, letters),
    spokenLabel: shortMonth(month),
    value: count,
  }));
  return (
    <>
      <Row gap="xs" wrap>
        {(['moments', 'books', 'reading', 'lessons'] as const)
          .filter((name) => counts[name] > 0)
          .map((name) => (
            <Pill
              key={name}
              tone="accent"
              label={t(`reports.preview.${name}`, { count: counts[name] })}
            />
          ))}
      </Row>
      {bars.length > 1 && <BarChart label={t('reports.preview.byMonth')} bars={bars} height={72} />}
    </>
  );
}

/** The report's headline figures, and what would strengthen it. */
export function Overview({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const { child, request, evidence, advice } = draft;
  const naming = evidence.subjects
    .flatMap(({ samples }) => (request.style === 'authority' ? samples : []))
    .filter(({ words }) => otherChildrenNamed(words, child.id, children).length > 0);
  return (
    <>
      <Card>
        <Column>
          <Column gap="none">
            <Text variant="heading">{child.name}</Text>
            <Text variant="strong">{periodLabel(request)}</Text>
            <Text variant="caption" colour="quiet">
              {periodYears(request)}
            </Text>
          </Column>
          {evidence.entries.length > 0 ? (
            <Figures draft={draft} />
          ) : (
            <Notice tone="warning" message={NO_EVIDENCE_MESSAGE}>
              <Text variant="caption">{t('reports.preview.noEvidenceHint')}</Text>
            </Notice>
          )}
        </Column>
      </Card>
      {advice.map((item) => (
        <AdviceNotice key={JSON.stringify(item)} advice={item} draft={draft} />
      ))}
      {naming.length > 0 && (
        <Notice tone="warning" message={t('reports.advice.siblings', { count: naming.length })} />
      )}
    </>
  );
}
