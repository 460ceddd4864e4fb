import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';
import { type Axis, listTracks } from '@/workbook/layout/axis';
import { getThinLineWidth, PathBuilder } from '@/workbook/layout/pathBuilder';
import {
  BAND_HEIGHT,
  getBandTop,
  listBandRows,
  type RowBand,
} from '@/workbook/layout/placeholders';
import { getRight, projectRectangle } from '@/workbook/layout/rectangle';

import { getFrameStyle, gridStyles } from '../gridStyles';
import type { OverlayProps } from '../overlayProps';

/** Android allocates a bitmap of an `Svg`'s size, so it is this narrow and a transform stretches it. */
const SVG_WIDTH = 16;

interface RowLinesProps extends RowBand {
  /** The sheet offset of the layer's top. */
  originY: number;
  /** In the px of the layer. */
  left: number;
  width: number;
}

const RowLines = memo(function RowLines({
  originY,
  left,
  width,
  ...band
}: RowLinesProps): ReactNode {
  const { zoom } = band;
  const builder = new PathBuilder({ x: 0, y: getBandTop(band), zoom }, PixelRatio.get());
  for (const { start: y } of listBandRows(band)) {
    builder.addGridLine({ x: 0, y }, { x: SVG_WIDTH / zoom, y });
  }
  const { gridLines } = builder.buildPaths();
  return (
    <Svg
      width={SVG_WIDTH}
      height={BAND_HEIGHT}
      style={{
        position: 'absolute',
        left: left + (width - SVG_WIDTH) / 2,
        top: Math.round((getBandTop(band) - originY) * zoom),
        transform: [{ scaleX: width / SVG_WIDTH }],
      }}
    >
      <Path d={gridLines.data} stroke={colors.gridLine} strokeWidth={gridLines.width} />
    </Svg>
  );
});

interface ColumnLinesProps {
  columns: Axis;
  zoom: number;
  /** The sheet offsets of the parent's edges. */
  left: number;
  right: number;
}

const ColumnLines = memo(function ColumnLines({
  columns,
  zoom,
  left,
  right,
}: ColumnLinesProps): ReactNode {
  const width = getThinLineWidth(zoom, PixelRatio.get());
  return listTracks(columns, left, right).map(({ index, start }) => (
    <View
      key={index}
      cssInterop={false}
      style={[styles.columnLine, { left: (start - left) * zoom, width }]}
    />
  ));
});

/** Grid lines that need no row to be parsed. They show wherever no tile covers them. */
export const PlaceholderLines = ({ pane, projection }: OverlayProps): ReactNode => {
  const { mountedBounds, bandIndexes } = pane;
  const { rows, columns } = pane.context.layout;
  const { zoom } = projection;
  const top = getBandTop({ rows, zoom, index: bandIndexes[0] ?? 0 });
  const frame = {
    ...projectRectangle({ ...mountedBounds, y: top }, projection),
    height: bandIndexes.length * BAND_HEIGHT,
  };
  return (
    <>
      {bandIndexes.map((index) => (
        <RowLines
          key={index}
          rows={rows}
          zoom={zoom}
          index={index}
          originY={projection.y}
          left={frame.x}
          width={frame.width}
        />
      ))}
      <View
        cssInterop={false}
        collapsable={false}
        style={[gridStyles.absolute, getFrameStyle(frame)]}
      >
        <ColumnLines
          columns={columns}
          zoom={zoom}
          left={mountedBounds.x}
          right={getRight(mountedBounds)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  columnLine: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.gridLine },
});
