import type { TaskOptions } from '@/helpers/task';
import { createWorkbook, type Workbook } from '@/workbook/workbook';

import { readCellImages } from './cellImages';
import { parseStructureProtection } from './protection';
import { readRelationships } from './relationships';
import type { SharedParts } from './sharedParts';
import { readSharedStrings } from './sharedStrings';
import { resolveLocale } from './styles/numberFormats';
import { readStyleSheet } from './styles/styleSheet';
import { readTables } from './tables';
import {
  findActiveSheetId,
  findWorkbookPath,
  parseDefinedNames,
  parseSheetEntries,
  type SheetEntry,
} from './workbookPart';
import { XlsxSheetSource, XlsxWorkbookSource } from './xlsxSource';
import { findChild, getBooleanAttribute } from './xml/query';
import type { XmlElement } from './xml/tree';
import { openPackage, type ZipPackage } from './zip/zipPackage';

interface ReadWorkbookOptions extends TaskOptions {
  /** The BCP 47 tag that selects separators, month names and the built-in date formats. */
  languageTag?: string;
}

const readSharedParts = async (
  zipPackage: ZipPackage,
  workbookPath: string,
  root: XmlElement,
  { languageTag = 'en-US', ...taskOptions }: ReadWorkbookOptions,
): Promise<SharedParts> => {
  const relationships = await readRelationships(zipPackage, workbookPath);
  const styles = await readStyleSheet(zipPackage, relationships, {
    isDate1904: getBooleanAttribute(findChild(root, 'workbookPr'), 'date1904'),
    locale: resolveLocale(languageTag),
  });
  return {
    zipPackage,
    workbookPath,
    workbookRelationships: relationships,
    styles,
    sharedStrings: await readSharedStrings(zipPackage, relationships, styles, taskOptions),
    cellImages: await readCellImages(zipPackage, relationships),
  };
};

const readSheetSources = async (
  parts: SharedParts,
  entries: readonly SheetEntry[],
): Promise<XlsxSheetSource[]> => {
  const { zipPackage, styles } = parts;
  const sheets: XlsxSheetSource[] = [];
  for (const entry of entries) {
    const relationships = entry.partPath ? await readRelationships(zipPackage, entry.partPath) : [];
    const tables = await readTables(zipPackage, relationships, styles);
    sheets.push(new XlsxSheetSource(parts, entry, relationships, tables));
  }
  return sheets;
};

/**
 * Opens a package without loading any sheet. The workbook keeps views of `bytes`, which must not
 * change afterwards. Rejects with `UnsupportedFileError`, `FileLimitError` or `TaskCanceledError`.
 */
export const readWorkbook = async (
  bytes: Uint8Array,
  options: ReadWorkbookOptions = {},
): Promise<{ workbook: Workbook; activeSheetId: string }> => {
  const zipPackage = await openPackage(bytes);
  const workbookPath = await findWorkbookPath(zipPackage);
  const root = await zipPackage.readXml(workbookPath, { signal: options.signal });
  const parts = await readSharedParts(zipPackage, workbookPath, root, options);
  const definedNames = parseDefinedNames(root);
  const entries = parseSheetEntries(root, parts.workbookRelationships, definedNames);
  const source = new XlsxWorkbookSource(parts, {
    sheets: await readSheetSources(parts, entries),
    definedNames,
    structureProtection: parseStructureProtection(findChild(root, 'workbookProtection')),
    sizeBytes: bytes.length,
  });
  return { workbook: createWorkbook(source), activeSheetId: findActiveSheetId(root, entries) };
};
