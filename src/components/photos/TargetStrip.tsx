import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, View } from 'react-native';

import { getTargetReference } from '@/actions/photos/queueTargets';
import { findPhotoAtTarget, type PhotoQueue } from '@/stores/photoQueueEvents';

import { TARGET_THUMBNAIL_SIZE, TargetThumbnail } from './TargetThumbnail';

interface TargetStripProps {
  queue: PhotoQueue;
  targetIndexes: readonly number[];
  currentTargetIndex: number | null;
  isVertical?: boolean;
  /** Returns the accessible name of a thumbnail. */
  getLabel: (reference: string, hasPhoto: boolean) => string;
  onTargetPress: (targetIndex: number) => void;
}

/** A virtualized list of targets with their photos, which keeps the current target centered. */
export const TargetStrip = ({
  queue,
  targetIndexes,
  currentTargetIndex,
  isVertical = false,
  getLabel,
  onTargetPress,
}: TargetStripProps): ReactNode => {
  const listRef = useRef<FlatList<number>>(null);
  const [viewportLength, setViewportLength] = useState(0);
  const axis = isVertical ? 'height' : 'width';
  const itemLength = TARGET_THUMBNAIL_SIZE[axis];
  const itemIndex = currentTargetIndex === null ? -1 : targetIndexes.indexOf(currentTargetIndex);

  useEffect(() => {
    if (itemIndex < 0 || viewportLength === 0) return;
    const offset = Math.max((itemIndex + 0.5) * itemLength - viewportLength / 2, 0);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [itemIndex, itemLength, viewportLength]);

  const renderTarget: ListRenderItem<number> = ({ item: targetIndex }) => {
    const reference = getTargetReference(queue, targetIndex);
    const photo = findPhotoAtTarget(queue, targetIndex);
    return (
      <TargetThumbnail
        reference={reference}
        label={getLabel(reference, photo !== undefined)}
        photo={photo}
        isCurrent={targetIndex === currentTargetIndex}
        onPress={() => onTargetPress(targetIndex)}
      />
    );
  };

  return (
    <View onLayout={({ nativeEvent }) => setViewportLength(nativeEvent.layout[axis])}>
      <FlatList
        // A list cannot change its direction while it is mounted.
        key={axis}
        ref={listRef}
        data={targetIndexes}
        horizontal={!isVertical}
        keyExtractor={String}
        renderItem={renderTarget}
        getItemLayout={(_data, index) => ({
          index,
          length: itemLength,
          offset: index * itemLength,
        })}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow justify-center"
      />
    </View>
  );
};
