import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PageProps extends PropsWithChildren {
  maxWidth?: number;
}

/** A full screen whose content stays inside the safe area, in a centered column on a wide display. */
export const Page = ({ maxWidth = 600, children }: PageProps): ReactNode => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full flex-1" style={{ maxWidth }}>
        {children}
      </View>
    </View>
  );
};
