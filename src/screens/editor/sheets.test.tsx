import { buildForm, buildMonthWorkbook } from '@test/editorWorkbooks';
import { renderWorkbook } from '@test/renderApp';
import {
  getTabNames,
  openSheetMenu,
  pressAndSettle,
  selectCells,
  settleActions,
} from '@test/workbookScreen';
import { fireEvent, screen } from 'expo-router/testing-library';

const renameSiteSheet = async (name: string): Promise<void> => {
  await renderWorkbook();
  await openSheetMenu('Site');
  await pressAndSettle('Rename', 'menuitem');
  fireEvent.changeText(screen.getByLabelText('Sheet name'), name);
  await pressAndSettle('Rename');
};

describe('sheet menu', () => {
  it('opens on a tap on the active tab', async () => {
    await renderWorkbook();
    await pressAndSettle('Site', 'tab');
    expect(screen.getByRole('menuitem', { name: 'Copy sheet' })).toBeOnTheScreen();
  });

  it('acceptance check 9: copies "Site" to "Site (2)" on its right', async () => {
    await renderWorkbook();
    await openSheetMenu('Site');
    await pressAndSettle('Copy sheet', 'menuitem');
    expect(getTabNames()).toEqual(['Site', 'Site (2)', 'Equipment', 'Summary']);
  });

  it('acceptance check 9: disables Move left on the first sheet', async () => {
    await renderWorkbook();
    await openSheetMenu('Site');
    expect(screen.getByRole('menuitem', { name: 'Move left' })).toBeDisabled();
  });

  it('disables Move right on the last sheet', async () => {
    await renderWorkbook();
    await openSheetMenu('Summary');
    expect(screen.getByRole('menuitem', { name: 'Move right' })).toBeDisabled();
  });

  it('moves the sheet whose tab was pressed', async () => {
    await renderWorkbook();
    await openSheetMenu('Summary');
    await pressAndSettle('Move left', 'menuitem');
    expect(getTabNames()).toEqual(['Site', 'Summary', 'Equipment']);
  });

  it('deletes a sheet after the confirmation', async () => {
    await renderWorkbook();
    await openSheetMenu('Equipment');
    await pressAndSettle('Delete sheet', 'menuitem');
    await pressAndSettle('Delete sheet');
    expect(getTabNames()).toEqual(['Site', 'Summary']);
  });

  it('disables Delete sheet for the only sheet', async () => {
    await renderWorkbook(await buildForm());
    await openSheetMenu('Site');
    expect(screen.getByRole('menuitem', { name: 'Delete sheet' })).toBeDisabled();
  });

  it("opens from the tab's accessibility action", async () => {
    await renderWorkbook();
    fireEvent(screen.getByRole('tab', { name: 'Equipment' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'openMenu' },
    });
    await settleActions();
    expect(screen.getByText('Sheet 2 of 3')).toBeOnTheScreen();
  });
});

describe('rename dialog', () => {
  it('changes the name in the formulas that the cell bar shows', async () => {
    await renameSiteSheet('North yard');
    await pressAndSettle('Summary', 'tab');
    await selectCells('B4');
    expect(screen.getByLabelText('Cell content')).toHaveDisplayValue(
      `=COUNTIF('North yard'!C4:C11,"Pass")`,
    );
  });

  it.each([
    ['', 'Enter a name.'],
    ['summary', 'Another sheet already has that name.'],
    ['8/1', "A sheet name can't contain : \\ / ? * [ or ]"],
  ])('rejects the name %j', async (name, expectedMessage) => {
    await renameSiteSheet(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('sheet list', () => {
  it('opens a sheet of a workbook with many tabs', async () => {
    await renderWorkbook(await buildMonthWorkbook());
    await pressAndSettle('All sheets');
    await pressAndSettle('14 Jan', 'radio');
    expect(screen.getByRole('tab', { name: '14 Jan' })).toBeSelected();
  });
});
