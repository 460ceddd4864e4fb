import { requestConfirmation, showAlert } from '@/stores/dialog.store';
import { useEditorStore } from '@/stores/editor.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import {
  findProtectionViolation,
  type ProtectedChange,
  type ProtectionViolation,
} from '@/workbook/protection';

const RESTRICTIONS: Record<ProtectedChange['kind'], string> = {
  content: 'changing locked cells',
  pictures: 'adding or changing photos',
  cellFormat: 'formatting cells',
  merge: 'merging or unmerging cells',
  rowFormat: 'changing row heights',
  columnFormat: 'changing column widths',
  structure: 'copying, moving, renaming or deleting sheets',
};

/** "Edit anyway" covers one whole sheet, or the workbook's structure, until the workbook closes. */
const getProtectionKey = ({ kind }: ProtectionViolation): string =>
  kind === 'structure' ? kind : `sheet:${getSession().activeSheetId}`;

/** The first violation by `changes` on the active sheet that the user has not overridden. */
export const findBlockingViolation = (
  changes: readonly ProtectedChange[],
): ProtectionViolation | undefined => {
  const { overriddenProtectionKeys } = useEditorStore.getState();
  return changes
    .map((change) => findProtectionViolation(getSession().workbook, getActiveSheet(), change))
    .filter((violation) => violation !== null)
    .find((violation) => !overriddenProtectionKeys.includes(getProtectionKey(violation)));
};

const requestOverride = async ({ kind, hasPassword }: ProtectionViolation): Promise<boolean> => {
  const restriction = `Its author doesn't allow ${RESTRICTIONS[kind]}.`;
  const heading = {
    title: `This ${kind === 'structure' ? 'workbook' : 'sheet'} is protected`,
    icon: 'lock-outline',
    severity: 'warning',
  } as const;
  if (!hasPassword) {
    const message = `${restriction} It has no password, so you can go ahead. The saved file stays protected.`;
    return requestConfirmation({ ...heading, message, confirmLabel: 'Edit anyway' });
  }
  await showAlert({
    ...heading,
    message: `${restriction} It has a password, so ask them for an unprotected copy.`,
  });
  return false;
};

/** Resolves with whether `changes` may be made, after asking the user if a protection forbids one. */
export const confirmProtectedChange = async (...changes: ProtectedChange[]): Promise<boolean> => {
  const violation = findBlockingViolation(changes);
  if (!violation) return true;
  const protectionKey = getProtectionKey(violation);
  if (!(await requestOverride(violation))) return false;
  useEditorStore.getState().overrideProtection(protectionKey);
  return confirmProtectedChange(...changes);
};
