import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** Renders the caller again when the app resumes on a later day, so that "Today" stays true. */
export const useRenderOnNewDay = (): void => {
  useSyncExternalStore(subscribeToAppState, () => new Date().toDateString());
};
