import { memo, type ReactNode } from 'react';

import { getLayerProjection } from '@/workbook/layout/layers';
import type { PaneScene } from '@/workbook/layout/paneScene';
import { getCellSource } from '@/workbook/workbook';

import { CellTextView } from './CellTextView';
import { PictureLayer } from './drawings/PictureLayer';
import { Shapes } from './drawings/Shapes';
import { PaneClip } from './PaneClip';
import { PlaceholderLines } from './placeholders/PlaceholderLines';
import { CopiedRangeOutline } from './selection/CopiedRangeOutline';
import { SelectionOutlines } from './selection/SelectionOutlines';
import { TargetBadges } from './selection/TargetBadges';
import { SheetLayer } from './SheetLayer';
import { TileLayers } from './TileLayers';

interface PaneProps {
  pane: PaneScene;
}

/** The overlays do not read the tiles, which change in most frames of a fling. */
const areOverlayPropsEqual = (previous: PaneProps, { pane }: PaneProps): boolean =>
  pane.zoom === previous.pane.zoom &&
  pane.context === previous.pane.context &&
  pane.mountedBounds === previous.pane.mountedBounds;

const Overlays = memo(function Overlays({ pane }: PaneProps): ReactNode {
  const projection = getLayerProjection(pane.mountedBounds, pane.zoom);
  return (
    <SheetLayer pane={pane} projection={projection}>
      <Shapes pane={pane} projection={projection} />
      <SelectionOutlines pane={pane} projection={projection} />
      <CopiedRangeOutline pane={pane} projection={projection} />
      <TargetBadges pane={pane} projection={projection} />
    </SheetLayer>
  );
}, areOverlayPropsEqual);

const arePlaceholderPropsEqual = (previous: PaneProps, next: PaneProps): boolean =>
  areOverlayPropsEqual(previous, next) && previous.pane.bandIndexes === next.pane.bandIndexes;

const Placeholder = memo(function Placeholder({ pane }: PaneProps): ReactNode {
  if (!getCellSource(pane.context.layout.sheet).view.showGridLines) return null;
  const projection = getLayerProjection(pane.mountedBounds, pane.zoom);
  return (
    <SheetLayer pane={pane} projection={projection}>
      <PlaceholderLines pane={pane} projection={projection} />
    </SheetLayer>
  );
}, arePlaceholderPropsEqual);

/** The scrolling part of the sheet, or one of its frozen parts. */
export const Pane = memo(function Pane({ pane }: PaneProps): ReactNode {
  const projection = getLayerProjection(pane.mountedBounds, pane.zoom);
  return (
    <PaneClip pane={pane}>
      <Placeholder pane={pane} />
      <TileLayers pane={pane} />
      {pane.detachedTexts.length > 0 && (
        <SheetLayer pane={pane} projection={projection}>
          {pane.detachedTexts.map((text) => (
            <CellTextView key={text.reference} text={text} {...projection} />
          ))}
        </SheetLayer>
      )}
      <PictureLayer pane={pane} />
      <Overlays pane={pane} />
    </PaneClip>
  );
});
