import { formatCount } from '@/helpers/formatCount';
import { requestConfirmation } from '@/stores/dialog.store';
import type { LostContent } from '@/workbook/commands/entryEffects';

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

export const confirmMergeLoss = async ({
  valueCount,
  pictureCount,
}: LostContent): Promise<boolean> => {
  const lostItems = [
    valueCount > 0 && formatCount(valueCount, 'value'),
    pictureCount > 0 && formatCount(pictureCount, 'photo'),
  ].filter(Boolean);
  if (lostItems.length === 0) return true;
  return requestConfirmation({
    title: 'Merge these cells?',
    message: `A merged cell holds one value and one photo, so ${lostItems.join(' and ')} will be discarded.`,
    icon: 'table-merge-cells',
    severity: 'warning',
    confirmLabel: 'Merge',
    isDestructive: true,
  });
};
