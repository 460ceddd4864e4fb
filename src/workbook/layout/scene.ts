import { reuseIfEqual, reuseIfSameFields } from '@/helpers/reuseValue';

import type { FrameBudget } from './frameBudget';
import { computeGridMetrics, type GridFrame } from './gridMetrics';
import { getPaneLayout, listPaneViews, type PaneView } from './panes';
import { type PaneScene, updatePane } from './paneScene';
import { measureMountedRows, measurePrefetchRows } from './rowMeasurement';
import { isFastFling, isTooFastToLoadPictures, isTooFastToRead } from './scrollSpeed';
import type { SheetLayout } from './sheetAxes';
import { type TileRequest, updateTileCache } from './tileCache';
import type { TileContext } from './tileTexts';
import { clampViewport, type GridMetrics, type Viewport } from './viewport';

export interface SceneGeometry {
  layout: SheetLayout;
  metrics: GridMetrics;
  /** The zoom that views are laid out at. During a pinch, a transform makes up the difference. */
  zoom: number;
}

/** Everything that React draws. It and its parts keep their identity until they change. */
export interface Scene extends SceneGeometry {
  panes: readonly PaneScene[];
}

export interface SceneInput
  extends FrameBudget, Pick<TileContext, 'layout' | 'staleCells' | 'pixelRatio'> {
  frame: GridFrame;
  viewport: Viewport;
  isPinching: boolean;
  velocity: TileRequest['velocity'];
  /** True once the sheet rests and everything visible is drawn. */
  canPrefetch: boolean;
}

/** How far a transform may scale the views before they are laid out again. */
const MAX_PINCH_SCALE = 1.3;

const chooseZoom = ({ viewport, isPinching }: SceneInput, previousZoom = viewport.zoom): number => {
  const scale = Math.max(viewport.zoom / previousZoom, previousZoom / viewport.zoom);
  return isPinching && scale < MAX_PINCH_SCALE ? previousZoom : viewport.zoom;
};

const createTileContext = (
  input: SceneInput,
  view: PaneView,
  previous?: TileContext,
): TileContext => {
  const layout = reuseIfSameFields(getPaneLayout(input.layout, view), previous?.layout);
  const paneBounds = reuseIfSameFields(view.paneBounds, previous?.paneBounds);
  const { staleCells, pixelRatio } = input;
  return reuseIfSameFields({ layout, paneBounds, staleCells, pixelRatio }, previous);
};

/** Tiles are built only for measured rows. */
const measureLayout = (
  input: SceneInput,
): { layout: SheetLayout; canBuildTiles: boolean; canPrefetch: boolean } => {
  const layout = isTooFastToRead(input) ? null : measureMountedRows(input, input.canParseRow);
  if (!layout) return { layout: input.layout, canBuildTiles: false, canPrefetch: false };
  const prefetchLayout = input.canPrefetch
    ? measurePrefetchRows({ ...input, layout }, input.canParseRow)
    : null;
  return {
    layout: prefetchLayout ?? layout,
    canBuildTiles: true,
    canPrefetch: prefetchLayout !== null,
  };
};

/** Moves `previous` toward `input`. Call it again on the next frame while `isComplete` is false. */
export const updateScene = (
  previous: Scene | undefined,
  input: SceneInput,
): { scene: Scene; isComplete: boolean; hasBlankArea: boolean } => {
  const zoom = chooseZoom(input, previous?.zoom);
  const { layout, canBuildTiles, canPrefetch } = measureLayout(input);
  const metrics = reuseIfEqual(
    computeGridMetrics(layout, input.frame, input.viewport),
    previous?.metrics,
  );
  const budget = {
    canCreateViews: canBuildTiles ? input.canCreateViews : () => false,
    createdViewCount: 0,
    mountedViewCount: 0,
    hasDeferredTiles: false,
    hasBlankArea: false,
  };
  // The frozen panes are small and drawn last, and take from the budget first.
  const views = listPaneViews(layout, metrics, clampViewport(input.viewport, metrics)).reverse();
  const flags = {
    canPrefetch,
    isFastFling: isFastFling(input),
    canLoadPictures: !isTooFastToLoadPictures(input),
  };
  const updates = views.map((view) => {
    const previousPane = previous?.panes.find(({ key }) => key === view.key);
    const context = createTileContext({ ...input, layout }, view, previousPane?.context);
    const tileRequest = { context, view, zoom, velocity: input.velocity };
    const requiredTiles = updateTileCache(previousPane?.tiles ?? new Map(), tileRequest, budget);
    return { previousPane, request: { ...tileRequest, ...flags, requiredTiles } };
  });
  const panes = updates.map(({ previousPane, request }) =>
    updatePane(previousPane, request, budget),
  );
  const areRowsMeasured = input.canPrefetch ? canPrefetch : canBuildTiles;
  const scene = {
    layout,
    metrics,
    zoom,
    panes: reuseIfSameFields(panes.reverse(), previous?.panes),
  };
  return {
    scene: reuseIfSameFields(scene, previous),
    // What scrolling has postponed needs one more update at rest.
    isComplete: !input.velocity && areRowsMeasured && !budget.hasDeferredTiles,
    hasBlankArea: budget.hasBlankArea,
  };
};
