// Redraws the pictures of the app in docs/images. Needs Chromium, and the web build that "npm test" makes.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { startApp } from '../e2e/support/browser';
import type { Phone } from '../e2e/support/phone';
import { openRoute, settle } from '../e2e/support/tour';
import { loadDemoFamily } from '../services/api/src/demo/demoFamily';

const SCREEN = { width: 375, height: 812 };
const GAP = 20;
const GROUNDS = { light: '#EDE9FE', dark: '#2A2347' };
const CORNERS = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="24"/></svg>`,
);

async function picture(phone: Phone): Promise<Buffer> {
  await settle(phone);
  await phone.page.evaluate('document.activeElement.blur()');
  await phone.page.waitForFunction('[...document.images].every((image) => image.complete)');
  const png = await phone.page.screenshot({ animations: 'disabled' });
  return sharp(png)
    .composite([{ input: CORNERS, blend: 'dest-in' }])
    .toBuffer();
}

async function pictures(phone: Phone, momentId: string): Promise<Buffer[]> {
  await phone.see('3 moments to review');
  await phone.see('frogspawn');
  const taken = [await picture(phone)];
  await openRoute(phone, 'Moment', { id: momentId });
  await phone.find('img', 'The photo for this moment').first().waitFor();
  taken.push(await picture(phone));
  for (const route of ['Diary', 'Bookshelf']) {
    await openRoute(phone, route);
    taken.push(await picture(phone));
  }
  await openRoute(phone, 'NewReport');
  await phone.tap('Last 12 months', 'radio');
  await phone.find('heading', 'Preview').evaluate((heading) => heading.scrollIntoView());
  return [...taken, await picture(phone)];
}

const app = await startApp({ env: { AI_PROVIDER: 'built-in' } });
try {
  const demo = await loadDemoFamily(app.server.ctx);
  const photo = await app.server.db.moment.findFirstOrThrow({
    where: { kind: 'photo' },
    orderBy: { capturedAt: 'desc' },
  });
  for (const scheme of ['light', 'dark'] as const) {
    const phone = await app.openPhone({ signedInAs: demo, dark: scheme === 'dark' });
    if (scheme === 'light') {
      await phone.tap('Log a moment');
      await phone.fill('What happened?', 'Found frogspawn in the pond and drew its life cycle');
      await phone.tap('Save');
      await phone.see('4 moments to review');
      await phone.tap(/frogspawn/);
      await phone.tap('Approve');
      await phone.see('Approved for reports');
      await phone.page.goto('/');
      await phone.see('Synced');
    }
    const screens = await pictures(phone, photo.id);
    const step = SCREEN.width + GAP;
    const size = { width: screens.length * step + GAP, height: SCREEN.height + 2 * GAP };
    const file = fileURLToPath(new URL(`../docs/images/app-${scheme}.png`, import.meta.url));
    await sharp({ create: { ...size, channels: 3, background: GROUNDS[scheme] } })
      .composite(screens.map((input, at) => ({ input, top: GAP, left: GAP + at * step })))
      .png({ palette: true, dither: 0.4 })
      .toFile(file);
    console.log(`Wrote ${file}`);
  }
} finally {
  await app.stop();
}
