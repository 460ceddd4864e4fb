import { pressControl, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/settings.store';

beforeEach(async () => {
  await renderApp();
  await pressControl('Settings');
});

it('selects 1600 px by default', async () => {
  expect(await screen.findByRole('radio', { name: '1600 px' })).toBeChecked();
});

it('stores the chosen photo size', async () => {
  await pressControl('640 px', 'radio');
  expect(useSettingsStore.getState().photoMaxSide).toBe(640);
});

it('shows the version', async () => {
  expect(await screen.findByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it("shows a library's license text", async () => {
  await pressControl('Open-source licences');
  await pressControl('@babel/core, MIT');
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
