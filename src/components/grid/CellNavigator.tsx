import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';

import { selectAndReveal } from '@/actions/selection/selectAndReveal';
import { useSelectionStore } from '@/stores/selection.store';
import { getCellText } from '@/workbook/displayText';
import { moveSelection, type SelectionMove } from '@/workbook/layout/navigation';
import type { SheetLayout } from '@/workbook/layout/sheetAxes';
import { getCellArea, isSingleArea } from '@/workbook/merges';
import { findPicturesInArea } from '@/workbook/pictures';
import { getFirstCell, type Range } from '@/workbook/range';
import { formatCellReference, formatRangeReference } from '@/workbook/reference';
import type { Sheet } from '@/workbook/workbook';

import { useGridContext } from './GridContext';
import { ACTIVATE_ACTIONS } from './gridStyles';

const MOVE_ACTIONS: { name: string; label: string; move: SelectionMove }[] = [
  { name: 'increment', label: 'Next column', move: 'next' },
  { name: 'decrement', label: 'Previous column', move: 'previous' },
  { name: 'down', label: 'Row below', move: 'down' },
  { name: 'up', label: 'Row above', move: 'up' },
  { name: 'extendDown', label: 'Extend selection down', move: 'extendDown' },
  { name: 'extendAcross', label: 'Extend selection across', move: 'extendAcross' },
];

const ACTIONS = [...ACTIVATE_ACTIONS, ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))];

const describeRange = (sheet: Sheet, range: Range): string => {
  if (!isSingleArea(sheet, range)) return formatRangeReference(range).replace(':', ' to ');
  const position = getFirstCell(range);
  const hasPhoto = findPicturesInArea(sheet, range).length > 0;
  const contents = [getCellText(sheet, position), hasPhoto && 'photo'].filter(Boolean);
  return `${formatCellReference(position)}, ${contents.join(', ') || 'empty'}`;
};

interface CellNavigatorProps {
  layout: SheetLayout;
}

/** An empty cell has no view, so a screen reader reaches one by moving the selection with this. */
export const CellNavigator = memo(function CellNavigator({
  layout,
}: CellNavigatorProps): ReactNode {
  const { sheet } = layout;
  const { pressTarget } = useGridContext();
  const range = useSelectionStore((state) => state.ranges[0]);

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const move = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.move;
    if (range && !move) {
      pressTarget(getFirstCell(range), findPicturesInArea(sheet, range)[0]);
      return;
    }
    const nextRange =
      range && move
        ? moveSelection(layout, range, move)
        : getCellArea(sheet, { row: 0, column: 0 });
    selectAndReveal([nextRange]);
    AccessibilityInfo.announceForAccessibility(describeRange(sheet, nextRange));
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Selection"
      aria-valuetext={range ? describeRange(sheet, range) : 'No cell selected'}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={StyleSheet.absoluteFill}
    />
  );
});
