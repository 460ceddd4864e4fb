import { useMemo } from 'react';

import { useSession } from '@/stores/workbook.store';
import { getTargetLabel } from '@/workbook/forms/targetLabel';
import type { Range } from '@/workbook/range';
import { getSheet } from '@/workbook/workbook';

/** The form's text for `targetRange`, or an empty string when it has none. */
export const useTargetLabel = (sheetId: string, targetRange: Range): string => {
  const sheet = useSession(({ workbook }) => getSheet(workbook, sheetId));
  return useMemo(() => getTargetLabel(sheet, targetRange), [sheet, targetRange]);
};
