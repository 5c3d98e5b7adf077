import { version } from '../../package.json';
import type { DeviceDescription } from './diagnostics';

export function describeDevice(): DeviceDescription {
  return { appVersion: version, deviceModel: 'Browser' };
}

export function onUncaughtError(listener: (error: unknown) => void): void {
  window.addEventListener('error', ({ error }) => listener(error));
}
