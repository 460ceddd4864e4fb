import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { beginCellInput, commitCellInput } from '@/actions/editing/cellInput';
import { selectIsTyping, useEditorStore } from '@/stores/editor.store';
import { useObstructionStore } from '@/stores/obstruction.store';
import type { Sheet } from '@/workbook/workbook';

import { Grid } from '../grid/Grid';
import { useServices } from '../ServicesContext';
import { SelectionOverlay } from './SelectionOverlay';

interface WorksheetViewProps {
  /** The active sheet, which must be a loaded worksheet. */
  sheet: Sheet;
}

/** The grid, with the controls that float over it. */
export const WorksheetView = ({ sheet }: WorksheetViewProps): ReactNode => {
  const services = useServices();
  const isTyping = useEditorStore(selectIsTyping);
  const isBottomSheetOpen = useObstructionStore((state) => state.bottomSheetHeight > 0);
  const sidePanelWidth = useObstructionStore((state) => state.sidePanelWidth);
  const overlayHeight = useObstructionStore((state) => state.selectionOverlayHeight);

  const startTyping = useCallback(() => void beginCellInput(services), [services]);
  const openPhotoActions = useCallback(
    (pictureId: string) => {
      if (!commitCellInput(services)) return;
      router.navigate({ pathname: '/workbook/photo', params: { pictureId } });
    },
    [services],
  );
  return (
    <View className="flex-1 overflow-hidden bg-sheet" style={{ marginRight: sidePanelWidth }}>
      <Grid
        bottomInset={overlayHeight}
        onPicturePress={openPhotoActions}
        onSelectedCellPress={startTyping}
      />
      {!isTyping && !isBottomSheetOpen && sidePanelWidth === 0 && (
        <SelectionOverlay sheet={sheet} />
      )}
    </View>
  );
};
