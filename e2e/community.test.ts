import type { WebSocketRoute } from 'playwright-core';
import { waitFor } from '../services/api/test/support/waitFor';
import type { Phone } from './support/phone';
import { describeInBrowser } from './support/suite';

const location = { latitude: 53.8008, longitude: -1.5491 };

async function say(phone: Phone, words: string) {
  await phone.fill('Message', words);
  await phone.tap('Send');
  await waitFor(async () => (await phone.field('Message').inputValue()) === '');
}

const transcript = async ({ page }: Phone) =>
  (await page.getByTestId('message').filter({ visible: true }).allInnerTexts()).reverse();

describeInBrowser('community', (app) => {
  test('two parents meet in a group and chat through a cut connection; one blocks the other', async () => {
    const ann = await app.openPhone({
      signedInAs: await app.server.createFamily({ displayName: 'Ann' }),
      location,
      path: '/app/community',
    });
    await ann.tap('Where I am', 'radio');
    await ann.tap('Add a group or event');
    await ann.fill('Title', 'Park meet');
    await ann.fill('Place', 'Roundhay Park');
    await ann.tap('Post');
    await ann.tap(/^Park meet/);
    await ann.tap('Open the chat');
    await ann.see('Say hello');
    await say(ann, '<b>one</b>');

    let isCut = false;
    const sockets: WebSocketRoute[] = [];
    const bea = await app.openPhone({
      signedInAs: await app.server.createFamily({ displayName: 'Bea' }),
      location,
      path: '/app/community',
      prepare: (page) =>
        page.routeWebSocket(/socket\.io/, (socket) => {
          if (isCut) return socket.close();
          socket.connectToServer();
          sockets.push(socket);
        }),
    });
    await bea.tap('Where I am', 'radio');
    await bea.find('button', /^Park meet/).waitFor();
    expect(await bea.accessibilityFaults()).toEqual([]);
    await bea.tap(/^Park meet/);
    await bea.tap('Join');
    await bea.tap('Open the chat');
    await bea.see('<b>one</b>');
    await say(bea, 'two');
    await ann.see(/^two$/);

    isCut = true;
    await Promise.all(sockets.map((socket) => socket.close()));
    await bea.see('Reconnecting');
    await say(ann, 'three');
    await say(ann, 'four');
    await bea.fill('Message', 'five');
    await bea.tap('Send');
    await bea.see('That was not sent');
    isCut = false;
    await bea.see(/^four$/);
    await bea.tap('Send');
    await ann.see(/^five$/);
    await waitFor(async () => (await bea.field('Message').inputValue()) === '');
    for (const phone of [ann, bea])
      expect(await transcript(phone)).toEqual(['<b>one</b>', 'two', 'three', 'four', 'five']);
    expect(await bea.accessibilityFaults()).toEqual([]);

    await ann.tap(/five/);
    await ann.tap('Report');
    await ann.fill('What is wrong?', 'Counting');
    await ann.tap('Send report');
    await ann.see('Your report has been sent');
    expect(await app.server.db.complaint.findMany()).toMatchObject([
      { reason: 'Counting', quote: 'five' },
    ]);
    await ann.tap(/five/);
    await ann.tap('Block');
    await ann.see('Bea is blocked');
    await say(bea, 'six');
    await say(ann, 'seven');
    expect(await transcript(ann)).toEqual(['<b>one</b>', 'three', 'four', 'seven']);
  }, 240_000);
});
