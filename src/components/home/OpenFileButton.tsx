import type { ReactNode } from 'react';

import { useDocumentFetchStore } from '@/stores/documentFetch.store';

import { Button } from '../Button';

interface OpenFileButtonProps {
  onPress: () => void;
}

export const OpenFileButton = ({ onPress }: OpenFileButtonProps): ReactNode => {
  const isFetching = useDocumentFetchStore((state) => state.fetchCount > 0);
  return (
    <Button
      label={isFetching ? 'Waiting for the file…' : 'Open file'}
      icon={isFetching ? 'timer-sand' : 'folder-open-outline'}
      variant="primary"
      disabled={isFetching}
      onPress={onPress}
    />
  );
};
