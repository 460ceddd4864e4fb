import { applySheetPatch, type PatchEntry, type SheetChanges } from '../patch';
import type { Sheet } from '../workbook';

/** Returns further changes to `sheet`, which already has those of the preceding steps. */
type LayoutStep = (sheet: Sheet) => Pick<SheetChanges, 'rowHeights' | 'pictures'>;

/** Concatenates two lists of entries. The last entry of each key wins. */
const combineEntries = <Key, Value>(
  first: PatchEntry<Key, Value>[] = [],
  second: PatchEntry<Key, Value>[] = [],
): PatchEntry<Key, Value>[] => [
  ...new Map([...first, ...second].map((entry) => [entry.key, entry])).values(),
];

/** Extends `initialChanges` with steps that depend on the layout that results from them. */
export const composeChanges = (
  sheet: Sheet,
  initialChanges: SheetChanges,
  ...steps: LayoutStep[]
): SheetChanges => {
  const changes = { ...initialChanges };
  let changedSheet = applySheetPatch(sheet, initialChanges);
  for (const runStep of steps) {
    const stepChanges = runStep(changedSheet);
    changes.rowHeights = combineEntries(changes.rowHeights, stepChanges.rowHeights);
    changes.pictures = combineEntries(changes.pictures, stepChanges.pictures);
    changedSheet = applySheetPatch(changedSheet, stepChanges);
  }
  return changes;
};
