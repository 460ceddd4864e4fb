import type { CameraService } from './camera';
import type { DocumentService } from './documents';
import type { GalleryService, ImageService } from './images';
import type { StorageService } from './storage';

export interface ShareService {
  /** Opens the system share sheet for a `StorageService.getUri` result. Resolves on cancel too. */
  shareWorkbook: (fileUri: string, fileName: string) => Promise<void>;
}

export interface HapticsService {
  playFeedback: (event: 'longPress' | 'capture' | 'success') => void;
}

export interface LocaleService {
  /** `languageTag` is a BCP 47 tag, such as `de-DE`. */
  getLocale: () => { languageTag: string; decimalSeparator: string; groupSeparator: string };
}

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  storage: StorageService;
  documents: DocumentService;
  sharing: ShareService;
  camera: CameraService;
  gallery: GalleryService;
  images: ImageService;
  haptics: HapticsService;
  locale: LocaleService;
}
