import type { ReactNode } from 'react';

import { useDialogStore } from '@/stores/dialog.store';
import { type ProgressTask, useProgressStore } from '@/stores/progress.store';

import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { Heading } from './Heading';
import { ProgressBar } from './ProgressBar';
import { TouchBlocker } from './TouchBlocker';
import { useBackButton } from './useBackButton';
import { useIsDelayOver } from './useIsDelayOver';

/** A task that finishes sooner shows no dialog. */
const DIALOG_DELAY_MS = 300;

const ProgressOverlay = ({ title, detail, fraction, onCancel }: ProgressTask): ReactNode => {
  const isDelayOver = useIsDelayOver(DIALOG_DELAY_MS);
  useBackButton(true, () => onCancel?.());

  if (!isDelayOver) return <TouchBlocker />;
  return (
    <DialogCard>
      <Heading title={title} subtitle={detail} />
      <ProgressBar label={title} fraction={fraction} />
      {onCancel && <Button label="Cancel" onPress={onCancel} style={{ marginTop: 6 }} />}
    </DialogCard>
  );
};

/** Blocks input during `runWithProgress`, except while the task waits for the answer to a dialog. */
export const ProgressHost = (): ReactNode => {
  const task = useProgressStore((state) => state.task);
  const isDialogOpen = useDialogStore((state) => state.pendingDialogs.length > 0);
  return task && !isDialogOpen && <ProgressOverlay {...task} />;
};
