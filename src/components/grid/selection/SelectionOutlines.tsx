import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelectionStore } from '@/stores/selection.store';
import { colors } from '@/theme/tokens';
import { getOutlineFrame, OUTLINE_WIDTH } from '@/workbook/layout/outline';
import { inflateRectangle } from '@/workbook/layout/rectangle';
import { findRangeInBounds } from '@/workbook/layout/sheetAxes';
import { isSingleArea } from '@/workbook/merges';
import { overlapsRange } from '@/workbook/range';

import { getFrameStyle } from '../gridStyles';
import type { OverlayProps } from '../overlayProps';

/** One selected cell has no tint, so that its own fill can be judged. */
export const SelectionOutlines = ({ pane, projection }: OverlayProps): ReactNode => {
  const ranges = useSelectionStore((state) => state.ranges);
  const { layout } = pane.context;
  const mountedRange = findRangeInBounds(layout, inflateRectangle(pane.mountedBounds, 1));
  return ranges
    .filter((range) => overlapsRange(range, mountedRange))
    .map((range, index) => {
      const frame = getOutlineFrame(pane, range, projection);
      const isTinted = ranges.length > 1 || !isSingleArea(layout.sheet, range);
      return (
        frame && (
          <View
            key={index}
            cssInterop={false}
            style={[styles.outline, isTinted && styles.tint, getFrameStyle(frame)]}
          />
        )
      );
    });
};

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.selection,
    pointerEvents: 'none',
  },
  // 12% opacity.
  tint: { backgroundColor: `${colors.selection}1f` },
});
