import { bookNameForm, commentForm, finishedOnForm } from '@homeed/shared/books/forms';
import { formatIsbn } from '@homeed/shared/books/isbn';
import { MAX_COMMENT_CHARACTERS, type Book } from '@homeed/shared/records/book';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IsbnField, TitleFields } from '@/components/books/BookNameFields';
import { FormDate, FormText } from '@/components/common/FormFields';
import { Sheet } from '@/components/common/Sheet';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useSubmit } from '@/hooks/useSubmit';
import { useSession } from '@/session/useSession';

interface EditProps {
  book: Book;
  title: string;
  onClose: () => void;
}

interface EditSheetProps<Values extends FieldValues, Output> extends EditProps {
  form: UseFormReturn<Values, unknown, Output>;
  children: (submit: () => unknown) => ReactNode;
}

function EditSheet<Values extends FieldValues, Output extends Partial<Book>>({
  book,
  title,
  onClose,
  form,
  children,
}: EditSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { records } = useSession();
  // Only what differs from this is sent, so a title that arrives meanwhile is not wiped.
  const [opened] = useState(book);
  const submission = useSubmit(form, async (fields) => {
    await records.update('books', book.id, fields, opened);
    onClose();
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <FormProvider {...form}>{children(submission.submit)}</FormProvider>
    </Sheet>
  );
}

export function DetailsSheet(props: EditProps): ReactElement {
  const { isbn, title, author } = props.book;
  const form = useForm({
    resolver: zodResolver(bookNameForm),
    defaultValues: { isbn: isbn ? formatIsbn(isbn) : '', title, author: author ?? '' },
  });
  return (
    <EditSheet {...props} form={form}>
      {(submit) => (
        <>
          <TitleFields autoFocus={!title} onSubmit={submit} />
          <IsbnField />
        </>
      )}
    </EditSheet>
  );
}

export function DateSheet(props: EditProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(finishedOnForm),
    defaultValues: { finishedOn: props.book.finishedOn ?? '' },
  });
  return (
    <EditSheet {...props} form={form}>
      {(submit) => (
        <FormDate
          control={form.control}
          name="finishedOn"
          label={props.title}
          hideLabel
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </EditSheet>
  );
}

export function CommentSheet(props: EditProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(commentForm),
    defaultValues: { comment: props.book.comment ?? '' },
  });
  return (
    <EditSheet {...props} form={form}>
      {() => (
        <FormText
          control={form.control}
          name="comment"
          label={props.title}
          hideLabel
          multiline
          autoFocus
          countTo={MAX_COMMENT_CHARACTERS}
        />
      )}
    </EditSheet>
  );
}
