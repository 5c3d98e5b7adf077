import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const usePreference = create(
  persist<{ recordsPlace: boolean }>(() => ({ recordsPlace: true }), {
    name: 'location-preference',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setRecordsPlace(recordsPlace: boolean): void {
  usePreference.setState({ recordsPlace });
}

/** Whether new moments logged on this device take its location. */
export function useRecordsPlace(): boolean {
  return usePreference(({ recordsPlace }) => recordsPlace);
}

/** Waits for the stored choice, so that a parent who said no is never located at start-up. */
export async function recordsPlace(): Promise<boolean> {
  if (!usePreference.persist.hasHydrated()) await usePreference.persist.rehydrate();
  return usePreference.getState().recordsPlace;
}
