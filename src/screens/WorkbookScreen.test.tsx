import {
  buildForm,
  buildFormWithChartSheet,
  buildFormWithDamagedSheet,
  buildFormWithDoctypeSheet,
  PROTECTION_XML,
} from '@test/editorWorkbooks';
import { readFixture } from '@test/fixtures';
import { longPressCell, tapCell } from '@test/gridGestures';
import { renderApp, renderWorkbook } from '@test/renderApp';
import { openTestSession, restartApp } from '@test/session';
import { enterValue } from '@test/sessionEdits';
import { chooseOverflowItem, pressAndSettle, selectCells } from '@test/workbookScreen';
import { fireEvent, screen } from 'expo-router/testing-library';

describe('toolbar', () => {
  it('disables Undo while the history is empty', async () => {
    await renderWorkbook();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('shows "No changes" for a file that was just opened', async () => {
    await renderWorkbook();
    expect(screen.getByText('No changes')).toBeOnTheScreen();
  });

  it('shows "Unsaved" after an edit', async () => {
    await renderWorkbook();
    await selectCells('A4');
    await pressAndSettle('Bold', 'switch');
    expect(screen.getByText('Unsaved')).toBeOnTheScreen();
  });

  it('redoes an undone command from the overflow menu', async () => {
    await renderWorkbook();
    await selectCells('A4');
    await pressAndSettle('Bold', 'switch');
    await pressAndSettle('Undo');
    expect(screen.getByRole('switch', { name: 'Bold' })).not.toBeChecked();
    await chooseOverflowItem('Redo');
    expect(screen.getByRole('switch', { name: 'Bold' })).toBeChecked();
  });

  it.each([
    ['Copy', 'Select cells first'],
    ['Paste', 'Copy cells first'],
    ['Redo', 'Nothing has been undone'],
  ])('says why %s is disabled', async (name, expectedReason) => {
    await renderWorkbook();
    await pressAndSettle('More');
    expect(screen.getByRole('menuitem', { name, disabled: true })).toHaveTextContent(
      expectedReason,
      { exact: false },
    );
  });
});

describe('selection', () => {
  it('counts the selected cells in the Insert button', async () => {
    await renderWorkbook();
    await selectCells('B6:B8');
    expect(screen.getByRole('button', { name: 'Insert 3 photos' })).toBeOnTheScreen();
  });

  it('adds separate cells with Add cells', async () => {
    await renderWorkbook();
    await tapCell('B4');
    await pressAndSettle('Add cells', 'switch');
    await tapCell('B6');
    expect(screen.getByLabelText('Cell reference')).toHaveDisplayValue('B4 +1');
  });

  it('selects the matching areas with Similar', async () => {
    await renderWorkbook(readFixture('daily_report.xlsx'));
    await selectCells('A10');
    await pressAndSettle('Similar');
    expect(screen.getByRole('button', { name: 'Insert 6 photos' })).toBeOnTheScreen();
  });

  it('asks for the end cell after a long-press', async () => {
    await renderWorkbook();
    await longPressCell('A4');
    expect(screen.getByText('Now long-press the end cell')).toBeOnTheScreen();
  });

  it("shows the selected cell's comment", async () => {
    await renderWorkbook(readFixture('inspection_form.xlsx'));
    await selectCells('E6');
    expect(screen.getByText('Choose a status from the list.')).toBeOnTheScreen();
  });

  it('explains a stale result in a restored draft', async () => {
    const device = await openTestSession(
      await buildForm({ cells: { A1: 2, A2: { formula: 'A1*2', value: 4 } } }),
    );
    await enterValue(device, 'A1', 3);
    await renderApp(await restartApp(device));
    await pressAndSettle('Continue');
    await selectCells('A2');
    expect(await screen.findByText('Updates when opened in Excel')).toBeOnTheScreen();
  });
});

describe('sheet states', () => {
  it('says what to do on a blank sheet', async () => {
    await renderWorkbook(await buildForm());
    expect(screen.getByText('This sheet is blank')).toBeOnTheScreen();
  });

  it('announces a protected sheet', async () => {
    await renderWorkbook(await buildForm({ afterDataXml: PROTECTION_XML }));
    expect(screen.getByText('Protected sheet')).toBeOnTheScreen();
  });

  it('shows progress until a sheet has loaded', async () => {
    await renderWorkbook();
    fireEvent.press(screen.getByRole('tab', { name: 'Summary' }));
    expect(screen.getByRole('progressbar', { name: 'Loading “Summary”' })).toBeOnTheScreen();
    expect(await screen.findByLabelText('A1, Inspection summary')).toBeOnTheScreen();
  });

  it('explains a chart sheet', async () => {
    await renderWorkbook(await buildFormWithChartSheet());
    await pressAndSettle('Chart', 'tab');
    expect(await screen.findByText('This sheet is a chart')).toBeOnTheScreen();
  });

  it('reports a damaged sheet instead of showing it empty', async () => {
    await renderWorkbook(await buildFormWithDamagedSheet());
    await pressAndSettle('Notes', 'tab');
    expect(await screen.findByText(/^This sheet is damaged/)).toBeOnTheScreen();
  });

  it('names the limit that a sheet breaks', async () => {
    await renderWorkbook(await buildFormWithDoctypeSheet());
    await pressAndSettle('Notes', 'tab');
    expect(await screen.findByText(/DOCTYPE/)).toBeOnTheScreen();
  });
});
