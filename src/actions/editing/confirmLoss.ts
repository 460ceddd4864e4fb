import { formatCount } from '@/helpers/formatCount';
import { requestConfirmation } from '@/stores/dialog.store';
import type { LostContent } from '@/workbook/commands/entryEffects';

/** Returns "2 values and 1 photo", leaving out each noun whose count is 0. */
const formatCounts = (countsByNoun: Record<string, number>): string =>
  Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');

const confirmFormulaLoss = async (verb: string, formulaCount: number): Promise<boolean> => {
  if (formulaCount === 0) return true;
  const isSingle = formulaCount === 1;
  return requestConfirmation({
    title: `${verb} ${isSingle ? 'the formula' : formatCount(formulaCount, 'formula')}?`,
    message: `Excel will no longer calculate ${isSingle ? 'that cell' : 'those cells'}. You can undo this afterwards.`,
    icon: 'function-variant',
    severity: 'warning',
    confirmLabel: verb,
    isDestructive: true,
  });
};

export const confirmFormulaReplacement = ({
  formulaCount,
}: Pick<LostContent, 'formulaCount'>): Promise<boolean> =>
  confirmFormulaLoss('Replace', formulaCount);

export const confirmFormulaDeletion = ({ formulaCount }: LostContent): Promise<boolean> =>
  confirmFormulaLoss('Delete', formulaCount);

export const confirmPasteLoss = async ({
  formulaCount,
  pictureCount,
}: LostContent): Promise<boolean> => {
  const lostItems = formatCounts({ formula: formulaCount, photo: pictureCount });
  if (lostItems === '') return true;
  return requestConfirmation({
    title: `Paste over ${lostItems}?`,
    message: 'The copied cells will replace what is there. You can undo this afterwards.',
    icon: 'content-paste',
    severity: 'warning',
    confirmLabel: 'Paste',
    isDestructive: true,
  });
};

export const confirmMergeLoss = async ({
  valueCount,
  pictureCount,
}: LostContent): Promise<boolean> => {
  const lostItems = formatCounts({ value: valueCount, photo: pictureCount });
  if (lostItems === '') return true;
  return requestConfirmation({
    title: 'Merge these cells?',
    message: `A merged cell holds one value and one photo, so ${lostItems} will be discarded.`,
    icon: 'table-merge-cells',
    severity: 'warning',
    confirmLabel: 'Merge',
    isDestructive: true,
  });
};
