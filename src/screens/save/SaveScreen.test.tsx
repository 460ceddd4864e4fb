import { buildXlsx } from '@test/buildXlsx';
import { pressControl, renderWorkbook } from '@test/renderApp';
import { readSavedText } from '@test/savedText';
import { buildOriginal, ORIGINAL_URI } from '@test/saveSession';
import { enterValue } from '@test/sessionEdits';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { useWorkbookStore } from '@/stores/workbook.store';

const renderEditedWorkbook = async (
  faults: TestDevice['faults'] = {},
  bytes?: Uint8Array,
): Promise<TestDevice> => {
  const device = createTestDevice();
  device.faults.documentAccess = faults.documentAccess;
  await renderWorkbook(bytes ?? (await buildOriginal()), device);
  await act(() => enterValue(device, 'A1', 'Edited'));
  Object.assign(device.faults, faults);
  return device;
};

const openSaveDialog = async (): Promise<void> => {
  await pressControl('Save');
  await screen.findByRole('radio', { name: 'Save as new' });
};

/** The toolbar has a Save button too. A dialog's comes last in the tree. */
const getDialogSaveButton = (): ReturnType<typeof screen.getByRole> =>
  screen.getAllByRole('button', { name: 'Save' }).reduce((_previous, button) => button);

const pressDialogSave = (): Promise<void> =>
  act(async () => fireEvent.press(getDialogSaveButton()));

const overwriteFromToolbar = async (): Promise<void> => {
  await openSaveDialog();
  await pressControl('Overwrite original', 'radio');
  await pressDialogSave();
};

const findSavedHeading = (): Promise<unknown> => screen.findByRole('heading', { name: 'Saved' });

/** `waitFor` advances the fake timers, which the reader waits on. */
const readFileText = async ({ files }: TestDevice, uri: string): Promise<string> =>
  waitFor(() => readSavedText(files.get(uri)));

describe('the Save dialog', () => {
  it('acceptance check 11: Save as new with the name "r1" writes r1.xlsx and keeps the original', async () => {
    const originalBytes = await buildOriginal();
    const device = await renderEditedWorkbook({}, originalBytes);
    await openSaveDialog();

    fireEvent.changeText(screen.getByLabelText('File name'), 'r1');
    await pressDialogSave();

    expect(await screen.findByText('r1.xlsx')).toBeOnTheScreen();
    expect(await readFileText(device, 'Documents/r1.xlsx')).toBe('Edited');
    expect(device.files.get(ORIGINAL_URI)).toEqual(originalBytes);
  });

  it('preselects Save as new, with a name, before the first save', async () => {
    await renderEditedWorkbook();

    await openSaveDialog();

    expect(screen.getByRole('radio', { name: 'Save as new' })).toBeChecked();
    expect(screen.getByLabelText('File name')).toHaveDisplayValue('report_edited.xlsx');
  });

  it('preselects Overwrite original after a save', async () => {
    await renderEditedWorkbook();
    await overwriteFromToolbar();
    await pressControl('Done');

    await openSaveDialog();

    expect(screen.getByRole('radio', { name: 'Overwrite original' })).toBeChecked();
  });

  it('disables Overwrite original for an attachment, with the reason', async () => {
    await renderEditedWorkbook({ documentAccess: 'attachment' });

    await openSaveDialog();

    expect(screen.getByRole('radio', { name: 'Overwrite original' })).toBeDisabled();
    expect(screen.getByText('This is a copy of an attachment')).toBeOnTheScreen();
  });

  it('disables Save for an invalid name, with the reason', async () => {
    await renderEditedWorkbook();
    await openSaveDialog();

    fireEvent.changeText(screen.getByLabelText('File name'), '8/1');

    expect(screen.getByText(/^A file name can't contain/)).toBeOnTheScreen();
    expect(getDialogSaveButton()).toBeDisabled();
  });

  it('offers a free name in place of a taken one', async () => {
    const { files } = await renderEditedWorkbook();
    files.set('Documents/report_edited.xlsx', Uint8Array.of(1));
    await openSaveDialog();
    await pressDialogSave();

    await pressControl('Use report_edited (2).xlsx');
    await pressDialogSave();

    await findSavedHeading();
    expect(files.has('Documents/report_edited (2).xlsx')).toBe(true);
  });

  it('shows the directory chosen with Change', async () => {
    await renderEditedWorkbook({ pickedDirectory: 'Reports' });
    await openSaveDialog();

    await pressControl('Change folder');

    expect(await screen.findByText('Reports')).toBeOnTheScreen();
  });

  it('falls back to Save as new when the location is read-only', async () => {
    await renderEditedWorkbook({ overwriteFailure: 'readOnly' });

    await overwriteFromToolbar();

    expect(await screen.findByText("The original couldn't be overwritten")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Save as new' })).toBeChecked();
  });

  it('says how many results will update in Excel', async () => {
    const cells = { A1: 'Original', B1: { formula: 'LEN(A1)', value: 8 } };
    await renderEditedWorkbook({}, await buildXlsx({ sheets: [{ cells }] }));

    await overwriteFromToolbar();

    expect(await screen.findByText(/^1 result will update/)).toBeOnTheScreen();
  });
});

describe('leaving the workbook', () => {
  const pressBack = async (): Promise<void> => {
    await pressControl('Back');
    await screen.findByText('Save before you leave?');
  };

  const expectHome = async (): Promise<void> => {
    expect(await screen.findByRole('button', { name: 'Open file' })).toBeOnTheScreen();
    expect(useWorkbookStore.getState().session).toBeNull();
  };

  it('does not ask when nothing has changed', async () => {
    await renderWorkbook(await buildOriginal());

    await pressControl('Back');

    await expectHome();
  });

  it('stays in the workbook after Cancel', async () => {
    await renderEditedWorkbook();
    await pressBack();

    await pressControl('Cancel');

    expect(await screen.findByText('Unsaved')).toBeOnTheScreen();
  });

  it('returns to Home without saving after Discard', async () => {
    const device = await renderEditedWorkbook();
    await pressBack();

    await pressControl('Discard');

    await expectHome();
    expect(await readFileText(device, ORIGINAL_URI)).toBe('Original');
  });

  it('offers Share after Save, and returns to Home on Done', async () => {
    const { services } = await renderEditedWorkbook();
    await pressBack();
    await pressDialogSave();
    await screen.findByLabelText('File name');
    await pressDialogSave();

    await pressControl('Share');
    await pressControl('Done');

    await expectHome();
    expect(services.sharing.shareWorkbook).toHaveBeenCalledTimes(1);
  });

  it('stays in the workbook when the Save dialog is canceled', async () => {
    await renderEditedWorkbook();
    await pressBack();
    await pressDialogSave();
    await screen.findByLabelText('File name');

    await pressControl('Cancel');

    expect(await screen.findByText('Unsaved')).toBeOnTheScreen();
  });

  it('offers on Home to restore an original that was only partly written', async () => {
    const device = await renderEditedWorkbook({ overwriteFailure: 'partialWrite' });
    await overwriteFromToolbar();
    await screen.findByText('The original was only partly written');
    await pressControl('Cancel');
    await pressBack();
    await pressControl('Discard');
    device.faults.overwriteFailure = undefined;

    await pressControl('Restore original');

    await screen.findByText('Restored report.xlsx');
    expect(await readFileText(device, ORIGINAL_URI)).toBe('Original');
  });
});
