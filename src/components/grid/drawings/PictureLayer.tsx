import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { findDrawingsInBounds } from '@/workbook/layout/drawingBounds';
import { getLayerProjection } from '@/workbook/layout/layers';
import type { PaneScene } from '@/workbook/layout/paneScene';
import { intersectRectangles, projectRectangle } from '@/workbook/layout/rectangle';
import { findCellAtPoint } from '@/workbook/layout/sheetAxes';
import type { CellPicture } from '@/workbook/layout/tile';
import { getCellArea } from '@/workbook/merges';
import { getPictureArea, getPictures } from '@/workbook/pictures';
import { getFirstCell } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';

import { SheetLayer } from '../SheetLayer';
import { PictureView } from './PictureView';

interface PictureLayerProps {
  pane: PaneScene;
}

const listCellPictures = ({ tiles, mountedBounds }: PaneScene): CellPicture[] =>
  uniqBy(
    [...tiles.values()].flatMap((tile) => tile.cellPictures),
    ({ position }) => formatCellReference(position),
  ).filter(({ bounds }) => intersectRectangles(bounds, mountedBounds));

/** Always laid out at 100%: a transform scales an image without loss, and a pinch reloads none. */
export const PictureLayer = ({ pane }: PictureLayerProps): ReactNode => {
  const { layout } = pane.context;
  const projection = getLayerProjection(pane.mountedBounds, 1);
  const pictures = findDrawingsInBounds(layout, getPictures(layout.sheet), pane.mountedBounds);
  const cellPictures = listCellPictures(pane);
  if (pictures.length + cellPictures.length === 0) return null;
  return (
    <SheetLayer pane={pane} projection={projection}>
      {cellPictures.map(({ position, media, bounds }) => (
        <PictureView
          key={formatCellReference(position)}
          media={media}
          canLoad={pane.loadableMedia.includes(media)}
          {...position}
          {...projectRectangle(bounds, projection)}
        />
      ))}
      {pictures.map(({ drawing: picture, bounds }) => {
        const area =
          getPictureArea(layout.sheet, picture) ??
          getCellArea(layout.sheet, findCellAtPoint(layout, bounds));
        return (
          <PictureView
            key={picture.id}
            picture={picture}
            media={picture.media}
            canLoad={pane.loadableMedia.includes(picture.media)}
            {...getFirstCell(area)}
            {...projectRectangle(bounds, projection)}
          />
        );
      })}
    </SheetLayer>
  );
};
