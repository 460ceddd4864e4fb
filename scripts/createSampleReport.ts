/** Writes assets/sample-report.xlsx, the workbook behind "Try a sample report". */
import path from 'node:path';

import ExcelJS from 'exceljs';

const OUTPUT_PATH = path.join(__dirname, '../assets/sample-report.xlsx');
const HEADER_ROW_NUMBER = 3;
const PHOTO_ROW_HEIGHT = 69;
const NAVY = { argb: 'FF1F3A5F' };
const THIN_BORDER: Partial<ExcelJS.Border> = { style: 'thin', color: { argb: 'FF94A3B8' } };
const BORDERS = { top: THIN_BORDER, bottom: THIN_BORDER, left: THIN_BORDER, right: THIN_BORDER };
const DATE_FORMAT = 'dd/mm/yyyy';
const COST_FORMAT = '"£"#,##0';

interface ColumnDefinition {
  header: string;
  width: number;
  isCentered?: boolean;
  numberFormat?: string;
  choices?: string[];
}

interface SheetDefinition {
  name: string;
  title: string;
  subtitle: string;
  rowHeight: number;
  columns: ColumnDefinition[];
  rows: ExcelJS.CellValue[][];
}

const createDate = (dayOfJanuary: number): Date => new Date(Date.UTC(2027, 0, dayOfJanuary));

const createFill = (fgColor: { argb: string }): ExcelJS.Fill => ({
  type: 'pattern',
  pattern: 'solid',
  fgColor,
});

const createSummaryRow = (status: string, itemCount: number, cost: number): ExcelJS.CellValue[] => [
  status,
  { formula: `COUNTIF(Site!C4:C11,"${status}")`, result: itemCount },
  { formula: `SUMIF(Site!C4:C11,"${status}",Site!F4:F11)`, result: cost },
];

const SHEETS: SheetDefinition[] = [
  {
    name: 'Site',
    title: 'Harbour yard inspection',
    subtitle: 'Date: 08/01/2027',
    rowHeight: PHOTO_ROW_HEIGHT,
    columns: [
      { header: 'Item', width: 16 },
      { header: 'Photo', width: 18.86 },
      { header: 'Status', width: 12, isCentered: true, choices: ['Pass', 'Repair', 'Replace'] },
      { header: 'Notes', width: 28 },
      { header: 'Due', width: 14, isCentered: true, numberFormat: DATE_FORMAT },
      { header: 'Cost', width: 12, numberFormat: COST_FORMAT },
    ],
    rows: [
      ['Crusher conveyor', null, 'Pass'],
      ['Feed hopper', null, 'Repair', 'Guard bolt missing', createDate(15), 120],
      ['Kerb, north gate', null, 'Pass'],
      ['Yard paving'],
      ['Stair handrail'],
      ['Roof overhang', null, 'Replace', 'Gutter split along the east side', createDate(29), 860],
      ['Office windows'],
      ['Loading bay door'],
    ],
  },
  {
    name: 'Equipment',
    title: 'Equipment on site',
    subtitle: 'Photograph each item with its tag in view',
    rowHeight: PHOTO_ROW_HEIGHT,
    columns: [
      { header: 'Equipment', width: 17 },
      { header: 'Photo', width: 18.86 },
      { header: 'Tag', width: 11, isCentered: true },
      { header: 'Condition', width: 13, isCentered: true, choices: ['Good', 'Worn', 'Out of use'] },
      { header: 'Next service', width: 15, isCentered: true, numberFormat: DATE_FORMAT },
      { header: 'Notes', width: 28 },
    ],
    rows: [
      ['Wheel loader', null, 'EQ-0107', 'Good', createDate(22)],
      ['Generator', null, 'EQ-0112', 'Worn', createDate(12), 'Fuel gauge sticks'],
      ['Air compressor', null, 'EQ-0131'],
      ['Lighting tower', null, 'EQ-0148'],
      ['Water bowser', null, 'EQ-0152'],
      ['Plate compactor', null, 'EQ-0166'],
    ],
  },
  {
    name: 'Summary',
    title: 'Inspection summary',
    subtitle: 'Counted from the Site sheet',
    rowHeight: 27,
    columns: [
      { header: 'Status', width: 22 },
      { header: 'Items', width: 11, isCentered: true },
      { header: 'Cost', width: 16, numberFormat: COST_FORMAT },
    ],
    rows: [
      createSummaryRow('Pass', 2, 0),
      createSummaryRow('Repair', 1, 120),
      createSummaryRow('Replace', 1, 860),
      ['Total', { formula: 'SUM(B4:B6)', result: 4 }, { formula: 'SUM(C4:C6)', result: 980 }],
    ],
  },
];

