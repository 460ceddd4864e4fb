import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { selectMatchingRanges } from '@/actions/editing/selectMatchingRanges';
import { formatCount } from '@/helpers/formatCount';
import { useSelectionStore } from '@/stores/selection.store';
import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';
import type { Sheet } from '@/workbook/workbook';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { useInsertPhotos } from '../photos/useInsertPhotos';
import { countSelectedAreas } from './describeSelection';
import { FloatingCard } from './FloatingCard';

/** Below this window width, or above this count, the Insert button has no room for its icon. */
const MIN_ICON_WINDOW_WIDTH = 390;
const MAX_ICON_TARGET_COUNT = 9;

interface BarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** When defined, the button is a switch, which is green while true. */
  isActive?: boolean;
}

const BarButton = ({ icon, label, onPress, isActive }: BarButtonProps): ReactNode => {
  const color = isActive ? colors.accent : colors.text;
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      onPress={() => onPress()}
      className={`min-h-11 grow flex-row items-center justify-center gap-1 rounded-control border px-1 active:bg-outline ${
        isActive ? 'border-accentOutline bg-accentContainer' : 'border-transparent bg-transparent'
      }`}
    >
      <Icon name={icon} size={19} color={color} />
      <Text className="font-medium text-[14px] leading-5" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
};

interface SelectionBarProps {
  sheet: Sheet;
}

const SelectionBarContent = ({ sheet }: SelectionBarProps): ReactNode => {
  const insertPhotos = useInsertPhotos();
  const { width } = useWindowDimensions();
  const targetCount = useSelectionStore(({ ranges }) => countSelectedAreas(sheet, ranges));
  const isAddingCells = useSelectionStore((state) => state.isAddingCells);
  const setAddingCells = useSelectionStore((state) => state.setAddingCells);
  if (targetCount === 0) return null;

  const hasRoomForIcon = width >= MIN_ICON_WINDOW_WIDTH && targetCount <= MAX_ICON_TARGET_COUNT;
  return (
    <FloatingCard>
      <View className="flex-row flex-wrap gap-1 p-1.5">
        <BarButton
          icon="plus-box-multiple-outline"
          label="Add cells"
          isActive={isAddingCells}
          onPress={() => setAddingCells(!isAddingCells)}
        />
        <BarButton icon="select-all" label="Similar" onPress={() => void selectMatchingRanges()} />
        <Button
          isCompact
          variant="primary"
          icon={hasRoomForIcon ? 'camera-plus-outline' : undefined}
          label={`Insert ${formatCount(targetCount, 'photo')}`}
          onPress={insertPhotos}
          style={styles.insertButton}
        />
      </View>
    </FloatingCard>
  );
};

export const SelectionBar = memo(SelectionBarContent);

const styles = StyleSheet.create({
  insertButton: { flexGrow: 1, maxWidth: '100%' },
});
