import { buildFrozenPaneXml, defineDenseSheet } from '@test/gridDefinitions';
import {
  dragPoint,
  getCellCenter,
  longPressCell,
  pinchGrid,
  waitForGrid,
} from '@test/gridGestures';
import { renderGrid } from '@test/renderGrid';
import { parseCell } from '@test/workbooks';
import { act, screen } from '@testing-library/react-native';

import { runCommand } from '@/actions/commands/runCommand';
import { setCellValue } from '@/workbook/commands/setCellValue';

const listCellProps = () => screen.getAllByLabelText(/^[A-Z]+\d+, /).map(({ props }) => props);

/** A render gives a cell's view a new props object. Returns the texts of the cells that got one. */
const listCellsRenderedBy = async (interact: () => Promise<void>): Promise<unknown[]> => {
  const previousProps = new Set(listCellProps());
  await interact();
  return listCellProps()
    .filter((props) => !previousProps.has(props))
    .map(({ children }): unknown => children);
};

const countViews = (): number => screen.root.findAll(({ type }) => typeof type === 'string').length;

const renderDenseGrid = () => renderGrid(defineDenseSheet(200, 40));

it('mounts fewer than 2,000 views in the middle of a dense sheet at 50% zoom', async () => {
  await renderDenseGrid();
  await pinchGrid(0.5);
  await dragPoint({ x: 380, y: 600 }, { x: 72, y: 130 });

  expect(screen.getByLabelText('U107, u107')).toBeOnTheScreen();
  expect(countViews()).toBeLessThan(2000);
});

it('mounts fewer than 2,000 views on a dense sheet with frozen panes at 50% zoom', async () => {
  await renderGrid({ ...defineDenseSheet(200, 40), beforeDataXml: buildFrozenPaneXml(1, 2) });
  await pinchGrid(0.5);
  await dragPoint({ x: 380, y: 600 }, { x: 72, y: 130 });
  await waitForGrid();

  expect(screen.getByLabelText('U107, u107')).toBeOnTheScreen();
  expect(countViews()).toBeLessThan(2000);
});

it('renders no cell while scrolling inside the mounted tiles', async () => {
  await renderDenseGrid();
  const renderedCells = await listCellsRenderedBy(() =>
    dragPoint({ x: 300, y: 400 }, { x: 260, y: 340 }),
  );
  expect(getCellCenter('B4')).toEqual({ x: 86, y: 34 });
  expect(renderedCells).toEqual([]);
});

it('renders no cell when the selection changes', async () => {
  await renderDenseGrid();
  const renderedCells = await listCellsRenderedBy(async () => {
    await longPressCell('A1');
    await longPressCell('D9');
  });
  expect(renderedCells).toEqual([]);
});

it('renders only the tile of an edited cell', async () => {
  const { services } = await renderDenseGrid();
  const renderedCells = await listCellsRenderedBy(async () => {
    await act(() => runCommand(services, (sheet) => setCellValue(sheet, parseCell('E9'), 'new')));
    await waitForGrid();
  });
  expect(renderedCells.join(' ')).toBe(
    'd7 e7 f7 d8 e8 f8 d9 new f9 d10 e10 f10 d11 e11 f11 d12 e12 f12',
  );
});
