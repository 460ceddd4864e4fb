import { buildXlsx } from '@test/buildXlsx';
import { getSelectedReferences, selectReferences } from '@test/editorSession';
import { openTestSession } from '@test/session';
import type { TestDevice } from '@test/testDevice';
import { getSheetAt, parseCell } from '@test/workbooks';

import { useSelectionStore } from '@/stores/selection.store';
import { getActiveSheet, getSession, useWorkbookStore } from '@/stores/workbook.store';

import {
  applyLongPress,
  applyTap,
  expandSelectionToMerges,
  startRangeSelection,
} from './changeSelection';

let device: TestDevice;

const activateSheetAt = (sheetIndex: number): void =>
  useWorkbookStore.getState().activateSheet(getSheetAt(getSession().workbook, sheetIndex).id);

beforeEach(async () => {
  device = await openTestSession(
    await buildXlsx({ sheets: [{ merges: ['E1:F2'] }, { merges: ['A1:B2'] }] }),
  );
});

describe('a tap', () => {
  it('on another part of the selected merged area counts as a second tap', () => {
    applyTap(parseCell('E1'));
    expect(applyTap(parseCell('F2'))).toBe('selectedCellPressed');
  });

  it('inside a larger selection only selects its cell', () => {
    selectReferences('A1:C3');
    expect(applyTap(parseCell('A1'))).toBe('selectionChanged');
  });

  it('cancels the start of a range', () => {
    applyLongPress(device.services, parseCell('A1'));
    applyTap(parseCell('B2'));
    applyLongPress(device.services, parseCell('C3'));
    expect(getSelectedReferences()).toEqual(['C3']);
  });

  it('on the start of a range does not begin editing', () => {
    applyLongPress(device.services, parseCell('A1'));
    expect(applyTap(parseCell('A1'))).toBe('selectionChanged');
  });
});

describe('while adding cells', () => {
  beforeEach(() => {
    selectReferences('A1');
    useSelectionStore.getState().setAddingCells(true);
  });

  it('a tap adds a whole merged area', () => {
    applyTap(parseCell('F2'));
    expect(getSelectedReferences()).toEqual(['A1', 'E1:F2']);
  });

  it('a drag adds only its final range', () => {
    const moveEndCorner = startRangeSelection(parseCell('B4'));
    moveEndCorner(parseCell('D9'));
    moveEndCorner(parseCell('B5'));
    expect(getSelectedReferences()).toEqual(['A1', 'B4:B5']);
  });
});

describe('changing sheets', () => {
  it('starts a new sheet without a selection', () => {
    selectReferences('B2');
    activateSheetAt(1);
    expect(getSelectedReferences()).toEqual([]);
  });

  it('restores the selection that a sheet had', () => {
    selectReferences('B2:C3');
    activateSheetAt(1);
    activateSheetAt(0);
    expect(getSelectedReferences()).toEqual(['B2:C3']);
  });

  it('grows a selection that was made while its sheet was loading', async () => {
    activateSheetAt(1);
    selectReferences('B2');
    await getActiveSheet().source.load();
    expandSelectionToMerges();
    expect(getSelectedReferences()).toEqual(['A1:B2']);
  });
});
