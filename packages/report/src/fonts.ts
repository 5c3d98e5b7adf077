import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const REGULAR = '400Regular';
const SEMIBOLD = '600SemiBold';

const SCRIPTS = [
  'Arabic',
  'Bengali',
  'Devanagari',
  'Ethiopic',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Malayalam',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thai',
];

/** In the order that they are tried for each character. */
const TYPEFACES: { family: string; weights: string[] }[] = [
  { family: 'Inter', weights: [REGULAR, SEMIBOLD, '700Bold'] },
  { family: 'Noto Sans', weights: [REGULAR, SEMIBOLD] },
  // Noto's Arabic draws dots apart from their letters, which doubles them in the PDF's text.
  { family: 'IBM Plex Sans Arabic', weights: [REGULAR, SEMIBOLD] },
  ...SCRIPTS.map((script) => ({
    family: `Noto Sans ${script}`,
    weights: [REGULAR, SEMIBOLD],
  })),
  ...['Emoji', 'Sans SC', 'Sans Symbols', 'Sans Symbols 2', 'Sans Math'].map((name) => ({
    family: `Noto ${name}`,
    weights: [REGULAR],
  })),
];

function readFont(family: string, weight: string): Buffer {
  const folder = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}/${weight}`;
  const file = `${family.replaceAll(' ', '')}_${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(`${folder}/${file}`));
}

export interface Fonts {
  families: string[];
  files: Buffer[];
  /** For each family, the code points that every one of its weights can draw. */
  coverage: Set<number>[];
}

function drawable(file: Buffer): Set<number> {
  const font = create(file) as Font;
  // The character map also lists code points that lead to the "missing" glyph.
  return new Set(font.characterSet.filter((point) => font.hasGlyphForCodePoint(point)));
}

export function loadFonts(): Fonts {
  const files = TYPEFACES.map(({ family, weights }) => weights.map((w) => readFont(family, w)));
  return {
    families: TYPEFACES.map(({ family }) => family),
    files: files.flat(),
    coverage: files.map((weights) =>
      weights.map(drawable).reduce((all, one) => new Set([...all].filter((c) => one.has(c)))),
    ),
  };
}
