import sortBy from 'lodash/sortBy';

import type { Rectangle } from '../drawing';
import type { Border, HexColor } from '../style';
import { BORDER_STROKES } from './borderStrokes';
import { getBottom, getRight, type Point, type Projection } from './rectangle';

interface StrokePath {
  data: string;
  color: HexColor;
  width: number;
  dashes?: number[];
}

/** SVG path data in the px of a tile's view. Shapes that look the same share one path. */
export interface TilePaths {
  gridLines: { data: string; width: number };
  fills: { color: HexColor; data: string }[];
  borders: StrokePath[];
  commentMarkers: string;
}

const COMMENT_MARKER_SIZE = 7;
/** Lines stop growing thicker at this zoom. */
const MAX_LINE_ZOOM = 1.5;

/** A whole number of device pixels. */
export const getThinLineWidth = (zoom: number, pixelRatio: number): number =>
  Math.max(Math.floor(Math.min(zoom, MAX_LINE_ZOOM) * pixelRatio), 1) / pixelRatio;

/** Collects shapes given in sheet px, and aligns them to device pixels so that they stay sharp. */
export class PathBuilder {
  private gridLines = '';
  private commentMarkers = '';
  private readonly fills = new Map<HexColor, string>();
  private readonly borders = new Map<string, StrokePath>();
  private readonly thinWidth: number;

  constructor(
    private readonly projection: Projection,
    private readonly pixelRatio: number,
  ) {
    this.thinWidth = getThinLineWidth(projection.zoom, pixelRatio);
  }

  addGridLine(start: Point, end: Point): void {
    this.gridLines += this.formatLine(start, end, this.thinWidth);
  }

  /** As in Excel, a fill also covers the grid lines on all four of its edges. */
  addFill(bounds: Rectangle, color: HexColor): void {
    const start = this.projectPoint(bounds);
    const end = this.projectPoint({ x: getRight(bounds), y: getBottom(bounds) }, this.thinWidth);
    const data = `M${start.x} ${start.y}H${end.x}V${end.y}H${start.x}Z`;
    this.fills.set(color, (this.fills.get(color) ?? '') + data);
  }

  addBorder(start: Point, end: Point, border: Border): void {
    const path = this.getBorderPath(border);
    const shifts = border.style === 'double' ? [-path.width, path.width] : [0];
    for (const shift of shifts) path.data += this.formatLine(start, end, path.width, shift);
  }

  addCommentMarker(topRight: Point): void {
    const { x, y } = this.projectPoint(topRight);
    const size = COMMENT_MARKER_SIZE * Math.sqrt(this.projection.zoom);
    this.commentMarkers += `M${x} ${y}v${size}L${x - size} ${y}Z`;
  }

  buildPaths(): TilePaths {
    return {
      gridLines: { data: this.gridLines, width: this.thinWidth },
      fills: [...this.fills].map(([color, data]) => ({ color, data })),
      borders: sortBy([...this.borders.values()], 'width'),
      commentMarkers: this.commentMarkers,
    };
  }

  private getBorderPath({ style, color }: Border): StrokePath {
    const { width, dashes } = BORDER_STROKES[style];
    const path = this.borders.get(style + color) ?? {
      data: '',
      color,
      width: width * this.thinWidth,
      dashes: dashes?.map((length) => length * this.thinWidth),
    };
    this.borders.set(style + color, path);
    return path;
  }

  private projectPoint(point: Point, offset = 0): Point {
    const { x, y, zoom } = this.projection;
    const snap = (distance: number): number =>
      Math.round(distance * zoom * this.pixelRatio) / this.pixelRatio + offset;
    return { x: snap(point.x - x), y: snap(point.y - y) };
  }

  /** A line covers whole device pixels, and is extended at both ends so that corners close. */
  private formatLine(start: Point, end: Point, width: number, shift = 0): string {
    const centerOffset = (Math.round(width * this.pixelRatio) % 2) / 2 / this.pixelRatio;
    const from = this.projectPoint(start, centerOffset);
    const to = this.projectPoint(end, centerOffset);
    const cap = width / 2;
    if (start.y === end.y) return `M${from.x - cap} ${from.y + shift}H${to.x + cap}`;
    if (start.x === end.x) return `M${from.x + shift} ${from.y - cap}V${to.y + cap}`;
    return `M${from.x} ${from.y + shift}L${to.x} ${to.y + shift}`;
  }
}
