import escape from 'lodash/escape';

import type { Anchor, AnchorMarker, Size } from '@/workbook/drawing';
import { applySheetPatch } from '@/workbook/patch';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { buildTable } from './buildTable';
import { buildRelationshipsXml, type SheetDefinition } from './buildXlsx';
import { parseMarker } from './commands';
import { buildSheet, buildWorkbook, parseCell } from './workbooks';

const DRAWING_NAMESPACES =
  'xmlns="http://schemas.openxmlformats.org/drawingml/2006/spreadsheetDrawing" ' +
  'xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main" ' +
  'xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"';
const EMUS_PER_PIXEL = 9525;

/** The `cellXfs` records of `buildStyledSheet`. */
export const STYLE_INDEXES = { boldYellow: 1, italicPercent: 2, boxed: 3, unlocked: 4, hidden: 5 };

const STYLES_XML =
  '<fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font><font><i/><sz val="10"/><name val="Arial"/></font></fonts>' +
  '<fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill><fill><patternFill patternType="solid"><fgColor rgb="FFFFFF00"/></patternFill></fill></fills>' +
  '<borders><border/><border><left style="thin"/><right style="thin"/><top style="thin"/><bottom style="thin"/></border></borders>' +
  '<cellXfs><xf/><xf fontId="1" fillId="2"/><xf numFmtId="9" fontId="2"/><xf borderId="1"/><xf><protection locked="0"/></xf><xf><protection hidden="1"/></xf></cellXfs>';

export const buildStyledSheet = (sheet: SheetDefinition): Promise<Sheet> =>
  buildSheet(sheet, { stylesXml: STYLES_XML });

/** A sheet whose A1 has `numberFormat`. */
export const buildFormattedCell = (
  numberFormat: string,
  { value, isDate1904 }: { value?: string | number; isDate1904?: boolean } = {},
): Promise<Sheet> =>
  buildSheet(
    { cells: { A1: { value, styleIndex: 1 } } },
    {
      stylesXml: `<numFmts><numFmt numFmtId="164" formatCode="${escape(numberFormat)}"/></numFmts><cellXfs><xf/><xf numFmtId="164"/></cellXfs>`,
      beforeSheetsXml: isDate1904 ? '<workbookPr date1904="1"/>' : '',
    },
  );

/** A workbook whose only sheet has the table `Assets` on A1:B4. */
export const buildTableWorkbook = (): Promise<Workbook> => {
  const { sheet, parts } = buildTable('A1:B4', ['Tag', 'Photo']);
  return buildWorkbook({
    sheets: [{ ...sheet, cells: { A1: 'Tag', B1: 'Photo', A2: 'T1' } }],
    parts,
  });
};

/** A sheet with an array formula on B1:B2. */
export const buildArraySheet = (): Promise<Sheet> =>
  buildSheet({
    rowsXml:
      '<row r="1"><c r="B1"><f t="array" ref="B1:B2">A1:A2*2</f><v>2</v></c></row><row r="2"><c r="B2"><v>4</v></c></row>',
  });

/** A sheet with 1 to 4 in A1:A4, whose filter hides row 3. */
export const buildFilteredSheet = (): Promise<Sheet> =>
  buildSheet({
    rowsXml: [1, 2, 3, 4]
      .map(
        (row) =>
          `<row r="${row}" hidden="${Number(row === 3)}"><c r="A${row}"><v>${row}</v></c></row>`,
      )
      .join(''),
    afterDataXml: '<autoFilter ref="A1:A4"/>',
  });

/** Gives a cell the content that the reader reports for a picture placed in a cell. */
export const setInCellPicture = (sheet: Sheet, reference: string): Sheet => {
  const content = { value: null, mediaPath: 'xl/media/image1.png' };
  return applySheetPatch(sheet, { cells: [{ ...parseCell(reference), edit: { content } }] });
};

export const createOneCellAnchor = (reference: string, width: number, height: number): Anchor => ({
  kind: 'oneCell',
  from: parseMarker(reference),
  size: { width, height },
});

const buildMarkerXml = (name: string, marker: AnchorMarker): string =>
  `<${name}><col>${marker.column}</col><colOff>${marker.columnOffset * EMUS_PER_PIXEL}</colOff><row>${marker.row}</row><rowOff>${marker.rowOffset * EMUS_PER_PIXEL}</rowOff></${name}>`;

const buildExtentXml = ({ width, height }: Size): string =>
  `<ext cx="${width * EMUS_PER_PIXEL}" cy="${height * EMUS_PER_PIXEL}"/>`;

const buildAnchorXml = (anchor: Anchor, objectXml: string): string => {
  const contentXml = `${objectXml}<clientData/>`;
  switch (anchor.kind) {
    case 'twoCell':
      return `<twoCellAnchor editAs="${anchor.editAs}">${buildMarkerXml('from', anchor.from)}${buildMarkerXml('to', anchor.to)}${contentXml}</twoCellAnchor>`;
    case 'oneCell':
      return `<oneCellAnchor>${buildMarkerXml('from', anchor.from)}${buildExtentXml(anchor.size)}${contentXml}</oneCellAnchor>`;
    case 'absolute':
      return `<absoluteAnchor><pos x="${anchor.bounds.x * EMUS_PER_PIXEL}" y="${anchor.bounds.y * EMUS_PER_PIXEL}"/>${buildExtentXml(anchor.bounds)}${contentXml}</absoluteAnchor>`;
  }
};

interface PictureOptions {
  sheet?: SheetDefinition;
  isGrouped?: boolean;
  /** An `a:srcRect` element. */
  cropXml?: string;
  rotation?: number;
}

/** A workbook with one picture that another program inserted. Its cells are 64 × 20 px by default. */
export const buildPictureWorkbook = (
  anchor: Anchor,
  { sheet, isGrouped, cropXml = '', rotation = 0 }: PictureOptions = {},
): Promise<Workbook> => {
  const pictureXml = `<pic><nvPicPr><cNvPr id="2" name="Logo"/><cNvPicPr/></nvPicPr><blipFill><a:blip r:embed="rId1"/>${cropXml}</blipFill><spPr><a:xfrm rot="${rotation * 60_000}"/></spPr></pic>`;
  const objectXml = isGrouped ? `<grpSp><grpSpPr/>${pictureXml}</grpSp>` : pictureXml;
  const relationships = [{ id: 'rId1', type: 'drawing', target: '../drawings/drawing1.xml' }];
  return buildWorkbook({
    sheets: [{ ...sheet, afterDataXml: '<drawing r:id="rId1"/>', relationships }],
    parts: {
      'xl/drawings/drawing1.xml': `<wsDr ${DRAWING_NAMESPACES}>${buildAnchorXml(anchor, objectXml)}</wsDr>`,
      'xl/drawings/_rels/drawing1.xml.rels': buildRelationshipsXml([
        { id: 'rId1', type: 'image', target: '../media/image1.png' },
      ]),
      'xl/media/image1.png': 'image bytes',
    },
  });
};
