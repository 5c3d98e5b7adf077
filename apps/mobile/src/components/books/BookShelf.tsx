import { groupReadings } from '@homeed/shared/books/identity';
import type { BookStatus } from '@homeed/shared/records/book';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Shelf } from '@/components/common/Shelf';
import { shelfQuery } from '@/hooks/books/queries';
import { useRecords } from '@/hooks/queries/records';
import { BookTile } from './BookTile';

const BOOKS_IN_VIEW = 8;

/** The front of one of a child's shelves; nothing while it is empty. */
export function BookShelf({
  childId,
  status,
}: {
  childId: string;
  status: BookStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: books } = useRecords('books', {
    ...shelfQuery(childId, status),
    limit: BOOKS_IN_VIEW,
  });
  if (!books?.length) return null;
  return (
    <>
      <SectionHeader
        title={t(`books.log.shelves.${status}`)}
        onAction={() => navigation.navigate('Bookshelf', { status })}
      />
      <Shelf>
        {groupReadings(books).map((readings) => (
          <BookTile key={readings[0].id} readings={readings} />
        ))}
      </Shelf>
    </>
  );
}
