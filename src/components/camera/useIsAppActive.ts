import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

export const useIsAppActive = (): boolean =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
