import type { StoreApi } from 'zustand';

import type { WorkbookSource } from '@/workbook/source';

import { useWorkbookStore } from './workbook.store';

/** Returns `store` to its initial state whenever a workbook is opened or closed. */
export const resetOnSessionChange = <State>(store: StoreApi<State>): void => {
  useWorkbookStore.subscribe((state, previousState) => {
    if (state.session?.draftId !== previousState.session?.draftId) {
      store.setState(store.getInitialState(), true);
    }
  });
};

const getOpenSource = (): WorkbookSource | undefined =>
  useWorkbookStore.getState().session?.workbook.source;

/** For background work: returns a check that the workbook that is open now is still open. */
export const createSessionGuard = (): (() => boolean) => {
  const source = getOpenSource();
  return () => source !== undefined && getOpenSource() === source;
};
