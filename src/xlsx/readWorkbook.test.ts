import {
  buildRelationshipsXml,
  buildXlsx,
  ROOT_NAMESPACES,
  type XlsxDefinition,
} from '@test/buildXlsx';
import { buildWorkbook, getSheetAt, parseCell, parseRange } from '@test/workbooks';

import { TaskCanceledError } from '@/helpers/task';
import { getCellText } from '@/workbook/displayText';
import { getCellSource, getSheet, isSheetLoaded } from '@/workbook/workbook';

import { readWorkbook } from './readWorkbook';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const WORKBOOK_RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const SHEET_DATA_XML =
  '<sheetData><row r="1"><c r="A1" t="inlineStr"><is><t>Größe</t></is></c></row></sheetData>';
const SHEET_XML = `<worksheet ${ROOT_NAMESPACES}>${SHEET_DATA_XML}</worksheet>`;

const readFirstCell = async (parts: XlsxDefinition['parts']): Promise<string> => {
  const workbook = await buildWorkbook({ parts: { [SHEET_PATH]: SHEET_XML, ...parts } });
  return getCellText(getSheetAt(workbook), parseCell('A1'));
};

const buildSheetRelationship = (target: string, type = 'worksheet'): string =>
  buildRelationshipsXml([{ id: 'rId1', type, target }]);

const readTwoSheets = async (workbookChildrenXml: string) => {
  const workbookXml = `<workbook ${ROOT_NAMESPACES}>${workbookChildrenXml}</workbook>`;
  return readWorkbook(
    await buildXlsx({ sheets: [{}, {}], parts: { 'xl/workbook.xml': workbookXml } }),
  );
};

