import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { suspendWorkbook } from '@/actions/drafts/closeWorkbook';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { useServices } from '@/components/ServicesContext';
import { runExclusively } from '@/stores/storageLock.store';
import { paperTheme } from '@/theme/paperTheme';
import { colors } from '@/theme/tokens';

/** Shown after a render error. It turns the open workbook into a draft, so `retry` leads to Home. */
export const ErrorScreen = ({ error, retry }: ErrorBoundaryProps): ReactNode => {
  const services = useServices();
  useEffect(() => void runExclusively(() => suspendWorkbook(services)), [services]);

  return (
    <ThemeProvider theme={paperTheme}>
      <StatusBar style="light" />
      <Page>
        <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-5">
          <View className="mb-3 size-20 items-center justify-center rounded-full bg-surface">
            <Icon name="alert-circle-outline" size={40} color={colors.warning} />
          </View>
          <Text role="heading" className="text-center font-semibold text-title text-text">
            Something went wrong
          </Text>
          <Text className="max-w-[340px] text-center font-regular text-body text-textSecondary">
            Any unsaved photos and changes are safe on this phone. You can continue from Home.
          </Text>
          <View className="mt-4 w-full max-w-[420px] gap-0.5 rounded-control bg-surface px-4 py-3">
            <Text className="font-medium text-caption text-text">Technical details</Text>
            <Text
              selectable
              numberOfLines={6}
              className="font-regular text-caption text-textSecondary"
            >
              {String(error)}
            </Text>
          </View>
        </ScrollView>
        <View className="px-5 pb-5">
          <Button
            label="Back to Home"
            icon="home-outline"
            variant="primary"
            onPress={() => void retry()}
          />
        </View>
      </Page>
    </ThemeProvider>
  );
};
