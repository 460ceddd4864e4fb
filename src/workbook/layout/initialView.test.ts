import { buildCellSheet, createScene } from '@test/gridSheets';
import { buildSheet } from '@test/workbooks';

import { createInitialView, createSavedViewport } from './initialView';

describe('the first zoom on a 390 px grid', () => {
  it.each([
    ['fits the used width', 'H1', 0.6875],
    ['is 100% for a narrow sheet', 'B1', 1],
    ['is 100% when fitted text would be illegible', 'L1', 1],
  ])('%s', async (_name, lastReference, expectedZoom) => {
    const sheet = await buildSheet({ cells: { [lastReference]: 1 } });
    expect(createInitialView(sheet, 390).viewport.zoom).toBe(expectedZoom);
  });

  it('fits the print area of a wider sheet', async () => {
    const afterSheetsXml =
      '<definedNames><definedName name="_xlnm.Print_Area" localSheetId="0">Sheet1!$A$1:$H$9</definedName></definedNames>';
    const sheet = await buildSheet({ cells: { Z1: 1 } }, { afterSheetsXml });
    expect(createInitialView(sheet, 390).viewport.zoom).toBe(0.6875);
  });
});

it('restores the same first row although the rows above it are no longer measured', async () => {
  const sheet = await buildCellSheet({ A1: { value: 'Title', font: { size: 20 } } });
  const saved = createSavedViewport({
    ...createScene(sheet),
    viewport: { x: 70, y: 1020, zoom: 2 },
  });
  expect(createInitialView(sheet, 390, saved).viewport).toEqual({ x: 70, y: 1005, zoom: 2 });
});
