import { useMemo } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertTouchToGridPoint } from '@/workbook/layout/viewport';

import type { ScrollValues } from '../useScrollValues';
import { readViewport } from './scrollAnimations';
import type { TouchHandlers } from './useTouchHandlers';

interface TapOptions extends Pick<TouchHandlers, 'handleTap'> {
  values: ScrollValues;
  lastScrollMs: SharedValue<number>;
  wasScrolling: SharedValue<boolean>;
}

/** In screen px per frame. A tap on a sheet that moves faster than this only stops it. */
const MAX_TAPPABLE_SPEED = 3;
const RECENT_FRAME_MS = 50;

const createTapGesture = ({
  values,
  lastScrollMs,
  wasScrolling,
  handleTap,
}: TapOptions): GestureType =>
  Gesture.Tap()
    .withTestId('grid-tap')
    .onBegin(() => wasScrolling.set(Date.now() - lastScrollMs.get() < RECENT_FRAME_MS))
    .onStart((event) => {
      if (wasScrolling.get()) return;
      const point = convertTouchToGridPoint(event, values.metrics.get());
      scheduleOnRN(handleTap, { point, viewport: readViewport(values) });
    });

/** The time at which the sheet last moved faster than `MAX_TAPPABLE_SPEED`. */
const useLastScrollMs = ({ viewport }: ScrollValues): SharedValue<number> => {
  const lastScrollMs = useSharedValue(0);
  useAnimatedReaction(
    () => viewport.get(),
    ({ x, y, zoom }, previous) => {
      const speed = previous ? Math.hypot(x - previous.x, y - previous.y) * zoom : 0;
      if (speed > MAX_TAPPABLE_SPEED) lastScrollMs.set(Date.now());
    },
  );
  return lastScrollMs;
};

export const useTapGesture = (values: ScrollValues, { handleTap }: TouchHandlers): GestureType => {
  const lastScrollMs = useLastScrollMs(values);
  const wasScrolling = useSharedValue(false);
  return useMemo(
    () => createTapGesture({ values, lastScrollMs, wasScrolling, handleTap }),
    [values, lastScrollMs, wasScrolling, handleTap],
  );
};
