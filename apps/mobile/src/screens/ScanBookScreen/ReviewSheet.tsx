import { formatIsbn } from '@homeed/shared/books/isbn';
import type { Book } from '@homeed/shared/records/book';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/books/BookCover';
import { IsbnField, TitleFields } from '@/components/books/BookNameFields';
import { describeProgress, statusOptions } from '@/components/books/labels';
import { Button } from '@/components/common/Button';
import { ChildMultiPicker, firstName } from '@/components/common/ChildPickers';
import { FormChoice } from '@/components/common/FormFields';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { SubmitButton } from '@/components/common/SubmitButton';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/toast';
import { useBookActions } from '@/hooks/books/useBookActions';
import { useChildren } from '@/hooks/queries/family';
import { useReview } from './useReview';
import type { ScanBook } from './useScanBook';

function AlreadyLogged({
  book,
  onLeave,
  onSettled,
}: {
  book: Book;
  onLeave: () => void;
  onSettled?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moveTo, readAgain } = useBookActions();
  const child = useChildren().find(({ id }) => id === book.childId);
  const isFinished = book.status === 'finished';
  const open = (): void => {
    onLeave();
    navigation.navigate('Book', { id: book.id });
  };
  const advance = async (): Promise<void> => {
    if (!isFinished) await moveTo(book, 'finished');
    else if (await readAgain(book)) showToast(t('books.moved.reading'));
    onSettled?.();
  };
  return (
    <Notice
      icon="bookmark"
      message={t('books.scanner.already', {
        name: child ? firstName(child) : '',
        status: describeProgress(book),
      })}
    >
      <Row wrap>
        <Button
          compact
          label={t(isFinished ? 'books.readAgain' : 'books.scanner.finish')}
          onPress={advance}
        />
        <Button compact variant="plain" label={t('books.scanner.open')} onPress={open} />
      </Row>
    </Notice>
  );
}

export function ReviewSheet({
  scan,
  scanned,
}: {
  scan: ScanBook;
  scanned: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { form, name, lookUp, logged, allLogged, submission } = useReview(scan, scanned);
  const { dirtyFields } = form.formState;
  const hints = {
    asking: t('books.scanner.lookingUp'),
    unknown: t('books.scanner.unknown'),
    found: undefined,
    none: undefined,
  };
  return (
    <Sheet
      visible
      title={t('books.scanner.review')}
      onClose={scan.endReview}
      dirty={
        !!(dirtyFields.isbn || dirtyFields.title || dirtyFields.author) &&
        (lookUp !== 'found' || !scanned)
      }
      footer={
        <SubmitButton
          label={t(allLogged ? 'books.scanner.next' : 'books.scanner.save')}
          submission={submission}
        />
      }
    >
      <FormProvider {...form}>
        {scanned ? (
          <Row gap="lg">
            <BookCover book={name} width={52} />
            <Column gap="none" fill>
              <Text variant="strong" numberOfLines={2}>
                {name.title || t('books.untitled')}
              </Text>
              <Text variant="caption" colour="quiet">
                {t('books.isbnLine', { isbn: formatIsbn(scanned) })}
              </Text>
            </Column>
          </Row>
        ) : (
          <IsbnField autoFocus />
        )}
        {logged.map((book) => (
          <AlreadyLogged
            key={book.childId}
            book={book}
            onLeave={scan.endReview}
            onSettled={allLogged && logged.length === 1 ? scan.endReview : undefined}
          />
        ))}
        <TitleFields hint={hints[lookUp]} onSubmit={submission.submit} />
        <Controller
          control={form.control}
          name="childIds"
          render={({ field, fieldState }) => (
            <ChildMultiPicker
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {!allLogged && (
          <FormChoice
            control={form.control}
            name="status"
            label={t('books.shelf')}
            options={statusOptions()}
          />
        )}
      </FormProvider>
    </Sheet>
  );
}
