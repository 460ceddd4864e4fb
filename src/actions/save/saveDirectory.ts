import type { DirectoryReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';
import { showToast } from '@/stores/toast.store';

/** Returns where Save as new writes, or null when the user has to pick a directory first. */
export const getSaveDirectory = ({ documents }: Services): DirectoryReference | null => {
  const { saveDirectory } = useSettingsStore.getState();
  return saveDirectory && documents.isDirectoryAccessible(saveDirectory.uri)
    ? saveDirectory
    : documents.getDefaultDirectory();
};

/** Opens the system picker and remembers its result. Returns null when nothing was picked. */
export const pickSaveDirectory = async ({
  documents,
}: Services): Promise<DirectoryReference | null> => {
  try {
    const directory = await documents.pickDirectory();
    if (directory) useSettingsStore.getState().setSaveDirectory(directory);
    return directory;
  } catch {
    showToast("That folder couldn't be opened. Choose another one.");
    return null;
  }
};
