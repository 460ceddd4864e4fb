import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { setSelectionBorders } from '@/actions/editing/formatting';
import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { Button } from '@/components/Button';
import { BorderPositionOptions, BorderThicknessOptions } from '@/components/format/BorderOptions';
import { Heading } from '@/components/Heading';
import { useServices } from '@/components/ServicesContext';
import { useCloseRoute } from '@/components/useCloseRoute';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { formatSelectionReference } from '@/components/workbook/describeSelection';
import { useSelectionStore } from '@/stores/selection.store';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import type { BorderPosition, BorderThickness } from '@/workbook/commands/applyBorders';

export const BorderScreen = (): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const isShortWindow = useIsShortWindow();
  const sheet = useSession(selectActiveSheet);
  const reference = useSelectionStore(({ ranges }) => formatSelectionReference(sheet, ranges));
  const [position, setPosition] = useState<BorderPosition>('outer');
  const [thickness, setThickness] = useState<BorderThickness>('thin');

  const applyBorders = async (): Promise<void> => {
    if ((await setSelectionBorders(services, position, thickness)) !== 'rejected') closeRoute();
  };
  return (
    <BottomSheetScreen hasScrim={false}>
      <Heading title="Border" subtitle={reference} />
      <BorderPositionOptions value={position} onChange={setPosition} />
      <View className={isShortWindow ? 'flex-row gap-2' : 'flex-col gap-4'}>
        <BorderThicknessOptions value={thickness} onChange={setThickness} />
        <View className="min-w-24">
          <Button
            variant="primary"
            label="Apply"
            isCompact={isShortWindow}
            onPress={() => void applyBorders()}
          />
        </View>
      </View>
    </BottomSheetScreen>
  );
};
