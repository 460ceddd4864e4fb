import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { confirmPhotos } from '@/actions/photos/confirmPhotos';
import { findReplacedFloatingPicture, getTargetRange } from '@/actions/photos/queueTargets';
import type { PhotoQueue } from '@/stores/photoQueueEvents';
import { useSettingsStore } from '@/stores/settings.store';
import { ENLARGED_CELL_SIZE } from '@/workbook/commands/insertPhotos';
import type { PhotoSize } from '@/workbook/drawing';
import { getRangeSize } from '@/workbook/geometry';

import { createPhotoSizeInput, parsePhotoSize } from '../photos/photoSizeInput';
import { useServices } from '../ServicesContext';
import { useIsLandscape } from '../useIsLandscape';
import { EnlargementOffer } from './EnlargementOffer';
import { InsertPanel } from './InsertPanel';
import { PhotoBrowser } from './PhotoBrowser';
import { getQueuedPhotoBounds } from './previewLayout';
import { SizeControls } from './SizeControls';
import { useEnlargement } from './useEnlargement';

const KEEP_RATIO: PhotoSize = { sizeMode: 'ratio' };

interface InsertPreviewProps {
  queue: PhotoQueue;
}

export const InsertPreview = ({ queue }: InsertPreviewProps): ReactNode => {
  const services = useServices();
  const isLandscape = useIsLandscape();
  const enlargement = useEnlargement(queue);
  const lastPhotoSize = useSettingsStore((state) => state.lastPhotoSize);
  const [sizeInput, setSizeInput] = useState(() => createPhotoSizeInput(lastPhotoSize));
  const [pageIndex, setPageIndex] = useState(0);
  const photo = queue.photos[pageIndex] ?? queue.photos.at(-1);
  if (!photo) return null;

  const { sheet, isEnlarging, smallCellCount } = enlargement;
  const size = parsePhotoSize(sizeInput);
  const hasSizeOptions = !findReplacedFloatingPicture(sheet, queue);
  const cellSize = getRangeSize(sheet, getTargetRange(queue, photo.targetIndex));
  const enlargedCellSize = isEnlarging ? ENLARGED_CELL_SIZE : undefined;
  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
      <PhotoBrowser
        queue={queue}
        photo={photo}
        sheet={sheet}
        photoSize={hasSizeOptions && size ? size : KEEP_RATIO}
        onPageChange={setPageIndex}
      />
      <InsertPanel
        photoCount={queue.photos.length}
        onConfirm={size && (() => void confirmPhotos(services, { size, enlargedCellSize }))}
      >
        {hasSizeOptions && (
          <SizeControls
            input={sizeInput}
            suggestedSize={getQueuedPhotoBounds(photo, cellSize, KEEP_RATIO)}
            onChange={setSizeInput}
          />
        )}
        {hasSizeOptions && smallCellCount > 0 && <EnlargementOffer {...enlargement} />}
      </InsertPanel>
    </View>
  );
};
