import type { ImportPlan, RowRemark } from '@homeed/shared/books/import/plan';
import type { Child } from '@homeed/shared/records/family';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/books/BookCover';
import { describeProgress } from '@/components/books/labels';
import { Button } from '@/components/common/Button';
import { ChildSwitcher, firstName } from '@/components/common/ChildPickers';
import { IconTile } from '@/components/common/Icon';
import { ErrorNotice } from '@/components/common/Notice';
import { List, Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Column, Row } from '@/components/common/Stack';
import { EmptyState } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { t } from '@/locales';
import { useSelectedChild } from '@/stores/selectedChild';
import { useTheme } from '@/theme';
import { useImportBooks } from './useImportBooks';

type Line = string | RowRemark | ImportPlan['books'][number];

/** What needs the parent's eye comes first. */
function linesOf({ books, skipped, adjusted }: ImportPlan): Line[] {
  const sections: [string, Line[]][] = [
    [t('books.import.skipped', { count: skipped.length }), skipped],
    [t('books.import.adjusted'), adjusted],
    [t('books.import.adding'), books],
  ];
  return sections.flatMap(([heading, lines]) => (lines.length > 0 ? [heading, ...lines] : []));
}

function PreviewLine({ line }: { line: Line }): ReactElement {
  const { tones } = useTheme();
  if (typeof line === 'string') return <SectionHeader title={line} />;
  const isRemark = 'row' in line;
  const [title, detail] = isRemark
    ? [[t('books.import.row', { row: line.row }), line.title], [line.reason]]
    : [
        [line.title || t('books.isbnLine', { isbn: line.isbn ?? '' })],
        [line.author, describeProgress(line)],
      ];
  return (
    <Row gap="md" accessible>
      {isRemark ? (
        <IconTile name="info-outline" swatch={tones.warning} />
      ) : (
        <BookCover book={line} width={40} />
      )}
      <Column gap="none" fill>
        <Text variant="label" numberOfLines={2}>
          {title.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" colour="quiet">
          {detail.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

function ImportFor({ child }: { child: Child }): ReactElement {
  const { fileName, plan, error, chooseFile, save, saving } = useImportBooks(child.id);
  const count = plan?.books.length ?? 0;
  const footer = (
    <>
      <ErrorNotice error={error} />
      {count > 0 && (
        <Button label={t('books.import.confirm', { count })} busy={saving} onPress={save} />
      )}
      <Button
        variant={count > 0 ? 'plain' : 'primary'}
        label={t(plan ? 'books.import.another' : 'books.import.choose')}
        disabled={saving}
        onPress={chooseFile}
      />
    </>
  );
  const summary = plan && (
    <Column gap="none">
      <Text role="heading" variant="title">
        {t('books.import.summary', { count, name: firstName(child) })}
      </Text>
      <Text variant="caption" colour="quiet">
        {fileName}
      </Text>
    </Column>
  );
  return (
    <Screen
      title={t('books.import.title')}
      toolbar={<ChildSwitcher />}
      footer={footer}
      scroll={false}
    >
      <List
        data={plan ? linesOf(plan) : []}
        renderItem={({ item }) => <PreviewLine line={item} />}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <EmptyState
            icon="library-books"
            title={t('books.import.introTitle')}
            message={t('books.import.intro')}
          />
        }
      />
    </Screen>
  );
}

export function ImportBooksScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedChild();
  if (child) return <ImportFor child={child} />;
  return (
    <Screen title={t('books.import.title')}>
      <EmptyState icon="library-books" title={t('books.noChildren')} />
    </Screen>
  );
}
