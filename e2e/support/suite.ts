import { afterAll, afterEach, beforeAll, describe } from '@jest/globals';
import { chromiumPath, startApp, type AppOptions, type RunningApp } from './browser';

const START_MS = 180_000;

/**
 * A `describe` with one server and one browser; each test's phones are closed and checked after it.
 * Without Chromium it is skipped, unless SKIP_NO_TESTS is set. `app` is filled in before the first test.
 */
export function describeInBrowser(
  name: string,
  tests: (app: RunningApp) => void,
  options: AppOptions | (() => Promise<AppOptions>) = {},
): void {
  const skipped = !chromiumPath && !process.env.SKIP_NO_TESTS;
  if (skipped)
    process.stderr.write(
      `Skipping "${name}": Chromium is not on PATH, and CHROMIUM_PATH is not set.\n`,
    );
  (skipped ? describe.skip : describe)(name, () => {
    const app: Partial<RunningApp> = {};
    beforeAll(async () => {
      Object.assign(app, await startApp(typeof options === 'function' ? await options() : options));
    }, START_MS);
    afterEach(() => app.closePhones?.());
    afterAll(() => app.stop?.());
    tests(app as RunningApp);
  });
}
