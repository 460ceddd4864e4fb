import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Rectangle, Shape } from '@/workbook/drawing';
import { findDrawingsInBounds } from '@/workbook/layout/drawingBounds';
import { type Projection, projectRectangle } from '@/workbook/layout/rectangle';
import { getShapeLabel, layOutShapeLabel } from '@/workbook/layout/shapeLabel';
import { getCellSource } from '@/workbook/workbook';

import { getFrameStyle } from '../gridStyles';
import type { OverlayProps } from '../overlayProps';
import { TextBoxView } from '../TextBoxView';

interface ShapeOutlineProps extends Projection {
  shape: Shape;
  bounds: Rectangle;
}

const ShapeOutline = memo(function ShapeOutline({
  shape,
  bounds,
  ...projection
}: ShapeOutlineProps): ReactNode {
  const label = layOutShapeLabel(shape, bounds);
  // A plain shape is often a frame or an arrow, which leaves the cells under it visible.
  const isTransparent = shape.kind === 'shape' && shape.text === '';
  return (
    <View
      accessible
      aria-label={getShapeLabel(shape)}
      className={`absolute rounded border border-neutral-400 ${isTransparent ? 'bg-transparent' : 'bg-neutral-50/90'}`}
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
