import JSZip from 'jszip';
import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const ROOT_NAMESPACES = `xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"`;

export interface RelationshipDefinition {
  id: string;
  /** The last segment of a standard relationship type, such as `drawing`, or a whole URI. */
  type: string;
  target: string;
}

type PlainValue = string | number;

type CellDefinition = PlainValue | { value?: PlainValue; formula?: string; styleIndex?: number };

export interface SheetDefinition {
  name?: string;
  /** By reference, such as `B2`. */
  cells?: Record<string, CellDefinition>;
  /** `row` elements, used instead of `cells`. */
  rowsXml?: string;
  beforeDataXml?: string;
  afterDataXml?: string;
  merges?: string[];
  relationships?: RelationshipDefinition[];
}

export interface XlsxDefinition {
  sheets?: SheetDefinition[];
  /** The children of `styleSheet`. */
  stylesXml?: string;
  /** `si` elements. */
  sharedStringsXml?: string;
  beforeSheetsXml?: string;
  afterSheetsXml?: string;
  /** Further relationships of the workbook part. */
  relationships?: RelationshipDefinition[];
  /** Adds or replaces parts by path. Null removes one. */
  parts?: Record<string, string | Uint8Array | null>;
}

const DEFAULT_STYLES_XML =
  '<fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>' +
  '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>' +
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>' +
  '<cellXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellXfs>';

export const buildRelationshipsXml = (relationships: RelationshipDefinition[]): string => {
  const elements = relationships.map(({ id, type, target }) => {
    const typeUri = type.includes('/') ? type : `${RELATIONSHIP_NAMESPACE}/${type}`;
    return `<Relationship Id="${id}" Type="${typeUri}" Target="${target}"/>`;
  });
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${elements.join('')}</Relationships>`;
};

const buildCellXml = ([reference, definition]: [string, CellDefinition]): string => {
  const { value, formula, styleIndex } =
    typeof definition === 'object' ? definition : { value: definition };
  const startTag = `<c r="${reference}"${styleIndex ? ` s="${styleIndex}"` : ''}`;
  const formulaXml = formula ? `<f>${escape(formula)}</f>` : '';
  if (value === undefined) return formula ? `${startTag}>${formulaXml}</c>` : `${startTag}/>`;
  if (typeof value === 'number') return `${startTag}>${formulaXml}<v>${value}</v></c>`;
  if (formula) return `${startTag} t="str">${formulaXml}<v>${escape(value)}</v></c>`;
  return `${startTag} t="inlineStr"><is><t xml:space="preserve">${escape(value)}</t></is></c>`;
};

const buildRowsXml = (cells: Record<string, CellDefinition>): string => {
  const entries = sortBy(Object.entries(cells), [([reference]) => reference.length, '0']);
  const rows = groupBy(entries, ([reference]) => reference.replace(/\D/g, ''));
  return Object.entries(rows)
    .map(
      ([rowNumber, rowCells]) =>
        `<row r="${rowNumber}">${rowCells.map(buildCellXml).join('')}</row>`,
    )
    .join('');
};

const buildSheetXml = (sheet: SheetDefinition): string => {
  const mergeElements = sheet.merges?.map((reference) => `<mergeCell ref="${reference}"/>`);
  return [
    `<worksheet ${ROOT_NAMESPACES}>`,
    sheet.beforeDataXml,
    `<sheetData>${sheet.rowsXml ?? buildRowsXml(sheet.cells ?? {})}</sheetData>`,
    mergeElements && `<mergeCells>${mergeElements.join('')}</mergeCells>`,
    sheet.afterDataXml,
    '</worksheet>',
  ].join('');
};

const buildWorkbookXml = (definition: XlsxDefinition, sheets: SheetDefinition[]): string => {
  const elements = sheets.map(({ name }, index) => {
    const number = index + 1;
    return `<sheet name="${escape(name ?? `Sheet${number}`)}" sheetId="${number}" r:id="rId${number}"/>`;
  });
  const { beforeSheetsXml = '', afterSheetsXml = '' } = definition;
  return `<workbook ${ROOT_NAMESPACES}>${beforeSheetsXml}<sheets>${elements.join('')}</sheets>${afterSheetsXml}</workbook>`;
};

const buildContentTypesXml = (children: RelationshipDefinition[]): string =>
  [
    '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">',
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    `<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>`,
    ...children.map(
      ({ type, target }) =>
        `<Override PartName="/xl/${target}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
    ),
    '</Types>',
  ].join('');

const buildParts = (definition: XlsxDefinition): NonNullable<XlsxDefinition['parts']> => {
  const {
    sheets = [{}],
    stylesXml = DEFAULT_STYLES_XML,
    sharedStringsXml = '',
    relationships = [],
  } = definition;
  const children = [
    ...sheets.map((sheet, index) => ({
      id: `rId${index + 1}`,
      type: 'worksheet',
      target: `worksheets/sheet${index + 1}.xml`,
      xml: buildSheetXml(sheet),
    })),
    {
      id: 'rIdStyles',
      type: 'styles',
      target: 'styles.xml',
      xml: `<styleSheet ${ROOT_NAMESPACES}>${stylesXml}</styleSheet>`,
    },
    {
      id: 'rIdStrings',
      type: 'sharedStrings',
      target: 'sharedStrings.xml',
      xml: `<sst ${ROOT_NAMESPACES}>${sharedStringsXml}</sst>`,
    },
  ];
  const parts: Record<string, string> = {
    '[Content_Types].xml': buildContentTypesXml(children),
    '_rels/.rels': buildRelationshipsXml([
      { id: 'rId1', type: 'officeDocument', target: 'xl/workbook.xml' },
    ]),
    'xl/workbook.xml': buildWorkbookXml(definition, sheets),
    'xl/_rels/workbook.xml.rels': buildRelationshipsXml([...children, ...relationships]),
  };
  for (const { target, xml } of children) parts[`xl/${target}`] = xml;
  sheets.forEach((sheet, index) => {
    if (!sheet.relationships) return;
    parts[`xl/worksheets/_rels/sheet${index + 1}.xml.rels`] = buildRelationshipsXml(
      sheet.relationships,
    );
  });
  return { ...parts, ...definition.parts };
};

/** Builds a package without using any of the code under test. */
export const buildXlsx = (definition: XlsxDefinition = {}): Promise<Uint8Array> => {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(buildParts(definition))) {
    if (content !== null) zip.file(path, Buffer.from(content), { createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
};
