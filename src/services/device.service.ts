import { cameraService } from './camera.service';
import { documentSourceService } from './documentSource.service';
import { documentTargetService } from './documentTarget.service';
import { galleryService } from './gallery.service';
import { hapticsService } from './haptics.service';
import { imageService } from './images.service';
import { addWhiteBackground } from './imagesBackground.service';
import { addTruncationCheck } from './imagesTruncation.service';
import { localeService } from './locale.service';
import type { Services } from './services';
import { shareService } from './share.service';
import { storageService } from './storage.service';

export const createDeviceServices = (): Services => ({
  storage: storageService,
  documents: { ...documentSourceService, ...documentTargetService },
  sharing: shareService,
  camera: cameraService,
  gallery: galleryService,
  images: addWhiteBackground(addTruncationCheck(imageService)),
  haptics: hapticsService,
  locale: localeService,
});
