import type { Book } from '@homeed/shared/records/book';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { useMediaUri } from '@/hooks/queries/media';
import { useTheme } from '@/theme';
import { FONTS } from '@/theme/typography';
import { designCover } from './coverDesign';

export const COVER_WIDTH = 110;
const TITLE_HEIGHT = 82;

type Covered = Pick<Book, 'title' | 'isbn'> & Partial<Pick<Book, 'coverKey'>>;

function DrawnCover({ title, scale }: { title: string; scale: number }): ReactElement {
  // A subtitle or a series in brackets would crowd the cover.
  const short = title.split(/: | \(/)[0] || title;
  const { palette, picture, fontSize } = designCover(short);
  const [ground, ink, ...colours] = palette;
  const lineHeight = fontSize * 1.16;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      <Svg viewBox="0 0 110 165" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {picture.map((path, layer) => (
          <Path key={layer} d={path} fill={colours[layer]} />
        ))}
        <Rect width={5} height={165} fill="#000" opacity={0.16} />
        <Rect x={5} width={1} height={165} fill="#FFF" opacity={0.22} />
      </Svg>
      <Text
        allowFontScaling={false}
        numberOfLines={Math.floor(TITLE_HEIGHT / lineHeight)}
        style={{
          marginTop: 13 * scale,
          marginLeft: 14 * scale,
          marginRight: 7 * scale,
          color: ink,
          fontFamily: FONTS.bold,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          letterSpacing: -0.3 * scale,
        }}
      >
        {short}
      </Text>
    </View>
  );
}

/** Decorative: whatever holds a cover names the book. */
export function BookCover({
  book,
  width = COVER_WIDTH,
}: {
  book: Covered;
  width?: number;
}): ReactElement {
  const { colours } = useTheme();
  const photo = useMediaUri(book.coverKey).data;
  const scale = width / COVER_WIDTH;
  const shape = {
    width,
    height: width * 1.5,
    borderRadius: 7 * scale,
    backgroundColor: colours.sunken,
  };
  return (
    <View aria-hidden style={[styles.cover, shape]}>
      {photo ? (
        <Image source={{ uri: photo }} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : book.title ? (
        <DrawnCover title={book.title} scale={scale} />
      ) : (
        <>
          <Icon name="menu-book" size={36 * scale} colour="outline" />
          <Text
            allowFontScaling={false}
            style={{ color: colours.quiet, fontFamily: FONTS.semibold, fontSize: 20 * scale }}
          >
            {book.isbn?.slice(-4)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 2px 6px rgba(26, 16, 51, 0.16)',
  },
});
