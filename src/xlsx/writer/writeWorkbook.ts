import type { TaskOptions } from '@/helpers/task';
import { countStaleCells, findStaleCells, type StaleCells } from '@/workbook/formulas/staleCells';
import type { Workbook } from '@/workbook/workbook';

import { type OutputPart, writePackage } from '../zip/writePackage';
import { copyWorkbookNames } from './copy/definedNames';
import { writeCopyIdentifiers } from './copy/writeCopyIdentifiers';
import { createMediaResolver, type PhotoReader } from './drawing/media';
import { writePictures } from './drawing/pictures';
import { listOriginalParts } from './package/OutputPackage';
import { removeOrphanedParts } from './package/partGraph';
import { translateReferences } from './references/translateReferences';
import { createSaveContext, getXlsxSource, type SaveContext } from './saveContext';
import { writeColumns } from './sheet/columns';
import { writeDimension } from './sheet/dimension';
import { hasEdits, loadSheet } from './sheet/loadedSheet';
import { writeMerges } from './sheet/merges';
import { expandSharedFormulas } from './sheet/sharedFormulas';
import type { SheetPart } from './sheet/SheetPart';
import { writeCells } from './sheet/writeCells';
import { writeActiveTab } from './workbook/activeTab';
import { writeAppProperties } from './workbook/appProperties';
import { removeUnusedCaches } from './workbook/caches';
import { removeOutdatedCalculationChain, writeCalculationProperties } from './workbook/calculation';
import { eraseUnusedCellImages } from './workbook/cellImages';
import { writeDefinedNames } from './workbook/definedNames';
import { eraseUnusedStrings } from './workbook/sharedStrings';
import { isSheetListChanged, writeSheetList } from './workbook/sheetList';

interface WriteWorkbookOptions extends TaskOptions {
  /** The sheet that an edited file opens on. */
  activeSheetId: string;
  /** Called for one photo at a time, shortly before its bytes are written. */
  readPhoto: PhotoReader;
  /** Receives about 1 MB at a time. `chunk` is valid only until the returned promise settles. */
  writeChunk: (chunk: Uint8Array) => Promise<void>;
}

/** Everything that these steps write still uses the original file's sheet and table names. */
const writeSheetLayouts = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  readPhoto: PhotoReader,
): Promise<void> => {
  const pictureContext = { ...context, resolveMedia: createMediaResolver(context, readPhoto) };
  for (const sheetPart of sheetParts.filter(({ sheet }) => hasEdits(sheet))) {
    const loadedSheet = await loadSheet(sheetPart);
    writeDimension(loadedSheet);
    await writeColumns(loadedSheet);
    await expandSharedFormulas(loadedSheet);
    await writeMerges(loadedSheet);
    await writePictures(pictureContext, loadedSheet);
  }
};

/** Updates whatever depends on the names, order or existence of sheets. */
const writeSheetReferences = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
): Promise<void> => {
  await writeCopyIdentifiers(context, sheetParts);
  await writeDefinedNames(context, await copyWorkbookNames(context.workbook, sheetParts));
  await translateReferences(context, sheetParts);
  await removeUnusedCaches(context, sheetParts);
  await writeAppProperties(context);
};

const buildEditedParts = async (
  workbook: Workbook,
  staleCells: StaleCells,
  { activeSheetId, readPhoto, signal }: WriteWorkbookOptions,
): Promise<OutputPart[]> => {
  const context = await createSaveContext(workbook, signal);
  const sheetParts = await writeSheetList(context);
  await writeSheetLayouts(context, sheetParts, readPhoto);
  if (isSheetListChanged(workbook)) await writeSheetReferences(context, sheetParts);
  const overwrittenCellXmls = await writeCells(context, sheetParts, staleCells);
  await eraseUnusedStrings(context, sheetParts, overwrittenCellXmls);
  await eraseUnusedCellImages(context, sheetParts, overwrittenCellXmls);
  await writeActiveTab(context, sheetParts, activeSheetId);
  writeCalculationProperties(context, staleCells);
  await removeOutdatedCalculationChain(context, overwrittenCellXmls);
  await removeOrphanedParts(context.output);
  return context.output.buildParts();
};

/**
 * Streams the original file with all of the workbook's edits. It loads the sheets that it
 * needs.
 */
export const writeWorkbook = async (
  workbook: Workbook,
  options: WriteWorkbookOptions,
): Promise<{ staleFormulaCount: number }> => {
  const { zipPackage } = getXlsxSource(workbook);
  const staleCells = await findStaleCells(workbook);
  const isEdited = isSheetListChanged(workbook) || workbook.sheets.some(hasEdits);
  const parts = isEdited
    ? await buildEditedParts(workbook, staleCells, options)
    : listOriginalParts(zipPackage);
  await writePackage(zipPackage, parts, options);
  return { staleFormulaCount: countStaleCells(staleCells) };
};
