import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { RecentFile } from '@/stores/recentFiles.store';

import { IconButton } from '../IconButton';
import { describeRecentFile } from './describeRecentFile';
import { RecentFileThumbnail } from './RecentFileThumbnail';

interface RecentFileRowProps {
  recentFile: RecentFile;
  onOpen: (recentFile: RecentFile) => void;
}

const RecentFileRow = ({ recentFile, onOpen }: RecentFileRowProps): ReactNode => {
  const { id, displayName, thumbnailPath } = recentFile;
  const description = describeRecentFile(recentFile);
  const openMenu = (): void => router.navigate({ pathname: '/recent-file', params: { id } });
  return (
    <View className="justify-center">
      <Pressable
        role="button"
        aria-label={`${displayName}, ${description}`}
        onPress={() => onOpen(recentFile)}
        onLongPress={openMenu}
        className="flex-row items-center gap-3.5 rounded-card bg-surface p-3 pr-12 active:bg-surfaceVariant"
      >
        <RecentFileThumbnail path={thumbnailPath} />
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-medium text-label text-text">
            {displayName}
          </Text>
          <Text className="font-regular text-caption text-textSecondary">{description}</Text>
        </View>
      </Pressable>
      <View className="absolute right-1">
        <IconButton icon="dots-vertical" label={`Options for ${displayName}`} onPress={openMenu} />
      </View>
    </View>
  );
};

interface RecentFileListProps {
  recentFiles: readonly RecentFile[];
  onOpen: (recentFile: RecentFile) => void;
}

export const RecentFileList = ({ recentFiles, onOpen }: RecentFileListProps): ReactNode => (
  <>
    <Text role="heading" className="mt-3 font-semibold text-body text-textSecondary">
      Recent files
    </Text>
    {recentFiles.map((recentFile) => (
      <RecentFileRow key={recentFile.id} recentFile={recentFile} onOpen={onOpen} />
    ))}
  </>
);
