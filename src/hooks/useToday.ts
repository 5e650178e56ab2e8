import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the start of today, and renders again after midnight so that "Today" stays true. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}
