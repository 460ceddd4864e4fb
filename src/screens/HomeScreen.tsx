import { type ReactNode, useEffect } from 'react';

import { loadStoredState } from '@/actions/drafts/loadStoredState';
import {
  continueDraft,
  openPickedFile,
  openRecentFile,
  openSample,
} from '@/actions/open/openActions';
import { Button } from '@/components/Button';
import { DraftCards } from '@/components/home/DraftCards';
import { EmptyState } from '@/components/home/EmptyState';
import { HomeLayout } from '@/components/home/HomeLayout';
import { OpenFileButton } from '@/components/home/OpenFileButton';
import { RecentFileList } from '@/components/home/RecentFileList';
import {
  useIncomingFiles,
  useOpenWorkbook,
  useReturnToWorkbook,
} from '@/components/home/useOpenWorkbook';
import { useRenderOnNewDay } from '@/components/home/useRenderOnNewDay';
import { InterruptedOverwriteCards } from '@/components/save/InterruptedOverwriteCards';
import { useServices } from '@/components/ServicesContext';
import { useDraftsStore } from '@/stores/drafts.store';
import { useRecentFilesStore } from '@/stores/recentFiles.store';

/** Home stays mounted under every other screen, so it also starts the app and receives files. */
export const HomeScreen = (): ReactNode => {
  const services = useServices();
  const isLoaded = useDraftsStore((state) => state.isLoaded);
  const recentFiles = useRecentFilesStore((state) => state.recentFiles);
  const openWorkbook = useOpenWorkbook();
  useEffect(() => void loadStoredState(services), [services]);
  useReturnToWorkbook();
  useIncomingFiles();
  useRenderOnNewDay();

  const openButton = <OpenFileButton onPress={() => openWorkbook(openPickedFile)} />;
  if (!isLoaded) return <HomeLayout footer={openButton} />;

  const sampleButton = (
    <Button
      isCompact
      label="Try a sample report"
      variant="text"
      onPress={() => openWorkbook(openSample)}
    />
  );
  return (
    <HomeLayout footer={openButton}>
      <InterruptedOverwriteCards />
      <DraftCards onContinue={(draftId) => openWorkbook(() => continueDraft(services, draftId))} />
      {recentFiles.length === 0 ? (
        <EmptyState>{sampleButton}</EmptyState>
      ) : (
        <>
          <RecentFileList
            recentFiles={recentFiles}
            onOpen={(recentFile) => openWorkbook(() => openRecentFile(services, recentFile))}
          />
          {sampleButton}
        </>
      )}
    </HomeLayout>
  );
};
