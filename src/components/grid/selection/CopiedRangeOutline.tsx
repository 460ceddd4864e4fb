import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useClipboardStore } from '@/stores/clipboard.store';
import { colors } from '@/theme/tokens';
import { getOutlineFrame, listOutlineStrips, OUTLINE_WIDTH } from '@/workbook/layout/outline';

import type { OverlayProps } from '../overlayProps';

const DASHES = [6, 4];
/** A whole number of dashes, so that the pattern continues from one strip to the next. */
const STRIP_LENGTH = 200;
const STRIP_CENTER = OUTLINE_WIDTH / 2;

/** Dashes around the copied cells, in thin strips because Android allocates a bitmap for each `Svg`. */
export const CopiedRangeOutline = ({ pane, projection }: OverlayProps): ReactNode => {
  const copiedRange = useClipboardStore((state) => state.copiedRange);
  if (copiedRange?.sheetId !== pane.context.layout.sheet.id) return null;
  const frame = getOutlineFrame(pane, copiedRange.range, projection);
  if (!frame) return null;
  return listOutlineStrips(frame, STRIP_LENGTH).map(({ x, y, width, height }, index) => (
    <Svg
      key={index}
      testID="copied-range-dashes"
      width={Math.ceil(width)}
      height={Math.ceil(height)}
      style={{ position: 'absolute', left: x, top: y, backgroundColor: colors.sheet }}
    >
      <Path
        d={width > height ? `M0 ${STRIP_CENTER}H${width}` : `M${STRIP_CENTER} 0V${height}`}
        stroke={colors.primary}
        strokeWidth={OUTLINE_WIDTH}
        strokeDasharray={DASHES}
      />
    </Svg>
  ));
};
