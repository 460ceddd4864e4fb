import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Text, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { suspendWorkbook } from '@/actions/drafts/closeWorkbook';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { useServices } from '@/components/ServicesContext';
import { StateMessage } from '@/components/StateMessage';
import { runExclusively } from '@/stores/storageLock.store';
import { paperTheme } from '@/theme/paperTheme';

/** Shown after a render error. It turns the open workbook into a draft, so `retry` leads to Home. */
export const ErrorScreen = ({ error, retry }: ErrorBoundaryProps): ReactNode => {
  const services = useServices();
  useEffect(() => void runExclusively(() => suspendWorkbook(services)), [services]);

  return (
    <ThemeProvider theme={paperTheme}>
      <StatusBar style="light" />
      <Page>
        <StateMessage
          isError
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Any unsaved photos and changes are safe on this phone. You can continue from Home."
        >
          <View className="mt-4 gap-0.5 rounded-control bg-surface px-4 py-3">
            <Text className="font-medium text-caption text-text">Technical details</Text>
            <Text
              selectable
              numberOfLines={6}
              className="font-regular text-caption text-textSecondary"
            >
              {String(error)}
            </Text>
          </View>
        </StateMessage>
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
