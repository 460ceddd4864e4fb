import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '../subscribeToAppState';

export const useIsAppActive = (): boolean =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
