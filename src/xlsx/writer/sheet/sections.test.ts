import { applyCellValue } from '@test/applyEdits';
import { addPhotos } from '@test/commands';
import { saveSheetXml } from '@test/savedParts';
import { editRanges } from '@test/workbookEdits';
import { buildWorkbook } from '@test/workbooks';

import { mergeCells, unmergeCells } from '@/workbook/commands/mergeCells';
import { resizeCells } from '@/workbook/commands/resizeCells';

it('splits a column span around a resized column', async () => {
  const beforeDataXml = '<cols><col min="1" max="5" width="9" outlineLevel="1"/></cols>';
  const workbook = await buildWorkbook({ sheets: [{ beforeDataXml }] });
  expect(await saveSheetXml(editRanges(resizeCells, workbook, 'C1', { width: 140 }))).toContain(
    '<cols><col min="1" max="2" width="9" outlineLevel="1"/><col min="3" max="3" width="20" outlineLevel="1" customWidth="1"/><col min="4" max="5" width="9" outlineLevel="1"/></cols>',
  );
});

it('adds a column that no span covers in order', async () => {
  const beforeDataXml = '<cols><col min="3" max="3" width="9"/></cols>';
  const workbook = await buildWorkbook({ sheets: [{ beforeDataXml }] });
  expect(await saveSheetXml(editRanges(resizeCells, workbook, 'A1', { width: 140 }))).toContain(
    '<cols><col min="1" max="1" width="20" customWidth="1"/><col min="3" max="3" width="9"/></cols>',
  );
});

it('inserts mergeCells in schema order', async () => {
  const afterDataXml = '<autoFilter ref="H1:H2"/><pageMargins/>';
  const workbook = await buildWorkbook({ sheets: [{ afterDataXml }] });
  expect(await saveSheetXml(editRanges(mergeCells, workbook, 'B2:C3'))).toContain(
    '<autoFilter ref="H1:H2"/><mergeCells count="1"><mergeCell ref="B2:C3"/></mergeCells><pageMargins/>',
  );
});

it('removes mergeCells with its last merged area', async () => {
  const workbook = await buildWorkbook({ sheets: [{ merges: ['B2:C3'] }] });
  expect(await saveSheetXml(editRanges(unmergeCells, workbook, 'B2:C3'))).not.toContain('merge');
});

it('inserts drawing before the alternate content of controls', async () => {
  const afterDataXml = '<pageMargins/><mc:AlternateContent/>';
  const workbook = await buildWorkbook({ sheets: [{ afterDataXml }] });
  expect(await saveSheetXml(addPhotos(workbook, 'B2'))).toMatch(
    /<pageMargins\/><drawing [^>]*><mc:AlternateContent\/>/,
  );
});

it('grows the dimension to include a new cell', async () => {
  const workbook = await buildWorkbook({ sheets: [{ beforeDataXml: '<dimension ref="B2:C3"/>' }] });
  expect(await saveSheetXml(applyCellValue(workbook, 'A9', 7))).toContain(
    '<dimension ref="A2:C9"/>',
  );
});
