import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Page } from '@/components/Page';
import { RadioCard } from '@/components/RadioCard';
import { ScreenHeader } from '@/components/ScreenHeader';
import { PHOTO_MAX_SIDES, type PhotoMaxSide, useSettingsStore } from '@/stores/settings.store';
import { colors } from '@/theme/tokens';

import { version } from '../../package.json';

/** Each size is the mean of eight site photos, encoded as JPEG at quality 0.8. */
const PHOTO_SIZE_DESCRIPTIONS: Record<PhotoMaxSide, string> = {
  1600: 'Best detail · about 320 KB a photo',
  1024: 'Good for printing · about 140 KB a photo',
  640: 'Easiest to email · about 55 KB a photo',
};

interface SectionProps extends PropsWithChildren {
  title: string;
  note: string;
}

const Section = ({ title, note, children }: SectionProps): ReactNode => (
  <View className="gap-2.5">
    <Text role="heading" className="font-semibold text-body text-textSecondary">
      {title}
    </Text>
    {children}
    <Text className="font-regular text-caption text-textSecondary">{note}</Text>
  </View>
);

const PhotoSizeOptions = (): ReactNode => {
  const { photoMaxSide, setPhotoMaxSide } = useSettingsStore();
  return (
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
  );
};

const AboutCard = (): ReactNode => (
  <View className="overflow-hidden rounded-card bg-surface">
    <View className="flex-row items-center gap-3 p-4">
      <Logo size={44} />
      <View className="flex-1">
        <Text className="font-semibold text-label text-text">Cellshot</Text>
        <Text className="font-regular text-caption text-textSecondary">Version {version}</Text>
      </View>
    </View>
    <Pressable
      role="button"
      aria-label="Open-source licences"
      onPress={() => router.navigate('/licenses')}
      className="min-h-14 flex-row items-center gap-3 border-t border-surfaceVariant px-4 active:bg-surfaceVariant"
    >
      <Text className="flex-1 font-medium text-label text-text">Open-source licences</Text>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </Pressable>
  </View>
);

export const SettingsScreen = (): ReactNode => (
  <Page>
    <ScreenHeader title="Settings" />
    <ScrollView contentContainerClassName="gap-7 px-5 pb-6 pt-3">
      <Section
        title="Photo size"
        note="The longest side of each new photo. Photos already in a file stay as they are."
      >
        <PhotoSizeOptions />
      </Section>
      <Section
        title="About"
        note="Cellshot works without a connection and sends nothing anywhere. The photos in your file carry no location."
      >
        <AboutCard />
      </Section>
    </ScrollView>
  </Page>
);
