import { type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { swapQueuedPhotos } from '@/actions/photos/editPhotoQueue';
import { getTargetRange, getTargetReference } from '@/actions/photos/queueTargets';
import type { PhotoQueue, QueuedPhoto } from '@/stores/photoQueueEvents';
import type { PhotoSize } from '@/workbook/drawing';
import { getRangeSize } from '@/workbook/geometry';
import type { Sheet } from '@/workbook/workbook';

import { TargetStrip } from '../photos/TargetStrip';
import { useServices } from '../ServicesContext';
import { useIsLandscape } from '../useIsLandscape';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { PreviewHeader } from './PreviewHeader';
import { PreviewPage } from './PreviewPage';
import { PreviewPager } from './PreviewPager';
import { RotateButtons } from './RotateButtons';

interface PhotoBrowserProps {
  queue: PhotoQueue;
  /** The photo on screen. */
  photo: QueuedPhoto;
  /** The sheet as it will be after any enlargement of its cells. */
  sheet: Sheet;
  photoSize: PhotoSize;
  onPageChange: (pageIndex: number) => void;
}

/** Pages through the queued photos, and rotates, swaps and removes them. */
export const PhotoBrowser = ({
  queue,
  photo,
  sheet,
  photoSize,
  onPageChange,
}: PhotoBrowserProps): ReactNode => {
  const services = useServices();
  const [isSwapRequested, setIsSwapRequested] = useState(false);
  const isSwapping = isSwapRequested && queue.photos.length > 1;
  const isKeyboardClosed = useKeyboardHeight() === 0;
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const targetIndexes = queue.photos.map(({ targetIndex }) => targetIndex);

  const handleTargetPress = (targetIndex: number): void => {
    setIsSwapRequested(false);
    if (isSwapping) void swapQueuedPhotos(services, [photo.targetIndex, targetIndex]);
    else onPageChange(targetIndexes.indexOf(targetIndex));
  };

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ paddingBottom: isLandscape ? insets.bottom : 0 }}
    >
      <PreviewHeader
        queue={queue}
        photo={photo}
        isSwapping={isSwapping}
        onSwapPress={() => setIsSwapRequested(!isSwapping)}
      />
      <View className={`flex-1 ${isLandscape ? 'flex-row-reverse pl-2' : 'flex-col pb-2'}`}>
        <View className="flex-1">
          <PreviewPager
            photos={queue.photos}
            pageIndex={queue.photos.indexOf(photo)}
            onPageChange={onPageChange}
            renderPage={(pagePhoto, pageSize) => (
              <PreviewPage
                photo={pagePhoto}
                reference={getTargetReference(queue, pagePhoto.targetIndex)}
                cellSize={getRangeSize(sheet, getTargetRange(queue, pagePhoto.targetIndex))}
                photoSize={photoSize}
                pageSize={pageSize}
              />
            )}
          />
          {isKeyboardClosed && (isSwapping || photo.rendition) && (
            <View className="min-h-[60px] justify-center px-4 pb-3 pt-1">
              {isSwapping ? (
                <Text aria-live="polite" className="text-center font-medium text-body text-accent">
                  Tap the photo to swap with {getTargetReference(queue, photo.targetIndex)}
                </Text>
              ) : (
                <RotateButtons photo={photo} />
              )}
            </View>
          )}
        </View>
        {isKeyboardClosed && targetIndexes.length > 1 && (
          <TargetStrip
            queue={queue}
            targetIndexes={targetIndexes}
            currentTargetIndex={photo.targetIndex}
            isVertical={isLandscape}
            getLabel={(reference) => `${isSwapping ? 'Swap with' : 'Show'} ${reference}`}
            onTargetPress={handleTargetPress}
          />
        )}
      </View>
    </View>
  );
};
