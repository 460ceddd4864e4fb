import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { QueuedPhoto } from '@/stores/photoQueueEvents';
import type { Size } from '@/workbook/drawing';

interface PreviewPagerProps {
  photos: readonly QueuedPhoto[];
  pageIndex: number;
  renderPage: (photo: QueuedPhoto, pageSize: Size) => ReactNode;
  onPageChange: (pageIndex: number) => void;
}

/** One swipeable page for each photo. Only the pages near `pageIndex` are mounted. */
export const PreviewPager = ({
  photos,
  pageIndex,
  renderPage,
  onPageChange,
}: PreviewPagerProps): ReactNode => {
  const listRef = useRef<FlatList<QueuedPhoto>>(null);
  const scrolledPageIndex = useRef(pageIndex);
  const window = useWindowDimensions();
  const [{ width, height }, setPageSize] = useState<Size>({ width: window.width, height: 0 });

  useEffect(() => {
    if (scrolledPageIndex.current === pageIndex) return;
    scrolledPageIndex.current = pageIndex;
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }, [pageIndex]);

  const handleScroll = (offset: number): void => {
    const nearestPageIndex = Math.max(Math.round(offset / width), 0);
    if (nearestPageIndex === scrolledPageIndex.current) return;
    scrolledPageIndex.current = nearestPageIndex;
    onPageChange(nearestPageIndex);
  };

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
      <FlatList
        // A new list opens at `initialScrollIndex`, whereas a resized one would keep its offset.
        key={width}
        ref={listRef}
        data={photos}
        horizontal
        pagingEnabled
        initialScrollIndex={pageIndex}
        initialNumToRender={1}
        windowSize={3}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        keyExtractor={({ targetIndex }) => String(targetIndex)}
        getItemLayout={(_data, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== pageIndex} style={{ width, height }}>
            {renderPage(item, { width, height })}
          </View>
        )}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      />
    </View>
  );
};
