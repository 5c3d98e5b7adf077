// Redraws the pictures of the demo family's reports in docs/images. Needs pdftoppm.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createReport } from '@homeed/shared/api/reports';
import sharp from 'sharp';
import { loadDemoFamily } from '../services/api/src/demo/demoFamily';
import { startTestServer } from '../services/api/test/support/server';

const PAGE = { width: 520, height: 735 };
const GAP = 16;

function pagePicture(pdf: Buffer, page: number): Promise<Buffer> {
  const only = ['-f', String(page), '-l', String(page)];
  const png = execFileSync('pdftoppm', ['-png', '-r', '150', ...only, '-'], {
    input: pdf,
    maxBuffer: 1e8,
  });
  return sharp(png).resize(PAGE).toBuffer();
}

/** The first page that has a photo, after `page`. */
function illustratedPageAfter(pdf: Buffer, page: number): number {
  const list = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  const pages = [...list.matchAll(/^ *(\d+) +\d+ image/gm)].map((match) => Number(match[1]));
  return pages.find((candidate) => candidate > page) ?? page;
}

const server = await startTestServer();
try {
  const demo = await loadDemoFamily(server.ctx);
  const api = server.as(demo.token);
  for (const style of ['authority', 'family'] as const) {
    const body = { childId: demo.childId, ...demo.period, style };
    const { pdfKey } = await api.call(createReport, { body });
    const pdf = (await api.request('GET', `/media/${pdfKey}`)).bytes;
    const pages = style === 'authority' ? [1, 2, 3] : [1, 3, illustratedPageAfter(pdf, 12)];
    const pictures = await Promise.all(pages.map((page) => pagePicture(pdf, page)));
    const size = { width: pages.length * (PAGE.width + GAP) + GAP, height: PAGE.height + 2 * GAP };
    const file = fileURLToPath(new URL(`../docs/images/report-${style}.png`, import.meta.url));
    await sharp({ create: { ...size, channels: 3, background: '#DEDDE5' } })
      .composite(
        pictures.map((input, at) => ({ input, top: GAP, left: GAP + at * (PAGE.width + GAP) })),
      )
      .png({ palette: true, colours: 128, dither: 0 })
      .toFile(file);
    console.log(`Wrote ${file}`);
  }
} finally {
  await server.stop();
}
