import { buildLayout, type Layout } from '@test/buildLayout';
import { BEFORE_AFTER_LIST } from '@test/formLayouts';
import { parseRange } from '@test/workbooks';

import { formatRangeReference } from '../reference';
import { findMatchingRanges } from './findMatchingRanges';

const HEADER = ['Ref', 'Defect', 'Photo'];
const RECORD = ['G-1', 'Loose rail'];

const findReferences = async (layout: Layout, reference: string): Promise<string> => {
  const ranges = await findMatchingRanges(await buildLayout(layout), parseRange(reference));
  return ranges.map(formatRangeReference).join(' ');
};

it('stays in one of two photo columns', async () => {
  expect(await findReferences(BEFORE_AFTER_LIST, 'C2')).toBe('C2 C3');
});

it('stays in the column when each record spans merged rows', async () => {
  const cells = { A1: ['Équipement', 'Photo', 'Remarques'], A2: 'Pompe', A7: 'Vanne' };
  const merges = 'A2:A6 B2:B6 C2:C6 A7:A11 B7:B11 C7:C11';
  expect(await findReferences({ cells, merges }, 'B2:B6')).toBe('B2:B6 B7:B11');
});

it('finds merged photo cells in rows of different heights', async () => {
  const layout = {
    cells: { A1: HEADER, A2: RECORD, A3: RECORD },
    merges: 'C1:D1 C2:D2 C3:D3',
    rowHeights: { 2: 80, 3: 110 },
  };
  expect(await findReferences(layout, 'C2:D2')).toBe('C2:D2 C3:D3');
});

it('finds the other records from a row that was enlarged for a photo', async () => {
  const cells = { A1: HEADER, A2: RECORD, A3: RECORD };
  expect(await findReferences({ cells, rowHeights: { 2: 112 } }, 'C2')).toBe('C2 C3');
});

it('leaves out a header row that has no text in the photo column', async () => {
  const cells = { A1: ['Ref', 'Defect'], A2: RECORD, A3: RECORD };
  expect(await findReferences({ cells }, 'C3')).toBe('C2 C3');
});

it('takes a cell that holds only a space for empty', async () => {
  const cells = { A1: HEADER, A2: RECORD, A3: [...RECORD, ' '] };
  expect(await findReferences({ cells }, 'C2')).toBe('C2 C3');
});

it('finds the blank rows of a bordered template', async () => {
  expect(await findReferences({ cells: { A1: HEADER }, bordered: 'A1:C3' }, 'C2')).toBe('C2 C3');
});

it('leaves out the bordered fields above and under the list', async () => {
  const cells = {
    A1: ['Site', 'Depot', 'Date'],
    A2: ['Client', 'Acme'],
    A4: HEADER,
    A5: RECORD,
    A6: RECORD,
    A8: 'Signature',
  };
  expect(await findReferences({ cells, bordered: 'A1:D2 A4:C6 A8:C8' }, 'C5')).toBe('C5 C6');
});

describe('with sections', () => {
  it.each(['C2', 'C6'])('follows a repeated header from %s', async (reference) => {
    const cells = { A1: HEADER, A2: RECORD, A4: 'First floor', A5: HEADER, A6: RECORD };
    expect(await findReferences({ cells }, reference)).toBe('C2 C6');
  });

  it('follows the borders into a section without a header', async () => {
    const cells = { A1: HEADER, A2: RECORD, A4: 'First floor', A5: RECORD };
    expect(await findReferences({ cells, bordered: 'A1:C2 A5:C5' }, 'C2')).toBe('C2 C5');
  });

  it('leaves out a heading that is not merged', async () => {
    const cells = { A1: HEADER, A2: RECORD, A3: 'First floor', A4: RECORD };
    expect(await findReferences({ cells, bordered: 'A1:C4', bold: 'A3' }, 'C2')).toBe('C2 C4');
  });

  it('stays in the column from a section of one record', async () => {
    const cells = { A1: HEADER, A2: RECORD, A3: 'First floor', A4: RECORD, A5: RECORD };
    const layout = { cells, bordered: 'A1:D5', rowHeights: { 2: 80, 4: 80, 5: 80 } };
    expect(await findReferences(layout, 'C2')).toBe('C2 C4 C5');
  });
});
