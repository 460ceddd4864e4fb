import { create } from 'zustand';

import type { IconName } from '@/theme/iconName';

interface DialogChoice<ChoiceId extends string> {
  id: ChoiceId;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface DialogRequest<ChoiceId extends string = string> {
  title: string;
  message: string;
  icon?: IconName;
  severity?: 'warning' | 'error';
  /** Two choices are shown side by side; more are stacked, in this order. */
  choices: DialogChoice<ChoiceId>[];
}

interface PendingDialog extends DialogRequest {
  onClose: (choiceId: string | null) => void;
}

interface DialogStore {
  /** The first one is on screen. */
  pendingDialogs: PendingDialog[];
  enqueueDialog: (dialog: PendingDialog) => void;
  closeDialog: (choiceId: string | null) => void;
}

export const useDialogStore = create<DialogStore>()((set, get) => ({
  pendingDialogs: [],
  enqueueDialog: (dialog) => set({ pendingDialogs: [...get().pendingDialogs, dialog] }),
  closeDialog: (choiceId) => {
    const [dialog, ...pendingDialogs] = get().pendingDialogs;
    set({ pendingDialogs });
    dialog?.onClose(choiceId);
  },
}));

/** Resolves with the id of the chosen button, or with null when the dialog is dismissed. */
export const showDialog = <ChoiceId extends string>(
  request: DialogRequest<ChoiceId>,
): Promise<ChoiceId | null> =>
  new Promise((resolve) => {
    useDialogStore.getState().enqueueDialog({
      ...request,
      onClose: (choiceId) => resolve(request.choices.find(({ id }) => id === choiceId)?.id ?? null),
    });
  });

/** Shows a dialog with one OK button, and resolves when it closes. */
export const showAlert = async (content: Omit<DialogRequest, 'choices'>): Promise<void> => {
  await showDialog({ ...content, choices: [{ id: 'ok', label: 'OK' }] });
};

/** For an error that can recur: does nothing while a dialog with the same `title` is pending. */
export const showAlertOnce = (content: Omit<DialogRequest, 'choices'>): void => {
  const { pendingDialogs } = useDialogStore.getState();
  if (!pendingDialogs.some(({ title }) => title === content.title)) void showAlert(content);
};

interface ConfirmationRequest extends Omit<DialogRequest, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Shows Cancel beside `confirmLabel`, and resolves with whether the user confirmed. */
export const requestConfirmation = async ({
  confirmLabel,
  isDestructive = false,
  ...content
}: ConfirmationRequest): Promise<boolean> => {
  const choiceId = await showDialog({
    ...content,
    choices: [
      { id: 'cancel', label: 'Cancel' },
      { id: 'confirm', label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
    ],
  });
  return choiceId === 'confirm';
};
