import { type ComponentType, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isShallowEqual } from '@/helpers/isShallowEqual';
import { colors } from '@/theme/tokens';
import { getTileFrame, groupTilesByLayer } from '@/workbook/layout/layers';
import type { PaneScene } from '@/workbook/layout/paneScene';
import type { TileContent } from '@/workbook/layout/tile';

import { CellTextView } from './CellTextView';
import { getFrameStyle, gridStyles } from './gridStyles';
import { SheetLayer } from './SheetLayer';

const COMMENT_MARKER_COLOR = '#dc2626';

interface TileProps {
  tile: TileContent;
}

/** Opaque, so that it covers the tiles of an earlier zoom. */
const TileShapes = memo(function TileShapes({ tile }: TileProps): ReactNode {
  const { gridLines, fills, borders, commentMarkers } = tile.paths;
  const { x, y, width, height } = getTileFrame(tile);
  return (
    <Svg
      testID="tile"
      width={width}
      height={height}
      style={{ position: 'absolute', left: x, top: y, backgroundColor: colors.sheet }}
    >
      {gridLines.data !== '' && (
        <Path
          d={gridLines.data}
          stroke={colors.gridLine}
          strokeWidth={gridLines.width}
          fill="none"
        />
      )}
      {fills.map(({ color, data }) => (
        <Path key={color} d={data} fill={color} />
      ))}
      {borders.map(({ data, color, width: strokeWidth, dashes }, index) => (
        <Path
          key={index}
          d={data}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeDasharray={dashes}
          fill="none"
        />
      ))}
      {commentMarkers !== '' && <Path d={commentMarkers} fill={COMMENT_MARKER_COLOR} />}
    </Svg>
  );
});

const TileTexts = memo(function TileTexts({ tile }: TileProps): ReactNode {
  if (tile.texts.length === 0) return null;
  const frameStyle = getFrameStyle(getTileFrame(tile));
  return (
    <View cssInterop={false} collapsable={false} style={[gridStyles.absolute, frameStyle]}>
      {tile.texts.map((text) => (
        <CellTextView
          key={text.reference}
          text={text}
          x={tile.bounds.x}
          y={tile.bounds.y}
          zoom={tile.zoom}
        />
      ))}
    </View>
  );
});

interface TileRowProps {
  tiles: TileContent[];
  TileView: ComponentType<TileProps>;
}

/** Lets React skip a whole row of tiles at once. */
const TileRow = memo(
  function TileRow({ tiles, TileView }: TileRowProps): ReactNode {
    return tiles.map((tile) => <TileView key={tile.key} tile={tile} />);
  },
  (previous, next) => isShallowEqual(previous.tiles, next.tiles),
);

interface TileLayersProps {
  pane: PaneScene;
}

/** All shapes come before all texts, because a text can overflow into the next tile. */
export const TileLayers = ({ pane }: TileLayersProps): ReactNode =>
  groupTilesByLayer(pane.tiles).map(({ key, projection, tilesByTop }) => (
    <SheetLayer key={key} pane={pane} projection={projection}>
      {[...tilesByTop].map(([top, tiles]) => (
        <TileRow key={top} tiles={tiles} TileView={TileShapes} />
      ))}
      {[...tilesByTop].map(([top, tiles]) => (
        <TileRow key={top} tiles={tiles} TileView={TileTexts} />
      ))}
    </SheetLayer>
  ));
