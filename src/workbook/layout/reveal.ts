import minBy from 'lodash/minBy';

import type { Rectangle, Size } from '../drawing';
import type { Range } from '../range';
import type { GridView } from './hitTest';
import { getBottom, getRight } from './rectangle';
import { getRangeBounds } from './sheetAxes';
import {
  clampValue,
  clampViewport,
  getCellAreaSize,
  getFrozenScreenSize,
  type Viewport,
} from './viewport';

/** The screen px left around a range that had to be scrolled to, so that its handles show. */
const REVEAL_MARGIN = 12;

/** One axis, in sheet px. */
interface AxisReveal {
  scroll: number;
  sheetStart: number;
  frozenLength: number;
  viewLength: number;
  start: number;
  end: number;
  margin: number;
}

const getRevealingScroll = (axis: AxisReveal): number => {
  const { scroll, sheetStart, frozenLength, viewLength, start, end } = axis;
  const startAlignedScroll = start - frozenLength;
  const endAlignedScroll = end - viewLength;
  const isFrozen = Math.round(end - sheetStart) <= Math.round(frozenLength);
  const isVisible = scroll >= endAlignedScroll && scroll <= startAlignedScroll;
  if (isFrozen || isVisible) return scroll;
  const slack = startAlignedScroll - endAlignedScroll;
  if (slack < 0) {
    const visibleLength =
      Math.min(end, scroll + viewLength) - Math.max(start, scroll + frozenLength);
    const isFillingHalf = visibleLength > Math.max(viewLength - frozenLength, 0) / 2;
    return isFillingHalf ? scroll : startAlignedScroll;
  }
  const margin = Math.min(axis.margin, slack / 2);
  return clampValue(scroll, endAlignedScroll + margin, startAlignedScroll - margin);
};

/**
 * The nearest viewport that shows `range`. One that is larger than the view is scrolled to its start,
 * unless it already fills half of the view.
 */
export const getRevealingViewport = (
  { layout, metrics, viewport }: GridView,
  range: Range,
): Viewport => {
  const { zoom } = viewport;
  const bounds = getRangeBounds(layout, range);
  const cellArea = getCellAreaSize(metrics);
  const frozenSize = getFrozenScreenSize(metrics, zoom);
  const margin = REVEAL_MARGIN / zoom;
  const x = getRevealingScroll({
    scroll: viewport.x,
    sheetStart: metrics.sheetStart.x,
    frozenLength: frozenSize.width / zoom,
    viewLength: cellArea.width / zoom,
    start: bounds.x,
    end: getRight(bounds),
    margin,
  });
  const y = getRevealingScroll({
    scroll: viewport.y,
    sheetStart: metrics.sheetStart.y,
    frozenLength: frozenSize.height / zoom,
    viewLength: (cellArea.height - metrics.coveredHeight) / zoom,
    start: bounds.y,
    end: getBottom(bounds),
    margin,
  });
  return clampViewport({ x, y, zoom }, metrics);
};

/**
 * The viewport that keeps one of `ranges` in view after the uncovered part of the grid has lost
 * `lostSize` screen px. It scrolls only along an axis that shrank, for a range whose rows showed.
 */
export const getUncoveringViewport = (
  view: GridView,
  ranges: readonly Range[],
  lostSize: Size,
): Viewport => {
  const { layout, metrics, viewport } = view;
  const { x, y, zoom } = viewport;
  const previousHeight = getCellAreaSize(metrics).height - metrics.coveredHeight + lostSize.height;
  const wasInView = (bounds: Rectangle): boolean =>
    getBottom(bounds) > y && bounds.y < y + previousHeight / zoom;
  const candidates = ranges
    .filter((range) => wasInView(getRangeBounds(layout, range)))
    .map((range) => getRevealingViewport(view, range));
  const nearest = minBy(candidates, (target) => Math.hypot(target.x - x, target.y - y)) ?? viewport;
  return {
    x: lostSize.width > 0 ? Math.max(nearest.x, x) : x,
    y: lostSize.height > 0 ? Math.max(nearest.y, y) : y,
    zoom,
  };
};
