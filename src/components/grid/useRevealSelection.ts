import { useEffect, useEffectEvent, useRef } from 'react';
import { withTiming } from 'react-native-reanimated';

import { useSelectionStore } from '@/stores/selection.store';
import { useViewportStore } from '@/stores/viewport.store';
import type { Size } from '@/workbook/drawing';
import type { GridFrame } from '@/workbook/layout/gridMetrics';
import type { Point } from '@/workbook/layout/rectangle';
import { getUncoveringViewport } from '@/workbook/layout/reveal';
import type { SceneController } from '@/workbook/layout/sceneController';
import type { Range } from '@/workbook/range';

import type { ScrollValues } from './useScrollValues';

const SCROLL_ANIMATION = { duration: 200 };
/** A new selection brings up bars, which cover the grid within this time of its reveal request. */
const REVEAL_SETTLE_MS = 400;

interface RevealOptions {
  controller: SceneController;
  scrollValues: ScrollValues;
  sheetId: string;
  frame: GridFrame;
}

const scrollTo = ({ controller, scrollValues, frame }: RevealOptions, { x, y }: Point): void => {
  const { viewport } = controller.getView();
  const distance = Math.hypot(x - viewport.x, y - viewport.y) * viewport.zoom;
  // Animating a longer distance would mount tiles that nobody has time to see.
  const isAnimated = distance < frame.size.height;
  scrollValues.scrollX.set(isAnimated ? withTiming(x, SCROLL_ANIMATION) : x);
  scrollValues.scrollY.set(isAnimated ? withTiming(y, SCROLL_ANIMATION) : y);
};

const revealRange = (options: RevealOptions, range: Range): void =>
  scrollTo(options, options.controller.findRevealingViewport(range));

/** Does nothing while a finger is selecting, because the sheet would move under it. */
const uncoverSelection = (options: RevealOptions, lostSize: Size): void => {
  const { ranges, anchorCell } = useSelectionStore.getState();
  if (anchorCell || options.scrollValues.selectionDrag.get()) return;
  const view = options.controller.getView();
  const { x, y } = getUncoveringViewport(view, ranges, lostSize);
  if (x !== view.viewport.x || y !== view.viewport.y) scrollTo(options, { x, y });
};

/** Calls `onShrink` when the uncovered part of the grid becomes narrower or lower. */
const useShrinkEffect = (frame: GridFrame, onShrink: (lostSize: Size) => void): void => {
  const width = frame.size.width;
  const height = frame.size.height - frame.coveredHeight;
  const sizeRef = useRef({ width, height });
  const handleShrink = useEffectEvent(onShrink);
  useEffect(() => {
    const lostSize = {
      width: sizeRef.current.width - width,
      height: sizeRef.current.height - height,
    };
    sizeRef.current = { width, height };
    if (lostSize.width > 0 || lostSize.height > 0) handleShrink(lostSize);
  }, [width, height]);
};

/** Scrolls to a requested range, and keeps the selection in view when the grid is covered. */
export const useRevealSelection = (options: RevealOptions): void => {
  const lastRevealRef = useRef<{ range: Range; timeMs: number }>(null);
  useShrinkEffect(options.frame, (lostSize) => {
    const reveal = lastRevealRef.current;
    if (reveal && Date.now() - reveal.timeMs < REVEAL_SETTLE_MS) revealRange(options, reveal.range);
    else uncoverSelection(options, lostSize);
  });

  const handleRequest = useEffectEvent((range: Range) => {
    useViewportStore.getState().clearRevealRequest();
    lastRevealRef.current = { range, timeMs: Date.now() };
    revealRange(options, range);
  });
  const request = useViewportStore((state) => state.revealRequest);
  useEffect(() => {
    if (request?.sheetId === options.sheetId) handleRequest(request.range);
  }, [request, options.sheetId]);
};
