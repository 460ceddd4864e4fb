import { runCommand } from '@/actions/commands/runCommand';
import { confirmPhotos } from '@/actions/photos/confirmPhotos';
import { changeQueueStep } from '@/actions/photos/photoQueue';
import { startInsertion } from '@/actions/photos/startPhotoQueue';
import { takePhoto } from '@/actions/photos/takePhoto';
import type { Services } from '@/services/services';
import { usePhotoQueueStore } from '@/stores/photoQueue.store';
import { useSelectionStore } from '@/stores/selection.store';
import { getActiveSheet } from '@/stores/workbook.store';
import type { CellValue } from '@/workbook/cell';
import { setCellValue } from '@/workbook/commands/setCellValue';
import { getCell } from '@/workbook/sheetCells';

import type { TestDevice } from './testDevice';
import { parseCell, parseRange } from './workbooks';

export const enterValue = (
  { services }: { services: Services },
  reference: string,
  value: CellValue,
): Promise<boolean> =>
  runCommand(services, (sheet) => setCellValue(sheet, parseCell(reference), value));

export const readValue = (reference: string): CellValue =>
  getCell(getActiveSheet(), parseCell(reference)).content.value;

/** Opens the camera for the cells of `reference`, and takes `shotCount` distinct shots. */
export const takeShots = async (
  { services }: TestDevice,
  reference: string,
  shotCount: number,
): Promise<void> => {
  useSelectionStore.getState().selectRanges([parseRange(reference)]);
  await startInsertion(services);
  await changeQueueStep(services, 'camera');
  for (let index = 0; index < shotCount; index += 1) {
    await takePhoto(services, () => services.camera.capturePhoto('off'));
  }
  await usePhotoQueueStore.getState().processingTask;
};

export const insertShots = async (
  device: TestDevice,
  reference: string,
  shotCount: number,
): Promise<void> => {
  await takeShots(device, reference, shotCount);
  await confirmPhotos(device.services, { size: { sizeMode: 'ratio' } });
};

export const listFileKeys = ({ files }: TestDevice, prefix: string): string[] =>
  [...files.keys()].filter((key) => key.startsWith(prefix));
