import { deflateRawSync } from 'node:zlib';

import { buildXlsx, type XlsxDefinition } from '@test/buildXlsx';
import { loadWorkbook } from '@test/workbooks';
import JSZip from 'jszip';

import { UnsupportedFileError } from '@/workbook/fileErrors';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const MEGABYTE = 1024 * 1024;

/** Offsets in a record of the zip central directory. */
const METHOD_OFFSET = 10;
const UNCOMPRESSED_SIZE_OFFSET = 24;
const FILE_NAME_OFFSET = 46;
const DEFLATE_METHOD = 8;

const findDirectoryRecord = (archive: Buffer, path: string): number =>
  archive.lastIndexOf(path) - FILE_NAME_OFFSET;

/** A valid package with `entries` added or replaced. No entry is compressed. */
const buildStoredArchive = async (entries: [string, string | Buffer][]): Promise<Buffer> => {
  const zip = await JSZip.loadAsync(await buildXlsx({ sheets: [{ cells: { A1: 1234 } }] }));
  for (const [path, content] of entries) zip.file(path, content, { createFolders: false });
  return zip.generateAsync({ type: 'nodebuffer', compression: 'STORE' });
};

const nestElements = (depth: number): string => '<a>'.repeat(depth) + '</a>'.repeat(depth);

describe('unsupported files', () => {
  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['a CSV file', Buffer.from('Tag,Name\n1,Pump\n')],
    [
      'a compound file (.xls or encrypted)',
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    ],
  ])('rejects %s', async (_, bytes) => {
    await expect(loadWorkbook(bytes)).rejects.toThrow(UnsupportedFileError);
  });

  it.each<[string, XlsxDefinition]>([
    ['a zip archive that is not a package', { parts: { '_rels/.rels': null } }],
    ['a Word document', { parts: { 'xl/workbook.xml': '<document><body/></document>' } }],
    [
      'a macro-enabled workbook',
      {
        parts: {
          '[Content_Types].xml':
            '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.ms-excel.sheet.macroEnabled.main+xml"/></Types>',
        },
      },
    ],
    ['a missing sheet part', { parts: { [SHEET_PATH]: null } }],
    ['a sheet part of zero bytes', { parts: { [SHEET_PATH]: '' } }],
    ['a sheet part without sheetData', { parts: { [SHEET_PATH]: '<html><body/></html>' } }],
    ['a truncated sheet part', { parts: { [SHEET_PATH]: '<worksheet><sheetData><row r="1"/>' } }],
    [
      'a second root element',
      { parts: { [SHEET_PATH]: '<worksheet><sheetData/></worksheet><row/>' } },
    ],
    ['an unclosed cell', { sheets: [{ rowsXml: '<row r="1"><c r="A1"><v>1</v></row>' }] }],
    ['an unclosed attribute', { sheets: [{ rowsXml: '<row r="1"><c r="A1><v>1</v></c></row>' }] }],
    ['an unclosed comment', { sheets: [{ rowsXml: '<!-- <row r="1"/>' }] }],
    ['a row past the last one', { sheets: [{ rowsXml: '<row r="1048577"/>' }] }],
    [
      'a truncated shared strings part',
      { parts: { 'xl/sharedStrings.xml': '<sst><si><t>a</t></si>' } },
    ],
    [
      'fewer shared strings than it declares and uses',
      {
        sheets: [{ rowsXml: '<row r="1"><c r="A1" t="s"><v>1</v></c></row>' }],
        parts: { 'xl/sharedStrings.xml': '<sst uniqueCount="2"><si><t>a</t></si></sst>' },
      },
    ],
    ['a truncated styles part', { parts: { 'xl/styles.xml': '<styleSheet><fonts>' } }],
    [
      'shared string cells without shared strings',
      {
        sheets: [{ rowsXml: '<row r="1"><c r="A1" t="s"><v>0</v></c></row>' }],
        parts: { 'xl/sharedStrings.xml': null },
      },
    ],
  ])('rejects a package that is or has %s', async (_, definition) => {
    await expect(loadWorkbook(await buildXlsx(definition))).rejects.toThrow(UnsupportedFileError);
  });

  it('rejects a changed digit that leaves the XML well-formed', async () => {
    const archive = await buildStoredArchive([]);
    archive.write('9', archive.indexOf('1234</v>'));
    await expect(loadWorkbook(archive)).rejects.toThrow('does not match its CRC-32');
  });

  it('rejects a damaged directory record instead of dropping its entry', async () => {
    const archive = await buildStoredArchive([['xl/media/logo.png', 'logo']]);
    archive.write('X', findDirectoryRecord(archive, 'xl/media/logo.png'));
    await expect(loadWorkbook(archive)).rejects.toThrow(UnsupportedFileError);
  });

  it('rejects a damaged entry name instead of renaming the part', async () => {
    const archive = await buildStoredArchive([['xl/media/logo.png', 'logo']]);
    archive.write('y', archive.indexOf('xl/media/logo.png'));
    await expect(loadWorkbook(archive)).rejects.toThrow(UnsupportedFileError);
  });
});

