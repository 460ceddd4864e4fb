import { ROOT_NAMESPACES, type SheetDefinition, type XlsxDefinition } from './buildXlsx';

/** The pieces of a workbook with one table, `Assets`: spread `sheet` into the sheet that holds it. */
export const buildTable = (
  reference: string,
  columnNames: string[],
): { sheet: SheetDefinition; parts: XlsxDefinition['parts'] } => {
  const columnsXml = columnNames
    .map((name, index) => `<tableColumn id="${index + 1}" name="${name}"/>`)
    .join('');
  return {
    sheet: {
      afterDataXml: '<tableParts count="1"><tablePart r:id="rId1"/></tableParts>',
      relationships: [{ id: 'rId1', type: 'table', target: '../tables/table1.xml' }],
    },
    parts: {
      'xl/tables/table1.xml': `<table ${ROOT_NAMESPACES} id="1" name="Assets" displayName="Assets" ref="${reference}"><tableColumns>${columnsXml}</tableColumns></table>`,
    },
  };
};
