import { WorkerProcess } from '../src/workers/workerProcess';
import type { FragileMethods } from './support/fragileWorker';

let worker: WorkerProcess<FragileMethods>;
beforeEach(() => {
  worker = new WorkerProcess(new URL('./support/fragileWorker', import.meta.url), 10_000);
});
afterEach(() => worker.close());

test('a worker killed while idle is replaced without failing a call', async () => {
  const pid = await worker.call('pid');
  process.kill(pid, 'SIGKILL');
  expect(await worker.call('pid')).not.toBe(pid);
});

test('a call that kills its worker fails, and those behind it succeed', async () => {
  const [crashed, behind] = await Promise.allSettled([worker.call('crash'), worker.call('pid')]);
  expect(crashed).toMatchObject({
    reason: { message: 'The worker process stopped during crash.' },
  });
  expect(behind.status).toBe('fulfilled');
});

test('a worker that overruns is stopped and replaced', async () => {
  const pid = await worker.call('pid');
  await expect(worker.call('spin')).rejects.toThrow('spin took over 10 s.');
  expect(await worker.call('pid')).not.toBe(pid);
  expect(() => process.kill(pid, 0)).toThrow();
});

test('an ordinary error keeps the worker', async () => {
  const pid = await worker.call('pid');
  await expect(worker.call('fail')).rejects.toThrow('no good');
  expect(await worker.call('pid')).toBe(pid);
});
