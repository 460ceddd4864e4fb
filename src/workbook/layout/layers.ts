import type { Rectangle } from '../drawing';
import type { Point, Projection } from './rectangle';
import type { TileContent } from './tile';
import type { TileCache } from './tileCache';

/** In sheet px. At the highest zoom, a 32-bit float still resolves a fraction of a device pixel. */
const LAYER_SIZE = 65_536;

/**
 * Views are positioned relative to the nearest of a fixed set of origins, because native layout uses
 * 32-bit floats and a full sheet is 21 million px tall.
 */
export const getLayerProjection = ({ x, y }: Point, zoom: number): Projection => ({
  x: Math.round(x / LAYER_SIZE) * LAYER_SIZE,
  y: Math.round(y / LAYER_SIZE) * LAYER_SIZE,
  zoom,
});

export const getLayerKey = ({ x, y, zoom }: Projection): string => `${zoom}:${x}:${y}`;

/** The frame of a tile's view in its layer. It is whole px, so that neighbors leave no seam. */
export const getTileFrame = ({ bounds, zoom }: TileContent): Rectangle => {
  const origin = getLayerProjection(bounds, zoom);
  return {
    x: Math.round(bounds.x * zoom) - Math.round(origin.x * zoom),
    y: Math.round(bounds.y * zoom) - Math.round(origin.y * zoom),
    width: Math.round(bounds.width * zoom),
    height: Math.round(bounds.height * zoom),
  };
};

interface TileLayer {
  key: string;
  projection: Projection;
  /** In row-major order, which spares React from moving views and is what a screen reader follows. */
  tilesByTop: Map<number, TileContent[]>;
}

const compareTiles = (first: TileContent, second: TileContent): number =>
  first.bounds.y - second.bounds.y || first.bounds.x - second.bounds.x;

const groupTilesByTop = (tiles: TileContent[]): TileLayer['tilesByTop'] => {
  const tilesByTop = new Map<number, TileContent[]>();
  for (const tile of tiles.sort(compareTiles)) {
    tilesByTop.set(tile.bounds.y, [...(tilesByTop.get(tile.bounds.y) ?? []), tile]);
  }
  return tilesByTop;
};

/** The layers keep the order of `cache`, in which the tiles of earlier zooms come first. */
export const groupTilesByLayer = (cache: TileCache): TileLayer[] => {
  const layers = new Map<string, { projection: Projection; tiles: TileContent[] }>();
  cache.forEach(({ content }) => {
    const projection = getLayerProjection(content.bounds, content.zoom);
    const key = getLayerKey(projection);
    const layer = layers.get(key) ?? { projection, tiles: [] };
    layer.tiles.push(content);
    layers.set(key, layer);
  });
  return [...layers].map(([key, { projection, tiles }]) => ({
    key,
    projection,
    tilesByTop: groupTilesByTop(tiles),
  }));
};
