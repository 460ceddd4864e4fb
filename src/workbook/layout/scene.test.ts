import { buildXlsx } from '@test/buildXlsx';
import { applyEntry, createInsertions, parseRanges } from '@test/commands';
import { buildFrozenPaneXml, defineDenseSheet } from '@test/gridDefinitions';
import { buildCellSheet, createScene, createSceneInput } from '@test/gridSheets';
import { advanceScene, listDrawnReferences, listTiles } from '@test/scenes';
import { buildSheet, getSheetAt, loadWorkbook } from '@test/workbooks';

import { insertPhotos } from '../commands/insertPhotos';
import { resizeCells } from '../commands/resizeCells';
import { getCellSource } from '../workbook';
import { getOffset } from './axis';
import { listRowHeaders } from './headers';
import { getTileFrame } from './layers';
import { type Scene, updateScene } from './scene';
import { updateSheetLayout } from './sheetAxes';

const listTileZooms = (scene: Scene): number[] => [
  ...new Set(listTiles(scene).map(({ zoom }) => zoom)),
];

const isFirstTile = (createdViewCount: number): boolean => createdViewCount === 0;

const createDenseScene = async (): Promise<Scene> =>
  createScene(await buildSheet(defineDenseSheet(100, 12)));

describe('tiles', () => {
  it('keeps every pane when scrolling within the mounted tiles', async () => {
    const scene = await createDenseScene();
    expect(advanceScene(scene, { viewport: { x: 20, y: 60, zoom: 1 } }).panes).toBe(scene.panes);
  });

  it('unmounts the tiles that are far from the viewport', async () => {
    const scene = advanceScene(await createDenseScene(), { viewport: { x: 0, y: 1000, zoom: 1 } });
    expect(listDrawnReferences(scene)).not.toContain('A1');
  });

  it('builds one visible tile, and defers the rest, on the smallest budget', async () => {
    const input = createSceneInput(await buildSheet({}), { y: 1200 });
    const { scene, isComplete } = updateScene(undefined, { ...input, canCreateViews: isFirstTile });
    expect({ tops: listTiles(scene).map(({ bounds }) => bounds.y), isComplete }).toEqual({
      tops: [1200],
      isComplete: false,
    });
  });

  it('defers the tiles beside the viewport while scrolling down', async () => {
    const scene = advanceScene(await createDenseScene(), {
      viewport: { x: 0, y: 1200, zoom: 1 },
      velocity: { x: 0, y: 500 },
    });
    expect(new Set(listTiles(scene).map(({ bounds }) => bounds.x))).toEqual(new Set([0, 192]));
  });

  it('draws text that crosses several tiles once', async () => {
    const sheet = await buildSheet({ cells: { C6: 'Harbour yard inspection' } });
    expect(listDrawnReferences(createScene(sheet))).toEqual(['C6']);
  });

  it('draws text that overflows from a tile that is not mounted', async () => {
    const sheet = await buildSheet({ cells: { A1: '0'.repeat(150) } });
    expect(listDrawnReferences(createScene(sheet, { x: 800 }))).toEqual(['A1']);
  });

  it('positions the tiles of the last rows near their origin', async () => {
    const scene = createScene(await buildSheet({}), { y: 20_970_000 });
    const offsets = listTiles(scene).map((tile) => Math.abs(getTileFrame(tile).y));
    expect(Math.max(...offsets)).toBe(1760);
  });

  it('keeps a tile smaller than the viewport at the highest zoom', async () => {
    const [frame] = listTiles(createScene(await buildSheet({}), { zoom: 3 })).map(getTileFrame);
    expect(frame).toEqual({ x: 0, y: 0, width: 192, height: 120 });
  });
});

