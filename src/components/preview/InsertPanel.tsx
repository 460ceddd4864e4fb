import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@/helpers/formatCount';

import { Button } from '../Button';
import { useIsLandscape } from '../useIsLandscape';
import { useKeyboardHeight } from '../useKeyboardHeight';

const PADDING = 20;
const SIDE_PANEL_WIDTH = 340;

interface InsertPanelProps extends PropsWithChildren {
  photoCount: number;
  /** Null while the options are invalid. */
  onConfirm: (() => void) | null;
}

/** Holds the options above Confirm: at the bottom of the screen, or at its side in landscape. */
export const InsertPanel = ({ photoCount, onConfirm, children }: InsertPanelProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isLandscape = useIsLandscape();
  // Enlarged text scrolls instead of taking the photo's height.
  const portraitMaxHeight = keyboardHeight > 0 ? '85%' : '52%';
  return (
    <View
      className={`gap-3 bg-surface pl-5 pt-4 ${
        isLandscape ? 'rounded-l-dialog' : 'max-w-[600px] self-center rounded-t-dialog'
      }`}
      style={{
        width: isLandscape ? SIDE_PANEL_WIDTH + insets.right : '100%',
        maxHeight: isLandscape ? '100%' : portraitMaxHeight,
        paddingRight: PADDING + insets.right,
        paddingBottom: Math.max(insets.bottom + 8, keyboardHeight + 8, PADDING),
      }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2.5"
      >
        {children}
      </ScrollView>
      <Button
        label={`Confirm ${formatCount(photoCount, 'photo')}`}
        icon="check"
        variant="primary"
        disabled={!onConfirm}
        onPress={() => onConfirm?.()}
      />
    </View>
  );
};
