import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useObstructionStore } from '@/stores/obstruction.store';
import { colors, radii } from '@/theme/tokens';

const MAX_WIDTH = 480;
const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = { duration: 200 };

interface BottomSheetScreenProps extends PropsWithChildren {
  /** False for a sheet whose effect on the grid the user needs to see. */
  hasScrim?: boolean;
}

/** The root of a picker route. Dragging it down or tapping outside it leaves the route. */
export const BottomSheetScreen = ({
  hasScrim = true,
  children,
}: BottomSheetScreenProps): ReactNode => {
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const setBottomSheetHeight = useObstructionStore((state) => state.setBottomSheetHeight);
  useEffect(() => () => setBottomSheetHeight(0), [setBottomSheetHeight]);

  const closeSheet = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <GestureHandlerRootView>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={closeSheet}
        className={`absolute inset-0 ${hasScrim ? 'bg-scrim' : 'bg-transparent'}`}
      />
      <BottomSheet
        // An accessible sheet would present all of its content as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        onClose={closeSheet}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, { marginHorizontal: Math.max((window.width - MAX_WIDTH) / 2, 0) }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-4 px-5"
            style={{ paddingBottom: insets.bottom + 20 }}
            onLayout={({ nativeEvent }) =>
              setBottomSheetHeight(nativeEvent.layout.height + HANDLE_HEIGHT)
            }
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

const SheetHandle = (): ReactNode => (
  <View className="items-center pt-2" style={{ height: HANDLE_HEIGHT }}>
    <View className="h-1 w-9 rounded-full bg-neutral-600" />
  </View>
);

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.35)',
  },
});
