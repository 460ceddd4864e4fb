import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';
import { getTileFrame, groupTilesByLayer } from '@/workbook/layout/layers';
import type { PaneScene } from '@/workbook/layout/scene';
import type { TileContent } from '@/workbook/layout/tile';

import { CellTextView } from './CellTextView';
import { gridStyles } from './gridStyles';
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
  const { x, y } = getTileFrame(tile);
  return (
    <View cssInterop={false} collapsable={false} style={[gridStyles.absolute, { left: x, top: y }]}>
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

interface TileLayersProps {
  pane: PaneScene;
}

/** All shapes come before all texts, because a text can overflow into the next tile. */
export const TileLayers = ({ pane }: TileLayersProps): ReactNode =>
  groupTilesByLayer(pane.tiles).map(({ key, projection, tiles }) => (
    <SheetLayer key={key} pane={pane} projection={projection}>
      {tiles.map((tile) => (
        <TileShapes key={tile.key} tile={tile} />
      ))}
      {tiles.map((tile) => (
        <TileTexts key={tile.key} tile={tile} />
      ))}
    </SheetLayer>
  ));
