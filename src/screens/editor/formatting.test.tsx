import { readStyle } from '@test/editorSession';
import { buildForm } from '@test/editorWorkbooks';
import { renderWorkbook } from '@test/renderApp';
import { parseRange } from '@test/workbooks';
import { chooseOverflowItem, pressAndSettle, selectCells } from '@test/workbookScreen';
import { fireEvent, screen } from 'expo-router/testing-library';

import { getActiveSheet } from '@/stores/workbook.store';
import { getRangeSize } from '@/workbook/geometry';
import { listCells } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import type { BorderSide } from '@/workbook/style';

const renderWithSelection = async (reference: string): Promise<void> => {
  await renderWorkbook(await buildForm());
  await selectCells(reference);
};

const listReferences = (rangeReference: string): string[] =>
  listCells(parseRange(rangeReference)).map(formatCellReference);

describe('formatting bar', () => {
  it('is disabled until a cell is selected', async () => {
    await renderWorkbook();
    expect(screen.getByRole('switch', { name: 'Bold' })).toBeDisabled();
  });

  it('shows that the selected cell wraps', async () => {
    await renderWorkbook();
    await selectCells('A4');
    expect(screen.getByRole('switch', { name: 'Wrap' })).toBeChecked();
  });

  it('acceptance check 8: pastes a bold, yellow A1 into all of D1:D10', async () => {
    await renderWithSelection('A1');
    await pressAndSettle('Bold', 'switch');
    await pressAndSettle('Background');
    await pressAndSettle('Yellow', 'radio');
    await pressAndSettle('Close');
    await chooseOverflowItem('Copy');
    await selectCells('D1:D10');
    await chooseOverflowItem('Paste');

    const styles = listReferences('D1:D10').map(readStyle);
    expect(styles).toMatchObject(Array(10).fill({ font: { bold: true }, fillColor: '#FFFF00' }));
  });
});

describe('border picker', () => {
  it('acceptance check 10: draws a thick outer border on both sides of the perimeter only', async () => {
    await renderWithSelection('B2:C3');
    await pressAndSettle('Border');
    await pressAndSettle('Outer', 'radio');
    await pressAndSettle('Thick', 'radio');
    await pressAndSettle('Apply');

    const listThickCells = (side: BorderSide): string[] =>
      listReferences('A1:D4').filter((cell) => readStyle(cell).borders[side]?.style === 'thick');
    expect(listThickCells('top')).toEqual(['B2', 'C2', 'B4', 'C4']);
    expect(listThickCells('bottom')).toEqual(['B1', 'C1', 'B3', 'C3']);
    expect(listThickCells('left')).toEqual(['B2', 'D2', 'B3', 'D3']);
    expect(listThickCells('right')).toEqual(['A2', 'C2', 'A3', 'C3']);
  });
});

describe('color picker', () => {
  const applyHexText = async (text: string): Promise<void> => {
    await renderWithSelection('A1');
    await pressAndSettle('Text colour');
    fireEvent.changeText(screen.getByLabelText('Hex colour'), text);
    await pressAndSettle('Apply');
  };

  it('has 20 swatches', async () => {
    await renderWithSelection('A1');
    await pressAndSettle('Background');
    expect(screen.getAllByRole('radio')).toHaveLength(20);
  });

  it('applies a typed hex value', async () => {
    await applyHexText('1f3a5f');
    expect(readStyle('A1').font.color).toBe('#1F3A5F');
  });

  it('shows an error for an invalid hex value', async () => {
    await applyHexText('12XY');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter six characters/);
  });

  it('removes the fill with No fill', async () => {
    await renderWorkbook();
    await selectCells('A3');
    await pressAndSettle('Background');
    await pressAndSettle('No fill');
    expect(readStyle('A3').fillColor).toBeNull();
  });
});

describe('size picker', () => {
  const openSizePicker = async (): Promise<void> => {
    await renderWithSelection('B2');
    await pressAndSettle('Size');
  };

  it('applies a photo preset', async () => {
    await openSizePicker();
    await pressAndSettle('Medium', 'radio');
    await pressAndSettle('Apply');
    expect(getRangeSize(getActiveSheet(), parseRange('B2'))).toEqual({ width: 200, height: 150 });
  });

  it('steps by 10 px', async () => {
    await openSizePicker();
    await pressAndSettle('Increase column width');
    expect(screen.getByLabelText('Column width')).toHaveDisplayValue('74');
  });

  it('leaves the row height automatic when only the width changes', async () => {
    await openSizePicker();
    await pressAndSettle('Increase column width');
    await pressAndSettle('Apply');
    const { columnWidths, rowHeights } = getActiveSheet().overlay;
    expect([columnWidths.size, rowHeights.size]).toEqual([1, 0]);
  });

  it("names Excel's limit for a row that is too high", async () => {
    await openSizePicker();
    fireEvent.changeText(screen.getByLabelText('Row height'), '546');
    await pressAndSettle('Apply');
    expect(screen.getByRole('alert')).toHaveTextContent(/to 545\.$/);
  });
});
