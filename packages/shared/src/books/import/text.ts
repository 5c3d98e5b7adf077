import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

/** A byte-order mark overrides the encoding named. Excel's plain "CSV" is Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

const NOTHING =
  /^(?:[-–—?]+|#?n\/a|na|null|none|nan|unknown|tbc|tbd|\\n|#(?:value|ref|name)[!?])$/i;

/** One line of text, without the wrapping that keeps a spreadsheet from reading it as a formula. */
export function tidyCell(cell: string): string {
  return (
    cell
      // eslint-disable-next-line no-control-regex
      .replace(/[\u0000-\u0008\u200b\ufeff]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^="(.*)"$/, '$1')
      .replace(/^'(?=[=+\-@]|[\d-]+X?$)/, '')
      .normalize('NFC')
  );
}

/** For any cell but a title, since a book may well be called "Unknown". */
export function withoutPlaceholder(cell: string): string {
  return NOTHING.test(cell) ? '' : cell;
}
