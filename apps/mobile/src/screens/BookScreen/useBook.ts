import { readingsOf } from '@homeed/shared/books/identity';
import { describeFinishing } from '@homeed/shared/books/readings';
import { instantAt, today } from '@homeed/shared/days';
import type { Book } from '@homeed/shared/records/book';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { firstName } from '@/components/common/ChildPickers';
import { choose, confirm } from '@/components/common/dialogs';
import { showError, showToast } from '@/components/common/toast';
import { pickPhotos } from '@/device/photoPicker';
import { preparePhoto } from '@/device/preparePhoto';
import { useChildren } from '@/hooks/queries/family';
import { useRecord, useRecords } from '@/hooks/queries/records';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

interface BookPage {
  childName: string;
  otherReadings: Book[];
  /** The diary moment made from this reading, if it is still there. */
  momentId: string | undefined;
  addToDiary(): void;
  addingToDiary: boolean;
  changeCover(): Promise<void>;
  remove(): Promise<void>;
}

export function useBook(book: Book): BookPage {
  const { records, media } = useSession();
  const navigation = useNavigation();
  const child = useChildren().find(({ id }) => id === book.childId);
  const childName = child ? firstName(child) : '';
  const { data: log = [] } = useRecords('books', {
    childId: book.childId,
    search: book.title || (book.isbn ?? ''),
  });

  const toDiary = useMutation({
    async mutationFn() {
      const { finishedOn } = book;
      const moment = await records.create('moments', {
        kind: 'text',
        childIds: [book.childId],
        text: describeFinishing(book, childName),
        capturedAt:
          finishedOn && finishedOn < today()
            ? instantAt(finishedOn, '12:00')
            : new Date().toISOString(),
      });
      await records.update('books', book.id, { momentId: moment.id });
      showToast(t('books.page.addedToDiary'));
    },
    onError: showError,
  });

  async function changeCover(): Promise<unknown> {
    const source = await choose({
      title: t('books.page.cover'),
      options: [
        { value: 'camera', label: t('books.page.takePhoto') },
        { value: 'gallery', label: t('books.page.choosePhoto') },
        ...(book.coverKey ? [{ value: 'drawn', label: t('books.page.drawnCover') } as const] : []),
      ],
    });
    if (!source) return;
    if (source === 'drawn') return records.update('books', book.id, { coverKey: null });
    const photos = await pickPhotos(source, 1);
    if (photos === 'denied') return showToast(t('books.page.photoDenied'));
    if (!photos[0]) return;
    const coverKey = await media.keep(await preparePhoto(photos[0].uri));
    return records.update('books', book.id, { coverKey });
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('books.page.removeTitle'),
      message: t('books.page.removeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    navigation.goBack();
    await records.remove('books', book.id);
  }

  return {
    childName,
    otherReadings: readingsOf(book, log).filter(({ id }) => id !== book.id),
    momentId: useRecord('moments', book.momentId).data?.id,
    addToDiary: () => toDiary.mutate(),
    addingToDiary: toDiary.isPending,
    changeCover: () => changeCover().then(() => undefined, showError),
    remove: () => remove().catch(showError),
  };
}
