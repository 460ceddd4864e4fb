import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/workbook/layout/rectangle';

type GestureEvents = Parameters<typeof fireGestureHandler>[1];
type Frame = Record<'left' | 'top' | 'width' | 'height', number>;
type LayerStyle = { transform: [{ translateX: number }, { translateY: number }] };

/** Longer than the grid's scroll animation. */
const SETTLE_MS = 300;
const FRAME_MS = 20;
const QUERY_OPTIONS = { includeHiddenElements: true };

const getHeaderCenter = (label: string): Point => {
  const testId = `header-${label}`;
  const style = screen.getByTestId(testId, QUERY_OPTIONS).props.style as ViewStyle;
  const { left, top, width, height } = StyleSheet.flatten(style) as Frame;
  const layer = screen
    .getAllByTestId('sheet-layer', QUERY_OPTIONS)
    .find((element) => within(element).queryByTestId(testId, QUERY_OPTIONS));
  if (!layer) throw new Error(`${testId} is outside every sheet-layer`);
  const [{ translateX }, { translateY }] = (getAnimatedStyle(layer) as LayerStyle).transform;
  return { x: translateX + left + width / 2, y: translateY + top + height / 2 };
};

/** The center of a cell that is on screen, taken from its two headers. */
export const getCellCenter = (reference: string): Point => ({
  x: getHeaderCenter(reference.replace(/\d/g, '')).x,
  y: getHeaderCenter(reference.replace(/\D/g, '')).y,
});

/** React commits when an `act` ends, and the grid waits for a commit before it mounts more tiles. */
const advanceFrames = async (): Promise<void> => {
  for (let elapsedMs = 0; elapsedMs < SETTLE_MS; elapsedMs += FRAME_MS) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
};

const countTiles = (): number => screen.queryAllByTestId('tile', QUERY_OPTIONS).length;

/** Advances the fake timers until the grid has stopped scrolling and has mounted its tiles. */
export const waitForGrid = async (): Promise<void> => {
  await screen.findByTestId('grid', QUERY_OPTIONS);
  let tileCount: number;
  do {
    tileCount = countTiles();
    await advanceFrames();
  } while (tileCount !== countTiles());
};

const fireGridGesture = async (testId: string, events: GestureEvents): Promise<void> => {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceFrames();
};

export const tapCell = async (reference: string): Promise<void> => {
  await waitForGrid();
  await fireGridGesture('grid-tap', [{ state: State.ACTIVE, ...getCellCenter(reference) }]);
};

export const longPressCell = async (reference: string): Promise<void> => {
  await waitForGrid();
  await fireGridGesture('grid-long-press', [{ state: State.ACTIVE, ...getCellCenter(reference) }]);
};

/** Drags from one point of the grid to another, and lifts without a fling. */
export const dragPoint = (from: Point, to: Point, numberOfPointers = 1): Promise<void> => {
  const createEvent = (state: State, { x, y }: Point) => {
    const translation = { translationX: x - from.x, translationY: y - from.y };
    return { state, x, y, numberOfPointers, velocityX: 0, velocityY: 0, ...translation };
  };
  return fireGridGesture('grid-pan', [
    createEvent(State.BEGAN, from),
    createEvent(State.ACTIVE, from),
    createEvent(State.ACTIVE, to),
    createEvent(State.END, to),
  ]);
};

export const dragCells = async (startReference: string, endReference: string): Promise<void> => {
  await waitForGrid();
  await dragPoint(getCellCenter(startReference), getCellCenter(endReference));
};

/** Pinches around the top-left corner of the cells, so that the scroll position stays. */
export const pinchGrid = async (scale: number): Promise<void> => {
  const { handlers } = getByGestureTestId('grid-pinch') as { handlers: object };
  const { onTouchesMove } = handlers as { onTouchesMove: (event: { allTouches: Point[] }) => void };
  // `fireGestureHandler` sends no touch events.
  onTouchesMove({
    allTouches: [
      { x: 0, y: 0 },
      { x: 60, y: 48 },
    ],
  });
  await fireGridGesture('grid-pinch', [
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale },
  ]);
  await waitForGrid();
};
