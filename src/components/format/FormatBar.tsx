import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  clearSelectedCells,
  toggleSelectionBold,
  toggleSelectionMerge,
  toggleSelectionWrap,
} from '@/actions/editing/formatting';
import { useSelectionStore } from '@/stores/selection.store';
import { isEveryCellBold, isEveryCellWrapped } from '@/workbook/commands/formatCells';
import { hasMergedCells } from '@/workbook/commands/mergeCells';
import type { Range } from '@/workbook/range';
import type { Sheet } from '@/workbook/workbook';

import { useServices } from '../ServicesContext';
import { FormatButton } from './FormatButton';

/** False without a selection. The caller renders again only when the result changes. */
const useSelectionTest = (
  sheet: Sheet | null,
  testSelection: (sheet: Sheet, ranges: readonly Range[]) => boolean,
): boolean =>
  useSelectionStore(
    ({ ranges }) => sheet !== null && ranges.length > 0 && testSelection(sheet, ranges),
  );

interface FormatBarProps {
  /** Null while the active sheet shows no grid. */
  sheet: Sheet | null;
}

export const FormatBar = ({ sheet }: FormatBarProps): ReactNode => {
  const services = useServices();
  const isDisabled = useSelectionStore(({ ranges }) => sheet === null || ranges.length === 0);
  const isBold = useSelectionTest(sheet, isEveryCellBold);
  const isWrapped = useSelectionTest(sheet, isEveryCellWrapped);
  const isMerged = useSelectionTest(sheet, hasMergedCells);

  return (
    <ScrollView
      role="toolbar"
      aria-label="Formatting"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow"
    >
      <FormatButton
        icon="format-bold"
        label="Bold"
        isActive={isBold}
        disabled={isDisabled}
        onPress={() => void toggleSelectionBold(services)}
      />
      <FormatButton
        icon="format-color-text"
        label="Text colour"
        disabled={isDisabled}
        onPress={() => router.navigate('/workbook/color?target=text')}
      />
      <FormatButton
        icon="format-color-fill"
        label="Background"
        disabled={isDisabled}
        onPress={() => router.navigate('/workbook/color?target=fill')}
      />
      <FormatButton
        icon="wrap"
        label="Wrap"
        isActive={isWrapped}
        disabled={isDisabled}
        onPress={() => void toggleSelectionWrap(services)}
      />
      <Divider style={styles.divider} />
      <FormatButton
        icon="border-all"
        label="Border"
        disabled={isDisabled}
        onPress={() => router.navigate('/workbook/border')}
      />
      <Divider style={styles.divider} />
      <FormatButton
        icon="eraser"
        label="Delete"
        disabled={isDisabled}
        onPress={() => void clearSelectedCells(services)}
      />
      <FormatButton
        icon="table-merge-cells"
        label="Merge"
        isActive={isMerged}
        disabled={isDisabled}
        onPress={() => void toggleSelectionMerge(services)}
      />
      <FormatButton
        icon="arrow-expand-all"
        label="Size"
        disabled={isDisabled}
        onPress={() => router.navigate('/workbook/size')}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  divider: { alignSelf: 'center', width: 1, height: 30 },
});
