/**
 * A person's text, ready for the template: plain, or in pieces. A piece in an array is kept on one
 * line, and a line may end on either side of it.
 */
export type Printable = string | { pieces: (string | [string])[]; rtl: boolean };

const UNPRINTABLE_MARK = '\uFFFD';
const PLAIN = /^[\x20-\x7E£°×÷½¼¾é–—‘’“”…]*$/;
const SPACE = /[\s\u0085]+/g;
// Joiners, the emoji selector and flags' tags stay, as they shape emoji and Indic and Arabic letters.
const INVISIBLE =
  /(?!\u200C|\u200D|\uFE0F|[\u{E0020}-\u{E007F}])[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}\p{Default_Ignorable_Code_Point}\uFFF9-\uFFFC]/gu;
const SHAPING_HINT = /\u200C|\u200D|\uFE0F|[\u{E0020}-\u{E007F}]/gu;
/** More than any real letter or emoji has; piles of accents would spill over other lines. */
const MOST_POINTS_IN_A_LETTER = 12;
const MOST_MARKS_IN_A_ROW = /(\p{M}{4})\p{M}+/gu;
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/gu;

/** The most letters of one word that are sure of room: in a paragraph, and in a cell or title. */
const LONGEST_WORD = { paragraph: 22, tight: 15 };
const PIECE_OF_A_LONG_WORD = 5;
// Readers of a PDF's text drop a hyphen that ends a line, so such words are kept whole too.
const AWKWARD_WORD = new RegExp(`(?<![^ ])([^ ]{${LONGEST_WORD.tight + 1},}|[^ ]+-[^ ]+)`, 'u');
const BREAKS_BY_ITSELF = /^[\p{Script=Han}\u3000-\u30FF\uFF00-\uFF60]+$/u;

const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const lettersOf = (text: string): string[] =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

function piecesOf(word: string, longest: number): (string | [string])[] {
  if (BREAKS_BY_ITSELF.test(word)) return [word];
  const letters = lettersOf(word);
  if (letters.length <= longest) return [[word]];
  const parts = word
    .split(/(?<=[-/])(?=[\p{L}\p{N}])|([\p{Script=Han}\u3000-\u30FF]{2,})/u)
    .filter(Boolean);
  if (parts.length > 1) return parts.flatMap((part) => piecesOf(part, longest));
  return Array.from({ length: Math.ceil(letters.length / PIECE_OF_A_LONG_WORD) }, (_, piece) => [
    letters.slice(piece * PIECE_OF_A_LONG_WORD, (piece + 1) * PIECE_OF_A_LONG_WORD).join(''),
  ]);
}

export interface Printer {
  /** One line of text that the fonts can draw. In PDF/UA, one missing glyph fails the file. */
  clean(text: string): string;
  /** The same, and safe to flow in a column. */
  flow(text: string): Printable;
  /** The same, for a table's cell or large type. */
  fit(text: string): Printable;
}

export function createPrinter(coverage: Set<number>[]): Printer {
  const oneFontDraws = (letter: string): boolean => {
    const points = [...letter.replace(SHAPING_HINT, '')].map((char) => char.codePointAt(0) ?? 0);
    return points.length > 0 && coverage.some((font) => points.every((point) => font.has(point)));
  };

  /** A letter is drawn from one font, so it keeps as many of its marks as one font has. */
  function drawableLetter(letter: string): string {
    const points = [...letter].slice(0, MOST_POINTS_IN_A_LETTER);
    if (points[0] === ' ') return ' ';
    for (; points.length > 0; points.pop()) {
      if (oneFontDraws(points.join(''))) return points.join('');
    }
    return letter.replace(SHAPING_HINT, '') ? UNPRINTABLE_MARK : '';
  }

  function clean(text: string): string {
    let line = text.replace(SPACE, ' ');
    if (!PLAIN.test(line)) {
      const visible = line.replace(INVISIBLE, '').normalize().replace(MOST_MARKS_IN_A_ROW, '$1');
      line = lettersOf(visible).map(drawableLetter).join('').replace(SPACE, ' ');
    }
    return line.trim();
  }

  function arrange(text: string, longest: number): Printable {
    const line = clean(text);
    const parts = line.split(AWKWARD_WORD);
    const rightToLeft = line.match(RIGHT_TO_LEFT)?.length ?? 0;
    if (parts.length === 1 && rightToLeft === 0) return line;
    const pieces = parts.map((part, at) => (at % 2 ? piecesOf(part, longest) : [part]));
    if (rightToLeft === 0) return { pieces: pieces.flat(), rtl: false };
    // Boxed pieces have no direction and would be reordered, so these break at zero-width spaces.
    return {
      pieces: [pieces.map((word) => word.flat().join('\u200B')).join('')],
      rtl: rightToLeft * 2 > (line.match(/\p{L}/gu)?.length ?? 0),
    };
  }

  return {
    clean,
    flow: (text) => arrange(text, LONGEST_WORD.paragraph),
    fit: (text) => arrange(text, LONGEST_WORD.tight),
  };
}
