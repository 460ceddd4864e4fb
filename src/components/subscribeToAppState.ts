import { AppState } from 'react-native';

/** Calls `onChange` when the app enters or leaves the foreground. Returns the unsubscribe function. */
export const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};
