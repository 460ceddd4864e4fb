import { useEffect, useEffectEvent } from 'react';

import { getThumbnailKey, requestThumbnail, THUMBNAIL_MAX_SIDE } from '@/actions/photos/thumbnails';
import { type Thumbnail, useThumbnailsStore } from '@/stores/thumbnails.store';
import type { MediaReference } from '@/workbook/drawing';

import { useServices } from '../ServicesContext';

const LOADING_THUMBNAIL: Thumbnail = { status: 'loading' };

/** Extracts and downscales `media` while `canLoad`. A cached thumbnail is ready on the first render. */
export const useThumbnailUri = (
  media: MediaReference,
  maxSide = THUMBNAIL_MAX_SIDE,
  canLoad = true,
): Thumbnail => {
  const services = useServices();
  const key = getThumbnailKey(media, maxSide);
  const thumbnail = useThumbnailsStore(({ thumbnails }) => thumbnails.get(key));
  const startRequest = useEffectEvent((signal: AbortSignal) =>
    requestThumbnail(services, media, maxSide, signal),
  );

  useEffect(() => {
    if (thumbnail || !canLoad) return undefined;
    const controller = new AbortController();
    void startRequest(controller.signal);
    return () => controller.abort();
  }, [key, thumbnail, canLoad]);

  return thumbnail ?? LOADING_THUMBNAIL;
};
