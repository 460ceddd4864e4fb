import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Rectangle, Shape } from '@/workbook/drawing';
import { findDrawingsInBounds } from '@/workbook/layout/drawingBounds';
import { type Projection, projectRectangle } from '@/workbook/layout/rectangle';
import { getShapeLabel, isToggleControl, layOutShapeLabel } from '@/workbook/layout/shapeLabel';
import { getCellSource } from '@/workbook/workbook';

import { getFrameStyle } from '../gridStyles';
import type { OverlayProps } from '../overlayProps';
import { TextBoxView } from '../TextBoxView';

interface ShapeOutlineProps extends Projection {
  shape: Shape;
  bounds: Rectangle;
}

const getOutlineClassName = (shape: Shape): string => {
  if (isToggleControl(shape)) return 'absolute';
  // A shape without text is often a frame or an arrow, which leaves the cells under it visible.
  return shape.kind === 'shape' && shape.text === ''
    ? 'absolute rounded border border-neutral-400'
    : 'absolute rounded border border-neutral-400 bg-neutral-50/90';
};

const ShapeOutline = memo(function ShapeOutline({
  shape,
  bounds,
  ...projection
}: ShapeOutlineProps): ReactNode {
  const label = layOutShapeLabel(shape, bounds);
  return (
    <View
      accessible
      aria-label={getShapeLabel(shape)}
      className={getOutlineClassName(shape)}
      style={getFrameStyle(projectRectangle(bounds, projection))}
    >
      {label && <TextBoxView box={label} projection={{ ...bounds, zoom: projection.zoom }} />}
    </View>
  );
});

/** The charts, shapes and undecodable pictures of a pane, as labeled outlines. */
export const Shapes = ({ pane, projection }: OverlayProps): ReactNode => {
  const { layout } = pane.context;
  const { shapes } = getCellSource(layout.sheet);
  return findDrawingsInBounds(layout, shapes, pane.mountedBounds).map(({ drawing, bounds }) => (
    <ShapeOutline key={drawing.id} shape={drawing} bounds={bounds} {...projection} />
  ));
};
