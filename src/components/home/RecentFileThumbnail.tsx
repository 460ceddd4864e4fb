import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';
import { useServices } from '../ServicesContext';

interface StoredImageProps {
  path: string;
}

const StoredImage = ({ path }: StoredImageProps): ReactNode => {
  const { storage } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    storage.getUri(path).then(setUri, () => setUri(null));
  }, [storage, path]);
  return (
    uri !== null && (
      <Image
        testID="recent-file-thumbnail"
        alt=""
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
    )
  );
};

interface RecentFileThumbnailProps {
  path: string | null;
}

/** Shows the workbook icon unless the image at `path` loads and covers it. */
export const RecentFileThumbnail = ({ path }: RecentFileThumbnailProps): ReactNode => (
  <View className="size-14 items-center justify-center overflow-hidden rounded-[10px] bg-accentContainer">
    <Icon name="table-large" size={26} color={colors.accent} />
    {path !== null && <StoredImage key={path} path={path} />}
  </View>
);
