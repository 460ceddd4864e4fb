import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const isIos = Platform.OS === 'ios';

/**
 * The distance in px from the bottom of the window to the top of the keyboard, or 0 while it is
 * closed. Neither iOS nor edge-to-edge Android resizes the window for the keyboard.
 */
export const useKeyboardHeight = (): number => {
  const [reportedHeight, setReportedHeight] = useState(0);
  const { bottom: bottomInset } = useSafeAreaInsets();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setReportedHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setReportedHeight(0),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android subtracts the navigation bar from the height that it reports.
  return isIos || reportedHeight === 0 ? reportedHeight : reportedHeight + bottomInset;
};