const HIGHLIGHT_COLORS = new Map<ExcelJS.CellValue, string>([
  ['Repair', 'FFFFF2CC'],
  ['Replace', 'FFFFC7CE'],
  ['Total', 'FFDDEBF7'],
]);

const createFont = (font: Partial<ExcelJS.Font>): Partial<ExcelJS.Font> => ({
  name: 'Calibri',
  size: 11,
  ...font,
});

const writeHeaderCell = (cell: ExcelJS.Cell, column: ColumnDefinition): void => {
  cell.value = column.header;
  cell.style = {
    font: createFont({ bold: true, color: { argb: 'FFFFFFFF' } }),
    fill: createFill(NAVY),
    border: BORDERS,
    alignment: { horizontal: 'center', vertical: 'middle' },
  };
};

const writeDataCell = (
  cell: ExcelJS.Cell,
  column: ColumnDefinition,
  value: ExcelJS.CellValue,
): void => {
  const highlightColor = HIGHLIGHT_COLORS.get(value);
  cell.value = value;
  cell.style = {
    font: createFont({ bold: highlightColor !== undefined }),
    fill: highlightColor ? createFill({ argb: highlightColor }) : undefined,
    border: BORDERS,
    numFmt: column.numberFormat,
    alignment: {
      horizontal: column.isCentered ? 'center' : undefined,
      vertical: 'middle',
      wrapText: true,
    },
  };
};

/** ExcelJS's typed, per-cell API writes overlapping ranges, so this uses its untyped range API. */
const addListValidation = (
  worksheet: ExcelJS.Worksheet,
  reference: string,
  choices: string[],
): void => {
  const { dataValidations } = worksheet as ExcelJS.Worksheet & {
    dataValidations: { add: (reference: string, validation: ExcelJS.DataValidation) => void };
  };
  dataValidations.add(reference, {
    type: 'list',
    allowBlank: true,
    formulae: [`"${choices.join(',')}"`],
  });
};

const addSheet = (workbook: ExcelJS.Workbook, definition: SheetDefinition): void => {
  const worksheet = workbook.addWorksheet(definition.name, {
    views: [{ showGridLines: false }],
    pageSetup: { paperSize: 9, fitToPage: true, fitToHeight: 0 },
  });
  Object.assign(worksheet.addRow([definition.title]), { height: 28.5 });
  Object.assign(worksheet.addRow([definition.subtitle]), { height: 18 });
  worksheet.getCell('A1').style = {
    font: createFont({ size: 16, bold: true, color: NAVY }),
    alignment: { vertical: 'middle' },
  };
  worksheet.getCell('A2').style = {
    font: createFont({ color: { argb: 'FF595959' } }),
    alignment: { vertical: 'top' },
  };
  worksheet.getRow(HEADER_ROW_NUMBER).height = 19.5;
  definition.columns.forEach((column, columnIndex) => {
    worksheet.getColumn(columnIndex + 1).width = column.width;
    writeHeaderCell(worksheet.getCell(HEADER_ROW_NUMBER, columnIndex + 1), column);
    definition.rows.forEach((values, rowIndex) => {
      const row = worksheet.getRow(HEADER_ROW_NUMBER + 1 + rowIndex);
      row.height = definition.rowHeight;
      writeDataCell(row.getCell(columnIndex + 1), column, values[columnIndex] ?? null);
    });
    if (column.choices) {
      const { letter } = worksheet.getColumn(columnIndex + 1);
      const reference = `${letter}${HEADER_ROW_NUMBER + 1}:${letter}${worksheet.rowCount}`;
      addListValidation(worksheet, reference, column.choices);
    }
  });
};

const workbook = Object.assign(new ExcelJS.Workbook(), {
  creator: 'Cellshot',
  lastModifiedBy: 'Cellshot',
  created: createDate(8),
  modified: createDate(8),
});
SHEETS.forEach((definition) => addSheet(workbook, definition));
void workbook.xlsx.writeFile(OUTPUT_PATH);
