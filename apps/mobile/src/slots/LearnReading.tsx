import { readingsToCsv } from '@homeed/shared/books/exportCsv';
import type { Child } from '@homeed/shared/records/family';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BookShelf } from '@/components/books/BookShelf';
import { ReadingYear } from '@/components/books/ReadingYear';
import { Button, IconButton } from '@/components/common/Button';
import { ChildSwitcher, firstName } from '@/components/common/ChildPickers';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Footer } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { showError } from '@/components/common/toast';
import { shareCsv } from '@/device/textFiles';
import { useWaitingBooks } from '@/hooks/books/queries';
import { useRecordCount } from '@/hooks/queries/records';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useSession } from '@/session/useSession';
import { useSelectedChild } from '@/stores/selectedChild';
import { useStyles, type Theme } from '@/theme';

const SHELVES = ['reading', 'to_read', 'finished'] as const;

function ReadingLog({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { records } = useSession();
  const { gate } = useSubscribeGate();
  const childId = child.id;
  const name = firstName(child);
  const total = useRecordCount('books', { childId });
  const waiting = useWaitingBooks()?.length ?? 0;
  const exportLog = async (): Promise<void> =>
    shareCsv(
      t('books.log.exportName', { name }),
      readingsToCsv(await records.list('books', { childId })),
    );
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ChildSwitcher />
        {waiting > 0 && (
          <RowGroup>
            <ListRow
              icon="edit"
              title={t('books.log.waiting', { count: waiting })}
              subtitle={t('books.log.waitingHint')}
              onPress={gate(() => navigation.navigate('NameBooks'))}
            />
          </RowGroup>
        )}
        {SHELVES.map((status) => (
          <BookShelf key={status} childId={childId} status={status} />
        ))}
        <QueryView query={total}>
          {(count) =>
            count > 0 ? (
              <ReadingYear childId={childId} />
            ) : (
              <EmptyState
                icon="auto-stories"
                title={t('books.log.emptyTitle', { name })}
                message={t('books.log.emptyMessage')}
              />
            )
          }
        </QueryView>
        <RowGroup>
          <ListRow
            icon="file-upload"
            title={t('books.log.import')}
            subtitle={t('books.log.importHint')}
            onPress={gate(() => navigation.navigate('ImportBooks'))}
          />
          {!!total.data && (
            <ListRow
              icon="file-download"
              title={t('books.log.export')}
              onPress={() => exportLog().catch(showError)}
            />
          )}
        </RowGroup>
      </ScrollView>
      <Footer>
        <Row>
          <Button
            icon="qr-code-scanner"
            label={t('books.scan')}
            onPress={gate(() => navigation.navigate('ScanBook'))}
            style={styles.scan}
          />
          {!!total.data && (
            <IconButton
              icon="search"
              variant="secondary"
              label={t('books.log.search')}
              onPress={() => navigation.navigate('Bookshelf')}
              style={styles.search}
            />
          )}
        </Row>
      </Footer>
    </>
  );
}

export function LearnReading(): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedChild();
  return child ? (
    <ReadingLog child={child} />
  ) : (
    <EmptyState icon="auto-stories" title={t('books.noChildren')} />
  );
}

const createStyles = ({ column, space, size }: Theme) =>
  StyleSheet.create({
    content: {
      ...column,
      flexGrow: 1,
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingBottom: space.lg,
    },
    scan: { flex: 1 },
    search: { width: size.control, height: size.control, borderRadius: 14 },
  });
