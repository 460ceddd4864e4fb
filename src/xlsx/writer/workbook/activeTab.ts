import clamp from 'lodash/clamp';
import without from 'lodash/without';

import { yieldWhenDue } from '@/helpers/task';
import { BYTES_PER_MEGABYTE } from '@/workbook/limits';

import { parseBoolean } from '../../xml/query';
import { readAttribute, replaceAttributeValues, withAttributes } from '../markup/attributes';
import { listStartTags, replaceStartTags, withContent } from '../markup/elements';
import { skipIfUnreadable } from '../package/unreadableParts';
import type { SaveContext } from '../saveContext';
import type { SheetPart } from '../sheet/SheetPart';
import { isSheetListChanged } from './sheetList';

/** A phone takes about a second to rewrite a part of this size. */
const MAX_CHEAP_REWRITE_BYTES = 2 * BYTES_PER_MEGABYTE;

const isRewriteCheap = ({ source }: SaveContext, sheetPart: SheetPart): boolean => {
  const { uncompressedSize } = source.zipPackage.getEntry(sheetPart.sourcePath);
  return sheetPart.isChanged || uncompressedSize <= MAX_CHEAP_REWRITE_BYTES;
};

/** `sheetViews` is near the start of a sheet part, so the rest is not inflated. */
const listSelectedSheets = async (
  { source }: SaveContext,
  sheetParts: readonly SheetPart[],
): Promise<SheetPart[]> => {
  const selectedSheets: SheetPart[] = [];
  for (const sheetPart of sheetParts) {
    const xml = await skipIfUnreadable(source.zipPackage.readTextStart(sheetPart.sourcePath));
    const [view] = listStartTags(xml ?? '', 'sheetView');
    if (view && parseBoolean(readAttribute(view, 'tabSelected') ?? ''))
      selectedSheets.push(sheetPart);
    await yieldWhenDue();
  }
  return selectedSheets;
};

const setTabSelected = async (sheetPart: SheetPart, isSelected: boolean): Promise<void> => {
  const tabSelected = isSelected ? 1 : undefined;
  (await sheetPart.openEditor())?.editSections('sheetViews', (xml) =>
    replaceStartTags(xml, 'sheetView', (tag) => withAttributes(tag, { tabSelected })),
  );
};

const writeWorkbookViews = (
  { workbook, source, workbookEditor }: SaveContext,
  activeSheet: SheetPart,
): void => {
  const activeTab = workbook.sheets.indexOf(activeSheet.sheet);
  const editView = (tag: string): string => {
    const firstSource = source.sheets[Number(readAttribute(tag, 'firstSheet'))];
    const firstIndex = workbook.sheets.findIndex(({ id }) => id === firstSource?.id);
    const firstSheet = clamp(firstIndex, 0, activeTab);
    return withAttributes(tag, { firstSheet: firstSheet || undefined, activeTab });
  };
  workbookEditor.upsertSection('bookViews', (xml) =>
    listStartTags(xml, 'workbookView').length > 0
      ? replaceStartTags(xml, 'workbookView', editView)
      : withContent(xml, editView(`<${workbookEditor.prefix}workbookView/>`)),
  );
};

/** A custom view names its active sheet by `sheetId`, which must exist. */
const writeCustomViews = (
  { workbookEditor }: SaveContext,
  sheetParts: readonly SheetPart[],
  activeSheet: SheetPart,
): void => {
  const mapTabId = (text: string): string =>
    sheetParts.some(({ tabId }) => tabId === Number(text)) ? text : String(activeSheet.tabId);
  workbookEditor.editSections('customWorkbookViews', (xml) =>
    replaceAttributeValues(xml, 'customWorkbookView', /^activeSheetId$/, mapTabId),
  );
};

const findOriginalActiveSheet = (
  { source, workbookEditor }: SaveContext,
  sheetParts: readonly SheetPart[],
): SheetPart | undefined => {
  const [view] = listStartTags(workbookEditor.getSections('bookViews'), 'workbookView');
  const activeSource = source.sheets[Number((view && readAttribute(view, 'activeTab')) ?? 0)];
  return sheetParts.find(({ sheet }) => sheet.id === activeSource?.id && !activeSource.isHidden);
};

/**
 * Makes the file open on `activeSheetId`, with no other tab selected: Excel would repeat each edit
 * on all selected sheets. The file keeps its active sheet if deselecting it is too slow.
 */
export const writeActiveTab = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  activeSheetId: string,
): Promise<void> => {
  const requestedSheet = sheetParts.find(({ sheet }) => sheet.id === activeSheetId);
  if (!requestedSheet) throw new Error(`activeSheetId ${activeSheetId} is not in workbook.sheets`);
  const originalSheet = findOriginalActiveSheet(context, sheetParts);
  if (requestedSheet === originalSheet && !isSheetListChanged(context.workbook)) return;

  const selectedSheets = await listSelectedSheets(context, sheetParts);
  const keepsOriginal =
    originalSheet &&
    selectedSheets.includes(originalSheet) &&
    !isRewriteCheap(context, originalSheet);
  const activeSheet = keepsOriginal ? originalSheet : requestedSheet;
  for (const sheetPart of without(selectedSheets, activeSheet))
    await setTabSelected(sheetPart, false);
  if (!selectedSheets.includes(activeSheet) && isRewriteCheap(context, activeSheet)) {
    await setTabSelected(activeSheet, true);
  }
  writeWorkbookViews(context, activeSheet);
  writeCustomViews(context, sheetParts, activeSheet);
};
