import { buildXlsx } from '@test/buildXlsx';
import { applyEntry, createInsertions } from '@test/commands';
import { buildFrozenPaneXml, defineDenseSheet } from '@test/gridDefinitions';
import { buildCellSheet, createScene } from '@test/gridSheets';
import { advanceScene, listDrawnReferences, listTiles } from '@test/scenes';
import { buildSheet, getSheetAt, loadWorkbook } from '@test/workbooks';
import difference from 'lodash/difference';

import { insertPhotos } from '../commands/insertPhotos';
import { getOffset } from './axis';
import type { Scene } from './scene';

/** The scene after the viewport, which shows 30 rows of 20 px, has rested at each of `offsets`. */
const restAtOffsets = async (...offsets: number[]): Promise<Scene> => {
  let scene: Scene = createScene(await buildSheet(defineDenseSheet(400, 6)));
  for (const y of offsets) {
    scene = advanceScene(scene, { viewport: { x: 0, y, zoom: 1 }, canPrefetch: true });
  }
  return scene;
};

const scrollDown = (scene: Scene, { y, speed }: { y: number; speed: number }): Scene =>
  advanceScene(scene, { viewport: { x: 0, y, zoom: 1 }, velocity: { x: 0, y: speed } });

describe('tiles', () => {
  it('mounts the next screenful below a sheet that has not scrolled', async () => {
    expect(listDrawnReferences(await restAtOffsets(0))).toContain('A70');
  });

  it('mounts the next screenful above a sheet that has scrolled up', async () => {
    expect(listDrawnReferences(await restAtOffsets(3000, 2000))).toContain('A65');
  });

  it('mounts the next screenful below a sheet that has scrolled back to its top', async () => {
    expect(listDrawnReferences(await restAtOffsets(3000, 0))).toContain('A70');
  });

  it('keeps every pane when scrolling back inside the mounted tiles', async () => {
    const scene = await restAtOffsets(2030);
    const changes = { viewport: { x: 0, y: 2010, zoom: 1 }, canPrefetch: true };
    expect(advanceScene(scene, changes).panes).toBe(scene.panes);
  });

  it('builds no tile while scrolling through the prefetched screenful', async () => {
    const scene = await restAtOffsets(0);
    const scrolledScene = scrollDown(scene, { y: 600, speed: 500 });
    expect(difference(listTiles(scrolledScene), listTiles(scene))).toEqual([]);
  });

  it('measures the last row of the prefetched tiles', async () => {
    const scene = createScene(
      await buildCellSheet({ A84: { value: 'Title', font: { size: 20 } } }),
      { y: 85 },
    );
    const { rows } = advanceScene(scene, { viewport: scene.viewport, canPrefetch: true }).layout;
    expect(getOffset(rows, 84) - getOffset(rows, 83)).toBe(35);
  });

  it.each([0, 2])(
    'mounts nothing ahead on a dense sheet at half zoom, with %i frozen columns',
    async (columnCount) => {
      const sheet = await buildSheet({
        ...defineDenseSheet(200, 40),
        beforeDataXml: buildFrozenPaneXml(1, columnCount),
      });
      const scene = createScene(sheet, { zoom: 0.5 });
      const restingScene = advanceScene(scene, { viewport: scene.viewport, canPrefetch: true });
      expect(listTiles(restingScene)).toHaveLength(listTiles(scene).length);
    },
  );
});

describe('placeholder bands', () => {
  const flingPastTiles = async (): Promise<Scene> =>
    scrollDown(await restAtOffsets(0), { y: 2000, speed: 8000 });

  it('keeps every pane once a fast fling from rest has passed the tiles', async () => {
    const scene = await flingPastTiles();
    expect(scrollDown(scene, { y: 4800, speed: 8000 }).panes).toBe(scene.panes);
  });

  it('adds bands when a fast fling passes the prefetched ones', async () => {
    const scene = scrollDown(await flingPastTiles(), { y: 9600, speed: 8000 });
    expect(scene.panes[0]?.bandIndexes).toContain(30);
  });

  it('moves the mounted area at the top speed of a selection drag', async () => {
    const scene = scrollDown(await flingPastTiles(), { y: 2560, speed: 1536 });
    expect(scene.panes[0]?.mountedBounds.y).toBe(2400);
  });

  it('moves the mounted area when a fast fling reaches a picture', async () => {
    const workbook = await loadWorkbook(await buildXlsx());
    const sheet = getSheetAt(workbook);
    const entry = insertPhotos(workbook, sheet, createInsertions('B140'), {
      size: { sizeMode: 'fill' },
    });
    const restingScene = advanceScene(createScene(applyEntry(sheet, entry)), { canPrefetch: true });
    const sceneWithoutTiles = scrollDown(restingScene, { y: 1800, speed: 8000 });

    const scene = scrollDown(sceneWithoutTiles, { y: 2560, speed: 8000 });

    expect(scene.panes[0]?.mountedBounds.y).toBe(2400);
  });

  it('prefetches no band whose rows alternate in height', async () => {
    const sheet = await buildCellSheet({}, (worksheet) => {
      for (let row = 1; row < 400; row += 2) worksheet.getRow(row).height = 18;
    });
    const scene = advanceScene(createScene(sheet), { canPrefetch: true });
    expect(scene.panes[0]?.bandIndexes).toEqual([-1, 0, 1, 2, 3]);
  });
});
