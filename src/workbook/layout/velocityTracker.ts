import clamp from 'lodash/clamp';

import type { Point } from './rectangle';
import type { Viewport } from './viewport';

/** Several frames, because viewports reach the JavaScript thread at uneven intervals. */
const SAMPLE_INTERVAL_MS = 50;
/** A movement is sampled within this time of its start, however long the viewport has rested. */
const MAX_FIRST_SAMPLE_MS = 100;
/** In sheet px per second. A fling creeps on below this for half a second, which nobody sees. */
const MIN_SPEED = 4;

/** Estimates how fast the viewport is moving. */
export class VelocityTracker {
  private velocity: Point | null = null;

  constructor(
    private sampledViewport: Viewport,
    private sampleTimeMs: number,
  ) {}

  /** Returns sheet px per second, or null once the viewport has rested for a whole interval. */
  trackViewport(viewport: Viewport, timeMs: number): Point | null {
    const elapsedMs = timeMs - this.sampleTimeMs;
    if (this.velocity && elapsedMs < SAMPLE_INTERVAL_MS) return this.velocity;
    const maxMs = this.velocity ? Infinity : MAX_FIRST_SAMPLE_MS;
    const seconds = clamp(elapsedMs, SAMPLE_INTERVAL_MS, maxMs) / 1000;
    const { x, y, zoom } = this.sampledViewport;
    const velocity = { x: (viewport.x - x) / seconds, y: (viewport.y - y) / seconds };
    const isMoving = Math.hypot(velocity.x, velocity.y) >= MIN_SPEED || viewport.zoom !== zoom;
    this.velocity = isMoving ? velocity : null;
    this.sampledViewport = viewport;
    this.sampleTimeMs = timeMs;
    return this.velocity;
  }
}
