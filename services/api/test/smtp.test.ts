import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { confirmEmail } from '@homeed/shared/api/accounts';
import { SMTPServer } from 'smtp-server';
import { startTestServer, type TestServer } from './support/server';
import { waitFor } from './support/waitFor';

const received: { to: string[]; message: string }[] = [];
let refusalsLeft = 0;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  async onData(stream, { envelope }, done) {
    const message = await text(stream);
    if (refusalsLeft-- > 0) return done(Object.assign(new Error('Busy'), { responseCode: 451 }));
    received.push({ to: envelope.rcptTo.map(({ address }) => address), message });
    done();
  },
});

let server: TestServer;
beforeAll(async () => {
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  server = await startTestServer({
    SMTP_URL: `smtp://record:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'Record <record@example.test>',
    LOG_LEVEL: 'silent',
  });
});
afterAll(async () => {
  await server.stop();
  await new Promise<void>((resolve) => smtp.close(resolve));
});

const receivedBy = (email: string) => waitFor(() => received.find(({ to }) => to.includes(email)));

it('delivers a working code, although the mail server refused at first', async () => {
  refusalsLeft = 1;
  const family = await server.createFamily();
  const { message } = await receivedBy(family.email);
  expect(message).toContain('From: Record <record@example.test>');
  const code = /code is (\d+)/.exec(message)![1];
  expect((await family.api.call(confirmEmail, { body: { code } })).emailConfirmed).toBe(true);
  expect(server.mail.all(family.email)).toEqual([]);
});

it('keeps a line break in a subject from becoming a header', async () => {
  const subject = 'Hello\r\nBcc: other@example.test';
  await server.ctx.mail.send({ to: 'one@example.test', subject, text: 'Hello' });
  const { to, message } = await receivedBy('one@example.test');
  expect(to).toEqual(['one@example.test']);
  expect(message).not.toMatch(/^Bcc:/m);
});
