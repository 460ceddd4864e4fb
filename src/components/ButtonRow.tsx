import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** Shows two buttons side by side, and stacks them when their labels do not fit. */
export const ButtonRow = ({ children }: PropsWithChildren): ReactNode => (
  <View className="flex-row flex-wrap gap-2.5">
    {Children.map(
      children,
      (child) => child && <View className="min-w-[46%] max-w-full grow">{child}</View>,
    )}
  </View>
);
