import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Line, type Page } from 'tesseract.js';
import { AiFailure } from '../failure';
import { openPhoto } from './openPhoto';

const SIDE = 1600;
/** Out of 100. Leaves, carpets and handwriting come back as letters too, but score far lower. */
const SURE_LINE = 80;
const SURE_WORD = 60;
const LEAST_WORDS = 2;
const MOST_CHARACTERS = 1000;

export interface PrintReader {
  read(file: string): Promise<string>;
  scour(file: string): Promise<string>;
}

function isSure({ confidence, words, text }: Line): boolean {
  return (
    confidence >= SURE_LINE &&
    words.every((word) => word.confidence >= SURE_WORD) &&
    /\p{L}{3}|\d\s*[-+x×÷=/]\s*\d/u.test(text)
  );
}

function sureText({ blocks }: Page): string {
  const text = (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(isSure)
    .map((line) => line.text.trim())
    .join('\n');
  if ((text.match(/\p{L}{3,}|\d+/gu) ?? []).length < LEAST_WORDS && !/\p{L}{6}/u.test(text)) {
    return '';
  }
  // Cutting at a line's end cannot leave half a name or date that the privacy gate would miss.
  return text.slice(0, `${text}\n`.lastIndexOf('\n', MOST_CHARACTERS) + 1).trim();
}

export async function loadPrintReader(): Promise<PrintReader> {
  const languageData = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  // With no langPath it would fetch from a CDN, and by default it caches into the working folder.
  const engine = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dirname(languageData), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });

  async function recognise(file: string, degrees: number): Promise<Page> {
    const image = await openPhoto(file, SIDE)
      .rotate(degrees)
      .greyscale()
      .png({ compressionLevel: 1 })
      .toBuffer()
      .catch(() => {
        throw new AiFailure('bad_media', 'The photo is damaged, or over 50 megapixels.');
      });
    return (await engine.recognize(image, { rotateAuto: true }, { blocks: true })).data;
  }

  return {
    read: async (file) => sureText(await recognise(file, 0)),
    async scour(file) {
      let text = '';
      for (const degrees of [0, 90, 180, 270]) text += `${(await recognise(file, degrees)).text}\n`;
      return text;
    },
  };
}
