import { galleryService } from '@/services/gallery.service';
import { imageService } from '@/services/images.service';
import { localeService } from '@/services/locale.service';
import type { Services } from '@/services/services';

import { pickFile, readSampleFile, subscribeToIncomingUrls } from './browserDocumentInputs';
import { addBrowserThumbnailDecoding } from './browserThumbnailDecoding';
import { addBrowserWhiteBackground } from './browserWhiteBackground';
import { fakeCameraService } from './fakeCameraService';
import { createFakeDocumentSourceService } from './fakeDocumentSourceService';
import { createFakeDocumentTargetService } from './fakeDocumentTargetService';
import { createFakeStorageService } from './fakeStorageService';
import { getFaultInjectionOptions } from './faultInjection';
import { addDocumentFaults, addStoreFaults } from './faultInjectionServices';
import { createIndexedDbFileStore } from './indexedDbFileStore';

const downloadFile = async (fileUri: string, fileName: string): Promise<void> => {
  Object.assign(document.createElement('a'), { href: fileUri, download: fileName }).click();
};

export const createBrowserServices = (): Services => {
  const store = addStoreFaults(createIndexedDbFileStore(), getFaultInjectionOptions);
  const documents = {
    ...createFakeDocumentSourceService(store, {
      pickFile,
      readSampleFile,
      subscribeToIncomingUrls,
    }),
    ...createFakeDocumentTargetService(store),
  };
  return {
    storage: createFakeStorageService(store),
    documents: addDocumentFaults(documents, store, getFaultInjectionOptions),
    sharing: { shareWorkbook: downloadFile },
    camera: fakeCameraService,
    gallery: galleryService,
    images: addBrowserWhiteBackground(addBrowserThumbnailDecoding(imageService)),
    haptics: { playFeedback: () => undefined },
    locale: localeService,
  };
};
