import type { StoreApi } from 'zustand';

import { useWorkbookStore } from './workbook.store';

/** Returns `store` to its initial state whenever a workbook is opened or closed. */
export const resetOnSessionChange = <State>(store: StoreApi<State>): void => {
  useWorkbookStore.subscribe((state, previousState) => {
    if (state.session?.draftId !== previousState.session?.draftId) {
      store.setState(store.getInitialState(), true);
    }
  });
};
