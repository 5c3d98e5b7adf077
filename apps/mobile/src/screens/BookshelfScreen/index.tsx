import { groupReadings } from '@homeed/shared/books/identity';
import { BOOK_STATUSES, type BookStatus } from '@homeed/shared/records/book';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BookTile } from '@/components/books/BookTile';
import { statusOptions } from '@/components/books/labels';
import { IconButton } from '@/components/common/Button';
import { firstName } from '@/components/common/ChildPickers';
import { ChoiceChips } from '@/components/common/Chips';
import { choose } from '@/components/common/dialogs';
import { List, Screen } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { SearchField } from '@/components/common/TextField';
import { SHELF_ORDERS, shelfQuery, type ShelfOrder } from '@/hooks/books/queries';
import { usePagedRecords } from '@/hooks/queries/records';
import type { ScreenProps } from '@/navigation/types';
import { useSelectedChild } from '@/stores/selectedChild';
import { SIZE, SPACE } from '@/theme/spacing';

const NARROWEST_COVER = 96;
const PAGE_SIZE = 24;

function useGrid(): { columns: number; width: number } {
  const room = Math.min(useWindowDimensions().width, SIZE.column) - 2 * SPACE.gutter + SPACE.md;
  const columns = Math.max(2, Math.floor(room / (NARROWEST_COVER + SPACE.md)));
  return { columns, width: room / columns - SPACE.md };
}

/** An ISBN is searched for as it is printed, but stored without its hyphens. */
const asStored = (search: string): string =>
  /^97[89][\d\s-]+$/.test(search) ? search.replace(/\D/g, '') : search;

export function BookshelfScreen({ route }: ScreenProps<'Bookshelf'>): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const { columns, width } = useGrid();
  const [status, setStatus] = useState(BOOK_STATUSES.find((one) => one === route.params?.status));
  const [order, setOrder] = useState<ShelfOrder>('recent');
  const [search, setSearch] = useState('');
  const query = {
    ...shelfQuery(child?.id ?? '', status, order),
    search: asStored(useDeferredValue(search)),
  };
  const books = usePagedRecords('books', query, PAGE_SIZE);

  const chooseOrder = async (): Promise<void> => {
    const options = SHELF_ORDERS.map((value) => ({
      value,
      label: t(`books.log.orders.${value}`),
      variant: value === order ? ('secondary' as const) : ('neutral' as const),
    }));
    setOrder((await choose({ title: t('books.log.sortBy'), options })) ?? order);
  };
  const toolbar = (
    <>
      <SearchField
        label={t('books.log.search')}
        value={search}
        onChangeText={setSearch}
        autoFocus={!route.params?.status}
      />
      <ChoiceChips<BookStatus | undefined>
        label={t('books.shelf')}
        hideLabel
        scroll
        options={[{ value: undefined, label: t('books.log.all') }, ...statusOptions()]}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <Screen
      title={t('books.log.of', { name: child ? firstName(child) : '' })}
      actions={
        <IconButton
          icon="sort"
          label={t('books.log.sorted', { order: t(`books.log.orders.${order}`) })}
          onPress={chooseOrder}
        />
      }
      toolbar={toolbar}
      scroll={false}
    >
      <QueryView
        query={books}
        empty={
          <EmptyState
            icon="search-off"
            title={t('books.log.noneTitle')}
            message={t('books.log.noneMessage')}
          />
        }
      >
        {(loaded) => (
          <List
            key={columns}
            data={groupReadings(loaded)}
            numColumns={columns}
            columnWrapperStyle={{ gap: SPACE.md }}
            initialNumToRender={4}
            keyExtractor={([book]) => book.id}
            renderItem={({ item }) => <BookTile readings={item} width={width} />}
            onEndReached={() => books.hasNextPage && !books.isFetching && books.fetchNextPage()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
