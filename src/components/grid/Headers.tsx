import clamp from 'lodash/clamp';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isShallowEqual } from '@/helpers/isShallowEqual';
import { useSelectionStore } from '@/stores/selection.store';
import { colors } from '@/theme/tokens';
import { listColumnHeaders, listRowHeaders } from '@/workbook/layout/headers';
import { getLayerProjection } from '@/workbook/layout/layers';
import type { PaneScene } from '@/workbook/layout/paneScene';
import type { Scene } from '@/workbook/layout/scene';

import { gridStyles } from './gridStyles';
import { HeaderCell } from './HeaderCell';
import { PaneClip } from './PaneClip';
import { RowNumberBand } from './placeholders/RowNumberBand';
import { SheetLayer } from './SheetLayer';

/** The labels shrink with the cell text, within these sizes. */
const FONT_SIZES = { unclamped: 15, min: 8, max: 11 };

interface HeaderProps {
  axis: 'x' | 'y';
  pane: PaneScene;
  thickness: number;
}

/** A header does not change with the tiles, nor with scrolling across its axis. */
const listDependencies = ({ axis, pane, thickness }: HeaderProps): unknown[] => {
  const { rows, columns } = pane.context.layout;
  const { x, y, width } = pane.mountedBounds;
  return [
    pane.zoom,
    thickness,
    ...(axis === 'x' ? [columns, x, width] : [rows, y, pane.tiledRows, pane.bandIndexes]),
  ];
};

const areHeaderPropsEqual = (previous: HeaderProps, next: HeaderProps): boolean =>
  isShallowEqual(listDependencies(previous), listDependencies(next));

const Header = memo(function Header({ axis, pane, thickness }: HeaderProps): ReactNode {
  const { zoom } = pane;
  const ranges = useSelectionStore((state) => state.ranges);
  const headers = axis === 'x' ? listColumnHeaders(pane, ranges) : listRowHeaders(pane, ranges);
  const projection = getLayerProjection(pane.mountedBounds, zoom);
  const sizeLimit = axis === 'x' ? { maxHeight: thickness } : { maxWidth: thickness };
  const maxFontSize = clamp(FONT_SIZES.unclamped * zoom, FONT_SIZES.min, FONT_SIZES.max);
  return (
    <PaneClip pane={pane} style={{ backgroundColor: colors.gridHeader, ...sizeLimit }}>
      <SheetLayer pane={pane} projection={projection} axis={axis}>
        {axis === 'y' &&
          pane.bandIndexes.map((index) => (
            <RowNumberBand
              key={index}
              rows={pane.context.layout.rows}
              zoom={zoom}
              index={index}
              originY={projection.y}
              width={thickness}
              maxFontSize={maxFontSize}
            />
          ))}
        {headers.map(({ label, start, end, isSelected }) => (
          <HeaderCell
            key={label}
            axis={axis}
            label={label}
            start={(start - projection[axis]) * zoom}
            end={(end - projection[axis]) * zoom}
            thickness={thickness}
            maxFontSize={maxFontSize}
            isSelected={isSelected}
          />
        ))}
      </SheetLayer>
    </PaneClip>
  );
}, areHeaderPropsEqual);

interface HeadersProps {
  scene: Scene;
}

/** Hidden from screen readers, which get the reference with each cell. */
export const Headers = ({ scene: { panes, metrics } }: HeadersProps): ReactNode => {
  const { width, height } = metrics.headerSize;
  const columnPanes = panes.filter((pane) => !pane.hasFrozenRows);
  const rowPanes = panes.filter((pane) => !pane.hasFrozenColumns);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, gridStyles.untouchable]}>
      {columnPanes.map((pane) => (
        <Header key={pane.key} axis="x" pane={pane} thickness={height} />
      ))}
      {rowPanes.map((pane) => (
        <Header key={pane.key} axis="y" pane={pane} thickness={width} />
      ))}
      <View
        testID="grid-corner"
        className="border-b border-r border-gridLine bg-gridHeader"
        style={{ width, height }}
      />
    </View>
  );
};
