import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { QueuedPhoto } from '@/stores/photoQueueEvents';
import type { Size } from '@/workbook/drawing';

const ANIMATION_CONFIG = { duration: 200 };
const SWIPE_THRESHOLD = 10;

/** A released swipe counts as if it had continued at its speed for this long. */
const PROJECTION_SECONDS = 0.3;

interface PreviewPagerProps {
  photos: readonly QueuedPhoto[];
  pageIndex: number;
  renderPage: (photo: QueuedPhoto, pageSize: Size) => ReactNode;
  onPageChange: (pageIndex: number) => void;
}

/**
 * One swipeable page for each photo, of which only `pageIndex` and its neighbors are mounted.
 * Its position derives from `pageIndex`, so only a swipe changes the page, never a resize or a jump.
 */
export const PreviewPager = ({
  photos,
  pageIndex,
  renderPage,
  onPageChange,
}: PreviewPagerProps): ReactNode => {
  const [{ width, height }, setPageSize] = useState<Size>({ width: 0, height: 0 });
  const pageOffset = useSharedValue(pageIndex);
  const firstIndex = Math.max(pageIndex - 1, 0);
  const lastIndex = Math.min(pageIndex + 1, photos.length - 1);

  useEffect(() => {
    const isNearby = Math.abs(pageOffset.get() - pageIndex) <= 1;
    pageOffset.set(isNearby ? withTiming(pageIndex, ANIMATION_CONFIG) : pageIndex);
  }, [pageIndex, pageOffset]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onUpdate(({ translationX }) => {
      pageOffset.set(clamp(pageIndex - translationX / width, firstIndex, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const nextIndex = clamp(Math.round(pageIndex - distance / width), firstIndex, lastIndex);
      pageOffset.set(withTiming(nextIndex, ANIMATION_CONFIG));
      scheduleOnRN(onPageChange, nextIndex);
    });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pageOffset.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1, width: photos.length * width }, rowStyle]}>
          {photos.slice(firstIndex, lastIndex + 1).map((photo, offset) => (
            <View
              key={photo.id}
              aria-hidden={firstIndex + offset !== pageIndex}
              className="absolute"
              style={{ left: (firstIndex + offset) * width, width, height }}
            >
              {renderPage(photo, { width, height })}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
