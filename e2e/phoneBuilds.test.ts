import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_SCHEME } from '@homeed/shared/api/accounts';
import { OFFLINE_TOOLS, ROOT } from '../scripts/lib/freshness.js';
import { APP_FOLDER } from '../scripts/lib/tools';

const fromApp = createRequire(join(APP_FOLDER, 'package.json'));
const { AndroidConfig } = fromApp('expo/config-plugins');
const readManifest = async (file: string) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;

const project = mkdtempSync(join(tmpdir(), 'homeed-prebuild-'));
const IOS = 'ios/HomeEducationRecord';
let manifest: any;
let application: any;
let infoPlist: any;

const run = (script: string, ...args: string[]) =>
  execFileSync(process.execPath, [fromApp.resolve(script), ...args], {
    cwd: project,
    env: { ...process.env, ...OFFLINE_TOOLS, CI: '1', IOS_DEVELOPMENT: '' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const nameOf = (entry: any): string => entry.$['android:name'];
const isRemoved = (entry: any) => entry.$['tools:node'] === 'remove';

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP_FOLDER, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run('expo/bin/cli', 'prebuild', '--no-install');
  manifest = await readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));
  [application] = manifest.application;
  infoPlist = fromApp('@expo/plist').default.parse(
    readFileSync(join(project, IOS, 'Info.plist'), 'utf8'),
  );
}, 180_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

/** What Gradle would merge in from the manifests of the app's native libraries. */
async function librariesPermissions(): Promise<string[]> {
  const { dependencies } = fromApp('./package.json');
  const files = Object.keys({ ...dependencies, ...fromApp('expo/package.json').dependencies })
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(files.map(readManifest));
  return manifests.flatMap((library) => library['uses-permission'] ?? []).map(nameOf);
}

describe('Android', () => {
  test('has only the permissions that the app uses, once libraries have added theirs', async () => {
    const own = manifest['uses-permission'];
    const fromLibraries = await librariesPermissions();
    expect(fromLibraries).toContain('android.permission.ACCESS_WIFI_STATE');

    const merged = new Set([...own.map(nameOf), ...fromLibraries]);
    for (const entry of own.filter(isRemoved)) merged.delete(nameOf(entry));
    expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    const storage = own.find((entry: any) => nameOf(entry).endsWith('WRITE_EXTERNAL_STORAGE'));
    expect(storage.$['android:maxSdkVersion']).toBe('28');
  });

  test('is left out of backups, and refuses plain HTTP', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
    expect(application.$['android:networkSecurityConfig']).toBeUndefined();
  });

  test('adds no background component, and removes those that send ML Kit’s metrics', () => {
    const components = [...application.service, ...application.receiver];
    expect(components.filter((entry) => !isRemoved(entry))).toEqual([]);
    expect(components.map(nameOf)).toEqual([
      expect.stringMatching(/^com\.google\.android\.datatransport\..*\.TransportBackendDiscovery$/),
      expect.stringMatching(/^com\.google\.android\.datatransport\..*\.JobInfoSchedulerService$/),
      expect.stringMatching(/^com\.google\.android\.datatransport\..*SchedulerBroadcastReceiver$/),
    ]);
  });

  test('opens sign-in links', () => {
    const links = application.activity[0]['intent-filter'].flatMap(({ data }: any) => data ?? []);
    expect(links.map(({ $ }: any) => $['android:scheme'])).toEqual([APP_SCHEME]);
  });
});

describe('iOS', () => {
  test('asks for four permissions in its own words, and never runs in the background', () => {
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/photograph.*barcodes/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/moment.*groups/),
      NSMicrophoneUsageDescription: expect.stringMatching(/voice notes.*server/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/photos that you choose/),
    });
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('refuses plain HTTP', () => {
    expect({ ...infoPlist.NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('opens sign-in links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
  });
});

test.each([
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
  `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  `${IOS}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`,
])('the icon or splash is drawn into %s', (file) => {
  expect(readFileSync(join(project, file)).length).toBeGreaterThan(1000);
});
