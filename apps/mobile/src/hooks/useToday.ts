import { instantAt, shiftDay, today, type Day } from '@homeed/shared/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onNewDay(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    timer = setTimeout(check, Date.parse(instantAt(shiftDay(today(), 1))) - Date.now() + 1);
    notify();
  };
  check();
  // Timers stand still while the app is in the background.
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** The UK day, which turns over at midnight while the screen is open. */
export function useToday(): Day {
  return useSyncExternalStore(onNewDay, today);
}
