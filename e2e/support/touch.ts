import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

interface Bounds extends Point {
  width: number;
  height: number;
}

interface TouchOptions {
  stepCount?: number;
  /** How long the fingers rest before they lift. With 0, a drag ends as a fling. */
  holdMs?: number;
  /** Runs after the hold, while the fingers are still down. */
  beforeRelease?: () => Promise<void>;
}

const FRAME_MS = 16;
const LONG_PRESS_MS = 900;

export const getBounds = async (locator: Locator): Promise<Bounds> => {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error('locator has no bounding box');
  return bounds;
};

export const getCenter = async (locator: Locator): Promise<Point> => {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
};

/** The app ignores touches for a moment after a route or a dialog has changed. */
export const waitForTouchInput = (page: Page): Promise<void> =>
  page.getByTestId('touch-blocker').first().waitFor({ state: 'detached' });

/** Moves one finger along each of `paths` at the same time, through the DevTools protocol. */
export const dragFingers = async (
  page: Page,
  paths: { from: Point; to: Point }[],
  { stepCount = 10, holdMs = 300, beforeRelease }: TouchOptions = {},
): Promise<void> => {
  await waitForTouchInput(page);
  const session = await page.context().newCDPSession(page);
  // Stated event times keep the velocity of the drag independent of the machine's load.
  let timeMs = Date.now();
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', fraction: number) => {
    const points = paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
    const touchPoints = type === 'touchEnd' ? [] : points;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: timeMs / 1000,
    });
  };

  await dispatchTouch('touchStart', 0);
  for (let step = 1; step <= stepCount; step += 1) {
    await page.waitForTimeout(FRAME_MS);
    timeMs += FRAME_MS;
    await dispatchTouch('touchMove', step / stepCount);
  }
  if (holdMs > 0) {
    await page.waitForTimeout(holdMs);
    timeMs += holdMs;
    // gesture-handler updates its velocity only on a move, so a resting finger needs one more.
    await dispatchTouch('touchMove', 1.001);
  }
  await beforeRelease?.();
  await dispatchTouch('touchEnd', 1);
  await session.detach();
};

export const longPressPoint = (page: Page, point: Point): Promise<void> =>
  dragFingers(page, [{ from: point, to: point }], { stepCount: 0, holdMs: LONG_PRESS_MS });

export const longPressLocator = async (page: Page, locator: Locator): Promise<void> => {
  await locator.tap({ trial: true });
  await longPressPoint(page, await getCenter(locator));
};
