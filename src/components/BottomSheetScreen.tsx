import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useObstructionStore } from '@/stores/obstruction.store';
import { colors, radii } from '@/theme/tokens';

import { useCloseRoute } from './useCloseRoute';
import { useIsShortWindow } from './useIsShortWindow';

const MAX_WIDTH = 480;
const SIDE_PANEL_WIDTH = 360;
const MIN_BOTTOM_PADDING = 20;
/** Under 100, because after a rotation the library cannot move a sheet to position 0. */
const MAX_HEIGHT_PERCENT = 98;
const SIDE_PANEL_SNAP_POINTS = [`${MAX_HEIGHT_PERCENT}%`];
const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = { duration: 200 };

interface BottomSheetScreenProps extends PropsWithChildren {
  /**
   * False for a sheet whose effect on the grid the user needs to see. In a short window such a sheet
   * is a side panel, because it would otherwise cover the whole grid.
   */
  hasScrim?: boolean;
}

/** Publishes the px that the caller covers, for as long as it is mounted. */
const useObstruction = (bottomSheetHeight: number, sidePanelWidth: number): void => {
  useEffect(() => {
    const { setBottomSheetHeight, setSidePanelWidth } = useObstructionStore.getState();
    setBottomSheetHeight(bottomSheetHeight);
    setSidePanelWidth(sidePanelWidth);
    return () => {
      setBottomSheetHeight(0);
      setSidePanelWidth(0);
    };
  }, [bottomSheetHeight, sidePanelWidth]);
};

/** The root of a picker route. Dragging it down or tapping outside it leaves the route. */
export const BottomSheetScreen = ({
  hasScrim = true,
  children,
}: BottomSheetScreenProps): ReactNode => {
  const closeRoute = useCloseRoute();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSidePanel = useIsShortWindow() && !hasScrim;
  const [sheetHeight, setSheetHeight] = useState(0);
  useObstruction(isSidePanel ? 0 : sheetHeight, isSidePanel ? SIDE_PANEL_WIDTH : 0);
  const margins = isSidePanel
    ? { marginLeft: window.width - insets.right - SIDE_PANEL_WIDTH }
    : { marginHorizontal: Math.max((window.width - MAX_WIDTH) / 2, 0) };

  return (
    <GestureHandlerRootView testID="bottom-sheet">
      <Pressable
        role="button"
        aria-label="Close"
        onPress={closeRoute}
        className={`absolute inset-0 ${hasScrim ? 'bg-scrim' : 'bg-transparent'}`}
      />
      <BottomSheet
        // An accessible sheet would present all of its content as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={!isSidePanel}
        maxDynamicContentSize={((window.height - insets.top) * MAX_HEIGHT_PERCENT) / 100}
        snapPoints={isSidePanel ? SIDE_PANEL_SNAP_POINTS : undefined}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        onClose={closeRoute}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, margins]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-4 px-5"
            style={{
              marginRight: isSidePanel ? insets.right : 0,
              paddingBottom: Math.max(insets.bottom + 8, MIN_BOTTOM_PADDING),
            }}
            onLayout={({ nativeEvent }) =>
              setSheetHeight(nativeEvent.layout.height + HANDLE_HEIGHT)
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
    boxShadow: `0 0 0 1px ${colors.surfaceVariant}, 0 -4px 24px rgba(0, 0, 0, 0.35)`,
  },
});
