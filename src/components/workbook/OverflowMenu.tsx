import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider, Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { redoCommand } from '@/actions/commands/history';
import { copySelection, pasteIntoSelection } from '@/actions/editing/copyAndPaste';
import { openFind } from '@/actions/editing/find';
import type { Services } from '@/services/services';
import { useClipboardStore } from '@/stores/clipboard.store';
import { useSelectionStore } from '@/stores/selection.store';
import { useSession } from '@/stores/workbook.store';
import { colors, radii, TOUCH_BLOCKING_COLOR } from '@/theme/tokens';

import { useServices } from '../ServicesContext';
import { useIsLandscape } from '../useIsLandscape';
import { MenuItem } from './MenuItem';

const MODAL_THEME = { colors: { backdrop: TOUCH_BLOCKING_COLOR } };
const TOOLBAR_THICKNESS = 56;

const getCopyDisabledReason = (rangeCount: number): string | null => {
  if (rangeCount === 0) return 'Select cells first';
  return rangeCount > 1 ? 'Select one block of cells' : null;
};

const getPasteDisabledReason = (rangeCount: number, hasClipboard: boolean): string | null => {
  if (!hasClipboard) return 'Copy cells first';
  return rangeCount === 0 ? 'Select where to paste' : null;
};

interface OverflowMenuProps {
  /** False while the active sheet shows no grid. */
  hasCells: boolean;
  onClose: () => void;
}

export const OverflowMenu = ({ hasCells, onClose }: OverflowMenuProps): ReactNode => {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const rangeCount = useSelectionStore(({ ranges }) => (hasCells ? ranges.length : 0));
  const hasClipboard = useClipboardStore(({ clipboard }) => clipboard !== null);
  const canRedo = useSession(({ history }) => history.redoSteps.length > 0);
  const placement = useIsLandscape()
    ? [styles.besideRail, { paddingStart: insets.left + TOOLBAR_THICKNESS }]
    : styles.underToolbar;

  const createHandler = (runAction: (services: Services) => unknown) => (): void => {
    onClose();
    runAction(services);
  };
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Close menu"
        theme={MODAL_THEME}
        style={placement}
        contentContainerStyle={styles.menu}
      >
        <ScrollView role="menu" className="rounded-card" contentContainerClassName="py-2">
          <MenuItem
            icon="content-copy"
            label="Copy"
            disabledReason={getCopyDisabledReason(rangeCount)}
            onPress={createHandler(copySelection)}
          />
          <MenuItem
            icon="content-paste"
            label="Paste"
            disabledReason={getPasteDisabledReason(rangeCount, hasClipboard)}
            onPress={createHandler(pasteIntoSelection)}
          />
          <MenuItem
            icon="redo"
            label="Redo"
            disabledReason={canRedo ? null : 'Nothing has been undone'}
            onPress={createHandler(redoCommand)}
          />
          <Divider style={styles.divider} />
          <MenuItem
            icon="magnify"
            label="Find"
            disabledReason={hasCells ? null : 'No cells to search here'}
            onPress={createHandler(openFind)}
          />
          <MenuItem
            icon="table-cog"
            label="Sheet options"
            onPress={createHandler(() => router.navigate('/workbook/sheet-menu'))}
          />
        </ScrollView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  underToolbar: {
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    paddingEnd: 8,
    paddingTop: TOOLBAR_THICKNESS,
  },
  besideRail: { alignItems: 'flex-start', justifyContent: 'flex-end', paddingVertical: 8 },
  menu: {
    flexShrink: 1,
    width: 264,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  divider: { marginVertical: 4 },
});
