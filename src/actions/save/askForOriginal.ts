import { TaskCanceledError } from '@/helpers/task';
import type { DirectoryReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { requestConfirmation, showDialog } from '@/stores/dialog.store';

import { findFileUri } from './targetFiles';

interface OriginalRequest {
  fileName: string;
  /** Offers to create an empty file in a directory that lacks it. */
  canCreateFile: boolean;
}

const showWrongDirectoryDialog = (
  { fileName, canCreateFile }: OriginalRequest,
  { displayName }: DirectoryReference,
): Promise<'pick' | 'create' | 'cancel' | null> => {
  const pick = { id: 'pick', label: 'Choose again', variant: 'primary' } as const;
  const create = { id: 'create', label: 'Put it in that folder' } as const;
  const cancel = { id: 'cancel', label: 'Cancel' } as const;
  return showDialog({
    title: "It isn't in that folder",
    message: `“${displayName}” has no file called ${fileName}, so nothing was changed. Choose the folder that you opened it from.`,
    icon: 'folder-alert-outline',
    severity: 'warning',
    choices: canCreateFile ? [pick, create, cancel] : [cancel, pick],
  });
};

const pickOriginal = async (services: Services, request: OriginalRequest): Promise<string> => {
  const directory = await services.documents.pickDirectory();
  if (!directory) throw new TaskCanceledError();
  const uri = await findFileUri(services, directory.uri, request.fileName);
  if (uri) return uri;

  const choice = await showWrongDirectoryDialog(request, directory);
  if (choice === 'pick') return pickOriginal(services, request);
  if (choice !== 'create') throw new TaskCanceledError();
  return (await services.documents.createFile(directory.uri, request.fileName)).uri;
};

/** Asks for the directory of a file that the app has no grant for, and returns the file's URI. */
export const askForOriginal = async (
  services: Services,
  request: OriginalRequest,
): Promise<string> => {
  const isConfirmed = await requestConfirmation({
    title: "Choose the original's folder",
    message: `Cellshot needs your permission to change ${request.fileName}. Choose the folder that it is in.`,
    icon: 'folder-key-outline',
    confirmLabel: 'Choose folder',
  });
  if (!isConfirmed) throw new TaskCanceledError();
  return pickOriginal(services, request);
};
