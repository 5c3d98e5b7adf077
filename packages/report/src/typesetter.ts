import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { composeContent } from './content';
import { loadFonts } from './fonts';
import type { ReportInput } from './input';
import { createPrinter } from './printable';

const TEMPLATES = fileURLToPath(new URL('../templates', import.meta.url));

/** Typst blocks while it works, so a server calls this through `createPress`. */
export function createTypesetter(): (input: ReportInput) => Buffer {
  const fonts = loadFonts();
  const printer = createPrinter(fonts.coverage);
  const compiler = NodeCompiler.create({
    workspace: TEMPLATES,
    fontArgs: [{ fontBlobs: fonts.files }],
  });

  return (input) => {
    try {
      for (const [key, { bytes }] of input.photos) {
        compiler.mapShadow(join(TEMPLATES, 'photos', `${key}.jpg`), Buffer.from(bytes));
      }
      // People's words travel as JSON strings, so none of them is ever read as markup.
      const inputs = {
        content: JSON.stringify(composeContent(input, printer)),
        fonts: JSON.stringify(fonts.families),
      };
      // In one call, since a compiled document handed to JavaScript lingers until it is collected.
      return compiler.pdf(
        { mainFilePath: join(TEMPLATES, 'report.typ'), inputs },
        { pdfStandard: 'ua-1', creationTimestamp: Math.floor(Date.now() / 1000) },
      );
    } finally {
      compiler.resetShadow();
      compiler.evictCache(0);
    }
  };
}
