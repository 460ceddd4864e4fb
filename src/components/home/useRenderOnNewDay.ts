import { useSyncExternalStore } from 'react';

import { subscribeToAppState } from '../subscribeToAppState';

/** Renders the caller again when the app resumes on a later day, so that "Today" stays true. */
export const useRenderOnNewDay = (): void => {
  useSyncExternalStore(subscribeToAppState, () => new Date().toDateString());
};
