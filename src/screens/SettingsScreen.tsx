import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';

import { Page } from '@/components/Page';
import { RadioCard } from '@/components/RadioCard';
import { ScreenHeader } from '@/components/ScreenHeader';
import { PHOTO_MAX_SIDES, type PhotoMaxSide, useSettingsStore } from '@/stores/settings.store';

const PHOTO_SIZE_DESCRIPTIONS: Record<PhotoMaxSide, string> = {
  1600: 'Best detail · about 350 KB a photo',
  1024: 'Good for printing · about 150 KB a photo',
  640: 'Easiest to email · about 60 KB a photo',
};

export const SettingsScreen = (): ReactNode => {
  const { photoMaxSide, setPhotoMaxSide } = useSettingsStore();
  return (
    <Page>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerClassName="gap-2.5 px-5 pb-6 pt-3">
        <Text role="heading" className="font-semibold text-body text-textSecondary">
          Photo size
        </Text>
        <View role="radiogroup" aria-label="Photo size" className="gap-2.5">
          {PHOTO_MAX_SIDES.map((maxSide) => (
            <RadioCard
              key={maxSide}
              label={`${maxSide} px`}
              description={PHOTO_SIZE_DESCRIPTIONS[maxSide]}
              isSelected={maxSide === photoMaxSide}
              onPress={() => setPhotoMaxSide(maxSide)}
            />
          ))}
        </View>
      </ScrollView>
    </Page>
  );
};
