import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { FullSizePicture } from '@/components/photos/FullSizePicture';
import { PictureHeading } from '@/components/photos/PictureHeading';
import { useRoutePicture } from '@/components/photos/useRoutePicture';

const MAX_SCALE = 6;

export const ViewerScreen = (): ReactNode => {
  const picture = useRoutePicture();
  if (!picture) return null;

  // Another program's picture may be a dark logo with a transparent background.
  const backgroundClassName = picture.photo ? 'bg-black' : 'bg-neutral-500';
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: 'black' }}>
      <View className="flex-row items-center gap-1 py-2 pl-1.5 pr-5">
        <IconButton
          icon="close"
          label="Close viewer"
          onPress={() => router.dismissTo('/workbook')}
        />
        <View className="flex-1">
          <PictureHeading picture={picture} />
        </View>
      </View>
      <View className={`flex-1 overflow-hidden ${backgroundClassName}`}>
        <Zoomable maxScale={MAX_SCALE} isDoubleTapEnabled>
          <View accessible role="img" aria-label="Full-screen photo" className="flex-1">
            <FullSizePicture picture={picture} />
          </View>
        </Zoomable>
      </View>
      <Text className="py-3 text-center font-regular text-caption text-textSecondary">
        Pinch or double-tap to zoom
      </Text>
    </SafeAreaView>
  );
};
