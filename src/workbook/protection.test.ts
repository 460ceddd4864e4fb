import { parseRanges } from '@test/commands';
import { buildStyledSheet, STYLE_INDEXES } from '@test/sheetParts';
import { buildWorkbook, getSheetAt } from '@test/workbooks';

import { findProtectionViolation, type ProtectedChange } from './protection';

const PROTECTION_XML = '<sheetProtection sheet="1"/>';

/** A1, the first cell of the merged area A1:B1, is the only unlocked cell. */
const findViolation = async (protectionXml: string, change: ProtectedChange) => {
  const sheet = await buildStyledSheet({
    cells: { A1: { styleIndex: STYLE_INDEXES.unlocked } },
    afterDataXml: `${protectionXml}<mergeCells><mergeCell ref="A1:B1"/></mergeCells>`,
  });
  return findProtectionViolation(await buildWorkbook(), sheet, change);
};

const createContentChange = (references: string): ProtectedChange => ({
  kind: 'content',
  ranges: parseRanges(references),
});

it('allows locked cells on an unprotected sheet', async () => {
  expect(await findViolation('', createContentChange('C3'))).toBeNull();
});

it('reports a range that includes a locked cell', async () => {
  expect(await findViolation(PROTECTION_XML, createContentChange('A1:C1'))).toEqual({
    kind: 'content',
    hasPassword: false,
  });
});

it('allows a merged area whose first cell is unlocked', async () => {
  expect(await findViolation(PROTECTION_XML, createContentChange('A1:B1'))).toBeNull();
});

it('allows a range that anyone may edit', async () => {
  const rangesXml =
    '<protectedRanges><protectedRange name="Notes" sqref="C3:C5"/></protectedRanges>';
  expect(await findViolation(PROTECTION_XML + rangesXml, createContentChange('C4'))).toBeNull();
});

it('reports a password', async () => {
  const violation = await findViolation('<sheetProtection sheet="1" password="CC1A"/>', {
    kind: 'merge',
  });
  expect(violation).toEqual({ kind: 'merge', hasPassword: true });
});

describe.each([
  ['pictures', 'objects'],
  ['cellFormat', 'formatCells'],
  ['rowFormat', 'formatRows'],
  ['columnFormat', 'formatColumns'],
] as const)('a %s change', (kind, attribute) => {
  it(`is reported when ${attribute} is locked`, async () => {
    const violation = await findViolation(`<sheetProtection sheet="1" ${attribute}="1"/>`, {
      kind,
    });
    expect(violation?.kind).toBe(kind);
  });

  it(`is allowed when ${attribute} is not locked`, async () => {
    expect(
      await findViolation(`<sheetProtection sheet="1" ${attribute}="0"/>`, { kind }),
    ).toBeNull();
  });
});

it('allows a structure change when only the sheet is protected', async () => {
  expect(await findViolation(PROTECTION_XML, { kind: 'structure' })).toBeNull();
});

it('reports a structure change under lockStructure', async () => {
  const workbook = await buildWorkbook({
    beforeSheetsXml: '<workbookProtection lockStructure="1"/>',
  });
  expect(findProtectionViolation(workbook, getSheetAt(workbook), { kind: 'structure' })).toEqual({
    kind: 'structure',
    hasPassword: false,
  });
});
