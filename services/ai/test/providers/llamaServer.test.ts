import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { describeWith } from '../../../../packages/report/test/support/programs';
import type { AiTask } from '../../src/providers/types';
import { createAiService } from '../../src/service';
import { readAiSettings } from '../../src/settings';
import { writeUpTask } from '../../src/writeUp/task';
import type { WriteUpInput } from '../../src/writeUp/types';
import { gated } from '../support/inputs';
import { printedSheet } from '../support/media';
import { startLlamaServer } from '../support/tinyModel';

describeWith('llama-server')('a real llama-server', () => {
  let folder: string;
  let llama: Awaited<ReturnType<typeof startLlamaServer>>;
  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'homeed-llama-'));
    llama = await startLlamaServer(folder, 'test-key');
  });
  afterAll(async () => {
    await llama.stop();
    rmSync(folder, { recursive: true });
  });

  const serviceWith = (AI_SERVER_KEY = 'test-key') =>
    createAiService(
      readAiSettings(
        {
          AI_PROVIDER: 'model-server',
          AI_SERVER_URL: llama.url,
          AI_SERVER_KEY,
          AI_SERVER_TIMEOUT_SECONDS: '80',
        },
        { tryOut: false },
      ),
    );

  test('answers in the shape that it is asked for', async () => {
    const replySchema = z.object({ subject: z.enum(['maths', 'music']) });
    const task: AiTask<WriteUpInput, unknown> = {
      ...writeUpTask,
      replySchema,
      validate: (reply) => reply,
    };
    expect(await serviceWith().perform(task, await gated())).toEqual({
      subject: expect.stringMatching(/^(maths|music)$/),
    });
  });

  test("accepts a write-up's request, and its nonsense is refused as malformed", async () => {
    await expect(serviceWith().perform(writeUpTask, await gated())).rejects.toMatchObject({
      reason: 'malformed',
    });
  });

  test('a photo sent to a text model fails with the likely cause', async () => {
    const file = join(folder, 'sheet.jpg');
    writeFileSync(file, await printedSheet(['Fractions']));
    await expect(
      serviceWith().perform(writeUpTask, await gated({ photo: { file, print: '' } })),
    ).rejects.toThrow('check that its model reads images');
  });

  test('a wrong key is refused', async () => {
    await expect(serviceWith('wrong').perform(writeUpTask, await gated())).rejects.toThrow('401');
  });
});
