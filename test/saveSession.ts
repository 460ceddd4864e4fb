import { runCommand } from '@/actions/commands/runCommand';
import type { SaveOutcome } from '@/actions/save/saveOutcome';
import type { Services } from '@/services/services';
import { useDialogStore } from '@/stores/dialog.store';
import { setCellValue } from '@/workbook/commands/setCellValue';

import { buildXlsx } from './buildXlsx';
import { openTestSession } from './session';
import { createTestDevice, type TestDevice } from './testDevice';
import { parseCell } from './workbooks';

export const ORIGINAL_URI = 'Downloads/report.xlsx';

export const buildOriginal = (): Promise<Uint8Array> =>
  buildXlsx({ sheets: [{ cells: { A1: 'Original' } }] });

export const setCellText = (
  services: Services,
  reference: string,
  text: string,
): Promise<boolean> =>
  runCommand(services, (sheet) => setCellValue(sheet, parseCell(reference), text));

/** Opens `ORIGINAL_URI` and changes its A1 from "Original" to "Edited". */
export const openEditedSession = async (
  faults: TestDevice['faults'] = {},
): Promise<TestDevice & { originalBytes: Uint8Array }> => {
  const originalBytes = await buildOriginal();
  const device = createTestDevice();
  device.faults.documentAccess = faults.documentAccess;
  await openTestSession(originalBytes, device);
  await setCellText(device.services, 'A1', 'Edited');
  Object.assign(device.faults, faults);
  return { ...device, originalBytes };
};

/** Returns `saved`, `canceled` or the code of the error. */
export const getOutcomeCode = (outcome: SaveOutcome): string =>
  outcome.status === 'failed' ? outcome.error.code : outcome.status;

export const listKeys = ({ files }: Pick<TestDevice, 'files'>, prefix: string): string[] =>
  [...files.keys()].filter((key) => key.startsWith(prefix));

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
