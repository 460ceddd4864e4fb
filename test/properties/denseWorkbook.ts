import ExcelJS from 'exceljs';

import { createJpeg } from '../createJpeg';

/** A file from another producer with most features inside the cells that commands can select. */
export const buildDenseWorkbook = async (): Promise<Uint8Array> => {
  const workbook = new ExcelJS.Workbook();
  const site = workbook.addWorksheet('Site', { pageSetup: { printArea: 'A1:F9' } });
  site.addRows([
    [1, null, 'Gate'],
    [2, null, 'Roof'],
    [3, null, 'Gate'],
  ]);
  site.fillFormula('B1:B3', 'A1*2', [2, 4, 6]);
  site.getCell('D1').value = {
    richText: [{ text: '10' }, { text: '3', font: { italic: true, vertAlign: 'superscript' } }],
  };
  site.getColumn('C').style = { numFmt: '0%', font: { name: 'Arial', size: 9, bold: true } };
  site.getRow(5).height = 40;
  site.getRow(5).border = { bottom: { style: 'dashed' } };
  site.mergeCells('A7:B8');
  site.addTable({ name: 'Hours', ref: 'F7', columns: [{ name: 'Count' }], rows: [[4], [5]] });
  const base64 = Buffer.from(createJpeg(100)).toString('base64');
  const imageId = workbook.addImage({ base64, extension: 'jpeg' });
  site.addImage(imageId, 'D3:D3');
  site.addImage(imageId, { tl: { col: 0, row: 6 }, ext: { width: 40, height: 30 } });
  workbook.addWorksheet('Totals').addRows([
    ['Gate', { formula: 'SUM(Site!B1:B3)', result: 12 }],
    ['Hours', { formula: 'SUM(Hours[Count])+B1', result: 21 }],
  ]);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
};
