import { createSceneInput } from '@test/gridSheets';
import { buildSheet } from '@test/workbooks';
import noop from 'lodash/noop';

import { setTaskScheduler } from '@/helpers/task';

import { SceneController } from './sceneController';

const FRAME_MS = 16;

afterEach(() => jest.useRealTimers());

it('follows the viewport within 100 ms when the thread is never idle', async () => {
  const controller = new SceneController(createSceneInput(await buildSheet({})));
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_MS);
  setTaskScheduler(noop);
  controller.markSceneRendered(controller.getScene());
  controller.subscribe(noop);

  controller.setViewport({ x: 0, y: 2560, zoom: 1 }, false);
  jest.advanceTimersByTime(100);

  expect(controller.getScene().panes[0]?.mountedBounds.y).toBe(2400);
});
