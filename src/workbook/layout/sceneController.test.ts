import { buildCellSheet, createSceneInput } from '@test/gridSheets';
import { listDrawnReferences } from '@test/scenes';
import { buildSheet, parseRange } from '@test/workbooks';
import noop from 'lodash/noop';

import { setTaskScheduler } from '@/helpers/task';

import type { Sheet } from '../workbook';
import { SceneController } from './sceneController';
import { getRangeBounds } from './sheetAxes';

const FRAME_MS = 16;

/** Runs on fake timers, on a thread that is never idle, and renders each scene at once. */
const startController = (sheet: Sheet): SceneController => {
  const controller = new SceneController(createSceneInput(sheet));
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_MS);
  setTaskScheduler(noop);
  const renderScene = (): void => controller.markSceneRendered(controller.getScene());
  renderScene();
  controller.subscribe(renderScene);
  return controller;
};

afterEach(() => {
  jest.useRealTimers();
  // Loading the next test's workbook needs a scheduler that resumes tasks.
  setTaskScheduler((resumeTask) => setTimeout(resumeTask));
});

it('follows the viewport within 100 ms when the thread is never idle', async () => {
  const controller = startController(await buildSheet({}));

  controller.setViewport({ x: 0, y: 2560, zoom: 1 }, false);
  jest.advanceTimersByTime(100);

  expect(controller.getScene().panes[0]?.mountedBounds.y).toBe(2400);
});

it('mounts the next screenful while the sheet rests', async () => {
  const controller = startController(await buildSheet({ cells: { A70: 'Pump' } }));
  jest.advanceTimersByTime(5000);
  expect(listDrawnReferences(controller.getScene())).toEqual(['A70']);
});

it('mounts nothing ahead while visible pictures are loading', async () => {
  const controller = startController(await buildSheet({ cells: { A70: 'Pump' } }));
  controller.setLoadingPictures(true);
  jest.advanceTimersByTime(5000);
  expect(listDrawnReferences(controller.getScene())).toEqual([]);
});

it('mounts the next screenful once visible pictures have loaded', async () => {
  const controller = startController(await buildSheet({ cells: { A70: 'Pump' } }));
  controller.setLoadingPictures(true);
  jest.advanceTimersByTime(5000);

  controller.setLoadingPictures(false);
  jest.advanceTimersByTime(5000);

  expect(listDrawnReferences(controller.getScene())).toEqual(['A70']);
});

it('requests no further update once the next screenful is mounted', async () => {
  startController(await buildSheet({}));
  jest.advanceTimersByTime(5000);
  expect(jest.getTimerCount()).toBe(0);
});

it('does not move a range that is being revealed before the new viewport is reported', async () => {
  const controller = startController(
    await buildCellSheet({ A70: { value: 'Title', font: { size: 20 } } }),
  );
  const range = parseRange('B300');
  controller.findRevealingViewport(range);
  const expectedBounds = getRangeBounds(controller.getScene().layout, range);

  jest.advanceTimersByTime(5000);

  expect(getRangeBounds(controller.getScene().layout, range)).toEqual(expectedBounds);
});
