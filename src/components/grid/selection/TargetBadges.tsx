import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useSelectionStore } from '@/stores/selection.store';
import { colors, fonts } from '@/theme/tokens';
import { listTargetBadges } from '@/workbook/layout/targetBadges';

import { getFrameStyle } from '../gridStyles';
import type { OverlayProps } from '../overlayProps';

const FONT_SIZE_RATIO = 0.58;

/** Numbers the selected cells in the order that photos will fill them. */
export const TargetBadges = ({ pane, projection }: OverlayProps): ReactNode => {
  const ranges = useSelectionStore((state) => state.ranges);
  return listTargetBadges(pane, ranges, projection).map(({ number, frame }) => (
    <Text
      key={number}
      testID="target-badge"
      aria-hidden
      cssInterop={false}
      allowFontScaling={false}
      style={[
        styles.badge,
        getFrameStyle(frame),
        { fontSize: frame.height * FONT_SIZE_RATIO, lineHeight: frame.height },
      ]}
    >
      {number}
    </Text>
  ));
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.primary,
    color: colors.text,
    fontFamily: fonts.semibold,
    textAlign: 'center',
    includeFontPadding: false,
    pointerEvents: 'none',
  },
});
