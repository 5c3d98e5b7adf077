import { getModel, getVersion } from 'react-native-device-info';

export interface DeviceDescription {
  appVersion: string;
  deviceModel: string;
}

export function describeDevice(): DeviceDescription {
  return {
    appVersion: getVersion(),
    deviceModel: getModel()
      .replace(/[^\w .,()+/-]/g, '_')
      .slice(0, 60),
  };
}

export function onUncaughtError(listener: (error: unknown) => void): void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usualHandler(error, isFatal);
  });
}
