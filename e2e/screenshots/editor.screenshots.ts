import type { Page } from '@playwright/test';
import {
  buildForm,
  buildFormWithChartSheet,
  buildFormWithDamagedSheet,
  buildFormWithDoctypeSheet,
  buildListValidationXml,
  buildMonthWorkbook,
  LONG_LIST_CHOICES,
  PROTECTION_XML,
} from '@test/editorWorkbooks';
import { getFixturePath } from '@test/fixtures';

import { captureState } from '../support/captureState';
import { longPressCell, tapCell } from '../support/grid';
import { openFile, openSample } from '../support/home';
import { test } from '../support/test';
import {
  chooseOverflowItem,
  chooseSheetMenuItem,
  enterCellText,
  getControl,
  openBytes,
  openSheetMenu,
  selectCells,
  typeText,
} from '../support/workbook';

const LARGE_SHEET_ROW_COUNT = 400_000;
const CPU_THROTTLING_RATE = 10;

/** Declares the test that reaches a state from Home and captures it. */
const defineState = (stateName: string, reachState: (page: Page) => Promise<void>): void =>
  test(stateName, async ({ page }) => {
    await reachState(page);
    await captureState(page, stateName);
  });

/** As `defineState`, starting from the sample report with `reference` selected. */
const defineSampleState = (
  stateName: string,
  reference: string,
  reachState?: (page: Page) => Promise<void>,
): void =>
  defineState(stateName, async (page) => {
    await openSample(page);
    await selectCells(page, reference);
    await reachState?.(page);
  });

defineState('workbook-no-selection', openSample);
defineSampleState('workbook-cell', 'A5');
defineSampleState('workbook-range', 'B6:B8', (page) =>
  getControl(page, 'Drag-select', 'switch').tap(),
);
defineSampleState('workbook-several-ranges', 'B4', async (page) => {
  await getControl(page, 'Add cells', 'switch').tap();
  await tapCell(page, 'A2');
});
defineSampleState('workbook-start-here', 'A1', (page) => longPressCell(page, 'B4'));
defineSampleState('workbook-copied-range', 'A4:C4', (page) => chooseOverflowItem(page, 'Copy'));
defineSampleState('workbook-overflow-menu', 'A4', (page) => getControl(page, 'More').tap());
defineSampleState('workbook-list-choices', 'C5');
defineSampleState('workbook-date-cell', 'E6');
defineSampleState('workbook-typing', 'C5', (page) => typeText(page, 'Repair'));
defineSampleState('workbook-typing-line-breaks', 'D5', (page) =>
  typeText(page, 'Guard bolt missing\nReported to the foreman'),
);
defineSampleState('workbook-typing-invalid-date', 'A1', (page) =>
  enterCellText(page, 'E5', 'soon'),
);
defineSampleState('workbook-find', 'A1', (page) => chooseOverflowItem(page, 'Find'));
defineSampleState('workbook-find-results', 'A1', (page) =>
  page.getByLabel('Cell reference').fill('pa'),
);
defineSampleState('workbook-find-go-to', 'A1', (page) =>
  page.getByLabel('Cell reference').fill('B4:B6'),
);
defineSampleState('workbook-find-no-results', 'A1', (page) =>
  page.getByLabel('Cell reference').fill('crane'),
);
defineSampleState('workbook-stale-formula', 'A1', async (page) => {
  await enterCellText(page, 'F5', '150');
  await getControl(page, 'Summary', 'tab').tap();
  await selectCells(page, 'C7');
});
defineSampleState('workbook-merge-confirmation', 'A4:A6', (page) =>
  getControl(page, 'Merge', 'switch').tap(),
);
defineSampleState('workbook-undo-toast', 'C5', (page) => getControl(page, 'Delete').tap());

defineState('workbook-blank-sheet', async (page) => openBytes(page, await buildForm()));

defineState('workbook-chart-sheet', async (page) => {
  await openBytes(page, await buildFormWithChartSheet());
  await getControl(page, 'Chart', 'tab').tap();
});

defineState('workbook-comment', async (page) => {
  await openFile(page, getFixturePath('inspection_form.xlsx'));
  await selectCells(page, 'E6');
});

defineState('workbook-loading-sheet', async (page) => {
  const rowsXml = '<row><c><v>1</v></c></row>'.repeat(LARGE_SHEET_ROW_COUNT);
  await openBytes(page, await buildForm({}, { sheets: [{ name: 'Readings', rowsXml }] }));
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await getControl(page, 'Readings', 'tab').tap();
});

defineState('workbook-damaged-sheet', async (page) => {
  await openBytes(page, await buildFormWithDamagedSheet());
  await getControl(page, 'Notes', 'tab').tap();
});

defineState('workbook-over-limit-sheet', async (page) => {
  await openBytes(page, await buildFormWithDoctypeSheet());
  await getControl(page, 'Notes', 'tab').tap();
});

test('workbook-protected', async ({ page }) => {
  await openBytes(
    page,
    await buildForm({ cells: { A1: 'Site survey' }, afterDataXml: PROTECTION_XML }),
  );
  await captureState(page, 'workbook-protected');
  await selectCells(page, 'A1');
  await page.getByLabel('Cell content').tap();
  await captureState(page, 'workbook-protected-prompt');
});

test('workbook-long-list', async ({ page }) => {
  const afterDataXml = buildListValidationXml('B1', LONG_LIST_CHOICES);
  await openBytes(page, await buildForm({ cells: { A1: 'Location', B1: 'Café' }, afterDataXml }));
  await selectCells(page, 'B1');
  await captureState(page, 'workbook-long-list');
  await getControl(page, 'Search choices').tap();
  await captureState(page, 'workbook-long-list-search');
});

test('workbook-many-tabs', async ({ page }) => {
  await openBytes(page, await buildMonthWorkbook());
  await getControl(page, 'All sheets').tap();
  await captureState(page, 'workbook-all-sheets');
  await getControl(page, '14 Jan', 'radio').tap();
  await captureState(page, 'workbook-many-tabs');
});

defineSampleState('picker-border', 'C5', async (page) => {
  await getControl(page, 'Border').tap();
  await getControl(page, 'Thick', 'radio').tap();
});
defineSampleState('picker-color', 'C5', (page) => getControl(page, 'Background').tap());
defineSampleState('picker-color-invalid-hex', 'C5', async (page) => {
  await getControl(page, 'Text colour').tap();
  await page.getByLabel('Hex colour').fill('12XY');
  await getControl(page, 'Apply').tap();
});
defineSampleState('picker-size', 'C5', (page) => getControl(page, 'Size').tap());
defineSampleState('picker-size-invalid', 'C5', async (page) => {
  await getControl(page, 'Size').tap();
  await getControl(page, 'Row height', 'textbox').fill('900');
  await getControl(page, 'Apply').tap();
});
defineSampleState('picker-sheet-menu-first', 'A1', (page) => openSheetMenu(page, 'Site'));
defineSampleState('picker-sheet-menu-last', 'A1', (page) => openSheetMenu(page, 'Summary'));
defineSampleState('picker-rename-invalid', 'A1', async (page) => {
  await chooseSheetMenuItem(page, 'Site', 'Rename');
  await page.getByLabel('Sheet name').fill('8/1/2027');
});
