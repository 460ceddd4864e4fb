import type { Range } from '../range';
import type { Sheet } from '../workbook';
import { computeGridMetrics, type GridFrame } from './gridMetrics';
import type { GridView } from './hitTest';
import { getRevealingViewport } from './reveal';
import { type Scene, type SceneInput, updateScene } from './scene';
import { getRangeBounds, measureRows, updateSheetLayout } from './sheetAxes';
import type { Viewport } from './viewport';

type SceneState = Omit<SceneInput, 'scrollAxis' | 'canCreateViews'>;

/** A frame creates `minViewCount` views, and more up to `maxViewCount` if the device is fast. */
interface FrameLimits {
  minViewCount: number;
  maxViewCount: number;
}

/** Enough for a whole screen of most sheets, so that one appears at once. */
const FULL_SCREEN_LIMITS: FrameLimits = { minViewCount: 260, maxViewCount: 260 };
const SCROLLING_FRAME_LIMITS: FrameLimits = { minViewCount: 12, maxViewCount: 160 };
/** Mounting and painting tiles takes about five times as long as laying them out. */
const LAYOUT_BUDGET_MS = 2;
/** The grid counts as idle once the viewport has been unchanged for this long. */
const IDLE_DELAY_MS = 80;

const startFrameBudget = ({
  minViewCount,
  maxViewCount,
}: FrameLimits): SceneInput['canCreateViews'] => {
  const deadlineMs = performance.now() + LAYOUT_BUDGET_MS;
  return (viewCount) => viewCount < (performance.now() < deadlineMs ? maxViewCount : minViewCount);
};

/** Keeps a `Scene` up to date with its sheet and viewport, spreading new tiles over frames. */
export class SceneController {
  private scene: Scene;
  private readonly listeners = new Set<() => void>();
  private frameRequestId: number | null = null;
  private viewportChangeMs = 0;
  private scrollAxis: SceneInput['scrollAxis'] = null;
  private hasBlankArea = true;

  constructor(private state: SceneState) {
    this.scene = updateScene(undefined, {
      ...state,
      scrollAxis: null,
      canCreateViews: startFrameBudget(FULL_SCREEN_LIMITS),
    }).scene;
    this.state = { ...state, layout: this.scene.layout };
  }

  readonly getScene = (): Scene => this.scene;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    this.requestUpdate();
    return () => this.listeners.delete(listener);
  };

  readonly setViewport = (viewport: Viewport, isPinching: boolean): void => {
    const { x, y } = this.state.viewport;
    this.scrollAxis = Math.abs(viewport.x - x) > Math.abs(viewport.y - y) ? 'x' : 'y';
    this.state = { ...this.state, viewport, isPinching };
    this.viewportChangeMs = Date.now();
    this.requestUpdate();
  };

  /** A gesture passes the `viewport` of its event, which can be newer than the last reported one. */
  getView(viewport = this.state.viewport): GridView {
    return { layout: this.scene.layout, metrics: this.scene.metrics, viewport };
  }

  setContent(sheet: Sheet, staleCells: SceneState['staleCells'], frame: GridFrame): void {
    const layout = updateSheetLayout(this.state.layout, sheet, this.state.viewport);
    this.applyChanges({ layout, staleCells, frame });
  }

  /** Measures the rows around `range` first, so that it does not move when it is scrolled to. */
  findRevealingViewport(range: Range): Viewport {
    const { layout, frame, viewport } = this.state;
    const { y } = getRangeBounds(layout, range);
    const viewHeight = frame.size.height / viewport.zoom;
    const span = { top: y - viewHeight, bottom: y + viewHeight, fixedY: viewport.y };
    this.applyChanges({ layout: measureRows(layout, span) });
    const view = this.getView();
    // The row header is wider where the row numbers are longer.
    const metrics = computeGridMetrics(view.layout, frame, getRevealingViewport(view, range));
    return getRevealingViewport({ ...view, metrics }, range);
  }

  private requestUpdate(): void {
    this.frameRequestId ??= requestAnimationFrame(() => {
      this.frameRequestId = null;
      if (this.listeners.size > 0) this.applyChanges({});
    });
  }

  private applyChanges(changes: Partial<SceneState>): void {
    const isIdle = Date.now() - this.viewportChangeMs > IDLE_DELAY_MS;
    // After a jump or a pinch nothing is moving, and filling the screen matters more than frame rate.
    const limits = isIdle && this.hasBlankArea ? FULL_SCREEN_LIMITS : SCROLLING_FRAME_LIMITS;
    const state = { ...this.state, ...changes };
    const { scene, isComplete, hasBlankArea } = updateScene(this.scene, {
      ...state,
      scrollAxis: isIdle ? null : this.scrollAxis,
      canCreateViews: startFrameBudget(limits),
    });
    this.hasBlankArea = hasBlankArea;
    this.state = { ...state, layout: scene.layout };
    if (!isComplete) this.requestUpdate();
    if (scene === this.scene) return;
    this.scene = scene;
    this.listeners.forEach((listener) => listener());
  }
}
