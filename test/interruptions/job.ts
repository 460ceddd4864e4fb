import { closeWorkbook } from '@/actions/drafts/closeWorkbook';
import { runOpenTask } from '@/actions/open/openActions';
import { openDocument } from '@/actions/open/openDocument';
import { changeQueueStep } from '@/actions/photos/photoQueue';
import { takePhoto } from '@/actions/photos/takePhoto';
import { overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { getPhotoQueue } from '@/stores/photoQueue.store';

import { createJpeg } from '../createJpeg';
import { confirmKeepRatio, startQueue } from '../photoSession';
import { readSavedPhotos } from '../savedPhotos';
import { readFirstSheet } from '../savedText';
import { ORIGINAL_URI } from '../saveSession';
import { enterValue } from '../sessionEdits';
import type { TestDevice } from '../testDevice';
import { addTemporaryFile } from '../testPhotoServices';

interface JobStep {
  /** Resolves with whether the step succeeded. */
  run: (device: TestDevice) => Promise<boolean>;
  /** What the step adds to the workbook, as `listContents` reports it. */
  content?: string;
}

const openOriginal = async ({ services, files }: TestDevice): Promise<boolean> => {
  const sizeBytes = files.get(ORIGINAL_URI)?.length ?? 0;
  const document = { uri: ORIGINAL_URI, displayName: 'report.xlsx', sizeBytes };
  const outcome = await runOpenTask(services, () =>
    openDocument(services, { ...document, access: 'writable' }),
  );
  return outcome === 'workbook';
};

const openCamera = async (device: TestDevice): Promise<boolean> => {
  await startQueue(device, 'B2:B3');
  await changeQueueStep(device.services, 'camera');
  return getPhotoQueue()?.step === 'camera';
};

const createEditStep = (reference: string, text: string): JobStep => ({
  run: (device) => enterValue(device, reference, text),
  content: `${reference}: ${text}`,
});

const createShotStep = (reference: string, grayLevel: number): JobStep => ({
  run: async ({ services, files }) => {
    const capturePhoto = async () => addTemporaryFile(files, createJpeg(grayLevel));
    return (await takePhoto(services, capturePhoto)) !== 'failed';
  },
  content: `${reference}: photo ${grayLevel}`,
});

export const JOB_STEPS: JobStep[] = [
  { run: openOriginal },
  createEditStep('A1', 'Checked'),
  { run: openCamera },
  createShotStep('B2', 48),
  createShotStep('B3', 200),
  { run: confirmKeepRatio },
  createEditStep('A2', 'Signed'),
  { run: async ({ services }) => (await overwriteOriginal(services)).status === 'saved' },
  { run: ({ services }) => closeWorkbook(services).then(() => true) },
];

/** Lists the texts of column A and the photos of a saved file. */
export const listContents = async (bytes: Uint8Array = new Uint8Array()): Promise<string[]> => {
  const sheet = await readFirstSheet(bytes);
  const contents: string[] = [];
  sheet.getColumn('A').eachCell({ includeEmpty: false }, ({ address, text }) => {
    contents.push(`${address}: ${text}`);
  });
  for (const { reference, grayLevel } of await readSavedPhotos(bytes)) {
    contents.push(`${reference}: photo ${grayLevel}`);
  }
  return contents;
};
