import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { setSelectionColor } from '@/actions/editing/formatting';
import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { ColorPalette } from '@/components/format/ColorPalette';
import { parseHexColor } from '@/components/format/hexColor';
import { Heading } from '@/components/Heading';
import { useServices } from '@/components/ServicesContext';
import { TextField } from '@/components/TextField';
import { useCloseRoute } from '@/components/useCloseRoute';
import { formatSelectionReference } from '@/components/workbook/describeSelection';
import { useSelectionStore } from '@/stores/selection.store';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import { getFirstCell } from '@/workbook/range';
import { getCellStyle } from '@/workbook/sheetCells';
import type { HexColor } from '@/workbook/style';

const HEX_ERROR_MESSAGE = 'Enter six characters (0–9, A–F), such as FFF2CC.';

/** Sets the fill color when the route's `target` parameter is `fill`, and else the font color. */
export const ColorScreen = (): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const isFill = useLocalSearchParams<{ target: string }>().target === 'fill';
  const sheet = useSession(selectActiveSheet);
  const ranges = useSelectionStore((state) => state.ranges);
  // Null until the user types, so that the field follows the swatches.
  const [hexInput, setHexInput] = useState<{ text: string; isInvalid: boolean } | null>(null);
  const style = ranges[0] && getCellStyle(sheet, getFirstCell(ranges[0]));
  const currentColor = (isFill ? style?.fillColor : style?.font.color) ?? null;
  const hexText = hexInput?.text ?? currentColor?.slice(1) ?? '';

  const applyColor = async (color: HexColor | null): Promise<boolean> => {
    const change = color && !isFill ? { fontColor: color } : { fillColor: color };
    const isAccepted = (await setSelectionColor(services, change)) !== 'rejected';
    if (isAccepted) setHexInput(null);
    return isAccepted;
  };
  const applyHexText = async (): Promise<void> => {
    const color = parseHexColor(hexText);
    if (hexInput && !color) setHexInput({ ...hexInput, isInvalid: true });
    else if (!color || (await applyColor(color))) closeRoute();
  };
  return (
    <BottomSheetScreen hasScrim={false}>
      <Heading
        title={isFill ? 'Background' : 'Text colour'}
        subtitle={formatSelectionReference(sheet, ranges)}
      />
      <ColorPalette selectedColor={currentColor} onSelect={(color) => void applyColor(color)} />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap justify-end gap-2">
          <View className="grow basis-36">
            <TextField
              isInBottomSheet
              label="Hex colour"
              prefix="#"
              placeholder="RRGGBB"
              autoCapitalize="characters"
              returnKeyType="done"
              selectTextOnFocus
              isInvalid={hexInput?.isInvalid}
              value={hexText}
              onChangeText={(text) => setHexInput({ text, isInvalid: false })}
              onSubmitEditing={() => void applyHexText()}
            />
          </View>
          <View className="flex-row gap-2">
            {isFill && <Button isCompact label="No fill" onPress={() => void applyColor(null)} />}
            <Button isCompact variant="primary" label="Apply" onPress={() => void applyHexText()} />
          </View>
        </View>
        <FieldError message={hexInput?.isInvalid ? HEX_ERROR_MESSAGE : null} />
      </View>
    </BottomSheetScreen>
  );
};
