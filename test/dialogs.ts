import { type DialogRequest, useDialogStore } from '@/stores/dialog.store';

/** Resolves with the dialog on screen, once there is one. */
export const waitForDialog = (): Promise<DialogRequest> =>
  new Promise((resolve) => {
    const resolveIfOpen = (): void => {
      const [dialog] = useDialogStore.getState().pendingDialogs;
      if (!dialog) return;
      unsubscribe();
      resolve(dialog);
    };
    const unsubscribe = useDialogStore.subscribe(resolveIfOpen);
    resolveIfOpen();
  });

/** For action tests: waits for a dialog, presses its button `label`, and returns the dialog. */
export const answerDialog = async (label: string): Promise<DialogRequest> => {
  const dialog = await waitForDialog();
  const choice = dialog.choices.find((candidate) => candidate.label === label);
  if (!choice) throw new Error(`label ${label} is not a choice of dialog "${dialog.title}"`);
  useDialogStore.getState().closeDialog(choice.id);
  return dialog;
};
