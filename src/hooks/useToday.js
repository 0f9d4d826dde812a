import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../lib/dates';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the local date, and renders again when the app resumes on another day. */
export function useToday() {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
