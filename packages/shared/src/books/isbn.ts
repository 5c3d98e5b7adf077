import isbn3 from 'isbn3';

export const ISBN_PROBLEMS = {
  empty: 'Enter the ISBN, which is printed beside the barcode.',
  characters: 'An ISBN has only digits, apart from an X that can end a 10-digit one.',
  length: 'An ISBN has 10 or 13 digits. Check that none is missing or doubled.',
  wrongDigit: 'One of those digits is wrong. Check the ISBN against the book.',
  shopCode:
    'That is a shop’s code, not an ISBN. Type the ISBN printed on the back or inside the cover, or save the book by its title.',
  magazine:
    'That is a magazine’s code, not an ISBN. Type the printed ISBN if there is one, or save it by its title.',
  sheetMusic:
    'That is a code for printed music, not an ISBN. Type the printed ISBN if there is one, or save it by its title.',
  sticker:
    'That is a library’s own sticker, not an ISBN. Scan or type the ISBN printed on the back, or save the book by its title.',
} as const;
export type IsbnProblem = keyof typeof ISBN_PROBLEMS;

export type IsbnReading = { isbn: string; problem?: never } | { isbn: null; problem: IsbnProblem };

const LABEL = /^(?:urn:)?isbn(?:[\s-]?1[03](?=[\s:]))?[\s:.#]*/i;
// Web pages add invisible direction marks, and word processors turn hyphens into dashes.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;
const WIDE_DIGIT = /[\uff10-\uff19]/g;
const SPACING = /[\s\u2010-\u2015\u2212-]/g;
/** The small barcode beside an ISBN adds two or five digits, usually a price. */
const WITH_ADD_ON = /^(97[89]\d{10})(?:\d{2}|\d{5})$/;
const LIBRARY_CODE_LENGTH = 14;

const refused = (problem: IsbnProblem): IsbnReading => ({ isbn: null, problem });

/** The check that ISBN-13s share with shops' codes of any length. */
function passesRetailCheck(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

function readThirteen(digits: string): IsbnReading {
  if (!passesRetailCheck(digits)) return refused('wrongDigit');
  if (digits.startsWith('9790')) return refused('sheetMusic');
  if (/^97[89]/.test(digits)) return { isbn: digits };
  return refused(digits.startsWith('977') ? 'magazine' : 'shopCode');
}

function readTen(digits: string): IsbnReading {
  const sum = [...digits].reduce(
    (total, digit, at) => total + (10 - at) * '0123456789X'.indexOf(digit),
    0,
  );
  if (sum % 11 !== 0) return refused('wrongDigit');
  const stem = `978${digits.slice(0, 9)}`;
  return { isbn: stem + [...'0123456789'].find((check) => passesRetailCheck(stem + check)) };
}

// Check digits are not left to isbn3, which also refuses any publisher's range that it does not know.

/** Reads an ISBN as typed, pasted or scanned, and gives its 13 digits or what is wrong. */
export function readIsbn(text: string): IsbnReading {
  const bare = text
    .replace(INVISIBLE, '')
    .replace(WIDE_DIGIT, (digit) => digit.normalize('NFKC'))
    .trim()
    .replace(LABEL, '');
  const digits = bare.replace(SPACING, '').toUpperCase().replace(WITH_ADD_ON, '$1');
  if (!digits) return refused('empty');
  if (!/^(\d+|\d{9}X)$/.test(digits)) return refused('characters');
  if (digits.length === 13) return readThirteen(digits);
  if (digits.length === 10) return readTen(digits);
  if (/^97[89]/.test(digits)) return refused('length');
  if (digits.length === 12 && passesRetailCheck(digits)) return refused('shopCode');
  return refused(digits.length === LIBRARY_CODE_LENGTH ? 'sticker' : 'length');
}

/** With hyphens, as it is printed on the book. */
export function formatIsbn(isbn: string): string {
  return isbn3.asIsbn13(isbn, true) ?? `${isbn.slice(0, 3)}-${isbn.slice(3)}`;
}
