import { runCommand } from '@/actions/commands/runCommand';
import { changeQueueStep } from '@/actions/photos/photoQueue';
import { getActiveSheet } from '@/stores/workbook.store';
import type { CellValue } from '@/workbook/cell';
import { setCellValue } from '@/workbook/commands/setCellValue';
import { getCell } from '@/workbook/sheetCells';

import { confirmKeepRatio, startQueue, takeShot, waitForProcessing } from './photoSession';
import type { TestDevice } from './testDevice';
import { parseCell } from './workbooks';

export const enterValue = (
  { services }: TestDevice,
  reference: string,
  value: CellValue,
): Promise<boolean> =>
  runCommand(services, (sheet) => setCellValue(sheet, parseCell(reference), value));

export const readValue = (reference: string): CellValue =>
  getCell(getActiveSheet(), parseCell(reference)).content.value;

/** Opens the camera for the cells of `reference`, and takes `shotCount` distinct shots. */
export const takeShots = async (
  device: TestDevice,
  reference: string,
  shotCount: number,
): Promise<void> => {
  await startQueue(device, reference);
  await changeQueueStep(device.services, 'camera');
  for (let index = 0; index < shotCount; index += 1) await takeShot(device);
  await waitForProcessing();
};

export const insertShots = async (
  device: TestDevice,
  reference: string,
  shotCount: number,
): Promise<void> => {
  await takeShots(device, reference, shotCount);
  await confirmKeepRatio(device);
};

export const listFileKeys = ({ files }: TestDevice, prefix: string): string[] =>
  [...files.keys()].filter((key) => key.startsWith(prefix));
