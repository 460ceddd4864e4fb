import type { Services } from '@/services/services';

import { createFakeDocumentSourceService, type NamedFile } from '../dev/fakeDocumentSourceService';
import { createFakeDocumentTargetService } from '../dev/fakeDocumentTargetService';
import { createFakeStorageService } from '../dev/fakeStorageService';
import type { FileStore } from '../dev/fileStore';
import { readSampleReport } from './fixtures';
import { createMemoryFileStore } from './memoryFileStore';
import { createTestPhotoServices, type TestPhotoServices } from './testPhotoServices';

export interface TestDevice {
  services: Services & TestPhotoServices;
  /** Every file by key: `Downloads/…` and `Documents/…` are the user's, `storage/…` the app's. */
  files: Map<string, Uint8Array>;
  /** The system document picker. It cancels unless a test sets its result. */
  pickFile: jest.Mock<Promise<NamedFile | null>, []>;
}

/** Pass the `files` of an earlier device to simulate a restart, and `store` to inject faults. */
export const createTestDevice = (
  files = new Map<string, Uint8Array>(),
  store: FileStore = createMemoryFileStore(files),
): TestDevice => {
  const pickFile = jest.fn(async (): Promise<NamedFile | null> => null);
  const readSampleFile = async () => ({ name: 'Harbour yard.xlsx', bytes: readSampleReport() });
  return {
    files,
    pickFile,
    services: {
      ...createTestPhotoServices(files),
      storage: createFakeStorageService(store),
      documents: {
        ...createFakeDocumentSourceService(store, { pickFile, readSampleFile }),
        ...createFakeDocumentTargetService(store),
      },
      sharing: { shareWorkbook: jest.fn(async () => undefined) },
      haptics: { playFeedback: jest.fn() },
      locale: {
        getLocale: () => ({ languageTag: 'en-GB', decimalSeparator: '.', groupSeparator: ',' }),
      },
    },
  };
};
