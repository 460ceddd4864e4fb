import type { ComponentProps, ReactNode } from 'react';

import { type ProcessingFailure, usePhotoQueueStore } from '@/stores/photoQueue.store';

import { LoadingMessage } from '../LoadingMessage';
import { StateMessage } from '../StateMessage';

const FAILURE_NOTICES: Record<ProcessingFailure, ComponentProps<typeof StateMessage>> = {
  unreadable: {
    icon: 'image-broken-variant',
    title: "This photo can't be read",
    message: "It is damaged, or in a format that this phone can't open. Remove it to go on.",
  },
  storageFull: {
    icon: 'database-alert-outline',
    title: 'Your phone is out of space',
    message: 'This photo is safe. Free up some space, then tap Confirm.',
  },
  writeFailed: {
    icon: 'alert-circle-outline',
    title: "This photo isn't ready",
    message: "It is safe, but it couldn't be prepared. Tap Confirm to try again.",
  },
};

interface UnprocessedPhotoProps {
  photoId: string;
}

export const UnprocessedPhoto = ({ photoId }: UnprocessedPhotoProps): ReactNode => {
  const failure = usePhotoQueueStore(({ failures }) => failures.get(photoId));
  if (failure) return <StateMessage isError {...FAILURE_NOTICES[failure]} />;
  return <LoadingMessage message="Preparing this photo…" />;
};
