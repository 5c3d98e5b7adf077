import { MAX_IMPORT_BYTES } from '@homeed/shared/api/books';
import { planImport, readBookList, type ImportPlan } from '@homeed/shared/books/import/plan';
import { TOO_LARGE, UnreadableList } from '@homeed/shared/books/import/sheet';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { showToast } from '@/components/common/toast';
import { pickFile } from '@/device/textFiles';
import { useChildren } from '@/hooks/queries/family';
import { useRecordFields } from '@/hooks/queries/records';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

interface ImportBooks {
  fileName: string | undefined;
  plan: ImportPlan | null;
  error: unknown;
  chooseFile(): void;
  save(): void;
  saving: boolean;
}

/** Reads and saves on the phone, so it needs no signal. */
export function useImportBooks(childId: string): ImportBooks {
  const { records } = useSession();
  const navigation = useNavigation();
  const children = useChildren();
  const { data: log } = useRecordFields('books', ['isbn', 'title', 'author', 'finishedOn'], {
    childId,
  });
  const [file, setFile] = useState<{ name: string; list: ReturnType<typeof readBookList> } | null>(
    null,
  );
  const plan = useMemo(
    () => (file && log ? planImport(file.list, { childId, children, log }) : null),
    [file, log, childId, children],
  );

  const reading = useMutation({
    async mutationFn() {
      const picked = await pickFile();
      if (!picked) return;
      setFile(null);
      if (picked.size > MAX_IMPORT_BYTES) throw new UnreadableList(TOO_LARGE);
      setFile({ name: picked.name, list: readBookList(await picked.read()) });
    },
  });
  const saving = useMutation({
    mutationFn: (books: ImportPlan['books']) =>
      records.saveMany(
        'books',
        books.map((fields) => ({ fields })),
      ),
    onSuccess(saved) {
      showToast(t('books.import.done', { count: saved.length }));
      navigation.goBack();
    },
  });

  return {
    fileName: file?.name,
    plan,
    error: reading.error ?? saving.error,
    chooseFile: () => reading.mutate(),
    save: () => plan && saving.mutate(plan.books),
    saving: saving.isPending,
  };
}
