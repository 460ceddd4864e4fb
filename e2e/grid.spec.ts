import type { Page } from '@playwright/test';
import { buildXlsx, type SheetDefinition } from '@test/buildXlsx';
import { buildFrozenPaneXml, buildSheetViewXml, defineDenseSheet } from '@test/gridDefinitions';

import { dragCells, getCellCenter, longPressCell, tapCell } from './support/grid';
import { openFile, openSample } from './support/home';
import { expect, test } from './support/test';
import { dragFingers, getBounds, getCenter } from './support/touch';
import { selectCells } from './support/workbook';

const DENSE_SHEET = defineDenseSheet(400, 14);

const openSheets = async (page: Page, ...sheets: SheetDefinition[]): Promise<void> => {
  await openFile(page, { name: 'grid.xlsx', buffer: Buffer.from(await buildXlsx({ sheets })) });
  await expect(page.getByTestId('header-A')).toBeVisible();
};

const expectSelection = (page: Page, reference: string | RegExp): Promise<void> =>
  expect(page.getByLabel('Cell reference')).toHaveValue(reference);

const enableDragSelect = (page: Page): Promise<void> =>
  page.getByRole('switch', { name: 'Drag-select' }).tap();

const getColumnWidth = async (page: Page, name: string): Promise<number> =>
  (await getBounds(page.getByTestId(`header-${name}`))).width;

/** How far the cell at `reference` moves on screen during `interact`. */
const measureMovement = async (page: Page, reference: string, interact: () => Promise<void>) => {
  const before = await getCellCenter(page, reference);
  await interact();
  const after = await getCellCenter(page, reference);
  return { x: after.x - before.x, y: after.y - before.y };
};

const dragDiagonally = (page: Page): Promise<void> =>
  dragFingers(page, [{ from: { x: 340, y: 600 }, to: { x: 140, y: 400 } }]);

test('acceptance check 2: the third tab shows its cells with their stored column widths', async ({
  page,
}) => {
  const beforeDataXml =
    '<cols><col min="1" max="1" width="5.7109375"/><col min="2" max="2" width="20"/></cols>';
  await openSheets(page, {}, {}, { name: 'Summary', cells: { B1: 'Total' }, beforeDataXml });

  await page.getByRole('tab', { name: 'Summary' }).tap();

  await expect(page.getByLabel('B1, Total')).toBeInViewport();
  expect([await getColumnWidth(page, 'A'), await getColumnWidth(page, 'B')]).toEqual([40, 140]);
});

test('acceptance check 7: long-presses on A1 and C5 select the 15-cell rectangle', async ({
  page,
}) => {
  await openSheets(page, {});

  await longPressCell(page, 'A1');
  await expect(page.getByText('Start here')).toBeVisible();
  await longPressCell(page, 'C5');

  await expectSelection(page, 'A1:C5');
  await expect(page.getByRole('button', { name: 'Insert 15 photos' })).toBeVisible();
});

test('a drag pans along both axes', async ({ page }) => {
  await openSheets(page, DENSE_SHEET);
  const movement = await measureMovement(page, 'F25', () => dragDiagonally(page));
  expect(movement.x).toBeLessThan(-150);
  expect(movement.y).toBeLessThan(-150);
});

test('a fling keeps scrolling after the finger lifts', async ({ page }) => {
  await openSheets(page, DENSE_SHEET);
  await dragFingers(page, [{ from: { x: 200, y: 700 }, to: { x: 200, y: 200 } }], {
    stepCount: 5,
    holdMs: 0,
  });
  // The drag alone would end with row 56 at the bottom.
  await expect
    .poll(async () =>
      Number(
        await page
          .getByTestId(/^header-\d/)
          .last()
          .textContent(),
      ),
    )
    .toBeGreaterThan(75);
});

