import { parseMarker } from '@test/commands';
import { createOneCellAnchor } from '@test/sheetParts';
import { buildSheet, parseRange } from '@test/workbooks';

import { getAnchorRange, getAnchorSize } from './anchors';
import type { Anchor, AnchorMarker } from './drawing';

const createTwoCellAnchor = (from: AnchorMarker, to: AnchorMarker): Anchor => ({
  kind: 'twoCell',
  from,
  to,
  editAs: 'twoCell',
});

describe('getAnchorSize', () => {
  it('measures from marker to marker', async () => {
    const anchor = createTwoCellAnchor(parseMarker('B2', 4, 5), parseMarker('D3', 10, 15));
    expect(getAnchorSize(await buildSheet({}), anchor)).toEqual({ width: 134, height: 30 });
  });

  it('limits an offset to its cell', async () => {
    const anchor = createTwoCellAnchor(parseMarker('B2'), parseMarker('B2', 500, 500));
    expect(getAnchorSize(await buildSheet({}), anchor)).toEqual({ width: 64, height: 20 });
  });

  it('leaves out a hidden row', async () => {
    const sheet = await buildSheet({ rowsXml: '<row r="2" hidden="1"/>' });
    expect(
      getAnchorSize(sheet, createTwoCellAnchor(parseMarker('A1'), parseMarker('B4'))).height,
    ).toBe(40);
  });
});

it.each<[string, Anchor]>([
  ['B2:C3', createTwoCellAnchor(parseMarker('B2'), parseMarker('D4'))],
  ['B2:C4', createOneCellAnchor('B2', 65, 41)],
  ['B2', createOneCellAnchor('B2', 0, 0)],
  ['B3:C3', { kind: 'absolute', bounds: { x: 100, y: 40, width: 64, height: 20 } }],
])('getAnchorRange returns %s for %j', async (expectedReference, anchor) => {
  expect(getAnchorRange(await buildSheet({}), anchor)).toEqual(parseRange(expectedReference));
});
