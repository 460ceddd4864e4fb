import { applyCellValue } from '@test/applyEdits';
import { defineDenseSheet } from '@test/gridDefinitions';
import { saveWorkbook } from '@test/saveWorkbook';
import { buildWorkbook } from '@test/workbooks';

import { inspectWorkbook } from './libreOffice';

it('shows every cell of a sheet that is large enough to reuse deflate blocks', async () => {
  const definition = defineDenseSheet(8000, 6);
  const workbook = await buildWorkbook({ sheets: [definition] });
  const edited = applyCellValue(applyCellValue(workbook, 'B2', 'first'), 'C4000', 'second');

  const [sheet] = await inspectWorkbook(await saveWorkbook(edited));

  expect(sheet?.texts).toEqual({ ...definition.cells, B2: 'first', C4000: 'second' });
});
