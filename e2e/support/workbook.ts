import { expect, type Locator, type Page } from '@playwright/test';

import { openFile } from './home';
import { longPressLocator } from './touch';

type Role = Parameters<Page['getByRole']>[0];

export const getControl = (page: Page, name: string | RegExp, role: Role = 'button'): Locator =>
  page.getByRole(role, { name, exact: true });

export const openBytes = (page: Page, bytes: Uint8Array): Promise<void> =>
  openFile(page, { name: 'Site survey.xlsx', buffer: Buffer.from(bytes) });

/** Selects `reference`, such as `B2` or `B2:B4`, through the reference box. */
export const selectCells = async (page: Page, reference: string): Promise<void> => {
  const referenceBox = page.getByLabel('Cell reference');
  await expect(referenceBox).toBeEditable();
  await referenceBox.tap();
  await referenceBox.fill(reference);
  await referenceBox.press('Enter');
  await expect(page.getByLabel('Cell content')).toBeVisible();
};

/** Starts typing in the selected cell and enters `text`, without committing it. */
export const typeText = async (page: Page, text: string): Promise<void> => {
  await page.getByLabel('Cell content').tap();
  await expect(getControl(page, 'Confirm typing')).toBeVisible();
  await page.getByLabel('Cell content').fill(text);
};

export const enterCellText = async (page: Page, reference: string, text: string): Promise<void> => {
  await selectCells(page, reference);
  await typeText(page, text);
  await getControl(page, 'Confirm typing').tap();
};

export const chooseOverflowItem = async (page: Page, itemName: string): Promise<void> => {
  await getControl(page, 'More').tap();
  await getControl(page, itemName, 'menuitem').tap();
};

export const openSheetMenu = async (page: Page, sheetName: string): Promise<void> => {
  await longPressLocator(page, getControl(page, sheetName, 'tab'));
  await expect(page.getByRole('menu')).toBeVisible();
};

export const chooseSheetMenuItem = async (
  page: Page,
  sheetName: string,
  itemName: string,
): Promise<void> => {
  await openSheetMenu(page, sheetName);
  await getControl(page, itemName, 'menuitem').tap();
};