describe('flings', () => {
  const viewport = { x: 0, y: 1200, zoom: 1 };
  const listTileTops = (scene: Scene): number[] => listTiles(scene).map(({ bounds }) => bounds.y);

  it('builds the tile at the leading edge first', async () => {
    const changes = { viewport, velocity: { x: 0, y: 500 }, canCreateViews: isFirstTile };
    expect(listTileTops(advanceScene(await createDenseScene(), changes))).toEqual([1680]);
  });

  it('builds no tile behind the viewport', async () => {
    const scene = advanceScene(await createDenseScene(), { viewport, velocity: { x: 0, y: 500 } });
    expect(Math.min(...listTileTops(scene))).toBe(1200);
  });

  it('reads no row that passes too fast to be read', async () => {
    const scene = await createDenseScene();
    const getRowCells = jest.spyOn(getCellSource(scene.layout.sheet), 'getRowCells');
    advanceScene(scene, { viewport, velocity: { x: 0, y: 8000 } });
    expect(getRowCells).not.toHaveBeenCalled();
  });

  it('parses only the rows that canParseRow allows', async () => {
    const input = createSceneInput(await buildSheet(defineDenseSheet(100, 12)));
    const getRowCells = jest.spyOn(getCellSource(input.layout.sheet), 'getRowCells');
    updateScene(undefined, { ...input, canParseRow: (rowCount) => rowCount < 3 });
    expect(new Set(getRowCells.mock.calls.flat())).toEqual(new Set([0, 1, 2]));
  });

  it('keeps the row headers during a fast sideways fling', async () => {
    const changes = { viewport: { x: 3000, y: 0, zoom: 1 }, velocity: { x: 8000, y: 0 } };
    const scene = advanceScene(await createDenseScene(), changes);
    expect(scene.panes.flatMap((pane) => listRowHeaders(pane, []))).toHaveLength(42);
  });
});

describe('pictures', () => {
  /** The second photo is mounted, but below the viewport. */
  const createPhotoScene = async (): Promise<Scene> => {
    const workbook = await loadWorkbook(await buildXlsx());
    const sheet = getSheetAt(workbook);
    const insertions = [...createInsertions('B4'), ...createInsertions('B35')];
    const entry = insertPhotos(workbook, sheet, insertions, { size: { sizeMode: 'fill' } });
    return createScene(applyEntry(sheet, entry));
  };

  it('loads only the visible picture', async () => {
    expect((await createPhotoScene()).panes[0]?.loadableMedia).toHaveLength(1);
  });

  it('loads no picture during a fast fling', async () => {
    const scene = advanceScene(await createPhotoScene(), { velocity: { x: 0, y: 2500 } });
    expect(scene.panes[0]?.loadableMedia).toEqual([]);
  });
});

describe('zoom', () => {
  const viewport = { x: 0, y: 0, zoom: 1.2 };

  it('keeps the tiles during a small pinch', async () => {
    expect(
      listTileZooms(advanceScene(await createDenseScene(), { viewport, isPinching: true })),
    ).toEqual([1]);
  });

  it('lays the tiles out again when the pinch ends', async () => {
    expect(listTileZooms(advanceScene(await createDenseScene(), { viewport }))).toEqual([1.2]);
  });

  it('keeps the old tiles under the new ones until those are complete', async () => {
    expect(
      listTileZooms(
        advanceScene(await createDenseScene(), { viewport, canCreateViews: isFirstTile }),
      ),
    ).toEqual([1, 1.2]);
  });
});

describe('frozen panes', () => {
  it('draws a frozen cell in its own pane only', async () => {
    const sheet = await buildSheet({
      ...defineDenseSheet(2, 2),
      beforeDataXml: buildFrozenPaneXml(1, 1),
    });
    expect(listDrawnReferences(createScene(sheet))).toEqual(['B2', 'A2', 'B1', 'A1']);
  });

  it.each([
    [1, 2],
    [1.1, 1],
  ])(
    'with 300 of 600 px frozen, has at zoom %f a pane count of %i',
    async (zoom, expectedCount) => {
      const sheet = await buildSheet({ beforeDataXml: buildFrozenPaneXml(15, 0) });
      expect(createScene(sheet, { zoom }).panes).toHaveLength(expectedCount);
    },
  );
});

describe('row heights', () => {
  it('does not move the visible rows when a taller row above them is measured', async () => {
    const sheet = await buildCellSheet({ A45: { value: 'Title', font: { size: 20 } } });
    const { rows } = createScene(sheet, { y: 1000 }).layout;
    expect([getOffset(rows, 44), getOffset(rows, 50)]).toEqual([865, 1000]);
  });

  it('settles with frozen rows after a taller row above the viewport is measured', async () => {
    const sheet = await buildCellSheet(
      { A45: { value: 'Title', font: { size: 20 } } },
      (worksheet) => {
        worksheet.views = [{ state: 'frozen', ySplit: 1 }];
      },
    );
    const scene = createScene(sheet, { y: 1000 });
    expect(advanceScene(scene, { viewport: scene.viewport }).panes).toBe(scene.panes);
  });

  it('follows the resizing of a row that is off screen', async () => {
    const { layout } = await createDenseScene();
    const sheet = applyEntry(
      layout.sheet,
      resizeCells(layout.sheet, parseRanges('A90'), { height: 120 }),
    );
    expect(getOffset(updateSheetLayout(layout, sheet, { x: 0, y: 0 }).rows, 90)).toBe(1900);
  });
});
