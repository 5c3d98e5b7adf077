import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

// The barcode scanner's ML Kit reports its use to Google through these, and has no switch for it.
const TRANSPORT = 'com.google.android.datatransport.runtime';
const METRICS_SERVICES = [
  `${TRANSPORT}.backends.TransportBackendDiscovery`,
  `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const METRICS_RECEIVERS = [
  `${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

const STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
/** Up to Android 9, the image picker opens the camera only with the storage permission. */
const LAST_SDK_NEEDING_STORAGE = '28';

/** Puts `attributes` in place of any entry with this name. */
function withEntry<Entry extends { $: { 'android:name': string } }>(
  entries: Entry[] | undefined,
  name: string,
  attributes: Record<string, string>,
): Entry[] {
  const others = (entries ?? []).filter(({ $ }) => $['android:name'] !== name);
  return [...others, { $: { 'android:name': name, ...attributes } } as Entry];
}

function makePrivate(file: Manifest): Manifest {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(file);
  const removed = { 'tools:node': 'remove' };
  for (const name of METRICS_SERVICES) {
    application.service = withEntry(application.service, name, removed);
  }
  for (const name of METRICS_RECEIVERS) {
    application.receiver = withEntry(application.receiver, name, removed);
  }
  // The debug build's own manifest turns this back on, to reach Metro.
  application.$['android:usesCleartextTraffic'] = 'false';
  file.manifest['uses-permission'] = withEntry(file.manifest['uses-permission'], STORAGE, {
    'android:maxSdkVersion': LAST_SDK_NEEDING_STORAGE,
    'tools:replace': 'android:maxSdkVersion',
  });
  return AndroidConfig.Manifest.ensureToolsAvailable(file);
}

const withPrivateManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => ({ ...mod, modResults: makePrivate(mod.modResults) }));

export default withPrivateManifest;
