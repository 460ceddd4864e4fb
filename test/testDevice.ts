import type { Services } from '@/services/services';

import { createFakeDocumentSourceService, type NamedFile } from '../dev/fakeDocumentSourceService';
import { createFakeDocumentTargetService } from '../dev/fakeDocumentTargetService';
import { createFakeStorageService } from '../dev/fakeStorageService';
import type { FaultInjectionOptions } from '../dev/faultInjection';
import { addDocumentFaults, addStoreFaults } from '../dev/faultInjectionServices';
import type { FileStore } from '../dev/fileStore';
import { readSampleReport } from './fixtures';
import { createMemoryFileStore } from './memoryFileStore';
import { createTestPhotoServices, type TestPhotoServices } from './testPhotoServices';

export interface TestDevice {
  services: Services & TestPhotoServices;
  /** Every file by key: `Downloads/…` and `Documents/…` are the user's, `storage/…` the app's. */
  files: Map<string, Uint8Array>;
  /** A test sets a field to turn that file fault on. */
  faults: FaultInjectionOptions;
  /** The system document picker. It cancels unless a test sets its result. */
  pickFile: jest.Mock<Promise<NamedFile | null>, []>;
}

/** Pass the `files` of an earlier device to simulate a restart, and `baseStore` for other faults. */
export const createTestDevice = (
  files = new Map<string, Uint8Array>(),
  baseStore: FileStore = createMemoryFileStore(files),
): TestDevice => {
  const pickFile = jest.fn(async (): Promise<NamedFile | null> => null);
  const readSampleFile = async () => ({ name: 'Harbour yard.xlsx', bytes: readSampleReport() });
  const faults: FaultInjectionOptions = {};
  const store = addStoreFaults(baseStore, () => faults);
  const documents = {
    ...createFakeDocumentSourceService(store, { pickFile, readSampleFile }),
    ...createFakeDocumentTargetService(store),
  };
  return {
    files,
    faults,
    pickFile,
    services: {
      ...createTestPhotoServices(files),
      storage: createFakeStorageService(store),
      documents: addDocumentFaults(documents, store, () => faults),
      sharing: { shareWorkbook: jest.fn(async () => undefined) },
      haptics: { playFeedback: jest.fn() },
      locale: {
        getLocale: () => ({ languageTag: 'en-GB', decimalSeparator: '.', groupSeparator: ',' }),
      },
    },
  };
};
