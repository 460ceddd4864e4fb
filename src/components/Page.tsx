import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full screen whose content stays inside the safe area, in a centered column on a wide display. */
export const Page = ({ children }: PropsWithChildren): ReactNode => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-[600px] flex-1">{children}</View>
    </View>
  );
};
