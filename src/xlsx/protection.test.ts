import { buildCellSource, buildWorkbook, parseRange } from '@test/workbooks';

const readProtection = async (afterDataXml: string) =>
  (await buildCellSource({ afterDataXml })).protection;

it('ignores sheetProtection without the sheet flag', async () => {
  expect(await readProtection('<sheetProtection objects="1"/>')).toBeNull();
});

it('locks formats but not objects by default', async () => {
  expect(await readProtection('<sheetProtection sheet="1"/>')).toEqual({
    hasPassword: false,
    isObjectEditLocked: false,
    isCellFormatLocked: true,
    isRowFormatLocked: true,
    isColumnFormatLocked: true,
    editableRanges: [],
  });
});

it('reads the flags that differ from their defaults', async () => {
  expect(
    await readProtection('<sheetProtection sheet="1" objects="1" formatRows="0"/>'),
  ).toMatchObject({ isObjectEditLocked: true, isRowFormatLocked: false });
});

it.each([
  ['password="CC1A"', true],
  ['hashValue="q1w2=="', true],
  ['password="0000"', false],
])('reads %s as hasPassword %s', async (attribute, hasPassword) => {
  expect(await readProtection(`<sheetProtection sheet="1" ${attribute}/>`)).toMatchObject({
    hasPassword,
  });
});

it('lists only the protected ranges without a password as editable', async () => {
  const protection = await readProtection(
    '<sheetProtection sheet="1"/><protectedRanges><protectedRange sqref="A1:A3"/><protectedRange sqref="B1" password="CC1A"/></protectedRanges>',
  );
  expect(protection?.editableRanges).toEqual([parseRange('A1:A3')]);
});

it.each([
  ['', null],
  ['lockStructure="1"', { hasPassword: false }],
  ['lockStructure="1" workbookPassword="CC1A"', { hasPassword: true }],
])('reads <workbookProtection %s/>', async (attributes, expectedProtection) => {
  const { source } = await buildWorkbook({
    beforeSheetsXml: `<workbookProtection ${attributes}/>`,
  });
  expect(source.structureProtection).toEqual(expectedProtection);
});
