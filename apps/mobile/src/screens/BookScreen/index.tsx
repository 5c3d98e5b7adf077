import { formatIsbn } from '@homeed/shared/books/isbn';
import { formatDay } from '@homeed/shared/days';
import {
  READING_WAYS,
  type Book,
  type BookStatus,
  type ReadingWay,
} from '@homeed/shared/records/book';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/books/BookCover';
import { describeProgress, statusOptions } from '@/components/books/labels';
import { Button, IconButton } from '@/components/common/Button';
import { ChoiceChips } from '@/components/common/Chips';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { useBookActions } from '@/hooks/books/useBookActions';
import { useRecord } from '@/hooks/queries/records';
import { useSyncProblem } from '@/hooks/queries/sync';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import { CommentSheet, DateSheet, DetailsSheet } from './EditSheets';
import { Stars } from './Stars';
import { useBook } from './useBook';

function BookPage({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { gate } = useSubscribeGate();
  const { edit, moveTo, readAgain } = useBookActions();
  const page = useBook(book);
  const problem = useSyncProblem('books', book.id);
  const [sheet, setSheet] = useState<'details' | 'date' | 'comment' | null>(null);
  const open = gate(setSheet);
  const { childName: name, momentId } = page;
  const isFinished = book.status === 'finished';
  const editing = { book, onClose: () => setSheet(null) };
  const show = ({ id }: Book): void => navigation.replace('Book', { id });

  function mainAction(): { label: string; onPress: () => unknown } {
    if (!book.title) return { label: t('books.page.name'), onPress: () => open('details') };
    if (book.status === 'to_read')
      return { label: t('books.page.start'), onPress: gate(() => moveTo(book, 'reading')) };
    if (!isFinished)
      return { label: t('books.page.finish'), onPress: gate(() => moveTo(book, 'finished')) };
    if (momentId)
      return {
        label: t('books.page.inDiary'),
        onPress: () => navigation.navigate('Moment', { id: momentId }),
      };
    // A moment needs its day, and none is made up.
    return {
      label: t('books.page.toDiary'),
      onPress: book.finishedOn ? gate(page.addToDiary) : () => open('date'),
    };
  }

  return (
    <Screen
      title={t('books.log.of', { name })}
      actions={
        <IconButton icon="edit" label={t('books.page.details')} onPress={() => open('details')} />
      }
      footer={<Button {...mainAction()} busy={page.addingToDiary} />}
    >
      {problem && <Notice tone="danger" message={problem.message} />}
      <Column align="center" gap="lg">
        <BookCover book={book} width={144} />
        <Column align="center" gap="none">
          <Text role="heading" variant="title" centred>
            {book.title || t('books.untitled')}
          </Text>
          {book.author ? (
            <Text colour="quiet" centred>
              {book.author}
            </Text>
          ) : null}
          {book.isbn && (
            <Text variant="small" colour="quiet" selectable>
              {t('books.isbnLine', { isbn: formatIsbn(book.isbn) })}
            </Text>
          )}
          <Stars
            label={t('books.page.stars', { name })}
            value={book.stars}
            onChange={gate((stars: number | null) => edit(book, { stars }))}
          />
        </Column>
      </Column>
      <SegmentedControl
        label={t('books.shelf')}
        options={statusOptions()}
        value={book.status}
        onChange={gate((status: BookStatus) => moveTo(book, status))}
      />
      <RowGroup>
        {isFinished && (
          <ListRow
            icon="event"
            title={t('books.page.finishedOn')}
            subtitle={book.finishedOn ? formatDay(book.finishedOn) : t('books.noDate')}
            onPress={() => open('date')}
          />
        )}
        <ListRow
          icon="chat-bubble-outline"
          title={t('books.page.comment', { name })}
          subtitle={book.comment ?? t('books.page.noComment')}
          onPress={() => open('comment')}
        />
      </RowGroup>
      <ChoiceChips
        label={t('books.page.howRead')}
        options={READING_WAYS.map((value) => ({ value, label: t(`books.ways.${value}`) }))}
        value={book.howRead}
        onChange={gate((way: ReadingWay) =>
          edit(book, { howRead: way === book.howRead ? null : way }),
        )}
      />
      {page.otherReadings.length > 0 && (
        <RowGroup title={t('books.page.otherReadings')}>
          {page.otherReadings.map((reading) => (
            <ListRow
              key={reading.id}
              icon="history"
              title={describeProgress(reading)}
              subtitle={reading.howRead ? t(`books.ways.${reading.howRead}`) : undefined}
              onPress={() => show(reading)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {isFinished && page.otherReadings.every(({ status }) => status === 'finished') && (
          <ListRow
            icon="repeat"
            title={t('books.readAgain')}
            onPress={gate(() => readAgain(book).then((next) => next && show(next)))}
          />
        )}
        <ListRow
          icon="photo-camera"
          title={t('books.page.cover')}
          onPress={gate(page.changeCover)}
        />
        <ListRow
          icon="delete-outline"
          destructive
          title={t('books.page.remove')}
          onPress={page.remove}
        />
      </RowGroup>
      {sheet === 'details' && <DetailsSheet {...editing} title={t('books.page.details')} />}
      {sheet === 'date' && <DateSheet {...editing} title={t('books.page.finishedOn')} />}
      {sheet === 'comment' && (
        <CommentSheet {...editing} title={t('books.page.comment', { name })} />
      )}
    </Screen>
  );
}

export function BookScreen({ route }: ScreenProps<'Book'>): ReactElement {
  const { t } = useTranslation();
  const book = useRecord('books', route.params?.id);
  if (book.data) return <BookPage book={book.data} />;
  return (
    <Screen back="arrow">
      <QueryView query={book} empty={<EmptyState icon="menu-book" title={t('books.page.gone')} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
