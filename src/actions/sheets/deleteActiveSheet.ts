import { formatCount } from '@/helpers/formatCount';
import type { Services } from '@/services/services';
import { requestConfirmation, showAlert } from '@/stores/dialog.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { deleteSheet } from '@/workbook/commands/sheets';
import { isUnreadableFileError } from '@/workbook/fileErrors';
import { countPhotos } from '@/workbook/fileSize';
import type { Sheet } from '@/workbook/workbook';
import { findSheetReferrer } from '@/xlsx/writer/findSheetReferrer';

import { confirmProtectedChange } from '../commands/confirmProtectedChange';
import { showUndoToast } from '../commands/history';
import { runCommand } from '../commands/runCommand';
import { runWithProgress } from '../runWithProgress';

/** Why deleting `sheet` could break another sheet, in the user's words, or null when it is safe. */
const findDependencyMessage = async (sheet: Sheet): Promise<string | null> => {
  try {
    const referrerName = await runWithProgress('Checking the other sheets', (reporter) => {
      reporter.disableCancel();
      return findSheetReferrer(getSession().workbook, sheet.id);
    });
    return referrerName && `“${referrerName}” uses its cells, and would show errors without it.`;
  } catch (error) {
    if (!isUnreadableFileError(error)) throw error;
    return "Another sheet can't be read, and it may use this one's cells.";
  }
};

const confirmDeletion = async (sheet: Sheet): Promise<boolean> => {
  const dependencyMessage = await findDependencyMessage(sheet);
  if (dependencyMessage) {
    await showAlert({
      title: `“${sheet.name}” can't be deleted`,
      message: dependencyMessage,
      icon: 'link-variant',
      severity: 'warning',
    });
    return false;
  }
  const photoCount = countPhotos(sheet);
  const photoText = photoCount > 0 ? `, including ${formatCount(photoCount, 'photo')},` : '';
  return requestConfirmation({
    title: `Delete “${sheet.name}”?`,
    message: `Everything on this sheet${photoText} will be removed from the workbook.`,
    icon: 'trash-can-outline',
    severity: 'error',
    confirmLabel: 'Delete sheet',
    isDestructive: true,
  });
};

export const deleteActiveSheet = async (services: Services): Promise<void> => {
  const sheet = getActiveSheet();
  if (!(await confirmProtectedChange({ kind: 'structure' }))) return;
  if (!(await confirmDeletion(sheet))) return;
  const isDeleted = await runCommand(services, ({ id }, workbook) => deleteSheet(workbook, id));
  if (isDeleted) showUndoToast(services, `“${sheet.name}” deleted`);
};
