import { parseRanges } from '@test/commands';
import { buildFrozenPaneXml } from '@test/gridDefinitions';
import { createScene } from '@test/gridSheets';
import { buildSheet, parseRange } from '@test/workbooks';

import { getRevealingViewport, getUncoveringViewport } from './reveal';

describe('getRevealingViewport, with rows 1 and 2 frozen over rows 13 to 40', () => {
  it.each([
    ['stays for a visible cell', 'A40', 200],
    ['stays for a frozen cell', 'A2', 200],
    ['stays for a tall range that fills the view', 'A3:A500', 200],
    ['scrolls down until the cell and its handle show', 'A50', 412],
    ['scrolls up until the cell clears the frozen rows', 'A11', 148],
    ['scrolls to the start of a tall range', 'A100:A500', 1940],
  ])('%s', async (_name, reference, expectedY) => {
    const view = createScene(await buildSheet({ beforeDataXml: buildFrozenPaneXml(2, 0) }), {
      y: 200,
    });
    expect(getRevealingViewport(view, parseRange(reference)).y).toBe(expectedY);
  });
});

describe('getUncoveringViewport, after rows 21 to 30 are covered', () => {
  it.each([
    ['scrolls a covered cell clear', 'A25', 112],
    ['does not scroll sideways to a cell that the right edge cuts', 'F25', 112],
    ['stays for a cell that was already out of view', 'A60', 0],
    ['stays while one of several ranges is clear', 'A25 A5', 0],
  ])('%s', async (_name, references, expectedY) => {
    const scene = createScene(await buildSheet({}));
    const view = { ...scene, metrics: { ...scene.metrics, coveredHeight: 200 } };
    const viewport = getUncoveringViewport(view, parseRanges(references), {
      width: 0,
      height: 200,
    });
    expect(viewport).toEqual({ x: 0, y: expectedY, zoom: 1 });
  });
});
