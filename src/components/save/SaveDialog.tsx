import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { countInsertedPhotos } from '@/actions/drafts/countUnsavedPhotos';
import { formatCount } from '@/helpers/formatCount';
import { formatFileSize } from '@/helpers/formatFileSize';
import type { Session } from '@/stores/workbook.store';
import { estimateFileSize } from '@/workbook/fileSize';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Callout } from '../Callout';
import { DialogCard } from '../DialogCard';
import { Heading } from '../Heading';
import { NewFileFields } from './NewFileFields';
import { SAVE_NOTICES } from './saveMessages';
import { SaveModeOptions } from './SaveModeOptions';
import type { SaveFormState } from './useSaveForm';

/** Returns "5 new photos · about 2.1 MB". */
const describeContent = (session: Session): string => {
  const photoCount = countInsertedPhotos(session);
  const size = formatFileSize(estimateFileSize(session.workbook));
  return photoCount > 0
    ? `${formatCount(photoCount, 'new photo')} · about ${size}`
    : `About ${size}`;
};

interface SaveDialogProps {
  session: Session;
  form: SaveFormState;
  onCancel: () => void;
}

export const SaveDialog = ({ session, form, onCancel }: SaveDialogProps): ReactNode => {
  const { saveTarget } = session;
  const subtitle = useMemo(() => describeContent(session), [session]);
  const { mode, error } = form;
  const notice = error && error.code !== 'nameTaken' ? SAVE_NOTICES[error.code] : null;
  const dismiss = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onCancel());

  const buttons = (
    <ButtonRow>
      <Button label="Cancel" onPress={onCancel} />
      <Button label="Save" variant="primary" disabled={!form.canSubmit} onPress={form.submit} />
    </ButtonRow>
  );

  return (
    <DialogCard onDismiss={dismiss} footer={buttons}>
      <Heading title="Save" subtitle={notice ? undefined : subtitle} />
      {notice && <Callout {...notice} />}
      <SaveModeOptions saveTarget={saveTarget} form={form} />
      {mode === 'new' && <NewFileFields form={form} />}
    </DialogCard>
  );
};
