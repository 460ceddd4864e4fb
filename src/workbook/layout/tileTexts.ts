import type { Rectangle } from '../drawing';
import { type CellPosition, getFirstCell, type Range } from '../range';
import { formatCellReference } from '../reference';
import { grayOutSpans } from './cellSpans';
import type { CellText } from './cellText';
import { intersectRectangles } from './rectangle';
import { getRangeBounds, type SheetLayout } from './sheetAxes';
import { getTileKeyAtPoint, type TileAddress } from './tileGrid';
import { layOutVisibleText } from './visibleText';

/** What the tiles of one pane are built from. */
export interface TileContext {
  layout: SheetLayout;
  /** The part of the sheet that the pane can show. */
  paneBounds: Rectangle;
  /** The columns of the stale formula results, by row. */
  staleCells: ReadonlyMap<number, ReadonlySet<number>> | undefined;
  pixelRatio: number;
}

export interface PositionedText extends CellText {
  position: CellPosition;
  reference: string;
  /** Text can overlap several tiles. Only this one, which has its top-left corner, draws it. */
  ownerKey: string;
}

const positionText = (
  { layout, paneBounds, staleCells }: TileContext,
  address: TileAddress,
  area: Range,
): PositionedText | null => {
  const text = layOutVisibleText(layout, area);
  if (!text) return null;
  const extent = text.rotation === 0 ? text.bounds : getRangeBounds(layout, area);
  const visibleExtent = intersectRectangles(extent, paneBounds);
  if (!visibleExtent) return null;
  const ownerKey = getTileKeyAtPoint(visibleExtent, address.zoom);
  if (ownerKey !== address.key && !intersectRectangles(visibleExtent, address.bounds)) return null;
  const position = getFirstCell(area);
  const isStale = staleCells?.get(position.row)?.has(position.column);
  const spans = isStale ? grayOutSpans(text.spans) : text.spans;
  return { ...text, spans, position, reference: formatCellReference(position), ownerKey };
};

/** The texts of `areas` that overlap the tile at `address`. */
export const listTileTexts = (
  context: TileContext,
  address: TileAddress,
  areas: readonly Range[],
): PositionedText[] => areas.flatMap((area) => positionText(context, address, area) ?? []);
