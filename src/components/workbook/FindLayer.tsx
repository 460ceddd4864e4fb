import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectIsFinding, useEditorStore } from '@/stores/editor.store';
import type { Sheet } from '@/workbook/workbook';

import { useKeyboardHeight } from '../useKeyboardHeight';
import { FindPanel } from './FindPanel';

interface FindLayerProps extends PropsWithChildren {
  /** Null while the active sheet shows no grid. */
  sheet: Sheet | null;
}

/** Covers `children` with the results while Find is open. They stay mounted and keep their size. */
export const FindLayer = ({ sheet, children }: FindLayerProps): ReactNode => {
  const isFinding = useEditorStore(selectIsFinding);
  const paddingBottom = Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom);
  return (
    <View className="flex-1">
      <View aria-hidden={isFinding} collapsable={false} className="flex-1">
        {children}
      </View>
      {isFinding && sheet && (
        <View className="absolute inset-0 bg-background" style={{ paddingBottom }}>
          <FindPanel sheet={sheet} />
        </View>
      )}
    </View>
  );
};