describe('limits', () => {
  it('rejects a file above 300 MB', async () => {
    const bytes = new Uint8Array(300 * MEGABYTE + 1);
    await expect(loadWorkbook(bytes)).rejects.toMatchObject({ limit: 'fileSize' });
  });

  it('rejects a part that declares more than 200 MB', async () => {
    const archive = await buildStoredArchive([]);
    archive.writeUInt32LE(
      3000 * MEGABYTE,
      findDirectoryRecord(archive, SHEET_PATH) + UNCOMPRESSED_SIZE_OFFSET,
    );
    await expect(loadWorkbook(archive)).rejects.toMatchObject({ limit: 'partSize' });
  });

  it('rejects a part that inflates past 200 MB despite a small declared size', async () => {
    const deflatedBytes = deflateRawSync(Buffer.alloc(201 * MEGABYTE), { level: 1 });
    const archive = await buildStoredArchive([[SHEET_PATH, deflatedBytes]]);
    archive.writeUInt16LE(DEFLATE_METHOD, findDirectoryRecord(archive, SHEET_PATH) + METHOD_OFFSET);
    await expect(loadWorkbook(archive)).rejects.toMatchObject({ limit: 'partSize' });
  });

  it('rejects more than 20,000 parts', async () => {
    const archive = await buildStoredArchive(
      Array.from({ length: 20_000 }, (_, index) => [`part${index}`, '']),
    );
    await expect(loadWorkbook(archive)).rejects.toMatchObject({ limit: 'partCount' });
  });

  it('rejects a DOCTYPE', async () => {
    const bytes = await buildXlsx({
      parts: { 'xl/sharedStrings.xml': '<!DOCTYPE sst [<!ENTITY a "b">]><sst/>' },
    });
    await expect(loadWorkbook(bytes)).rejects.toMatchObject({ limit: 'xmlDoctype' });
  });

  it('accepts the text of a DOCTYPE inside a CDATA section', async () => {
    const bytes = await buildXlsx({
      sharedStringsXml: '<si><t><![CDATA[<!DOCTYPE html>]]></t></si>',
    });
    await expect(loadWorkbook(bytes)).resolves.toHaveProperty('sheets.length', 1);
  });

  it('rejects XML nested 101 deep inside a cell', async () => {
    const bytes = await buildXlsx({
      sheets: [{ rowsXml: `<row><c>${nestElements(97)}</c></row>` }],
    });
    await expect(loadWorkbook(bytes)).rejects.toMatchObject({ limit: 'xmlDepth' });
  });

  it('reads XML nested 100 deep', async () => {
    const bytes = await buildXlsx({
      sheets: [{ rowsXml: `<row><c>${nestElements(96)}</c></row>` }],
    });
    const { sheets } = await loadWorkbook(bytes);
    expect(sheets[0]?.source.cellSource?.getRowCells(0).size).toBe(1);
  });
});
