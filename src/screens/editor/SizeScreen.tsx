import mapValues from 'lodash/mapValues';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { resizeSelection } from '@/actions/editing/formatting';
import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { Button } from '@/components/Button';
import { type LengthInput, LengthStepper, parseLength } from '@/components/format/LengthStepper';
import { SizePresets } from '@/components/format/SizePresets';
import { Heading } from '@/components/Heading';
import { useServices } from '@/components/ServicesContext';
import { useCloseRoute } from '@/components/useCloseRoute';
import { formatSelectionReference } from '@/components/workbook/describeSelection';
import { useSelectionStore } from '@/stores/selection.store';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import { getCellSizeLimits, getSelectedCellSize } from '@/workbook/commands/resizeCells';
import type { Size } from '@/workbook/drawing';
import type { Range } from '@/workbook/range';
import { formatColumnName } from '@/workbook/reference';
import type { Sheet } from '@/workbook/workbook';

const FIELDS = [
  { dimension: 'width', label: 'Column width' },
  { dimension: 'height', label: 'Row height' },
] as const;

const formatSpan = (noun: string, first: string | number, last: string | number): string =>
  first === last ? `${noun} ${first}` : `${noun}s ${first} to ${last}`;

const describeRowsAndColumns = (sheet: Sheet, ranges: readonly Range[]): string => {
  const [range] = ranges;
  if (!range || ranges.length > 1) return formatSelectionReference(sheet, ranges);
  const { firstRow, lastRow, firstColumn, lastColumn } = range;
  const columns = formatSpan('column', formatColumnName(firstColumn), formatColumnName(lastColumn));
  return `${formatSpan('Row', firstRow + 1, lastRow + 1)}, ${columns}`;
};

export const SizeScreen = (): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const sheet = useSession(selectActiveSheet);
  const ranges = useSelectionStore((state) => state.ranges);
  // Only an edited dimension is applied, so that changing a width keeps automatic row heights.
  const [editedTexts, setEditedTexts] = useState<Partial<Record<keyof Size, string>>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const currentSize = getSelectedCellSize(sheet, ranges);
  const { min, max } = getCellSizeLimits(sheet);

  const getInput = (dimension: keyof Size): LengthInput => ({
    text: editedTexts[dimension] ?? String(currentSize[dimension]),
    min: min[dimension],
    max: max[dimension],
  });
  const parseEditedLength = (dimension: keyof Size): number | null | undefined =>
    dimension in editedTexts ? parseLength(getInput(dimension)) : undefined;
  const applySize = async (): Promise<void> => {
    setIsSubmitted(true);
    const width = parseEditedLength('width');
    const height = parseEditedLength('height');
    if (width === null || height === null) return;
    if ((await resizeSelection(services, { width, height })) !== 'rejected') closeRoute();
  };
  return (
    <BottomSheetScreen hasScrim={false}>
      <Heading title="Size" subtitle={describeRowsAndColumns(sheet, ranges)} />
      <View className="gap-2.5">
        {FIELDS.map(({ dimension, label }) => (
          <LengthStepper
            key={dimension}
            label={label}
            {...getInput(dimension)}
            isInvalid={isSubmitted && parseEditedLength(dimension) === null}
            onChangeText={(text) => setEditedTexts({ ...editedTexts, [dimension]: text })}
          />
        ))}
        <SizePresets
          width={parseLength(getInput('width'))}
          height={parseLength(getInput('height'))}
          onSelect={(size) => setEditedTexts(mapValues(size, String))}
        />
        <Button variant="primary" label="Apply" onPress={() => void applySize()} />
      </View>
    </BottomSheetScreen>
  );
};
