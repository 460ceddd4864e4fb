import { buildXlsx } from '@test/buildXlsx';
import { longPressCell } from '@test/gridGestures';
import { pressControl, renderWorkbook } from '@test/renderApp';
import { listHiddenElements } from '@test/renderGrid';
import { chooseOverflowItem, selectCells } from '@test/workbookScreen';
import { screen } from 'expo-router/testing-library';

it('acceptance check 2: the third tab shows its cells with their stored column widths', async () => {
  const beforeDataXml =
    '<cols><col min="1" max="1" width="5.7109375"/><col min="2" max="2" width="20"/></cols>';
  const summarySheet = { name: 'Summary', cells: { B1: 'Total' }, beforeDataXml };
  await renderWorkbook(await buildXlsx({ sheets: [{}, {}, summarySheet] }));

  await pressControl('Summary', 'tab');

  expect(await screen.findByLabelText('B1, Total')).toHaveTextContent('Total');
  expect(screen.getByTestId('header-A', { hidden: true })).toHaveStyle({ width: 40 });
  expect(screen.getByTestId('header-B', { hidden: true })).toHaveStyle({ width: 140 });
});

it('acceptance check 7: long-presses on A1 and C5 select the 15-cell rectangle', async () => {
  await renderWorkbook(await buildXlsx());

  await longPressCell('A1');
  await longPressCell('C5');

  expect(screen.getByLabelText('Cell reference')).toHaveDisplayValue('A1:C5');
  expect(screen.getByRole('button', { name: 'Insert 15 photos' })).toBeOnTheScreen();
});

it('draws dashes on the four sides of a copied range', async () => {
  await renderWorkbook(await buildXlsx());

  await selectCells('B2:C3');
  await chooseOverflowItem('Copy');

  expect(listHiddenElements('copied-range-dashes')).toHaveLength(4);
});

it('draws no order badge over the text of a low cell', async () => {
  await renderWorkbook(await buildXlsx({ sheets: [{ cells: { B3: 'Pass' } }] }));

  await selectCells('B2:B4');

  expect(listHiddenElements('target-badge').map(({ children }) => children)).toEqual([
    ['1'],
    ['3'],
  ]);
});
