const [START, END, SCAN, JFIF] = [0xffd8, 0xffd9, 0xffda, 0xffe0];
/** Frames, Huffman and quantisation tables, the restart interval and scans. */
const PICTURE_MARKERS = [0xffc0, 0xffc1, 0xffc2, 0xffc4, 0xffdb, 0xffdd, SCAN];
/** A longer one holds a thumbnail. */
const PLAIN_JFIF_LENGTH = 16;

/** Within a scan, FF is followed by 00 or by a restart marker. */
function endOfScan(bytes: Buffer, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 2)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

/**
 * Whether this is a JPEG that holds its picture and nothing else. sharp reports neither comments,
 * makers' own segments, nor what follows the end, where some phones put a video or a location.
 */
export function isBareJpeg(bytes: Buffer): boolean {
  if (bytes.length < 4 || bytes.readUInt16BE(0) !== START) return false;
  let at = 2;
  while (at + 4 <= bytes.length) {
    const [marker, length] = [bytes.readUInt16BE(at), bytes.readUInt16BE(at + 2)];
    const isPlainHeader = marker === JFIF && length === PLAIN_JFIF_LENGTH;
    if (!isPlainHeader && !PICTURE_MARKERS.includes(marker)) return false;
    at += 2 + length;
    if (marker === SCAN) at = endOfScan(bytes, at);
  }
  return at === bytes.length - 2 && bytes.readUInt16BE(at) === END;
}
