import type { Day } from '@homeed/shared/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { List, Screen } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { EmptyState, ErrorState, LoadingView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { SearchField } from '@/components/common/TextField';
import { longDay, nearDay } from '@/components/moments/labels';
import { MomentCard } from '@/components/moments/MomentCard';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import type { TabProps } from '@/navigation/types';
import { SPACE } from '@/theme/spacing';
import { FilterBar } from './FilterBar';
import { useDiary, type Diary, type DiaryRow } from './useDiary';

const keyOf = (row: DiaryRow): string => (typeof row === 'string' ? row : row.id);
const renderRow = ({ item }: { item: DiaryRow }): ReactElement =>
  typeof item === 'string' ? <DayHeading day={item} /> : <MomentCard moment={item} />;

export function DiaryScreen(props: TabProps<'Diary'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diary = useDiary(props);
  const { childId } = diary.filters;
  return (
    <Screen
      large
      scroll={false}
      title={t('moments.diary.title')}
      actions={
        <Row style={{ marginRight: SPACE.sm }}>
          <IconButton
            variant="neutral"
            icon="bar-chart"
            label={t('moments.subjects.title')}
            onPress={() => navigation.navigate('Subjects', { childId })}
          />
          <Button
            compact
            variant="secondary"
            icon="description"
            label={t('moments.diary.reports')}
            onPress={() => navigation.navigate('Reports', { childId })}
            style={{ borderRadius: SPACE.xl }}
          />
        </Row>
      }
      toolbar={
        <>
          <SearchField
            label={t('moments.diary.search')}
            value={diary.search}
            onChangeText={diary.setSearch}
          />
          <FilterBar diary={diary} />
        </>
      }
    >
      <List
        // New filters start from the top.
        key={JSON.stringify([diary.filters, diary.starredOnly])}
        data={diary.error ? [] : diary.rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={8}
        windowSize={7}
        keyboardDismissMode="on-drag"
        onEndReached={diary.loadMore}
        onEndReachedThreshold={2}
        refreshing={diary.refreshing}
        onRefresh={() => void diary.refresh()}
        ListEmptyComponent={<NoRows diary={diary} />}
        contentContainerStyle={{ paddingTop: 0 }}
      />
    </Screen>
  );
}

function DayHeading({ day }: { day: Day }): ReactElement {
  const near = nearDay(day);
  return (
    <Row wrap align="baseline" style={{ marginTop: SPACE.sm, rowGap: 0 }}>
      <Text role="heading" variant="heading">
        {near ?? longDay(day)}
      </Text>
      {near && (
        <Text variant="caption" colour="quiet">
          {longDay(day)}
        </Text>
      )}
    </Row>
  );
}

function NoRows({ diary }: { diary: Diary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gate } = useSubscribeGate();
  if (diary.error) return <ErrorState error={diary.error} onRetry={diary.refresh} />;
  if (!diary.rows) return <LoadingView />;
  if (diary.isFetching) return <LoadingView message={t('moments.diary.fetching')} />;
  return diary.isFiltered ? (
    <EmptyState
      icon="search-off"
      title={t('moments.diary.noMatch')}
      message={t('moments.diary.noMatchHint')}
      action={{ label: t('moments.diary.clear'), onPress: diary.clear }}
    />
  ) : (
    <EmptyState
      icon="auto-stories"
      title={t('moments.diary.empty')}
      message={t('moments.diary.emptyHint')}
      action={{
        label: t('moments.today.log'),
        onPress: gate(() => navigation.navigate('Capture')),
      }}
    />
  );
}
