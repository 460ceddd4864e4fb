import { applyCellValue } from '@test/applyEdits';
import { buildRelationshipsXml, type XlsxDefinition } from '@test/buildXlsx';
import { saveParts } from '@test/savedParts';
import { copySheetAt, deleteSheetAt, pasteIntoSheet } from '@test/workbookEdits';
import { buildCellSource, buildWorkbook } from '@test/workbooks';

import type { Workbook } from '@/workbook/workbook';

const IMAGE_PARTS = {
  'xl/_rels/images.xml.rels': buildRelationshipsXml([
    { id: 'rId1', type: 'image', target: 'media/pump.png' },
  ]),
  'xl/media/pump.png': 'png',
};

/** Value metadata 1 is an error value, and 2 is a picture. */
const RICH_VALUE_WORKBOOK: XlsxDefinition = {
  relationships: [
    { id: 'rId5', type: 'sheetMetadata', target: 'metadata.xml' },
    { id: 'rId6', type: 'rdRichValue', target: 'values.xml' },
    { id: 'rId7', type: 'rdRichValueStructure', target: 'structures.xml' },
    { id: 'rId8', type: 'richValueRel', target: 'images.xml' },
  ],
  parts: {
    ...IMAGE_PARTS,
    'xl/metadata.xml': `<metadata>
      <metadataTypes><metadataType name="XLDAPR"/><metadataType name="XLRICHVALUE"/></metadataTypes>
      <futureMetadata name="XLDAPR"><bk/></futureMetadata>
      <futureMetadata name="XLRICHVALUE">
        <bk><extLst><ext><xlrd:rvb i="1"/></ext></extLst></bk>
        <bk><extLst><ext><xlrd:rvb i="0"/></ext></extLst></bk>
      </futureMetadata>
      <valueMetadata><bk><rc t="2" v="0"/></bk><bk><rc t="2" v="1"/></bk></valueMetadata>
    </metadata>`,
    'xl/values.xml': '<rvData><rv s="1"><v>5</v><v>0</v></rv><rv s="0"><v>0</v></rv></rvData>',
    'xl/structures.xml': `<rvStructures>
      <s t="_error"><k n="errorType"/></s>
      <s t="_localImage"><k n="CalcOrigin"/><k n="_rvRel:LocalImageIdentifier"/></s>
    </rvStructures>`,
    'xl/images.xml': '<richValueRels><rel r:id="rId1"/></richValueRels>',
  },
};

const WPS_WORKBOOK: XlsxDefinition = {
  relationships: [
    { id: 'rId5', type: 'http://www.wps.cn/officeDocument/2020/cellImage', target: 'images.xml' },
  ],
  parts: {
    ...IMAGE_PARTS,
    'xl/images.xml': `<etc:cellImages><etc:cellImage><xdr:pic>
      <xdr:nvPicPr><xdr:cNvPr id="2" name="ID_1A"/></xdr:nvPicPr>
      <xdr:blipFill><a:blip r:embed="rId1"/></xdr:blipFill>
    </xdr:pic></etc:cellImage></etc:cellImages>`,
  },
};

const readContent = async (cellXml: string, definition: XlsxDefinition) =>
  (await buildCellSource({ rowsXml: `<row>${cellXml}</row>` }, definition)).getRowCells(0).get(0)
    ?.content;

it('reads a Place in Cell picture instead of #VALUE!', async () => {
  expect(await readContent('<c t="e" vm="2"><v>#VALUE!</v></c>', RICH_VALUE_WORKBOOK)).toEqual({
    value: null,
    mediaPath: 'xl/media/pump.png',
  });
});

it('keeps the stored value of a rich value that is not a picture', async () => {
  expect(await readContent('<c t="e" vm="1"><v>#VALUE!</v></c>', RICH_VALUE_WORKBOOK)).toEqual({
    value: { error: '#VALUE!' },
  });
});

it('reads a DISPIMG picture instead of its formula', async () => {
  const cellXml = '<c t="str"><f>_xlfn.DISPIMG("ID_1A",1)</f><v>=DISPIMG("ID_1A",1)</v></c>';
  expect(await readContent(cellXml, WPS_WORKBOOK)).toEqual({
    value: null,
    mediaPath: 'xl/media/pump.png',
  });
});

describe.each([
  ['Place in Cell', '<c r="A1" t="e" vm="2"><v>#VALUE!</v></c>', RICH_VALUE_WORKBOOK],
  ['DISPIMG', '<c r="A1" t="str"><f>_xlfn.DISPIMG(&quot;ID_1A&quot;,1)</f></c>', WPS_WORKBOOK],
])('saving a %s picture', (_, cellXml, definition) => {
  const saveEdit = async (editWorkbook: (workbook: Workbook) => Workbook) => {
    const sheets = [{ rowsXml: `<row r="1">${cellXml}</row>` }, {}];
    return saveParts(editWorkbook(await buildWorkbook({ ...definition, sheets })));
  };
  const overwriteCell = (workbook: Workbook): Workbook => applyCellValue(workbook, 'A1', 7);

  it('removes its media when its cell is overwritten', async () => {
    expect(Object.keys(await saveEdit(overwriteCell))).not.toContain('xl/media/pump.png');
  });

  it('removes its media when its sheet is deleted', async () => {
    const saved = await saveEdit((workbook) => deleteSheetAt(workbook, 0));
    expect(Object.keys(saved)).not.toContain('xl/media/pump.png');
  });

  it('relates a blank image in place of the removed media', async () => {
    const saved = await saveEdit(overwriteCell);
    expect(saved['xl/_rels/images.xml.rels']).toContain('Target="media/image1.png"');
    expect(saved['xl/media/image1.png']).toContain('PNG');
  });

  it('keeps its media for a copied sheet', async () => {
    const saved = await saveEdit((workbook) => overwriteCell(copySheetAt(workbook, 0)));
    expect(saved['xl/_rels/images.xml.rels']).toContain('Target="media/pump.png"');
  });

  it('keeps its media for a pasted picture', async () => {
    const saved = await saveEdit((workbook) => overwriteCell(pasteIntoSheet(workbook, 'A1', 'C3')));
    expect(saved['xl/media/pump.png']).toBe('png');
  });
});
