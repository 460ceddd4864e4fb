import { parseRanges } from '@test/commands';
import { buildSheet, parseCell, parseRange } from '@test/workbooks';

import { formatRangeReference } from './reference';
import { createSelectionRange, toggleRange } from './selection';

describe('createSelectionRange', () => {
  it('grows to whole merged areas', async () => {
    const sheet = await buildSheet({ merges: ['B2:D4'] });
    expect(createSelectionRange(sheet, parseCell('B2'), parseCell('A1'))).toEqual(
      parseRange('A1:D4'),
    );
  });

  it.each([
    ['row header', { isRowHeader: true }, 'A2:D2'],
    ['column header', { isColumnHeader: true }, 'B1:B9'],
    ['corner', { isRowHeader: true, isColumnHeader: true }, 'A1:D9'],
  ])('selects within the used area from the %s', async (_name, flags, expectedReference) => {
    const sheet = await buildSheet({ cells: { D9: 1 } });
    expect(createSelectionRange(sheet, { ...parseCell('B2'), ...flags })).toEqual(
      parseRange(expectedReference),
    );
  });
});

describe('toggleRange', () => {
  const toggleReference = async (references: string, toggledReference: string, merges?: string[]) =>
    toggleRange(
      await buildSheet({ merges }),
      parseRanges(references),
      parseRange(toggledReference),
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
