import { buildXlsx } from '@test/buildXlsx';
import { openTestSession } from '@test/session';
import { insertShots, takeShots } from '@test/sessionEdits';
import type { TestDevice } from '@test/testDevice';

import { undoCommand } from '@/actions/commands/history';
import { runCommand } from '@/actions/commands/runCommand';
import { overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { copySheet } from '@/workbook/commands/sheets';

import { countUnsavedPhotos } from './countUnsavedPhotos';

let device: TestDevice;

beforeEach(async () => {
  device = await openTestSession(await buildXlsx());
  await insertShots(device, 'B1:B2', 2);
});

describe('countUnsavedPhotos', () => {
  it('adds the queued photos to the inserted ones', async () => {
    await takeShots(device, 'B3:B9', 3);

    expect(countUnsavedPhotos()).toBe(5);
  });

  it('leaves out the photos that have been saved', async () => {
    await overwriteOriginal(device.services);
    await insertShots(device, 'B3', 1);

    expect(countUnsavedPhotos()).toBe(1);
  });

  it('leaves out the photos of an undone insert', async () => {
    await undoCommand(device.services);

    expect(countUnsavedPhotos()).toBe(0);
  });

  it('counts a photo once when its sheet is copied', async () => {
    await runCommand(device.services, (sheet, workbook) => copySheet(workbook, sheet.id));

    expect(countUnsavedPhotos()).toBe(2);
  });
});
