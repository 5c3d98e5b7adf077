import { formatDay } from '@homeed/shared/days';
import type { Book } from '@homeed/shared/records/book';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useBookActions } from '@/hooks/books/useBookActions';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useStyles, type Theme } from '@/theme';
import { BookCover, COVER_WIDTH } from './BookCover';

/** One book on a shelf. It stands for the first of its readings. */
export function BookTile({
  readings,
  width = COVER_WIDTH,
}: {
  readings: [Book, ...Book[]];
  width?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { moveTo } = useBookActions();
  const { gate } = useSubscribeGate();
  const [book] = readings;
  const { status, author, finishedOn } = book;
  const title = book.title || t('books.untitled');
  const finished = finishedOn ? formatDay(finishedOn) : t('books.statuses.finished');
  return (
    <View style={{ width }}>
      <Touchable onPress={() => navigation.navigate('Book', { id: book.id })}>
        <BookCover book={book} width={width} />
        <Text variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" colour="quiet" numberOfLines={1}>
          {author || ' '}
        </Text>
      </Touchable>
      {status === 'finished' ? (
        <View style={styles.finished}>
          <Icon name={readings.length > 1 ? 'repeat' : 'check-circle'} size={14} colour="success" />
          <Text variant="small" colour="quiet" style={styles.shrink}>
            {finished}
          </Text>
        </View>
      ) : (
        <Touchable
          aria-label={t(`books.advanceBook.${status}`, { title })}
          onPress={gate(() => moveTo(book, status === 'reading' ? 'finished' : 'reading'))}
          style={styles.target}
        >
          <View style={styles.pill}>
            <Icon name={status === 'reading' ? 'check' : 'play-arrow'} size={16} colour="accent" />
            <Text variant="tag" colour="accent">
              {t(`books.advance.${status}`)}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    title: { marginTop: space.sm },
    shrink: { flexShrink: 1 },
    finished: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
    target: { justifyContent: 'center' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      minHeight: 32,
      borderRadius: radius.round,
      backgroundColor: colours.accentTint,
    },
  });
