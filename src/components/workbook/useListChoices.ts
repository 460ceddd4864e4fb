import { useEffect, useState } from 'react';

import { showToast } from '@/stores/toast.store';
import { useSession } from '@/stores/workbook.store';
import { findDataValidation, type ListChoice, loadListChoices } from '@/workbook/listChoices';
import type { CellPosition } from '@/workbook/range';
import type { DataValidation } from '@/workbook/source';
import type { Sheet } from '@/workbook/workbook';

const NO_CHOICES: readonly ListChoice[] = [];

interface LoadedChoices {
  validation: DataValidation;
  choices: readonly ListChoice[];
}

/**
 * The choices of the cell's list validation. While they load, it keeps those of the previous cell
 * with the same validation, so that moving down a column does not hide and show them.
 */
export const useListChoices = (sheet: Sheet, position: CellPosition): readonly ListChoice[] => {
  const workbook = useSession((session) => session.workbook);
  const [loaded, setLoaded] = useState<LoadedChoices | null>(null);
  const validation = findDataValidation(sheet, position);

  useEffect(() => {
    if (validation?.type !== 'list') return undefined;
    let isCurrent = true;
    loadListChoices(workbook, sheet, position).then(
      (choices) => isCurrent && setLoaded({ validation, choices }),
      () => isCurrent && showToast("This cell's list can't be read. Type its value instead."),
    );
    return () => {
      isCurrent = false;
    };
  }, [workbook, sheet, position, validation]);

  return loaded && loaded.validation === validation ? loaded.choices : NO_CHOICES;
};
