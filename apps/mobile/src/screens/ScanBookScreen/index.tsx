import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/books/BookCover';
import { statusOptions } from '@/components/books/labels';
import { Button } from '@/components/common/Button';
import { ChildMultiPicker } from '@/components/common/ChildPickers';
import { ChoiceChips } from '@/components/common/Chips';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Shelf } from '@/components/common/Shelf';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showError } from '@/components/common/toast';
import { SwitchRow } from '@/components/common/Toggles';
import { Touchable } from '@/components/common/Touchable';
import { useRecord } from '@/hooks/queries/records';
import { ReviewSheet } from './ReviewSheet';
import { useScanBook } from './useScanBook';
import { Viewfinder } from './Viewfinder';

/** Read from the store, since its title may arrive while the pile is still being scanned. */
function AddedBook({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: book } = useRecord('books', id);
  return book ? (
    <Touchable
      aria-label={book.title || t('books.isbnLine', { isbn: book.isbn ?? '' })}
      onPress={() => navigation.navigate('Book', { id })}
    >
      <BookCover book={book} width={60} />
    </Touchable>
  ) : null;
}

export function ScanBookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scan = useScanBook();
  const { batch, destination } = scan;
  return (
    <Screen
      title={t('books.scanner.title')}
      back="close"
      actions={
        batch.length > 0 && (
          <Button compact variant="plain" label={t('common.done')} onPress={navigation.goBack} />
        )
      }
      footer={
        <Button
          variant="secondary"
          icon="keyboard"
          label={t('books.scanner.type')}
          onPress={scan.startTyping}
        />
      }
    >
      <Viewfinder onFrame={scan.onFrame} />
      {scan.remark && <Notice tone="warning" message={scan.remark} />}
      {batch.length > 0 && (
        <Column gap="none">
          <Row justify="space-between">
            <Text variant="strong" aria-live="polite">
              {t('books.scanner.batch', { count: batch.length })}
            </Text>
            <Button
              compact
              variant="plain"
              icon="undo"
              label={t('common.undo')}
              aria-label={t('books.scanner.undoLast')}
              onPress={() => scan.undoLast().catch(showError)}
            />
          </Row>
          <Shelf gap="sm">
            {batch.map(([{ id }]) => (
              <AddedBook key={id} id={id} />
            ))}
          </Shelf>
        </Column>
      )}
      <Column gap="none">
        <SwitchRow
          label={t('books.scanner.nameLater')}
          value={scan.nameLater}
          onChange={scan.setNameLater}
        />
        {scan.nameLater && (
          <>
            <ChildMultiPicker
              hideLabel
              scroll
              value={destination.childIds}
              onChange={(childIds) => scan.setDestination({ ...destination, childIds })}
            />
            <ChoiceChips
              label={t('books.shelf')}
              hideLabel
              options={statusOptions()}
              value={destination.status}
              onChange={(status) => scan.setDestination({ ...destination, status })}
            />
          </>
        )}
      </Column>
      {scan.review && <ReviewSheet scan={scan} scanned={scan.review.isbn} />}
    </Screen>
  );
}
