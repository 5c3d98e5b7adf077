import { startHeldModelServer } from '../../../ai/test/support/modelServer';
import { makeWav } from '../support/mediaFiles';
import { descendantsOf } from '../support/processes';
import { startTestServer } from '../support/server';
import { waitFor } from '../support/waitFor';
import { askForWriteUp, logMoment, upload, writeUp, writtenUp } from '../support/writeUps';

const text = 'Counted the coins in her piggy bank';

it('fails a write-up when the model server hangs, keeps the note, and succeeds on a retry', async () => {
  const model = await startHeldModelServer();
  const server = await startTestServer({
    AI_PROVIDER: 'model-server',
    AI_SERVER_URL: model.url,
    AI_SERVER_TIMEOUT_SECONDS: '5',
  });
  try {
    const family = await server.createFamily();
    const { id } = await logMoment(family, { text });
    (await model.next()).res.write('{"choices":');
    expect(await writtenUp(family, id)).toMatchObject({ aiState: 'failed', text });

    await askForWriteUp(family, id);
    (await model.next()).answer();
    expect(await writtenUp(family, id)).toMatchObject({ aiState: 'done', text });
  } finally {
    await model.stop();
    await server.stop();
  }
});

it('finishes a write-up whose worker is killed, and fails only an over-long recording', async () => {
  const server = await startTestServer({ AI_PROVIDER: 'built-in' });
  try {
    const family = await server.createFamily();
    const { id } = await logMoment(family, { text });
    const worker = await waitFor(() =>
      descendantsOf(process.pid).find(({ command }) => command.includes('textWorker')),
    );
    process.kill(worker.pid, 'SIGKILL');
    expect(await writtenUp(family, id, 120_000)).toMatchObject({ aiState: 'done' });

    const mediaKey = await upload(family, makeWav(400));
    const voice = await logMoment(family, { kind: 'voice', mediaKey });
    expect(await writtenUp(family, voice.id, 120_000)).toMatchObject({
      aiState: 'failed',
      mediaKey,
    });
    expect(await writeUp(family, { text })).toMatchObject({ aiState: 'done' });
  } finally {
    await server.stop();
  }
}, 300_000);
