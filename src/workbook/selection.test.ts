import { parseRanges } from '@test/commands';
import { buildSheet, parseCell } from '@test/workbooks';

import { formatRangeReference } from './reference';
import { createSelectionRanges, toggleRanges } from './selection';

describe('createSelectionRanges', () => {
  it('grows to whole merged areas', async () => {
    const sheet = await buildSheet({ merges: ['B2:D4'] });
    expect(createSelectionRanges(sheet, parseCell('B2'), parseCell('A1'))).toEqual(
      parseRanges('A1:D4'),
    );
  });

  it.each([
    ['row header', { isRowHeader: true }, 'A2:D2'],
    ['column header', { isColumnHeader: true }, 'B1:B9'],
    ['corner', { isRowHeader: true, isColumnHeader: true }, 'A1:D9'],
  ])('selects within the used area from the %s', async (_name, flags, expectedReference) => {
    const sheet = await buildSheet({ cells: { D9: 1 } });
    expect(createSelectionRanges(sheet, { ...parseCell('B2'), ...flags })).toEqual(
      parseRanges(expectedReference),
    );
  });

  it('skips a full-width title when a column header is selected', async () => {
    const sheet = await buildSheet({ cells: { D9: 1 }, merges: ['A1:D1', 'A5:D5', 'B7:B8'] });
    const ranges = createSelectionRanges(sheet, { ...parseCell('B1'), isColumnHeader: true });
    expect(ranges.map(formatRangeReference)).toEqual(['B2:B4', 'B6:B9']);
  });

  it('skips a tall side label when a row header is selected', async () => {
    const sheet = await buildSheet({ cells: { D9: 1 }, merges: ['A1:A9'] });
    const ranges = createSelectionRanges(sheet, { ...parseCell('A3'), isRowHeader: true });
    expect(ranges.map(formatRangeReference)).toEqual(['B3:D3']);
  });

  it('grows a column that lies wholly inside merged areas', async () => {
    const sheet = await buildSheet({ merges: ['B1:C1', 'B2:C2'] });
    const ranges = createSelectionRanges(sheet, { ...parseCell('B1'), isColumnHeader: true });
    expect(ranges.map(formatRangeReference)).toEqual(['B1:C2']);
  });

  it('grows two columns when skipping one merged area would cut another', async () => {
    const sheet = await buildSheet({ merges: ['B1:B3', 'C2:D2'] });
    const start = { ...parseCell('B1'), isColumnHeader: true };
    const ranges = createSelectionRanges(sheet, start, parseCell('C1'));
    expect(ranges.map(formatRangeReference)).toEqual(['B1:D3']);
  });
});

describe('toggleRanges', () => {
  const toggleReference = async (references: string, toggledReference: string, merges?: string[]) =>
    toggleRanges(
      await buildSheet({ merges }),
      parseRanges(references),
      parseRanges(toggledReference),
    ).map(formatRangeReference);

  it('adds a separate cell', async () => {
    expect(await toggleReference('A1', 'C3')).toEqual(['A1', 'C3']);
  });

  it('removes a selected cell', async () => {
    expect(await toggleReference('A1 C3', 'A1')).toEqual(['C3']);
  });

  it('cuts a cell out of a range', async () => {
    expect(await toggleReference('A1:C3', 'B2')).toEqual(['A1:C1', 'A2', 'C2', 'A3:C3']);
  });

  it('keeps a merged area whole beside the cell that it cuts out', async () => {
    expect(await toggleReference('A1:B3', 'B2', ['A1:A3'])).toEqual(['A1:A3', 'B1', 'B3']);
  });

  it('selects no cell twice when the added range overlaps the selection', async () => {
    expect(await toggleReference('B1:B2', 'A2:C2')).toEqual(['B1', 'A2:C2']);
  });
});
