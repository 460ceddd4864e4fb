import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectIsTyping, useEditorStore } from '@/stores/editor.store';
import { useObstructionStore } from '@/stores/obstruction.store';
import type { Sheet } from '@/workbook/workbook';

import { FormatBar } from '../format/FormatBar';
import { useIsLandscape } from '../useIsLandscape';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { SheetTabs } from './SheetTabs';
import { TypingBar } from './TypingBar';

interface BottomBarsProps {
  /** Null while the active sheet shows no grid. */
  sheet: Sheet | null;
}

/**
 * The formatting bar and the sheet tabs. While the user types, the typing bar replaces them and
 * reserves the keyboard's height, which shrinks the grid so that it keeps the cell in view.
 */
export const BottomBars = ({ sheet }: BottomBarsProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isLandscape = useIsLandscape();
  const isTyping = useEditorStore(selectIsTyping);
  const isOnKeyboard = isTyping && keyboardHeight > insets.bottom;
  const landscapeBarClassName = isTyping ? 'flex-[2] border-l' : 'w-[420px] max-w-[70%] border-l';
  const setHeight = useObstructionStore((state) => state.setBottomBarsHeight);
  useEffect(() => () => setHeight(0), [setHeight]);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View
        className={isLandscape ? 'flex-row-reverse items-center' : 'flex-col'}
        style={{ paddingBottom: isOnKeyboard ? keyboardHeight : insets.bottom }}
      >
        <View
          className={`border-surfaceVariant ${isLandscape ? landscapeBarClassName : 'border-b'}`}
        >
          {isTyping && sheet ? <TypingBar sheet={sheet} /> : <FormatBar sheet={sheet} />}
        </View>
        <View
          className={`${isLandscape ? 'flex-1' : 'w-full'} ${isOnKeyboard ? 'hidden' : 'flex'}`}
        >
          <SheetTabs />
        </View>
      </View>
    </View>
  );
};
