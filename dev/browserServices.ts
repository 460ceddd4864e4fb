import { galleryService } from '@/services/gallery.service';
import { imageService } from '@/services/images.service';
import { localeService } from '@/services/locale.service';
import type { Services } from '@/services/services';

import { pickFile, readSampleFile } from './browserDocumentInputs';
import { fakeCameraService } from './fakeCameraService';
import { createFakeDocumentSourceService } from './fakeDocumentSourceService';
import { createFakeDocumentTargetService } from './fakeDocumentTargetService';
import { createFakeStorageService } from './fakeStorageService';
import { createIndexedDbFileStore } from './indexedDbFileStore';

const downloadFile = async (fileUri: string, fileName: string): Promise<void> => {
  Object.assign(document.createElement('a'), { href: fileUri, download: fileName }).click();
};

export const createBrowserServices = (): Services => {
  const store = createIndexedDbFileStore();
  return {
    storage: createFakeStorageService(store),
    documents: {
      ...createFakeDocumentSourceService(store, { pickFile, readSampleFile }),
      ...createFakeDocumentTargetService(store),
    },
    sharing: { shareWorkbook: downloadFile },
    camera: fakeCameraService,
    gallery: galleryService,
    images: imageService,
    haptics: { playFeedback: () => undefined },
    locale: localeService,
  };
};
