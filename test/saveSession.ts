import type { SaveOutcome } from '@/actions/save/saveOutcome';
import { useDialogStore } from '@/stores/dialog.store';

import { buildXlsx } from './buildXlsx';
import { openTestSession } from './session';
import { enterValue } from './sessionEdits';
import { createTestDevice, type TestDevice } from './testDevice';

export const ORIGINAL_URI = 'Downloads/report.xlsx';

export const buildOriginal = (): Promise<Uint8Array> =>
  buildXlsx({ sheets: [{ cells: { A1: 'Original' } }] });

/** Opens `ORIGINAL_URI` and changes its A1 from "Original" to "Edited". */
export const openEditedSession = async (
  faults: TestDevice['faults'] = {},
): Promise<TestDevice & { originalBytes: Uint8Array }> => {
  const originalBytes = await buildOriginal();
  const device = createTestDevice();
  device.faults.documentAccess = faults.documentAccess;
  await openTestSession(originalBytes, device);
  await enterValue(device, 'A1', 'Edited');
  Object.assign(device.faults, faults);
  return { ...device, originalBytes };
};

/** Returns `saved`, `canceled` or the code of the error. */
export const getOutcomeCode = (outcome: SaveOutcome): string =>
  outcome.status === 'failed' ? outcome.error.code : outcome.status;

let stopAnsweringDialogs: (() => void) | undefined;

afterEach(() => stopAnsweringDialogs?.());

/**
 * Answers the dialogs of the rest of the test with the buttons `labels`, in order, and dismisses any
 * further ones. Returns a list that receives their titles.
 */
export const answerDialogs = (...labels: string[]): string[] => {
  const titles: string[] = [];
  stopAnsweringDialogs?.();
  stopAnsweringDialogs = useDialogStore.subscribe(({ pendingDialogs: [dialog], closeDialog }) => {
    if (!dialog) return;
    const choice = dialog.choices.find(({ label }) => label === labels[titles.length]);
    titles.push(dialog.title);
    closeDialog(choice?.id ?? null);
  });
  return titles;
};
