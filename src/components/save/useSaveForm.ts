import { useState } from 'react';

import { findFileNameError, getDefaultFileName } from '@/actions/save/fileName';
import { canOverwrite, overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { saveAsNew } from '@/actions/save/saveAsNew';
import type { SavedFile, SaveError, SaveErrorCode } from '@/actions/save/saveOutcome';
import { useSaveStore } from '@/stores/save.store';
import type { Session } from '@/stores/workbook.store';

import { useServices } from '../ServicesContext';

/** Save as new would fail in the same way, so a failed overwrite does not fall back to it. */
const DESTINATION_INDEPENDENT_CODES: SaveErrorCode[] = [
  'storageFull',
  'stagingFailed',
  'tooManyFormats',
];

type SaveMode = 'overwrite' | 'new';

export interface SaveFormState {
  mode: SaveMode;
  nameInput: string;
  canSubmit: boolean;
  isSubmitting: boolean;
  /** Why the last attempt failed. */
  error: SaveError | null;
  savedFile: SavedFile | null;
  setMode: (mode: SaveMode) => void;
  setNameInput: (nameInput: string) => void;
  /** Call it when the name or the directory changes. */
  clearNameTakenError: () => void;
  submit: () => void;
}

/** Save as new is preselected until the first save, so that a blank form stays blank. */
const getInitialMode = ({ hasBeenSaved, saveTarget }: Session): SaveMode =>
  hasBeenSaved && canOverwrite(saveTarget) ? 'overwrite' : 'new';

export const useSaveForm = (session: Session): SaveFormState => {
  const services = useServices();
  const [mode, setMode] = useState(getInitialMode(session));
  const [nameInput, setNameInput] = useState(getDefaultFileName(session.saveTarget.displayName));
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<SaveError | null>(null);
  const [savedFile, setSavedFile] = useState<SavedFile | null>(null);
  const canSubmit = mode === 'overwrite' || findFileNameError(nameInput) === null;

  const save = async (): Promise<void> => {
    if (useSaveStore.getState().isSaving) return;
    setIsSubmitting(true);
    const outcome = await (mode === 'new'
      ? saveAsNew(services, nameInput)
      : overwriteOriginal(services));
    setIsSubmitting(false);
    if (outcome.status === 'saved') setSavedFile(outcome.savedFile);
    if (outcome.status !== 'failed') return;
    setError(outcome.error);
    if (!DESTINATION_INDEPENDENT_CODES.includes(outcome.error.code)) setMode('new');
  };

  return {
    mode,
    nameInput,
    canSubmit,
    isSubmitting,
    error,
    savedFile,
    setMode,
    setNameInput,
    clearNameTakenError: () => setError(error?.code === 'nameTaken' ? null : error),
    submit: () => void save(),
  };
};
