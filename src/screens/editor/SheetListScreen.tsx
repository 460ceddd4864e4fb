import type { ReactNode } from 'react';

import { switchSheet } from '@/actions/sheets/switchSheet';
import { useServices } from '@/components/ServicesContext';
import { useCloseRoute } from '@/components/useCloseRoute';
import { ListPicker } from '@/components/workbook/ListPicker';
import { useSession } from '@/stores/workbook.store';
import { getVisibleSheets } from '@/workbook/workbook';

export const SheetListScreen = (): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const sheets = getVisibleSheets(useSession((session) => session.workbook));
  const activeSheetId = useSession((session) => session.activeSheetId);

  const openSheet = (sheetId: string): void => {
    if (closeRoute()) switchSheet(services, sheetId);
  };
  return (
    <ListPicker
      title="All sheets"
      items={sheets.map(({ id, name }) => ({ text: name, value: id }))}
      selectedValue={activeSheetId}
      onSelect={openSheet}
    />
  );
};
