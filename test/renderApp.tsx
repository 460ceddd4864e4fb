import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/components/ServicesContext';

import { readSampleReport } from './fixtures';
import { createTestDevice, type TestDevice } from './testDevice';

/** Renders the whole app at Home. `renderRouter` turns on fake timers, so build workbooks first. */
export const renderApp = async (device = createTestDevice()): Promise<TestDevice> => {
  const Wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={device.services}>{children}</ServicesContext>
  );
  renderRouter('./app', { wrapper: Wrapper });
  await screen.findByLabelText('Open file', { includeHiddenElements: true });
  return device;
};

/** Waits for an enabled control with the accessible `name`, and presses it. */
export const pressControl = async (name: string | RegExp, role = 'button'): Promise<void> => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
};

/** Renders the app and opens `bytes` through the document picker, as `Downloads/report.xlsx`. */
export const renderWorkbook = async (
  bytes = readSampleReport(),
  device = createTestDevice(),
): Promise<TestDevice> => {
  device.pickFile.mockResolvedValueOnce({ name: 'report.xlsx', bytes });
  await renderApp(device);
  await pressControl('Open file');
  await screen.findByLabelText('Cell reference');
  return device;
};
