/** What an upload is stored as, by the extension that `file-type` finds in its bytes. */
export const UPLOAD_TYPES: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  m4a: 'audio/mp4',
  // Android's recorder and Safari's label an audio-only file as plain MP4.
  mp4: 'audio/mp4',
  webm: 'audio/webm',
  ogg: 'audio/ogg',
  opus: 'audio/ogg',
  wav: 'audio/wav',
  mp3: 'audio/mpeg',
};

/** Without the dot. */
export function extensionOf(contentType: string): string {
  const known = Object.entries({ ...UPLOAD_TYPES, pdf: 'application/pdf' });
  return known.find(([, type]) => type === contentType)?.[0] ?? 'bin';
}
