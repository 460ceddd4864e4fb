import { buildLayout } from '@test/buildLayout';
import {
  BEFORE_AFTER_LIST,
  LARGE_CELL_FORM,
  loadFixtureSheet,
  loadSampleSheet,
  NUMBERED_CELL_FORM,
} from '@test/formLayouts';
import { buildSheet, parseRange } from '@test/workbooks';

import type { Sheet } from '../workbook';
import { getTargetLabel } from './targetLabel';

const getLabels = (sheet: Sheet, references: string[]): string[] =>
  references.map((reference) => getTargetLabel(sheet, parseRange(reference)));

it('takes the text beside a target, leaving out the labels that every target repeats', async () => {
  expect(getLabels(await loadFixtureSheet('inspection_form.xlsx'), ['A3:D11', 'A13:D21'])).toEqual([
    'North gate: kerb',
    'North gate: paving',
  ]);
});

it('takes the caption under a target, not that of the target above', async () => {
  expect(
    getLabels(await loadFixtureSheet('daily_report.xlsx'), [
      'A10:L18',
      'N10:Y18',
      'A21:L29',
      'N32:Y40',
    ]),
  ).toEqual(['Site entrance', 'Toolbox talk', 'Before work', 'Waste area']);
});

it('takes the heading above a target, not that of the target below', async () => {
  const merges = ['A2:C7', 'A9:C14', 'A16:C21'];
  const sheet = await buildSheet({ cells: { A1: 'Dach', A8: 'Keller', A15: 'Treppe' }, merges });
  expect(getLabels(sheet, merges)).toEqual(['Dach', 'Keller', 'Treppe']);
});

it('prefers a description to a running number', async () => {
  const merges = ['A2:C7', 'E2:G7'];
  const sheet = await buildSheet({
    cells: { A1: 'Foto 1', E1: 'Foto 2', A8: 'Lugar', B8: 'Cocina', E8: 'Lugar', F8: 'Baño' },
    merges,
  });
  expect(getLabels(sheet, merges)).toEqual(['Cocina', 'Baño']);
});

it('takes the text inside a target when each target has its own', async () => {
  const merges = ['A1:C6', 'D1:F6'];
  const sheet = await buildSheet({ cells: { A1: 'Vue avant', D1: 'Vue arrière' }, merges });
  expect(getLabels(sheet, merges)).toEqual(['Vue avant', 'Vue arrière']);
});

it("does not borrow a neighbor's caption when its own is blank", async () => {
  const merges = ['A1:C6', 'A8:C13', 'A15:C20', 'A22:C27'];
  const sheet = await buildSheet({ cells: { A7: 'Roof', A21: 'Cellar', A28: 'Stairs' }, merges });
  expect(getLabels(sheet, merges)).toEqual(['Roof', '', 'Cellar', 'Stairs']);
});

it('labels large unmerged cells', async () => {
  expect(getLabels(await buildLayout(LARGE_CELL_FORM), ['A2', 'C2', 'A4', 'C4'])).toEqual([
    '着工前',
    '施工中',
    '完成',
    '全景',
  ]);
});

it("names a list's row by its leading text", async () => {
  expect(getLabels(await loadSampleSheet(), ['B4', 'B5', 'B11'])).toEqual([
    'Crusher conveyor',
    'Feed hopper',
    'Loading bay door',
  ]);
});

it("puts a row's identifier before its name", async () => {
  expect(getLabels(await loadFixtureSheet('asset_register.xlsx'), ['C4'])).toEqual([
    '00001 · Compressor 73',
  ]);
});

it('does not take a signature line under the last target for a caption', async () => {
  const cells = { A1: 'Dach', A8: 'Keller', A15: 'Unterschrift' };
  const sheet = await buildLayout({ cells, merges: 'A2:C7 A9:C14', bordered: 'A1:C14' });
  expect(getLabels(sheet, ['A2:C7', 'A9:C14'])).toEqual(['Dach', 'Keller']);
});

it('falls back to a numbered placeholder', async () => {
  expect(getLabels(await buildLayout(NUMBERED_CELL_FORM), ['A1', 'B2'])).toEqual([
    '写真①',
    '写真④',
  ]);
});

it('puts a merged section heading before a caption that each section repeats', async () => {
  const sheet = await buildLayout({
    cells: { A1: 'Kitchen', A2: ['Before', 'After'], A10: 'Hall', A11: ['Before', 'After'] },
    merges: 'A1:B1 A3:A8 B3:B8 A10:B10 A12:A17 B12:B17',
    bold: 'A1 A10',
  });
  expect(getLabels(sheet, ['A3:A8', 'B12:B17'])).toEqual(['Kitchen · Before', 'Hall · After']);
});

it('adds the column header when a record has two photo cells', async () => {
  expect(getLabels(await buildLayout(BEFORE_AFTER_LIST), ['B2', 'C3'])).toEqual([
    'Kitchen · Before',
    'Hall · After',
  ]);
});

it("prefers a record's own name to that of its merged group", async () => {
  const cells = { A1: ['Kitchen', 'Sink'], B2: 'Oven', A3: ['Bath', 'Tap'], B4: 'Shower' };
  const sheet = await buildLayout({ cells, merges: 'A1:A2 A3:A4' });
  expect(getLabels(sheet, ['C1', 'C2'])).toEqual(['Sink', 'Oven']);
});

it('has no label on a blank sheet', async () => {
  expect(getLabels(await buildSheet({}), ['B2'])).toEqual(['']);
});
