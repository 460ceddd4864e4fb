import type { Range } from '../range';
import type { Sheet } from '../workbook';
import { computeGridMetrics, type GridFrame } from './gridMetrics';
import type { GridView } from './hitTest';
import { getRevealingViewport } from './reveal';
import { type Scene, type SceneInput, updateScene } from './scene';
import { getRangeBounds, measureRows, updateSheetLayout } from './sheetAxes';
import type { Viewport } from './viewport';

type SceneState = Omit<SceneInput, 'maxNewViewCount'>;

/** Enough for a whole screen of most sheets, so that one appears at once. */
const FIRST_FRAME_VIEW_COUNT = 600;
/** Few enough to mount between two frames of a fling. */
const SCROLLING_FRAME_VIEW_COUNT = 40;
const IDLE_FRAME_VIEW_COUNT = 200;
/** The grid counts as idle once the viewport has been unchanged for this long. */
const IDLE_DELAY_MS = 80;

/** Keeps a `Scene` up to date with its sheet and viewport, spreading new tiles over frames. */
export class SceneController {
  private scene: Scene;
  private readonly listeners = new Set<() => void>();
  private frameRequestId: number | null = null;
  private viewportChangeMs = 0;

  constructor(private state: SceneState) {
    this.scene = updateScene(undefined, {
      ...state,
      maxNewViewCount: FIRST_FRAME_VIEW_COUNT,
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
    const maxNewViewCount = isIdle ? IDLE_FRAME_VIEW_COUNT : SCROLLING_FRAME_VIEW_COUNT;
    const state = { ...this.state, ...changes };
    const { scene, isComplete } = updateScene(this.scene, { ...state, maxNewViewCount });
    this.state = { ...state, layout: scene.layout };
    if (!isComplete) this.requestUpdate();
    if (scene === this.scene) return;
    this.scene = scene;
    this.listeners.forEach((listener) => listener());
  }
}
