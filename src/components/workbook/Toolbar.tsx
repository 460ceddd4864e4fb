import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { undoCommand } from '@/actions/commands/history';
import { commitCellInput } from '@/actions/editing/cellInput';
import { removeXlsxExtension } from '@/helpers/removeXlsxExtension';
import { useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';
import { selectIsDirty, useSession } from '@/stores/workbook.store';
import { maxFontScales } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { useInsertPhotos } from '../photos/useInsertPhotos';
import { useServices } from '../ServicesContext';
import { useIsLandscape } from '../useIsLandscape';
import { OverflowMenu } from './OverflowMenu';

const WorkbookTitle = (): ReactNode => {
  const fileName = useSession(({ saveTarget }) => saveTarget.displayName);
  const isDirty = useSession(selectIsDirty);
  const cleanStatus = useSession(({ hasBeenSaved }) => (hasBeenSaved ? 'Saved' : 'No changes'));
  return (
    <View className="flex-1">
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
        className="font-semibold text-body leading-5 text-text"
      >
        {removeXlsxExtension(fileName)}
      </Text>
      <View className="flex-row items-center gap-1">
        {isDirty && <View className="size-2 rounded-full bg-warning" />}
        <Text
          maxFontSizeMultiplier={maxFontScales.compact}
          className={`font-regular text-icon ${isDirty ? 'text-warning' : 'text-textSecondary'}`}
        >
          {isDirty ? 'Unsaved' : cleanStatus}
        </Text>
      </View>
    </View>
  );
};

/** Replaces the title's status in the side rail, which has no room for text. */
const UnsavedBadge = (): ReactNode =>
  useSession(selectIsDirty) && (
    <View
      accessible
      role="img"
      aria-label="Unsaved"
      className="pointer-events-none absolute right-1 top-1 size-2 rounded-full bg-warning"
    />
  );

interface ToolbarProps {
  /** False while the active sheet shows no grid. */
  hasCells: boolean;
}

/** A bar along the top in portrait, and a side rail in landscape. */
export const Toolbar = ({ hasCells }: ToolbarProps): ReactNode => {
  const services = useServices();
  const isRail = useIsLandscape();
  const insets = useSafeAreaInsets();
  const insertPhotos = useInsertPhotos();
  const canUndo = useSession(({ history }) => history.undoSteps.length > 0);
  const isDragMode = useSelectionStore((state) => state.isDragMode);
  const setDragMode = useSelectionStore((state) => state.setDragMode);
  const closeFind = useEditorStore((state) => state.closeFind);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const runAfterInput = (runAction: () => unknown) => (): void => {
    closeFind();
    if (commitCellInput(services)) runAction();
  };
  return (
    <View
      className={`items-center ${
        isRail
          ? 'max-h-[440px] w-14 flex-col justify-between py-1'
          : 'min-h-[52px] flex-row px-0.5 pt-1'
      }`}
      style={{ marginBottom: isRail ? insets.bottom : 0 }}
    >
      <IconButton icon="arrow-left" label="Back" onPress={runAfterInput(() => router.back())} />
      {!isRail && <WorkbookTitle />}
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={runAfterInput(() => undoCommand(services))}
      />
      <IconButton
        icon="selection-drag"
        label="Drag-select"
        isActive={isDragMode}
        onPress={runAfterInput(() => setDragMode(!isDragMode))}
      />
      <IconButton
        icon="camera-plus-outline"
        label="Insert Photo"
        disabled={!hasCells}
        onPress={runAfterInput(insertPhotos)}
      />
      <View>
        <IconButton
          icon="content-save-outline"
          label="Save"
          onPress={runAfterInput(() => router.navigate('/workbook/save'))}
        />
        {isRail && <UnsavedBadge />}
      </View>
      <IconButton
        icon="dots-vertical"
        label="More"
        onPress={runAfterInput(() => setIsMenuOpen(true))}
      />
      {isMenuOpen && <OverflowMenu hasCells={hasCells} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
};
