import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Page } from '../Page';
import { useIsLandscape } from '../useIsLandscape';
import { HomeHeader } from './HomeHeader';

const LANDSCAPE_MAX_WIDTH = 1000;

interface HomeLayoutProps extends PropsWithChildren {
  /** The main action, which stays in view while `children` scroll. */
  footer: ReactNode;
}

/** In landscape, the header and the footer move to a side rail, so the list has the full height. */
export const HomeLayout = ({ footer, children }: HomeLayoutProps): ReactNode => {
  const isLandscape = useIsLandscape();
  const footerView = <View className="px-5 pb-5 pt-3">{footer}</View>;

  if (!isLandscape) {
    return (
      <Page>
        <HomeHeader />
        <ScrollView contentContainerClassName="grow gap-2.5 px-5 pb-2">{children}</ScrollView>
        {footerView}
      </Page>
    );
  }
  return (
    <Page maxWidth={LANDSCAPE_MAX_WIDTH}>
      <View className="flex-1 flex-row">
        <View className="w-[264px] justify-between border-r border-surfaceVariant">
          <HomeHeader />
          {footerView}
        </View>
        <ScrollView className="flex-1" contentContainerClassName="grow gap-2.5 px-5 py-3">
          {children}
        </ScrollView>
      </View>
    </Page>
  );
};
