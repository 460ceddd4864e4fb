import { create } from 'zustand';

interface DocumentFetchStore {
  /** The files that a picker or another app has yet to deliver. A cloud download reports no progress. */
  fetchCount: number;
  trackFetch: <Result>(delivery: Promise<Result>) => Promise<Result>;
}

export const useDocumentFetchStore = create<DocumentFetchStore>()((set, get) => ({
  fetchCount: 0,
  trackFetch: (delivery) => {
    set({ fetchCount: get().fetchCount + 1 });
    return delivery.finally(() => set({ fetchCount: get().fetchCount - 1 }));
  },
}));

export const { trackFetch } = useDocumentFetchStore.getState();
