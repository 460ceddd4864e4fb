import { findSheet, type Workbook } from '@/workbook/workbook';

import { type XlsxSheetSource, XlsxWorkbookSource } from '../xlsxSource';
import { removeSpecialMarkup } from '../xml/markup';
import { parseNumber } from '../xml/query';
import { scanPart } from '../xml/sectionedPart';
import { readAttribute } from './markup/attributes';
import { listElements } from './markup/elements';
import { SectionEditor } from './markup/SectionEditor';
import { detectNamespaces, type Namespaces } from './namespaces';
import { createOutputPackage, type OutputPackage } from './package/OutputPackage';

/** The state of one save. */
export interface SaveContext {
  workbook: Workbook;
  source: XlsxWorkbookSource;
  output: OutputPackage;
  workbookEditor: SectionEditor;
  /** By `SheetSource.id`, in the original order. */
  originalTabs: ReadonlyMap<string, OriginalTab>;
  namespaces: Namespaces;
  signal?: AbortSignal;
}

/** A `sheet` element of the workbook part. */
export interface Tab {
  elementXml: string;
  /** Undefined for the tab of a legacy VBA module, which has no part. */
  path: string | undefined;
  /** The `sheetId` attribute, which other parts call `tabId`. */
  tabId: number;
}

interface OriginalTab extends Tab {
  source: XlsxSheetSource;
}

const WORKBOOK_SECTION_ORDER = [
  'fileVersion',
  'fileSharing',
  'workbookPr',
  'revisionPtr',
  'workbookProtection',
  'bookViews',
  'sheets',
  'functionGroups',
  'externalReferences',
  'definedNames',
  'calcPr',
];

export const getXlsxSource = ({ source }: Workbook): XlsxWorkbookSource => {
  if (source instanceof XlsxWorkbookSource) return source;
  throw new Error('workbook.source was not created by readWorkbook');
};

const readOriginalTabs = (
  { sheets }: XlsxWorkbookSource,
  workbookEditor: SectionEditor,
): Map<string, OriginalTab> => {
  const elements = listElements(removeSpecialMarkup(workbookEditor.getSections('sheets')), 'sheet');
  return new Map(
    sheets.map((source, index) => {
      const elementXml = elements[index] ?? '';
      const tabId = parseNumber(readAttribute(elementXml, 'sheetId')) ?? 0;
      return [source.id, { source, elementXml, path: source.partPath, tabId }];
    }),
  );
};

/**
 * Some producers relate each sheet to a drawing that they do not write. No new part may become
 * it.
 */
const excludeMissingParts = async (
  { sheets }: XlsxWorkbookSource,
  output: OutputPackage,
): Promise<void> => {
  for (const sheet of sheets) {
    const hasMissingPart = sheet.relationships.some(
      ({ typeName, partPath }) => !partPath && typeName !== 'hyperlink',
    );
    if (!sheet.partPath || !hasMissingPart) continue;
    output.pathAllocator.excludePaths((await output.getRelationships(sheet.partPath)).missingPaths);
  }
};

export const createSaveContext = async (
  workbook: Workbook,
  signal?: AbortSignal,
): Promise<SaveContext> => {
  const source = getXlsxSource(workbook);
  const output = await createOutputPackage(source.zipPackage);
  await excludeMissingParts(source, output);
  const part = await scanPart(await output.readText(source.workbookPath), signal);
  const workbookEditor = new SectionEditor(part, WORKBOOK_SECTION_ORDER);
  output.attachEditor(source.workbookPath, workbookEditor);
  const namespaces = detectNamespaces(part.xml.slice(part.root.start, part.root.contentStart));
  const originalTabs = readOriginalTabs(source, workbookEditor);
  return { workbook, source, output, workbookEditor, originalTabs, namespaces, signal };
};

export const getOriginalTab = ({ originalTabs }: SaveContext, sourceId: string): OriginalTab => {
  const tab = originalTabs.get(sourceId);
  if (!tab) throw new Error(`sourceId ${sourceId} is not in workbook.source.sheets`);
  return tab;
};

/** The tabs of the original sheets that the user deleted. */
export const listDeletedTabs = ({ workbook, originalTabs }: SaveContext): Tab[] =>
  [...originalTabs.values()].filter(({ source }) => !findSheet(workbook, source.id));

export const listDeletedSheetPaths = (context: SaveContext): string[] =>
  listDeletedTabs(context).flatMap(({ path }) => path ?? []);
