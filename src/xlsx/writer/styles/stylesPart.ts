import { forEachInBatches } from '@/helpers/forEachInBatches';
import type { CellFormat } from '@/workbook/style';
import type { Workbook } from '@/workbook/workbook';

import { getPartDirectory } from '../../partPaths';
import { scanPart } from '../../xml/sectionedPart';
import { buildXmlDocument } from '../../xml/tree';
import { SectionEditor } from '../markup/SectionEditor';
import { STRICT_NAMESPACES } from '../namespaces';
import type { SaveContext } from '../saveContext';
import { StyleTable } from './StyleTable';

/** Returns the `cellXfs` index of a format in the workbook's overlays. */
export type StyleIndexLookup = (format: CellFormat) => number;

const STYLES_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.styles+xml';
const STYLES_SECTION_ORDER = ['numFmts', 'fonts', 'fills', 'borders', 'cellStyleXfs', 'cellXfs'];

const listChangedFormats = async ({ sheets }: Workbook): Promise<CellFormat[]> => {
  const formats: CellFormat[] = [];
  const editedRows = sheets.flatMap(({ overlay }) => [...overlay.cells.values()]);
  await forEachInBatches(editedRows, (edits) =>
    edits.forEach(({ format }) => {
      if (format?.overrides) formats.push(format);
    }),
  );
  return formats;
};

/** Uses the conventional path where it is free, because some readers ignore relationships. */
const addStylesRelationship = async (context: SaveContext): Promise<string> => {
  const { source, output, namespaces } = context;
  const conventionalPath = `${getPartDirectory(source.workbookPath)}styles.xml`;
  const isTaken = source.zipPackage.findPartPath(conventionalPath) !== undefined;
  const path = isTaken ? output.pathAllocator.allocatePath(conventionalPath) : conventionalPath;
  const relationships = await output.getRelationships(source.workbookPath);
  relationships.removeEntries(({ typeName }) => typeName === 'styles');
  relationships.addPart(`${namespaces.relationships}/styles`, path);
  return path;
};

const openStylesEditor = async (context: SaveContext): Promise<SectionEditor> => {
  const { source, output, namespaces } = context;
  const path = source.stylesPath ?? (await addStylesRelationship(context));
  let part = source.sheets[0]?.styles.part;
  if (!part?.root.children.length) {
    const xml = buildXmlDocument(`<styleSheet xmlns="${namespaces.spreadsheet}"></styleSheet>`);
    output.addTextPart(path, STYLES_CONTENT_TYPE, xml);
    part = await scanPart(xml);
  }
  const editor = new SectionEditor(part, STYLES_SECTION_ORDER);
  output.attachEditor(path, editor);
  return editor;
};

/** Appends the records that the edited cells need, and adds the styles part if it is missing. */
export const writeStyles = async (context: SaveContext): Promise<StyleIndexLookup> => {
  const formats = await listChangedFormats(context.workbook);
  if (formats.length === 0) return ({ styleIndex }) => styleIndex;
  const isStrict = context.namespaces === STRICT_NAMESPACES;
  const table = new StyleTable(await openStylesEditor(context), isStrict);
  const getStyleIndex: StyleIndexLookup = (format) => table.getStyleIndex(format);
  for (const records of table.recordLists) await records.indexRecords();
  await forEachInBatches(formats, getStyleIndex);
  for (const records of table.recordLists) records.writeSection();
  return getStyleIndex;
};
