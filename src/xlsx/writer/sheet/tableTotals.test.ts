import { applyCellValue } from '@test/applyEdits';
import { buildTable } from '@test/buildTable';
import { saveParts } from '@test/savedParts';
import { pasteIntoSheet } from '@test/workbookEdits';
import { buildWorkbook } from '@test/workbooks';

import type { Workbook } from '@/workbook/workbook';

const TABLE_PATH = 'xl/tables/table1.xml';

/** The totals row is A3:B3, and D3 holds a formula. */
const buildTotalsWorkbook = (): Promise<Workbook> =>
  buildWorkbook({
    sheets: [
      { ...buildTable('A1:B3', []).sheet, cells: { A3: 'Total', D3: { formula: 'MAX(D2)' } } },
    ],
    parts: {
      [TABLE_PATH]:
        '<table name="Hours" ref="A1:B3" totalsRowCount="1"><tableColumn totalsRowLabel="Total"/><tableColumn totalsRowFunction="sum"/></table>',
    },
  });

it('updates the label of a totals cell that is typed over', async () => {
  const saved = await saveParts(applyCellValue(await buildTotalsWorkbook(), 'A3', 'All'));
  expect(saved[TABLE_PATH]).toContain(
    '<tableColumn totalsRowLabel="All"/><tableColumn totalsRowFunction="sum"/>',
  );
});

it('records a formula that is pasted into a totals cell', async () => {
  const saved = await saveParts(pasteIntoSheet(await buildTotalsWorkbook(), 'D3', 'B3'));
  expect(saved[TABLE_PATH]).toContain(
    '<tableColumn totalsRowFunction="custom"><totalsRowFormula>MAX(B2)</totalsRowFormula></tableColumn>',
  );
});
