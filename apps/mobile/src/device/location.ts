import type { Spot } from '@homeed/shared/moments/places';
import * as Location from 'expo-location';

/** A fix that takes longer may be of somewhere else. */
const LONGEST_WAIT_MS = 60_000;
// Without `maximumAge` a browser answers with any position that it remembers.
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  maximumAge: 0,
  mayShowUserSettingsDialog: false,
};

/** Asks only if the person has never answered. */
async function mayLocate(): Promise<boolean> {
  const { status, granted } = await Location.getForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.UNDETERMINED) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Where the device is; null if that is refused, switched off or not found in time. */
export async function locate(): Promise<Spot | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await mayLocate())) return null;
    const fix = await Promise.race([
      Location.getCurrentPositionAsync(FIX_OPTIONS),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), LONGEST_WAIT_MS))),
    ]);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
