import {
  buildForm,
  buildListValidationXml,
  LONG_LIST_CHOICES,
  PROTECTION_XML,
  STYLE_INDEXES,
} from '@test/editorWorkbooks';
import { tapCell } from '@test/gridGestures';
import { renderWorkbook } from '@test/renderApp';
import { readValue } from '@test/sessionEdits';
import { pressAndSettle, selectCells, typeText } from '@test/workbookScreen';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

const HIDDEN_FORMULA_CELLS = {
  A1: { formula: '6*7', value: 42, styleIndex: STYLE_INDEXES.hiddenFormula },
};

describe('cell bar', () => {
  it('shows the formula of a formula cell', async () => {
    await renderWorkbook(await buildForm({ cells: HIDDEN_FORMULA_CELLS }));
    await selectCells('A1');
    expect(screen.getByLabelText('Cell content')).toHaveDisplayValue('=6*7');
  });

  it('shows only the result of a hidden formula on a protected sheet', async () => {
    await renderWorkbook(
      await buildForm({ cells: HIDDEN_FORMULA_CELLS, afterDataXml: PROTECTION_XML }),
    );
    await selectCells('A1');
    expect(screen.getByLabelText('Cell content')).toHaveDisplayValue('42');
  });
});

describe('typing', () => {
  it('starts with a second tap on the selected cell', async () => {
    await renderWorkbook();
    await tapCell('A4');
    await tapCell('A4');
    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });

  it.each(['Confirm typing', 'Next', 'Save', 'Back', 'More'])(
    'is committed by %s',
    async (name) => {
      await renderWorkbook();
      await typeText('A4', 'Belt guard');
      await pressAndSettle(name);
      expect(readValue('A4')).toBe('Belt guard');
    },
  );

  it('is committed by a tap on another cell', async () => {
    await renderWorkbook();
    await typeText('A4', 'Belt guard');
    await tapCell('A5');
    expect(readValue('A4')).toBe('Belt guard');
  });

  it('is stored when the app goes to the background', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    await renderWorkbook();
    await typeText('A4', 'Belt guard');
    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    expect(readValue('A4')).toBe('Belt guard');
  });

  it('is discarded by Cancel', async () => {
    await renderWorkbook();
    await typeText('A4', 'Belt guard');
    await pressAndSettle('Cancel typing');
    expect(screen.getByLabelText('Cell content')).toHaveDisplayValue('Crusher conveyor');
  });

  it('shows an example beside a date that cannot be read', async () => {
    await renderWorkbook();
    await typeText('E4', 'soon');
    await pressAndSettle('Confirm typing');
    expect(screen.getByRole('alert')).toHaveTextContent(/Type it like 31\/12\//);
  });
});

describe('choices', () => {
  it('sets a list cell with one tap', async () => {
    await renderWorkbook();
    await selectCells('C4');
    await pressAndSettle('Replace', 'radio');
    expect(readValue('C4')).toBe('Replace');
  });

  it("marks the cell's current choice", async () => {
    await renderWorkbook();
    await selectCells('C5');
    expect(await screen.findByRole('radio', { name: 'Repair' })).toBeChecked();
  });

  it('sets a date cell to today', async () => {
    await renderWorkbook();
    jest.setSystemTime(new Date(2027, 2, 5, 9));
    await selectCells('E4');
    await pressAndSettle('Today');
    expect(screen.getByLabelText('Cell content')).toHaveDisplayValue('05/03/2027');
  });

  describe('of a long list', () => {
    const openChoiceSearch = async (): Promise<void> => {
      await renderWorkbook(
        await buildForm({ afterDataXml: buildListValidationXml('A1', LONG_LIST_CHOICES) }),
      );
      await selectCells('A1');
      await pressAndSettle('Search choices');
    };

    it('are filtered ignoring case and accents', async () => {
      await openChoiceSearch();
      fireEvent.changeText(screen.getByLabelText('Search'), 'CAFE');
      expect(screen.getByRole('radio')).toHaveAccessibleName('Café');
    });

    it('include those that have no chip', async () => {
      await openChoiceSearch();
      await pressAndSettle('West stair', 'radio');
      expect(screen.getByLabelText('Cell content')).toHaveDisplayValue('West stair');
    });
  });
});
