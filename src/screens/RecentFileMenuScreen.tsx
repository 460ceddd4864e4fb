import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';

import { removeRecentFile, shareRecentFile } from '@/actions/recentFiles/recentFileMenu';
import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { Heading } from '@/components/Heading';
import { describeRecentFile } from '@/components/home/describeRecentFile';
import { RecentFileThumbnail } from '@/components/home/RecentFileThumbnail';
import { useServices } from '@/components/ServicesContext';
import { Tile } from '@/components/Tile';
import type { DocumentAccess } from '@/services/documents';
import { useRecentFilesStore } from '@/stores/recentFiles.store';

import { NotFoundScreen } from './NotFoundScreen';

const OWN_FILE_NOTE = "Removing it from this list doesn't delete the file.";

const ACCESS_NOTES: Record<DocumentAccess, string> = {
  writable: OWN_FILE_NOTE,
  readOnly: OWN_FILE_NOTE,
  needsDirectory:
    "This is Cellshot's copy. If the original was changed in another app, open it again with Open file. Remove deletes only the copy.",
  attachment: "This is Cellshot's copy of a file from another app. Remove deletes only the copy.",
  sample: 'This is the sample that comes with Cellshot. You can open it again at any time.',
};

export const RecentFileMenuScreen = (): ReactNode => {
  const services = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the sheet keeps its content while it closes after Remove.
  const [recentFile] = useState(() =>
    useRecentFilesStore.getState().recentFiles.find((file) => file.id === id),
  );
  if (!recentFile) return <NotFoundScreen />;

  const runMenuAction = (menuAction: typeof shareRecentFile): void => {
    router.dismissTo('/');
    void menuAction(services, recentFile);
  };
  return (
    <BottomSheetScreen>
      <View className="flex-row items-center gap-3.5">
        <RecentFileThumbnail path={recentFile.thumbnailPath} />
        <View className="flex-1">
          <Heading title={recentFile.displayName} subtitle={describeRecentFile(recentFile)} />
        </View>
      </View>
      <Text className="font-regular text-caption text-textSecondary">
        {ACCESS_NOTES[recentFile.access]}
      </Text>
      <View className="flex-row gap-2.5">
        <Tile
          icon="share-variant-outline"
          label="Share"
          onPress={() => runMenuAction(shareRecentFile)}
        />
        <Tile
          isDestructive
          icon="playlist-remove"
          label="Remove"
          onPress={() => runMenuAction(removeRecentFile)}
        />
      </View>
    </BottomSheetScreen>
  );
};
