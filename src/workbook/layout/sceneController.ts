import { requestIdleFrame } from '@/helpers/requestIdleFrame';

import type { Range } from '../range';
import type { Sheet } from '../workbook';
import {
  type FrameBudget,
  FULL_SCREEN_LIMITS,
  SCROLLING_LIMITS,
  startFrameBudget,
} from './frameBudget';
import { computeGridMetrics, type GridFrame } from './gridMetrics';
import type { GridView } from './hitTest';
import { getRevealingViewport } from './reveal';
import { measurePrefetchRows } from './rowMeasurement';
import { type Scene, type SceneInput, updateScene } from './scene';
import { getRangeBounds, measureRows, updateSheetLayout } from './sheetAxes';
import { VelocityTracker } from './velocityTracker';
import type { Viewport } from './viewport';

type SceneState = Omit<SceneInput, 'velocity' | 'canPrefetch' | keyof FrameBudget>;

/** `isUrgent` is true for an edit or a resize, and false for what scrolling brings into view. */
type SceneListener = (isUrgent: boolean) => void;

/** Keeps a `Scene` up to date with its sheet and viewport, spreading new tiles over frames. */
export class SceneController {
  private scene: Scene;
  private readonly listeners = new Set<SceneListener>();
  private isUpdateRequested = false;
  private readonly velocityTracker: VelocityTracker;
  private hasBlankArea = true;
  private isLoadingPictures = false;
  private renderedScene: Scene | null = null;

  constructor(private state: SceneState) {
    this.velocityTracker = new VelocityTracker(state.viewport, Date.now());
    this.scene = updateScene(undefined, {
      ...state,
      velocity: null,
      canPrefetch: false,
      ...startFrameBudget(FULL_SCREEN_LIMITS),
    }).scene;
    this.state = { ...state, layout: this.scene.layout };
  }

  readonly getScene = (): Scene => this.scene;

  readonly subscribe = (listener: SceneListener): (() => void) => {
    this.listeners.add(listener);
    this.requestUpdate();
    return () => this.listeners.delete(listener);
  };

  readonly setViewport = (viewport: Viewport, isPinching: boolean): void => {
    this.state = { ...this.state, viewport, isPinching };
    this.requestUpdate();
  };

  /** Prefetching waits for the visible pictures, which need the same thread. */
  setLoadingPictures(isLoadingPictures: boolean): void {
    this.isLoadingPictures = isLoadingPictures;
    if (!isLoadingPictures) this.requestUpdate();
  }

  /** The next scene waits for this call, so that React never has more than one step to commit. */
  markSceneRendered(scene: Scene): void {
    this.renderedScene = scene;
  }

  /** A gesture passes the `viewport` of its event, which can be newer than the last reported one. */
  getView(viewport = this.state.viewport): GridView {
    return { layout: this.scene.layout, metrics: this.scene.metrics, viewport };
  }

  setContent(sheet: Sheet, staleCells: SceneState['staleCells'], frame: GridFrame): void {
    const { state } = this;
    const layout = updateSheetLayout(state.layout, sheet, state.viewport);
    if (layout === state.layout && staleCells === state.staleCells && frame === state.frame) return;
    this.applyChanges({ layout, staleCells, frame });
  }

  /** Measures the rows around `range` first, so that it does not move when it is scrolled to. */
  findRevealingViewport(range: Range): Viewport {
    const { frame, viewport } = this.state;
    // An update can still measure these rows before the new viewport is reported.
    const layout = measurePrefetchRows(this.state, () => true) ?? this.state.layout;
    const { y } = getRangeBounds(layout, range);
    const viewHeight = frame.size.height / viewport.zoom;
    const span = { top: y - viewHeight, bottom: y + viewHeight, fixedY: viewport.y };
    this.applyChanges({ layout: measureRows(layout, span) });
    const view = this.getView();
    // The row header is wider where the row numbers are longer.
    const metrics = computeGridMetrics(view.layout, frame, getRevealingViewport(view, range));
    return getRevealingViewport({ ...view, metrics }, range);
  }

  /** At most one update in a frame, after the touches, renders and paints that are waiting. */
  private requestUpdate(): void {
    if (this.isUpdateRequested) return;
    this.isUpdateRequested = true;
    requestIdleFrame(
      () => this.runRequestedUpdate(),
      () => this.renderedScene === this.scene,
    );
  }

  private runRequestedUpdate(): void {
    this.isUpdateRequested = false;
    if (this.listeners.size === 0) return;
    if (this.renderedScene === this.scene) this.applyChanges();
    else this.requestUpdate();
  }

  private applyChanges(changes?: Partial<SceneState>): void {
    const velocity = this.velocityTracker.trackViewport(this.state.viewport, Date.now());
    // After a jump or a pinch nothing is moving, and filling the screen matters more than frame rate.
    const limits = !velocity && this.hasBlankArea ? FULL_SCREEN_LIMITS : SCROLLING_LIMITS;
    const canPrefetch = !velocity && !this.hasBlankArea && !this.isLoadingPictures;
    const state = { ...this.state, ...changes };
    const { scene, isComplete, hasBlankArea } = updateScene(this.scene, {
      ...state,
      velocity,
      canPrefetch,
      ...startFrameBudget(limits),
    });
    this.hasBlankArea = hasBlankArea;
    this.state = { ...state, layout: scene.layout };
    const isPrefetchPending = !canPrefetch && !this.isLoadingPictures;
    if (!isComplete || isPrefetchPending) this.requestUpdate();
    if (scene === this.scene) return;
    this.scene = scene;
    this.listeners.forEach((listener) => listener(changes !== undefined));
  }
}
