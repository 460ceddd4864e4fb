import { buildFrozenPaneXml } from '@test/gridDefinitions';
import { createScene } from '@test/gridSheets';
import { buildPictureWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { buildSheet, getSheetAt, parseCell, parseRange } from '@test/workbooks';

import { findPictureAtPoint, findTargetAtPoint } from './hitTest';
import { findTouchedHandle, listSelectionHandles } from './selectionHandles';

describe('findTargetAtPoint', () => {
  it('accounts for the headers, the scroll position and the zoom', async () => {
    const view = createScene(await buildSheet({}), { x: 64, y: 200, zoom: 2 });
    expect(findTargetAtPoint(view, { x: 160, y: 110 })).toMatchObject(parseCell('C13'));
  });

  it('finds a frozen row over the scrolled ones', async () => {
    const view = createScene(await buildSheet({ beforeDataXml: buildFrozenPaneXml(2, 0) }), {
      x: 64,
      y: 200,
    });
    expect(findTargetAtPoint(view, { x: 40, y: 50 })).toMatchObject(parseCell('B2'));
  });

  it('finds a row header', async () => {
    const target = findTargetAtPoint(createScene(await buildSheet({})), { x: 10, y: 50 });
    expect(target).toMatchObject({ row: 1, isRowHeader: true, isColumnHeader: false });
  });
});

describe('findPictureAtPoint', () => {
  it.each([
    ['finds the picture under the point', { x: 50, y: 60 }, true],
    ['finds none beside it', { x: 150, y: 60 }, false],
    ['finds none where the row header covers it', { x: 10, y: 60 }, false],
  ])('%s', async (_name, point, isExpected) => {
    const sheet = getSheetAt(await buildPictureWorkbook(createOneCellAnchor('A2', 100, 50)));
    expect(findPictureAtPoint(createScene(sheet, { x: 40 }), point) !== undefined).toBe(isExpected);
  });
});

describe('findTouchedHandle', () => {
  it.each([
    [
      'fixes the first cell for a touch near the last corner',
      { x: 235, y: 95 },
      0,
      parseCell('B2'),
    ],
    ['fixes the last cell for a touch near the first corner', { x: 90, y: 40 }, 0, parseCell('C3')],
    ['ignores a touch far from both corners', { x: 160, y: 64 }, 0, undefined],
    ['ignores a handle that is scrolled under the header', { x: 94, y: 14 }, 30, undefined],
  ])('%s', async (_name, point, y, expectedCell) => {
    const scene = createScene(await buildSheet({}), { y });
    const handles = listSelectionHandles(scene, parseRange('B2:C3'));
    expect(findTouchedHandle(handles, point, scene)?.fixedCell).toEqual(expectedCell);
  });
});
