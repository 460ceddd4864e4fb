import sumBy from 'lodash/sumBy';
import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DialogCard } from '@/components/DialogCard';
import { Heading } from '@/components/Heading';
import { formatCount } from '@/helpers/formatCount';
import { formatFileSize } from '@/helpers/formatFileSize';
import type { Session } from '@/stores/workbook.store';
import { countPhotos, estimateFileSize } from '@/workbook/fileSize';
import type { Workbook } from '@/workbook/workbook';

import { NewFileFields } from './NewFileFields';
import { SaveModeOptions } from './SaveModeOptions';
import { SaveNotice } from './SaveNotice';
import type { SaveFormState } from './useSaveForm';

/** Returns "5 photos · about 2.1 MB". */
const describeContent = (workbook: Workbook): string => {
  const photoCount = sumBy(workbook.sheets, countPhotos);
  const size = formatFileSize(estimateFileSize(workbook));
  return photoCount > 0 ? `${formatCount(photoCount, 'photo')} · about ${size}` : `About ${size}`;
};

interface SaveDialogProps {
  session: Session;
  form: SaveFormState;
  onCancel: () => void;
}

export const SaveDialog = ({ session, form, onCancel }: SaveDialogProps): ReactNode => {
  const { workbook, saveTarget } = session;
  const subtitle = useMemo(() => describeContent(workbook), [workbook]);
  const { mode, error } = form;
  const dismiss = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onCancel());

  const buttons = (
    <ButtonRow>
      <Button label="Cancel" onPress={onCancel} />
      <Button label="Save" variant="primary" disabled={!form.canSubmit} onPress={form.submit} />
    </ButtonRow>
  );

  return (
    <DialogCard onDismiss={dismiss} footer={buttons}>
      <Heading title="Save" subtitle={subtitle} />
      {error && error.code !== 'nameTaken' && <SaveNotice code={error.code} />}
      <SaveModeOptions saveTarget={saveTarget} form={form} />
      {mode === 'new' && <NewFileFields form={form} />}
    </DialogCard>
  );
};
