import type { PropsWithChildren, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { EmptyIllustration } from './EmptyIllustration';

export const EmptyState = ({ children }: PropsWithChildren): ReactNode => (
  <View className="grow items-center justify-center py-4">
    <EmptyIllustration />
    <Text role="heading" className="mt-8 text-center font-semibold text-title text-text">
      Open an .xlsx file to begin
    </Text>
    <Text className="mb-3 mt-2 max-w-[320px] text-center font-regular text-body text-textSecondary">
      Select cells, take photos, and hand in the same file. Everything stays on your phone.
    </Text>
    {children}
  </View>
);