test('a pinch zooms around the fingers', async ({ page }) => {
  await openSheets(page, DENSE_SHEET);
  const { x, y } = await getCellCenter(page, 'C15');
  const paths = [-1, 1].map((sign) => ({
    from: { x, y: y + sign * 60 },
    to: { x, y: y + sign * 160 },
  }));

  const movement = await measureMovement(page, 'C15', () =>
    dragFingers(page, paths, { stepCount: 20 }),
  );

  expect(await getColumnWidth(page, 'C')).toBeGreaterThan(120);
  expect(Math.hypot(movement.x, movement.y)).toBeLessThan(16);
});

test('frozen rows and columns stay in position', async ({ page }) => {
  await openSheets(page, { ...DENSE_SHEET, beforeDataXml: buildFrozenPaneXml(1, 1) });
  expect(await measureMovement(page, 'A1', () => dragDiagonally(page))).toEqual({ x: 0, y: 0 });
  await expect(page.getByLabel('H1, h1')).toBeInViewport();
  await expect(page.getByLabel('A36, a36')).toBeInViewport();
});

test('drag-select extends a rectangle', async ({ page }) => {
  await openSheets(page, {});
  await enableDragSelect(page);
  await dragCells(page, 'B2', 'D8');
  await expectSelection(page, 'B2:D8');
});

test('two fingers pan while drag-select is on', async ({ page }) => {
  await openSheets(page, {});
  await enableDragSelect(page);
  const paths = [120, 280].map((x) => ({ from: { x, y: 600 }, to: { x, y: 400 } }));

  const movement = await measureMovement(page, 'C25', () => dragFingers(page, paths));

  expect(movement.y).toBeLessThan(-150);
  await expectSelection(page, '');
});

test('a handle extends the selection', async ({ page }) => {
  await openSheets(page, {});
  await tapCell(page, 'B2');
  const from = await getCenter(page.getByTestId('selection-handle-end'));
  await dragFingers(page, [{ from, to: { x: from.x + 64, y: from.y + 80 } }]);
  await expectSelection(page, 'B2:C6');
});

test('a drag that rests at the edge scrolls and keeps selecting', async ({ page }) => {
  await openSheets(page, {});
  await enableDragSelect(page);
  const from = await getCellCenter(page, 'B2');
  const grid = await getBounds(page.getByTestId('grid'));
  await dragFingers(page, [{ from, to: { x: from.x, y: grid.y + grid.height - 4 } }], {
    beforeRelease: () => expectSelection(page, /^B2:B\d{3,}$/),
  });
});

test('a header selects its column within the used area', async ({ page }) => {
  await openSheets(page, { cells: { D9: 1 } });
  const { x, y } = await getCenter(page.getByTestId('header-B'));
  await page.touchscreen.tap(x, y);
  await expectSelection(page, 'B1:B9');
});

test('the reference box does not scroll to a range that is already visible', async ({ page }) => {
  await openSample(page);
  const movement = await measureMovement(page, 'A1', () => selectCells(page, 'B4:B6'));
  expect(movement).toEqual({ x: 0, y: 0 });
});

test('Add cells toggles separate cells and numbers them', async ({ page }) => {
  await openSheets(page, {});
  await tapCell(page, 'B2');
  await page.getByRole('switch', { name: 'Add cells' }).tap();
  for (const reference of ['D5', 'A8', 'C9', 'D5']) await tapCell(page, reference);
  await expect(page.getByTestId('target-badge')).toHaveText(['1', '2', '3']);
});

test('a right-to-left sheet has column A on the right', async ({ page }) => {
  await openSheets(page, { beforeDataXml: buildSheetViewXml('rightToLeft="1"') });
  await page.touchscreen.tap(330, (await getCellCenter(page, 'A3')).y);
  await expectSelection(page, 'A3');
});

test('the reference box reaches the last cell of the sheet', async ({ page }) => {
  await openSheets(page, {});
  await selectCells(page, 'XFD1048576');
  await tapCell(page, 'XFC1048575');
  await expectSelection(page, 'XFC1048575');
});
