import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import type { Config } from '../../services/api/src/config/config';
import { WEB_BUILD_FOLDER } from '../../services/api/src/config/webBuild';
import { startTestServer, type TestServer } from '../../services/api/test/support/server';
import { Phone, type PhoneOptions } from './phone';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, or else the first on PATH. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)))
    .find(existsSync);

export interface AppOptions {
  /** The server's settings, such as AI_PROVIDER. */
  env?: Record<string, string | undefined>;
  config?: Partial<Config>;
  /** A .y4m or .mjpeg file for the camera to see, in place of a test pattern. */
  cameraFile?: string;
  /** A .wav file for the microphone to hear, in place of beeps. */
  microphoneFile?: string;
}

export interface RunningApp {
  server: TestServer;
  browser: Browser;
  /** A fresh install, with storage of its own. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Closes every phone, and throws if the app on any of them threw or contacted another host. */
  closePhones(): Promise<void>;
  stop(): Promise<void>;
}

export function launchBrowser({ cameraFile, microphoneFile }: AppOptions = {}): Promise<Browser> {
  if (!chromiumPath)
    throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath: chromiumPath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--deny-permission-prompts',
      '--use-fake-device-for-media-stream',
      ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
      ...(microphoneFile ? [`--use-file-for-fake-audio-capture=${microphoneFile}`] : []),
    ],
  });
}

/** The real server, serving the web build in WEB_DIR or the usual place, and a browser. */
export async function startApp(options: AppOptions = {}): Promise<RunningApp> {
  const webBuildFolder = resolve(process.env.WEB_DIR || WEB_BUILD_FOLDER);
  if (!existsSync(join(webBuildFolder, 'index.html'))) {
    throw new Error(`There is no web build in ${webBuildFolder}. "npm test" makes one.`);
  }
  const server = await startTestServer(options.env, { webBuildFolder, ...options.config });
  const browser = await launchBrowser(options).catch(async (error) => {
    await server.stop();
    throw error;
  });
  const phones: Phone[] = [];
  return {
    server,
    browser,
    async openPhone(phoneOptions = {}) {
      const phone = await Phone.create(browser, server.url, phoneOptions);
      phones.push(phone);
      await phone.arrive(phoneOptions);
      return phone;
    },
    async closePhones() {
      const closing = phones.splice(0);
      await Promise.all(closing.map((phone) => phone.context.close()));
      const problems = closing.flatMap((phone) => phone.problems);
      if (problems.length > 0) throw new Error(problems.join('\n'));
    },
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}