describe('package variations', () => {
  it.each<[string, XlsxDefinition['parts']]>([
    ['a UTF-16 part', { [SHEET_PATH]: Buffer.from(`\ufeff${SHEET_XML}`, 'utf16le') }],
    [
      'a byte order mark and a declaration',
      { [SHEET_PATH]: `\ufeff<?xml version='1.0'?>\r\n${SHEET_XML}\r\n` },
    ],
    [
      'backslashes in an entry name',
      { [SHEET_PATH]: null, 'xl\\worksheets\\sheet1.xml': SHEET_XML },
    ],
    ['a leading slash in an entry name', { [SHEET_PATH]: null, [`/${SHEET_PATH}`]: SHEET_XML }],
    [
      'an entry name in another case',
      { [SHEET_PATH]: null, 'XL/Worksheets/Sheet1.xml': SHEET_XML },
    ],
    [
      'an absolute target',
      { [WORKBOOK_RELATIONSHIPS_PATH]: buildSheetRelationship(`/${SHEET_PATH}`) },
    ],
    [
      'a percent-encoded target',
      {
        'xl/größe 1.xml': SHEET_XML,
        [WORKBOOK_RELATIONSHIPS_PATH]: buildSheetRelationship('gr%C3%B6%C3%9Fe%201.xml'),
      },
    ],
    [
      'no styles part and no shared strings',
      { 'xl/styles.xml': null, 'xl/sharedStrings.xml': null },
    ],
    ['a shared strings part of zero bytes', { 'xl/sharedStrings.xml': '' }],
    ['no default content types', { '[Content_Types].xml': '<Types/>' }],
    [
      'the workbook at the root',
      {
        '_rels/.rels': buildRelationshipsXml([
          { id: 'rId1', type: 'officeDocument', target: 'book.xml' },
        ]),
        'book.xml': `<workbook ${ROOT_NAMESPACES}><sheets><sheet name="A" sheetId="1" r:id="rId1"/></sheets></workbook>`,
        '_rels/book.xml.rels': buildSheetRelationship(SHEET_PATH),
        'xl/workbook.xml': null,
      },
    ],
    [
      'strict namespaces',
      {
        [WORKBOOK_RELATIONSHIPS_PATH]: buildSheetRelationship(
          'worksheets/sheet1.xml',
          'http://purl.oclc.org/ooxml/officeDocument/relationships/worksheet',
        ),
        [SHEET_PATH]: `<worksheet xmlns="http://purl.oclc.org/ooxml/spreadsheetml/main">${SHEET_DATA_XML}</worksheet>`,
      },
    ],
    [
      'unusual namespace prefixes',
      {
        'xl/workbook.xml':
          '<ns0:workbook><ns0:sheets><ns0:sheet name="A" ns1:id="rId1"/></ns0:sheets></ns0:workbook>',
        [SHEET_PATH]: SHEET_XML.replace(/<(\/?)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
      },
    ],
  ])('reads a package with %s', async (_, parts) => {
    expect(await readFirstCell(parts)).toBe('Größe');
  });
});

describe('sheets', () => {
  const VIEWS_XML = '<bookViews><workbookView activeTab="1"/></bookViews>';
  const buildSheetsXml = (secondAttributes: string): string =>
    `<sheets><sheet name="A" r:id="rId1"/><sheet name="B" ${secondAttributes}/></sheets>`;

  it('opens on the active tab', async () => {
    const { workbook, activeSheetId } = await readTwoSheets(
      VIEWS_XML + buildSheetsXml('r:id="rId2"'),
    );
    expect(getSheet(workbook, activeSheetId).name).toBe('B');
  });

  it('opens on the first visible sheet when the active tab is hidden', async () => {
    const { workbook, activeSheetId } = await readTwoSheets(
      VIEWS_XML + buildSheetsXml('state="hidden" r:id="rId2"'),
    );
    expect(getSheet(workbook, activeSheetId).name).toBe('A');
  });

  it('hides a visible tab that has no part', async () => {
    const { workbook } = await readTwoSheets(buildSheetsXml('sheetId="2"'));
    expect(workbook.sheets.map(({ source }) => source.isHidden)).toEqual([false, true]);
  });

  it('keeps the hidden tab of a VBA module, which has no part', async () => {
    const { workbook } = await readTwoSheets(buildSheetsXml('state="veryHidden" r:id=""'));
    expect(getSheetAt(workbook, 1).source).toMatchObject({ kind: 'macrosheet', isHidden: true });
  });

  it.each(['chartsheet', 'dialogsheet'])('loads a %s without cells', async (kind) => {
    const parts = {
      [WORKBOOK_RELATIONSHIPS_PATH]: buildSheetRelationship('worksheets/sheet1.xml', kind),
      [SHEET_PATH]: `<${kind}/>`,
    };
    const { source } = getSheetAt(await buildWorkbook({ parts }));
    expect(source).toMatchObject({ kind, cellSource: { rowCount: 0 } });
  });

  it('decodes the escapes in a sheet name', async () => {
    const workbook = await buildWorkbook({ sheets: [{ name: 'R&D_x0020_1' }] });
    expect(getSheetAt(workbook).name).toBe('R&D 1');
  });
});

describe('defined names', () => {
  it.each([
    ["'A, B!'!$A$1:$H$40", 'A1:H40'],
    ['Sheet2!$A$1:$B$2,Sheet2!$D$5:$E$6', 'A1:E6'],
    ['Sheet2!$A:$F', 'A1:F1048576'],
    ['Sheet2!$2:$3', 'A2:XFD3'],
  ])('reads the print area %s as %s', async (formula, expectedReference) => {
    const { sheets } = await buildWorkbook({
      sheets: [{}, {}],
      afterSheetsXml: `<definedNames><definedName name="_xlnm.Print_Area" localSheetId="1">${formula}</definedName></definedNames>`,
    });
    expect(sheets.map(({ source }) => source.printArea)).toEqual([
      null,
      parseRange(expectedReference),
    ]);
  });

  it('gives a name without localSheetId the scope of the workbook', async () => {
    const { source } = await buildWorkbook({
      afterSheetsXml:
        '<definedNames><definedName name="Rate">Sheet1!$A$1</definedName></definedNames>',
    });
    expect(source.definedNames).toEqual([
      { name: 'Rate', scopeSourceId: null, formula: 'Sheet1!$A$1' },
    ]);
  });
});

describe('loading', () => {
  const readUnloadedSheet = async () =>
    getSheetAt((await readWorkbook(await buildXlsx())).workbook);

  it('loads no sheet on opening', async () => {
    expect(isSheetLoaded(await readUnloadedSheet())).toBe(false);
  });

  it('keeps the cell source of the first load', async () => {
    const sheet = await readUnloadedSheet();
    await sheet.source.load();
    const cellSource = getCellSource(sheet);
    await sheet.source.load();
    expect(getCellSource(sheet)).toBe(cellSource);
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    await (await readUnloadedSheet()).source.load({ onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('completes a load when a concurrent one is canceled', async () => {
    const sheet = await readUnloadedSheet();
    const canceledLoad = sheet.source.load({ signal: AbortSignal.abort() });
    const otherLoad = sheet.source.load();
    await expect(canceledLoad).rejects.toThrow(TaskCanceledError);
    await otherLoad;
    expect(isSheetLoaded(sheet)).toBe(true);
  });
});
