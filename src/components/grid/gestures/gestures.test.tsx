import { getSelectedReferences, selectReferences } from '@test/editorSession';
import { buildFrozenPaneXml } from '@test/gridDefinitions';
import {
  dragCells,
  dragPoint,
  getCellCenter,
  longPressCell,
  pinchGrid,
  tapCell,
  waitForGrid,
} from '@test/gridGestures';
import { listHiddenElements, renderGrid } from '@test/renderGrid';
import { getSheetAt } from '@test/workbooks';
import { act, screen } from '@testing-library/react-native';
import isPlainObject from 'lodash/isPlainObject';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isSharedValue } from 'react-native-reanimated';
import { isWorkletFunction } from 'react-native-worklets';

import { useObstructionStore } from '@/stores/obstruction.store';
import { useSelectionStore } from '@/stores/selection.store';
import { getSession, useWorkbookStore } from '@/stores/workbook.store';

const applyChange = async (changeState: () => void): Promise<void> => {
  act(changeState);
  await waitForGrid();
};

const enableDragMode = () => applyChange(() => useSelectionStore.getState().setDragMode(true));

const activateSheetAt = (sheetIndex: number) =>
  applyChange(() =>
    useWorkbookStore.getState().activateSheet(getSheetAt(getSession().workbook, sheetIndex).id),
  );

describe('selecting', () => {
  it('selects a tapped cell', async () => {
    await renderGrid({});
    await tapCell('B4');
    expect(getSelectedReferences()).toEqual(['B4']);
  });

  it('reports a second tap on the selected cell', async () => {
    const { onSelectedCellPress } = await renderGrid({});
    await tapCell('B4');
    await tapCell('B4');
    expect(onSelectedCellPress).toHaveBeenCalledTimes(1);
  });

  it('marks the first long-press with a label and a haptic', async () => {
    const { services } = await renderGrid({});
    await longPressCell('B4');
    expect(screen.getByText('Start here')).toBeOnTheScreen();
    expect(services.haptics.playFeedback).toHaveBeenCalledWith('longPress');
  });

  it('selects a rectangle by dragging with drag-select on', async () => {
    await renderGrid({});
    await enableDragMode();
    await dragCells('B2', 'D6');
    expect(getSelectedReferences()).toEqual(['B2:D6']);
  });

  it('extends the selection by its handle with drag-select off', async () => {
    await renderGrid({});
    await tapCell('B2');
    await dragPoint({ x: 158, y: 64 }, { x: 222, y: 144 });
    expect(getSelectedReferences()).toEqual(['B2:C6']);
  });

  it('numbers the photo targets, counting a merged area once', async () => {
    await renderGrid({ merges: ['A1:B1'] });
    await applyChange(() => selectReferences('A1:B2'));
    expect(listHiddenElements('target-badge').map((badge) => badge.children)).toEqual([
      ['1'],
      ['2'],
      ['3'],
    ]);
  });
});

describe('scrolling', () => {
  it('moves the sheet with a drag', async () => {
    await renderGrid({});
    await dragPoint({ x: 300, y: 400 }, { x: 236, y: 300 });
    expect(getCellCenter('B6')).toEqual({ x: 62, y: 34 });
  });

  it('scrolls with two fingers while drag-select is on', async () => {
    await renderGrid({});
    await enableDragMode();
    await dragPoint({ x: 300, y: 400 }, { x: 300, y: 300 }, 2);
    expect(getCellCenter('A6').y).toBe(34);
  });

  it('leaves frozen cells in position', async () => {
    await renderGrid({ beforeDataXml: buildFrozenPaneXml(1, 1) });
    await dragPoint({ x: 300, y: 400 }, { x: 100, y: 200 });
    expect(getCellCenter('A1')).toEqual({ x: 62, y: 34 });
  });

  it('lays text out at its new size after a pinch', async () => {
    await renderGrid({ cells: { A1: 'Item' } });
    await pinchGrid(1.5);
    expect(screen.getByText('Item')).toHaveStyle({ fontSize: 22 });
  });

  it('reaches the last cell of the sheet', async () => {
    await renderGrid({});
    await applyChange(() => selectReferences('XFD1048576'));
    await waitForGrid();
    expect(getCellCenter('XFD1048576')).toEqual({ x: 358, y: 614 });
  });

  it('moves the selection above a bottom sheet', async () => {
    await renderGrid({});
    await tapCell('A28');
    // The grid ends 560 px above the bottom of the window, so this covers 200 px of it.
    await applyChange(() => useObstructionStore.getState().setBottomSheetHeight(760));
    expect(getCellCenter('A28').y).toBe(402);
  });

  it('remembers the scroll position and zoom of each sheet', async () => {
    await renderGrid({}, {});
    await pinchGrid(2);
    await dragPoint({ x: 300, y: 400 }, { x: 300, y: 200 });
    await activateSheetAt(1);
    await activateSheetAt(0);
    expect(getCellCenter('A6')).toEqual({ x: 94, y: 44 });
  });
});

/** The names under which `value` holds something that the UI runtime of a phone cannot use itself. */
const listForeignCaptures = (value: unknown, name: string): string[] => {
  const listMembers = (object: object) =>
    Object.entries(object).flatMap(([key, member]) => listForeignCaptures(member, key));
  if (value === undefined) return [name];
  if (isWorkletFunction(value)) return name.startsWith('with') ? [] : listMembers(value.__closure);
  if (typeof value === 'function') return [name];
  if (typeof value !== 'object' || value === null || isSharedValue(value)) return [];
  return isPlainObject(value) ? listMembers(value) : [name];
};

it.each([
  ['grid-tap', ['handleTap', 'scheduleOnRN']],
  ['grid-long-press', ['handleLongPress', 'scheduleOnRN']],
  ['grid-pan', ['handleDragMove', 'handleDragStart', 'scheduleOnRN']],
  ['grid-pinch', []],
])(
  'gives the callbacks of %s only worklets and plain data, apart from %p',
  async (testId, expectedNames) => {
    await renderGrid({});
    const { handlers } = getByGestureTestId(testId) as { handlers: object };
    const callbacks = Object.entries(handlers).filter(([name]) => name.startsWith('on'));
    const names = callbacks.flatMap(([name, callback]) => listForeignCaptures(callback, name));
    expect([...new Set(names)].sort()).toEqual(expectedNames);
  },
);
