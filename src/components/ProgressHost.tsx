import omit from 'lodash/omit';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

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

/** The only part of the dialog that renders for each new fraction. */
const TaskProgressBar = ({ title }: Pick<ProgressTask, 'title'>): ReactNode => {
  const fraction = useProgressStore((state) => state.task?.fraction ?? 1);
  return <ProgressBar label={title} fraction={fraction} />;
};

const ProgressOverlay = ({
  title,
  detail,
  onCancel,
}: Omit<ProgressTask, 'fraction'>): ReactNode => {
  const isDelayOver = useIsDelayOver(DIALOG_DELAY_MS);
  useBackButton(true, () => onCancel?.());

  if (!isDelayOver) return <TouchBlocker />;
  return (
    <DialogCard>
      <Heading title={title} subtitle={detail} />
      <TaskProgressBar title={title} />
      {onCancel && <Button label="Cancel" onPress={onCancel} style={{ marginTop: 6 }} />}
    </DialogCard>
  );
};

/** Blocks input during `runWithProgress`, except while the task waits for the answer to a dialog. */
export const ProgressHost = (): ReactNode => {
  const task = useProgressStore(useShallow((state) => state.task && omit(state.task, 'fraction')));
  const isDialogOpen = useDialogStore((state) => state.pendingDialogs.length > 0);
  return task && !isDialogOpen && <ProgressOverlay {...task} />;
};
