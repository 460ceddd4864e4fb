import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObstructionStore } from '@/stores/obstruction.store';
import { useSelectionStore } from '@/stores/selection.store';
import type { Sheet } from '@/workbook/workbook';

import { useIsLandscape } from '../useIsLandscape';
import { CellChoices } from './CellChoices';
import { SelectionBar } from './SelectionBar';
import { AnchorHint, CellNotices, SheetNotice } from './SelectionNotices';
import { useSelectedCell } from './useSelectedCell';

interface SheetProps {
  sheet: Sheet;
}

const CellDetails = ({ sheet }: SheetProps): ReactNode => {
  const position = useSelectedCell(sheet);
  const isSelecting = useSelectionStore(
    (state) => state.anchorCell !== null || state.isAddingCells,
  );
  if (!position || isSelecting) return null;
  return (
    <>
      <CellNotices sheet={sheet} position={position} />
      <CellChoices isFloating sheet={sheet} position={position} />
    </>
  );
};

const SelectionControls = ({ sheet }: SheetProps): ReactNode => {
  const anchorCell = useSelectionStore((state) => state.anchorCell);
  const hasSelection = useSelectionStore(({ ranges }) => ranges.length > 0);
  if (anchorCell) return <AnchorHint anchorCell={anchorCell} />;
  return hasSelection ? <SelectionBar sheet={sheet} /> : <SheetNotice sheet={sheet} />;
};

/** Floats over the bottom of the grid, so that what a selection shows never resizes the grid. */
export const SelectionOverlay = ({ sheet }: SheetProps): ReactNode => {
  const isLandscape = useIsLandscape();
  const setHeight = useObstructionStore((state) => state.setSelectionOverlayHeight);
  useEffect(() => () => setHeight(0), [setHeight]);

  return (
    <View
      style={[styles.overlay, isLandscape ? styles.row : styles.column]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.stack, isLandscape && styles.rowDetails]}>
        <CellDetails sheet={sheet} />
      </View>
      <View style={[styles.stack, isLandscape && styles.rowControls]}>
        <SelectionControls sheet={sheet} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: 6,
    paddingHorizontal: 8,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  column: { maxWidth: 460, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  stack: { gap: 6, pointerEvents: 'box-none' },
  rowDetails: { flex: 1, maxWidth: 444 },
  rowControls: { width: 384 },
});
