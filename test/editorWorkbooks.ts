import {
  buildRelationshipsXml,
  buildXlsx,
  ROOT_NAMESPACES,
  type SheetDefinition,
  type XlsxDefinition,
} from './buildXlsx';

/** The `styleIndex` of each cell format that `buildForm` defines. */
export const STYLE_INDEXES = { date: 1, unlocked: 2, hiddenFormula: 3 };

const STYLES_XML =
  '<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/></numFmts>' +
  '<fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>' +
  '<fills count="1"><fill><patternFill patternType="none"/></fill></fills>' +
  '<borders count="1"><border/></borders>' +
  '<cellXfs count="4"><xf/><xf numFmtId="164"/>' +
  '<xf><protection locked="0"/></xf><xf><protection hidden="1"/></xf></cellXfs>';

export const PROTECTION_XML = '<sheetProtection sheet="1" objects="1"/>';
export const PASSWORD_PROTECTION_XML = '<sheetProtection password="CC1A" sheet="1" objects="1"/>';

export const LONG_LIST_CHOICES = [
  'Boiler room',
  'Café',
  'Car park',
  'East stair',
  'Loading bay',
  'North gate',
  'Office',
  'Plant room',
  'Roof',
  'West stair',
];

/** Builds a workbook whose first sheet is `sheet`, named "Site" unless it has a name. */
export const buildForm = (
  sheet: SheetDefinition = {},
  definition: XlsxDefinition = {},
): Promise<Uint8Array> =>
  buildXlsx({
    stylesXml: STYLES_XML,
    ...definition,
    sheets: [{ name: 'Site', ...sheet }, ...(definition.sheets ?? [])],
  });

export const buildListValidationXml = (reference: string, choices: string[]): string =>
  `<dataValidations count="1"><dataValidation type="list" sqref="${reference}">` +
  `<formula1>"${choices.join(',')}"</formula1></dataValidation></dataValidations>`;

/** Builds a workbook whose second sheet, "Notes", has the part `sheetXml`. */
const buildFormWithSheetPart = (sheetXml: string): Promise<Uint8Array> =>
  buildForm({}, { sheets: [{ name: 'Notes' }], parts: { 'xl/worksheets/sheet2.xml': sheetXml } });

export const buildFormWithDamagedSheet = (): Promise<Uint8Array> =>
  buildFormWithSheetPart(`<worksheet ${ROOT_NAMESPACES}><sheetData><row r="1"><c`);

export const buildFormWithDoctypeSheet = (): Promise<Uint8Array> =>
  buildFormWithSheetPart(
    `<!DOCTYPE worksheet><worksheet ${ROOT_NAMESPACES}><sheetData/></worksheet>`,
  );

export const buildFormWithChartSheet = (): Promise<Uint8Array> =>
  buildForm(
    {},
    {
      sheets: [{ name: 'Chart' }],
      parts: {
        'xl/chartsheets/sheet1.xml': `<chartsheet ${ROOT_NAMESPACES}/>`,
        'xl/_rels/workbook.xml.rels': buildRelationshipsXml([
          { id: 'rId1', type: 'worksheet', target: 'worksheets/sheet1.xml' },
          { id: 'rId2', type: 'chartsheet', target: 'chartsheets/sheet1.xml' },
        ]),
      },
    },
  );

/** Builds the sheets "1 Jan" to "31 Jan". */
export const buildMonthWorkbook = (): Promise<Uint8Array> =>
  buildXlsx({
    sheets: Array.from({ length: 31 }, (_value, index) => ({
      name: `${index + 1} Jan`,
      cells: { A1: `Report for ${index + 1} January` },
    })),
  });
