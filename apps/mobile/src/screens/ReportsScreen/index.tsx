import { dayOf, formatDay } from '@homeed/shared/days';
import type { Report } from '@homeed/shared/records/report';
import { periodLabel, periodYears } from '@homeed/shared/report/period';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { firstName } from '@/components/common/ChildPickers';
import { Icon, IconTile } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { List, Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { useChildren } from '@/hooks/queries/family';
import { useRecords } from '@/hooks/queries/records';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import type { ScreenProps } from '@/navigation/types';

function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChildren().find(({ id }) => id === report.childId);
  const day = formatDay(dayOf(report.createdAt));
  return (
    <Card onPress={() => navigation.navigate('ReportReader', { id: report.id })}>
      <Row>
        <IconTile name={report.style === 'family' ? 'photo-album' : 'account-balance'} />
        <Column gap="xs" fill>
          <Text variant="strong">{periodLabel(report)}</Text>
          <Text variant="caption" colour="quiet">
            {t('reports.made', { years: periodYears(report), day })}
          </Text>
          <Row gap="xs" wrap>
            {child && <Pill label={firstName(child)} tone="accent" />}
            <Pill label={t(`reports.styles.${report.style}`)} />
          </Row>
        </Column>
        <Icon name="chevron-right" size={22} colour="outline" />
      </Row>
    </Card>
  );
}

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gate } = useSubscribeGate();
  const reports = useRecords('reports');
  const start = gate(() => navigation.navigate('NewReport', route.params));
  return (
    <Screen
      title={t('reports.title')}
      scroll={!reports.data?.length}
      footer={<Button icon="add" label={t('reports.new')} onPress={start} />}
    >
      <QueryView
        query={reports}
        empty={
          <EmptyState
            icon="description"
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
          />
        }
      >
        {(data) => <List data={data} renderItem={({ item }) => <ReportCard report={item} />} />}
      </QueryView>
    </Screen>
  );
}
