import { router } from 'expo-router';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { confirmProtectedChange } from '@/actions/commands/confirmProtectedChange';
import { deleteActiveSheet } from '@/actions/sheets/deleteActiveSheet';
import { copyActiveSheet, moveActiveSheet } from '@/actions/sheets/sheetCommands';
import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { Heading } from '@/components/Heading';
import { useServices } from '@/components/ServicesContext';
import { useCloseRoute } from '@/components/useCloseRoute';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { MenuItem } from '@/components/workbook/MenuItem';
import { type SheetLoad, useSheetLoad } from '@/components/workbook/useSheetLoad';
import { formatCount } from '@/helpers/formatCount';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import { canDeleteSheet, canMoveSheet } from '@/workbook/commands/sheets';
import { countPhotos } from '@/workbook/fileSize';
import { getVisibleSheets, type Sheet, type Workbook } from '@/workbook/workbook';

const COPY_DISABLED_REASONS: Record<SheetLoad['status'], string | null> = {
  loading: 'The sheet is still loading',
  failed: "The sheet can't be read",
  loaded: null,
};

const describeSheet = (workbook: Workbook, sheet: Sheet): string => {
  const sheets = getVisibleSheets(workbook);
  const tabText = `Sheet ${sheets.indexOf(sheet) + 1} of ${sheets.length}`;
  const photoCount = countPhotos(sheet);
  return photoCount > 0 ? `${tabText} · ${formatCount(photoCount, 'photo')}` : tabText;
};

const openRenameDialog = async (): Promise<void> => {
  if (await confirmProtectedChange({ kind: 'structure' }))
    router.navigate('/workbook/rename-sheet');
};

/** One column, or two in a window that is too short for one. */
const MenuColumns = ({ children }: PropsWithChildren): ReactNode => {
  const itemClassName = useIsShortWindow() ? 'w-1/2 justify-center' : 'w-full';
  return (
    <View role="menu" className="-mx-5 -my-1 flex-row flex-wrap">
      {Children.map(children, (item) => (
        <View className={itemClassName}>{item}</View>
      ))}
    </View>
  );
};

/** The menu of the active sheet. */
export const SheetMenuScreen = (): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const workbook = useSession((session) => session.workbook);
  const sheet = useSession(selectActiveSheet);
  const copyDisabledReason = COPY_DISABLED_REASONS[useSheetLoad(sheet.source).status];

  const createHandler = (runAction: () => Promise<unknown>) => (): void => {
    if (closeRoute()) void runAction();
  };
  return (
    <BottomSheetScreen>
      <Heading title={sheet.name} subtitle={describeSheet(workbook, sheet)} />
      <MenuColumns>
        <MenuItem
          icon="content-copy"
          label="Copy sheet"
          disabledReason={copyDisabledReason}
          onPress={createHandler(() => copyActiveSheet(services, { withoutPhotos: false }))}
        />
        <MenuItem
          icon="image-off-outline"
          label="Copy without photos"
          disabledReason={copyDisabledReason}
          onPress={createHandler(() => copyActiveSheet(services, { withoutPhotos: true }))}
        />
        <MenuItem
          icon="arrow-left"
          label="Move left"
          disabledReason={
            canMoveSheet(workbook, sheet.id, 'left') ? null : 'Already the first sheet'
          }
          onPress={createHandler(() => moveActiveSheet(services, 'left'))}
        />
        <MenuItem
          icon="arrow-right"
          label="Move right"
          disabledReason={
            canMoveSheet(workbook, sheet.id, 'right') ? null : 'Already the last sheet'
          }
          onPress={createHandler(() => moveActiveSheet(services, 'right'))}
        />
        <MenuItem icon="pencil-outline" label="Rename" onPress={createHandler(openRenameDialog)} />
        <MenuItem
          isDestructive
          icon="trash-can-outline"
          label="Delete sheet"
          disabledReason={
            canDeleteSheet(workbook, sheet.id) ? null : 'A workbook needs at least one sheet'
          }
          onPress={createHandler(() => deleteActiveSheet(services))}
        />
      </MenuColumns>
    </BottomSheetScreen>
  );
};
