import { serve } from '../../src/workers/serve';

const methods = {
  pid: () => process.pid,
  crash: (): void => process.exit(1),
  spin: (): void => {
    for (;;);
  },
  fail: (): void => {
    throw new Error('no good');
  },
};
export type FragileMethods = typeof methods;

serve(methods);
