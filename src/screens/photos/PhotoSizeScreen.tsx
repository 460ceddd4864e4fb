import type { ReactNode } from 'react';

import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { PictureSizeForm } from '@/components/photos/PictureSizeForm';
import { useRoutePicture } from '@/components/photos/useRoutePicture';

export const PhotoSizeScreen = (): ReactNode => {
  const picture = useRoutePicture();
  return (
    picture && (
      <BottomSheetScreen hasScrim={false}>
        <PictureSizeForm picture={picture} />
      </BottomSheetScreen>
    )
  );
};
