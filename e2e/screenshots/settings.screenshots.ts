import { captureState } from '../support/captureState';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).tap();
});

test('photo size and version', async ({ page }) => {
  await captureState(page, 'settings');
});

test('licenses', async ({ page }) => {
  await page.getByRole('button', { name: 'Open-source licences' }).tap();
  await page.getByRole('button', { name: '@babel/core, MIT' }).tap();
  await captureState(page, 'settings-licenses');
});
