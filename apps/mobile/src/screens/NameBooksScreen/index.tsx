import { namingForm } from '@homeed/shared/books/forms';
import { formatIsbn } from '@homeed/shared/books/isbn';
import type { Book } from '@homeed/shared/records/book';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/books/BookCover';
import { TitleFields } from '@/components/books/BookNameFields';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { EmptyState, LoadingView } from '@/components/common/StateViews';
import { SubmitButton } from '@/components/common/SubmitButton';
import { Text } from '@/components/common/Text';
import { useWaitingBooks } from '@/hooks/books/queries';
import { confirmDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useSession } from '@/session/useSession';

function NameOneBook({
  book,
  left,
  onSkip,
}: {
  book: Book;
  left: number;
  onSkip: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { records } = useSession();
  const isbn = book.isbn ?? '';
  const form = useForm({
    resolver: zodResolver(namingForm),
    defaultValues: { isbn, title: '', author: book.author ?? '' },
  });
  const title = useWatch({ control: form.control, name: 'title' });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);
  const submission = useSubmit(form, async (name) => {
    const copies = await records.list('books', { where: { isbn, title: '' } });
    await records.saveMany(
      'books',
      copies.map(({ id }) => ({ id, fields: name })),
    );
  });
  const skip = async (): Promise<unknown> => (!isDirty || (await confirmDiscard())) && onSkip();
  return (
    <Screen
      title={t('books.naming.title')}
      subtitle={t('books.naming.left', { count: left })}
      footer={<SubmitButton label={t('books.naming.save')} submission={submission} />}
    >
      <Row gap="lg">
        <BookCover book={{ ...book, title: title.trim() }} width={72} />
        <Column gap="none" fill>
          <Text variant="caption" colour="quiet">
            {t('books.naming.find')}
          </Text>
          <Text variant="display">{isbn.slice(-4)}</Text>
          <Text variant="caption" colour="quiet">
            {t('books.isbnLine', { isbn: formatIsbn(isbn) })}
          </Text>
        </Column>
      </Row>
      <FormProvider {...form}>
        <TitleFields autoFocus onSubmit={submission.submit} />
      </FormProvider>
      {left > 1 && <Button variant="plain" label={t('books.naming.skip')} onPress={skip} />}
    </Screen>
  );
}

export function NameBooksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useWaitingBooks();
  const [skips, setSkips] = useState(0);
  const position = waiting && skips < waiting.length ? skips : 0;
  const book = waiting?.[position];
  if (book)
    return (
      <NameOneBook
        key={book.isbn}
        book={book}
        left={waiting.length}
        onSkip={() => setSkips(position + 1)}
      />
    );
  return (
    <Screen title={t('books.naming.title')}>
      {waiting ? (
        <EmptyState
          icon="task-alt"
          title={t('books.naming.doneTitle')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
