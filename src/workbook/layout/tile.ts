import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import { isShallowEqual } from '@/helpers/isShallowEqual';

import type { MediaReference, Rectangle } from '../drawing';
import { type CellPosition, getFirstCell, type Range } from '../range';
import { getCell } from '../sheetCells';
import { getOffset } from './axis';
import { PathBuilder, type TilePaths } from './pathBuilder';
import { getRangeBounds } from './sheetAxes';
import { findTileCells, listContentAreas, type TileCells } from './tileCells';
import type { TileAddress } from './tileGrid';
import { addTilePaths } from './tilePaths';
import { listTileTexts, type PositionedText, type TileContext } from './tileTexts';

/** Keeps its identity for as long as it looks the same, which is what lets React skip it. */
export interface TileContent extends TileAddress {
  paths: TilePaths;
  texts: PositionedText[];
}

/** A picture that is a cell's value. */
export interface CellPicture {
  position: CellPosition;
  media: MediaReference;
  bounds: Rectangle;
}

export interface Tile {
  content: TileContent;
  /** The texts that reach into this tile from the tiles that own them. */
  incomingTexts: PositionedText[];
  cellPictures: CellPicture[];
  /** The last context that the tile was built or refreshed with. */
  context: TileContext;
  /** The values that `content` was computed from, for a shallow comparison. */
  dependencies: unknown[];
}

const listDependencies = (context: TileContext, cells: TileCells): unknown[] => {
  const { layout, paneBounds, staleCells } = context;
  const { overlay } = layout.sheet;
  const listRowDependencies = ({ firstRow, lastRow }: Pick<Range, 'firstRow' | 'lastRow'>) => [
    firstRow,
    overlay.cells.get(firstRow),
    staleCells?.get(firstRow),
    getOffset(layout.rows, firstRow),
    getOffset(layout.rows, lastRow + 1),
  ];
  return [
    layout.columns,
    overlay.merges,
    paneBounds.x - layout.columns.origin,
    paneBounds.y - layout.rows.origin,
    ...cells.rows.flatMap(({ index }) => listRowDependencies({ firstRow: index, lastRow: index })),
    ...cells.merges.flatMap(listRowDependencies),
  ];
};

const listCellPictures = ({ layout }: TileContext, areas: readonly Range[]): CellPicture[] =>
  areas.flatMap((area) => {
    const position = getFirstCell(area);
    const { mediaPath } = getCell(layout.sheet, position).content;
    if (!mediaPath) return [];
    return {
      position,
      media: { kind: 'package', mediaPath },
      bounds: getRangeBounds(layout, area),
    };
  });

export const buildTile = (context: TileContext, { key, zoom, bounds }: TileAddress): Tile => {
  const { layout, pixelRatio } = context;
  const cells = findTileCells(layout, bounds);
  const areas = listContentAreas(layout, cells);
  const allTexts = listTileTexts(context, { key, zoom, bounds }, areas);
  const [texts, incomingTexts] = partition(allTexts, ({ ownerKey }) => ownerKey === key);
  const builder = new PathBuilder({ x: bounds.x, y: bounds.y, zoom }, pixelRatio);
  addTilePaths(builder, layout, cells, allTexts);
  return {
    content: { key, zoom, bounds, paths: builder.buildPaths(), texts },
    incomingTexts,
    cellPictures: listCellPictures(context, areas),
    context,
    dependencies: listDependencies(context, cells),
  };
};

/** Rebuilds `tile` if `context` has changed in one of its rows. */
export const refreshTile = (context: TileContext, tile: Tile): Tile => {
  if (tile.context === context) return tile;
  const dependencies = listDependencies(
    context,
    findTileCells(context.layout, tile.content.bounds),
  );
  if (isShallowEqual(dependencies, tile.dependencies)) return { ...tile, context };
  const rebuiltTile = buildTile(context, tile.content);
  const isUnchanged = isEqual(rebuiltTile.content, tile.content);
  return isUnchanged ? { ...rebuiltTile, content: tile.content } : rebuiltTile;
};
