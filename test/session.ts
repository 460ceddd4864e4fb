import type { StoreApi } from 'zustand';

import { loadStoredState } from '@/actions/drafts/loadStoredState';
import { continueDraft, openPickedFile } from '@/actions/open/openActions';
import type { OpenOutcome } from '@/actions/open/openOutcome';
import { useDialogStore } from '@/stores/dialog.store';
import { type DraftSummary, useDraftsStore } from '@/stores/drafts.store';
import { useProgressStore } from '@/stores/progress.store';
import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import { useStorageLockStore } from '@/stores/storageLock.store';
import { useWorkbookStore } from '@/stores/workbook.store';

import { readSampleReport } from './fixtures';
import { createTestDevice, type TestDevice } from './testDevice';

/** Opens `bytes` through the document picker, as `Downloads/report.xlsx`. */
export const openTestSession = async (
  bytes = readSampleReport(),
  device = createTestDevice(),
): Promise<TestDevice> => {
  device.pickFile.mockResolvedValueOnce({ name: 'report.xlsx', bytes });
  const outcome = await openPickedFile(device.services);
  if (outcome !== 'workbook') throw new Error(`outcome of openPickedFile is ${outcome}`);
  await useStorageLockStore.getState().queueTail;
  return device;
};

const resetStore = <State>(store: StoreApi<State>): void =>
  store.setState(store.getInitialState(), true);

/** Simulates a kill and a new start: only the files and AsyncStorage survive. */
export const restartApp = async ({ files }: Pick<TestDevice, 'files'>): Promise<TestDevice> => {
  resetStore(useWorkbookStore);
  resetStore(useDraftsStore);
  resetStore(useStorageLockStore);
  resetStore(useSaveRecoveryStore);
  resetStore(useDialogStore);
  resetStore(useProgressStore);
  const device = createTestDevice(files);
  await loadStoredState(device.services);
  return device;
};

export const getLatestDraft = (): DraftSummary => {
  const [draft] = useDraftsStore.getState().drafts;
  if (!draft) throw new Error('drafts is empty');
  return draft;
};

export const continueLatestDraft = ({ services }: TestDevice): Promise<OpenOutcome> =>
  continueDraft(services, getLatestDraft().draftId);
