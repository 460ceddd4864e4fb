import { router } from 'expo-router';
import { memo, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';

import { commitCellInput } from '@/actions/editing/cellInput';
import { switchSheet } from '@/actions/sheets/switchSheet';
import { useSession } from '@/stores/workbook.store';
import { maxFontScales } from '@/theme/tokens';
import { getVisibleSheets } from '@/workbook/workbook';

import { IconButton } from '../IconButton';
import { useServices } from '../ServicesContext';

/** With more tabs than this, a button lists them all. */
const MAX_UNLISTED_TAB_COUNT = 4;
/** Keeps part of the previous tab in view beside the active one. */
const SCROLL_MARGIN = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Sheet options' }];

interface SheetTabProps {
  sheetId: string;
  name: string;
  isActive: boolean;
  /** Called with the tab's offset in px when it becomes active, or moves while active. */
  onReveal: (offset: number) => void;
}

const SheetTab = ({ sheetId, name, isActive, onReveal }: SheetTabProps): ReactNode => {
  const services = useServices();
  const [offset, setOffset] = useState<number | null>(null);
  useEffect(() => {
    if (isActive && offset !== null) onReveal(offset);
  }, [isActive, offset, onReveal]);

  const openMenu = (): void => {
    if (!switchSheet(services, sheetId)) return;
    services.haptics.playFeedback('longPress');
    router.navigate('/workbook/sheet-menu');
  };
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openMenu}
      onPress={() => (isActive ? openMenu() : switchSheet(services, sheetId))}
      onLongPress={openMenu}
      onLayout={({ nativeEvent }) => setOffset(nativeEvent.layout.x)}
      className="min-h-12 min-w-11 max-w-56 justify-center active:opacity-70"
    >
      <View
        className={`items-center rounded-full border px-3 py-1.5 ${
          isActive ? 'border-accentOutline bg-accentContainer' : 'border-transparent bg-transparent'
        }`}
      >
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.title}
          selectable={false}
          className={`font-medium text-[14px] leading-5 ${isActive ? 'text-accent' : 'text-textSecondary'}`}
        >
          {name}
        </Text>
      </View>
    </Pressable>
  );
};

const MemoizedSheetTab = memo(SheetTab);

export const SheetTabs = (): ReactNode => {
  const sheets = getVisibleSheets(useSession((session) => session.workbook));
  const activeSheetId = useSession((session) => session.activeSheetId);
  const scrollRef = useRef<ScrollView>(null);
  const revealTab = useCallback(
    (offset: number) => scrollRef.current?.scrollTo({ x: Math.max(offset - SCROLL_MARGIN, 0) }),
    [],
  );

  return (
    <View className="flex-row items-center">
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="px-2.5"
      >
        {sheets.map(({ id, name }) => (
          <MemoizedSheetTab
            key={id}
            sheetId={id}
            name={name}
            isActive={id === activeSheetId}
            onReveal={revealTab}
          />
        ))}
      </ScrollView>
      {sheets.length > MAX_UNLISTED_TAB_COUNT && <AllSheetsButton />}
    </View>
  );
};

const AllSheetsButton = (): ReactNode => {
  const services = useServices();
  const openSheetList = (): void => {
    if (commitCellInput(services)) router.navigate('/workbook/sheets');
  };
  return (
    <View className="border-l border-surfaceVariant px-0.5">
      <IconButton icon="format-list-bulleted" label="All sheets" onPress={openSheetList} />
    </View>
  );
};
