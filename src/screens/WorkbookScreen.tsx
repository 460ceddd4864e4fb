import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { refreshStaleCells } from '@/actions/commands/refreshStaleCells';
import { useLeaveGuard } from '@/components/save/useLeaveGuard';
import { useIsLandscape } from '@/components/useIsLandscape';
import { BottomBars } from '@/components/workbook/BottomBars';
import { CellBar } from '@/components/workbook/CellBar';
import { EditorListeners } from '@/components/workbook/EditorListeners';
import { FindLayer } from '@/components/workbook/FindLayer';
import { SheetStatus } from '@/components/workbook/SheetStatus';
import { Toolbar } from '@/components/workbook/Toolbar';
import { useSheetLoad } from '@/components/workbook/useSheetLoad';
import { WorksheetView } from '@/components/workbook/WorksheetView';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';

export const WorkbookScreen = (): ReactNode => {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const sheet = useSession(selectActiveSheet);
  const load = useSheetLoad(sheet.source);
  const worksheet = load.status === 'loaded' && sheet.source.kind === 'worksheet' ? sheet : null;
  useLeaveGuard();
  // A restored draft has edits before any command has run.
  useEffect(() => void refreshStaleCells(), []);
  // A deferred render yields, whereas the one that navigation starts would block until it ends.
  const isContentMounted = useDeferredValue(true, false);

  if (!isContentMounted) return <View className="flex-1 bg-surface" />;
  return (
    <View
      className={`flex-1 bg-surface ${isLandscape ? 'flex-row' : 'flex-col'}`}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <EditorListeners />
      <Toolbar hasCells={worksheet !== null} />
      <View className="flex-1">
        <CellBar sheet={worksheet} />
        <FindLayer sheet={worksheet}>
          {worksheet ? (
            <WorksheetView sheet={worksheet} />
          ) : (
            <SheetStatus sheet={sheet} load={load} />
          )}
          <BottomBars sheet={worksheet} />
        </FindLayer>
      </View>
    </View>
  );
};
