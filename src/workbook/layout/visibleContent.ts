import uniqBy from 'lodash/uniqBy';

import type { MediaReference } from '../drawing';
import { getPictures } from '../pictures';
import { findDrawingsInBounds } from './drawingBounds';
import { intersectRectangles } from './rectangle';
import { isTileVisible, type TileCache, type TileRequest } from './tileCache';
import type { PositionedText } from './tileTexts';

/** The texts that reach into a visible tile from a tile that is not mounted. */
export const listDetachedTexts = (
  cache: TileCache,
  { view, zoom }: TileRequest,
): PositionedText[] =>
  uniqBy(
    [...cache.values()]
      .filter(({ content }) => content.zoom === zoom && isTileVisible(content, view))
      .flatMap(({ incomingTexts }) => incomingTexts.filter(({ ownerKey }) => !cache.has(ownerKey))),
    ({ reference }) => reference,
  );

/** The media of the floating and in-cell pictures that are on screen. */
export const listVisibleMedia = (
  cache: TileCache,
  { context: { layout }, view: { visibleBounds } }: TileRequest,
): MediaReference[] => [
  ...findDrawingsInBounds(layout, getPictures(layout.sheet), visibleBounds).map(
    ({ drawing }) => drawing.media,
  ),
  ...[...cache.values()]
    .flatMap(({ cellPictures }) => cellPictures)
    .filter(({ bounds }) => intersectRectangles(bounds, visibleBounds))
    .map(({ media }) => media),
];
