import { answerDialogs } from '@test/saveSession';
import { restartApp } from '@test/session';
import { listFileKeys } from '@test/sessionEdits';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import type { DocumentReference } from '@/services/documents';

import { shareDocument } from './shareDocument';

const DOCUMENT: DocumentReference = {
  uri: 'Downloads/17',
  displayName: 'Site 8/1.xlsx',
  sizeBytes: 1,
  access: 'readOnly',
};

const createDevice = (): TestDevice =>
  createTestDevice(new Map([[DOCUMENT.uri, Uint8Array.of(7)]]));

describe('shareDocument', () => {
  it('shares a cache copy that is named after the document', async () => {
    const { services, files } = createDevice();
    const expectedUri = 'storage/cache/shares/Site 8_1.xlsx';

    await shareDocument(services, DOCUMENT);

    expect(services.sharing.shareWorkbook).toHaveBeenCalledWith(expectedUri, 'Site 8_1.xlsx');
    expect(files.get(expectedUri)).toEqual(Uint8Array.of(7));
  });

  it('opens one share sheet for a double tap', async () => {
    const { services } = createDevice();

    await Promise.all([shareDocument(services, DOCUMENT), shareDocument(services, DOCUMENT)]);

    expect(services.sharing.shareWorkbook).toHaveBeenCalledTimes(1);
  });

  it('reports a copy that cannot be made', async () => {
    const { services, faults } = createDevice();
    faults.isStorageFull = true;
    const dialogTitles = answerDialogs();

    await shareDocument(services, DOCUMENT);

    expect(dialogTitles).toEqual(["Site 8/1.xlsx couldn't be shared"]);
  });

  it('leaves no copy after the next start', async () => {
    const device = createDevice();
    await shareDocument(device.services, DOCUMENT);

    await restartApp(device);

    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });
});
