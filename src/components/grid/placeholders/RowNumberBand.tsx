import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { listBandRows, listRowRuns, type RowBand } from '@/workbook/layout/placeholders';

import { useGridContext } from '../GridContext';
import {
  getHeaderBorderStyle,
  getHeaderFont,
  headerStyles,
  LINE_HEIGHT_RATIO,
} from '../headerStyles';

interface RowNumberBandProps extends RowBand {
  /** The sheet offset of the layer's top. */
  originY: number;
  width: number;
  maxFontSize: number;
}

/** Numbers the rows that have no `HeaderCell` yet, with one view for each run of equal heights. */
export const RowNumberBand = memo(function RowNumberBand({
  originY,
  width,
  maxFontSize,
  ...band
}: RowNumberBandProps): ReactNode {
  const { isRightToLeft } = useGridContext();
  return listRowRuns(listBandRows(band)).map(({ start, rowHeight, rowNumbers }, runIndex) => {
    const lineHeight = rowHeight * band.zoom;
    const font = getHeaderFont(lineHeight, LINE_HEIGHT_RATIO, maxFontSize);
    return (
      <Text
        key={runIndex}
        testID="row-numbers"
        cssInterop={false}
        allowFontScaling={false}
        style={[
          headerStyles.label,
          getHeaderBorderStyle('y', isRightToLeft),
          { ...font, top: (start - originY) * band.zoom, width, lineHeight, borderTopWidth: 0 },
        ]}
      >
        {rowNumbers.join('\n')}
      </Text>
    );
  });
});
