import { type ReactNode, useState } from 'react';
import { FlatList, Pressable, Text, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { ScreenHeader } from '@/components/ScreenHeader';
import licenses from '@/generated/licenses.json';
import { colors } from '@/theme/tokens';

type LicenseRowProps = (typeof licenses)[number];

const LicenseRow = ({ name, version, license, text }: LicenseRowProps): ReactNode => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="border-b border-surfaceVariant">
      <Pressable
        role="button"
        aria-label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 py-2.5 active:opacity-70"
      >
        <View className="flex-1">
          <Text className="font-medium text-body text-text">{name}</Text>
          <Text className="font-regular text-caption text-textSecondary">{`${version} · ${license}`}</Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
      </Pressable>
      {isExpanded && (
        <Text className="mb-3 rounded-control bg-surface p-3 font-regular text-caption text-textSecondary">
          {text || `Its authors publish it under the ${license} licence.`}
        </Text>
      )}
    </View>
  );
};

export const LicensesScreen = (): ReactNode => (
  <Page>
    <ScreenHeader title="Open-source licences" />
    <FlatList
      data={licenses}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => <LicenseRow {...item} />}
      contentContainerClassName="px-5 pb-6"
    />
  </Page>
);
