import { bookEndpoints } from '@homeed/shared/api/books';
import { newBookForm } from '@homeed/shared/books/forms';
import { readingsOf, type BookName } from '@homeed/shared/books/identity';
import { formatIsbn, readIsbn } from '@homeed/shared/books/isbn';
import type { Book } from '@homeed/shared/records/book';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { queryKeys } from '@/hooks/queries/keys';
import { useRecords } from '@/hooks/queries/records';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import { useSession } from '@/session/useSession';
import type { ScanBook } from './useScanBook';

const LOOK_UP_TIMEOUT_MS = 2500;

interface Review {
  form: UseFormReturn<z.input<typeof newBookForm>, unknown, z.output<typeof newBookForm>>;
  name: BookName;
  lookUp: 'none' | 'asking' | 'found' | 'unknown';
  /** The latest reading of this book for each chosen child who has one. */
  logged: Book[];
  /** Saving would change nothing. */
  allLogged: boolean;
  submission: Submission;
}

/** The family's own books, then the server's catalogue. */
function useKnownTitle(isbn: string | null): {
  data?: Partial<Record<'title' | 'author', string | null>>;
  isFetching: boolean;
} {
  const { records, api } = useSession();
  const find = async (text: string): Promise<Record<'title' | 'author', string | null>> => {
    const own = (await records.list('books', { where: { isbn: text } })).find((book) => book.title);
    return (
      own ?? api.call(bookEndpoints.lookUp, { params: { text }, timeoutMs: LOOK_UP_TIMEOUT_MS })
    );
  };
  return useQuery({
    queryKey: queryKeys.remote('isbn', isbn),
    queryFn: isbn ? () => find(isbn) : skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });
}

export function useReview(scan: ScanBook, scanned: string | null): Review {
  const { records } = useSession();
  const form = useForm({
    resolver: zodResolver(newBookForm),
    mode: 'onTouched',
    defaultValues: {
      isbn: scanned ? formatIsbn(scanned) : '',
      title: '',
      author: '',
      ...scan.destination,
    },
  });
  const [typedIsbn, title, author, childIds] = useWatch({
    control: form.control,
    name: ['isbn', 'title', 'author', 'childIds'],
  });
  const name = {
    isbn: readIsbn(typedIsbn).isbn,
    title: title.trim(),
    author: author.trim() || null,
  };
  const { data: known, isFetching } = useKnownTitle(name.isbn);
  const lookUp = !name.isbn ? 'none' : isFetching ? 'asking' : known?.title ? 'found' : 'unknown';

  useEffect(() => {
    const filled = (['title', 'author'] as const).filter(
      (field) => known?.[field] && !form.getValues(field),
    );
    for (const field of filled) form.setValue(field, known?.[field] ?? '');
    // When the ISBN changes, what it filled in goes with it; what the parent typed stays.
    return () => {
      for (const field of filled)
        if (form.getValues(field) === known?.[field]) form.setValue(field, '');
    };
  }, [known, form]);

  useEffect(() => {
    if (scanned && lookUp === 'unknown' && !form.getValues('author')) form.setFocus('title');
  }, [scanned, lookUp, form]);

  const latestFor = (log: Book[], book: BookName, ids: string[]): Book[] =>
    ids.flatMap((id) => readingsOf(book, log).find((reading) => reading.childId === id) ?? []);
  const sameIsbn = useRecords('books', { where: { isbn: name.isbn ?? [] } }).data ?? [];
  const sameTitle =
    useRecords('books', name.title ? { search: name.title, limit: 50 } : { limit: 0 }).data ?? [];

  const submission = useSubmit(form, async ({ childIds: chosen, status, ...book }) => {
    const log = await records.list(
      'books',
      book.isbn ? { where: { isbn: book.isbn } } : { search: book.title },
    );
    const unnamed = book.title ? log.filter((copy) => !copy.title) : [];
    await records.saveMany(
      'books',
      unnamed.map(({ id, author: typed }) => ({
        id,
        fields: { title: book.title, author: typed ?? book.author },
      })),
    );
    const have = latestFor([...log, ...sameTitle], book, chosen).map((reading) => reading.childId);
    await scan.add(book, { status, childIds: chosen.filter((id) => !have.includes(id)) });
    scan.setDestination({ childIds: chosen, status });
    scan.endReview();
  });

  // The book being saved reaches the log just before the sheet closes.
  const logged = submission.busy ? [] : latestFor([...sameIsbn, ...sameTitle], name, childIds);
  const allLogged =
    logged.length > 0 && logged.length === childIds.length && logged.every((book) => book.title);
  return { form, name, lookUp, logged, allLogged, submission };
}
