import { useWorkbookStore } from '@/stores/workbook.store';
import type { WorkbookSource } from '@/workbook/source';

const getOpenSource = (): WorkbookSource | undefined =>
  useWorkbookStore.getState().session?.workbook.source;

/** For background work: returns a check that the workbook that is open now is still open. */
export const createSessionGuard = (): (() => boolean) => {
  const source = getOpenSource();
  return () => source !== undefined && getOpenSource() === source;
};
