import sumBy from 'lodash/sumBy';
import { type ReactNode, useMemo } from 'react';
import { Keyboard, View } from 'react-native';

import { canOverwrite } from '@/actions/save/overwriteOriginal';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DialogCard } from '@/components/DialogCard';
import { Heading } from '@/components/Heading';
import { RadioCard } from '@/components/RadioCard';
import { formatCount } from '@/helpers/formatCount';
import { formatFileSize } from '@/helpers/formatFileSize';
import type { Session } from '@/stores/workbook.store';
import { countPhotos, estimateFileSize } from '@/workbook/fileSize';
import type { Workbook } from '@/workbook/workbook';

import { NewFileFields } from './NewFileFields';
import { OVERWRITE_UNAVAILABLE_REASONS } from './saveMessages';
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
      <View role="radiogroup" className="gap-2.5">
        <RadioCard
          label="Overwrite original"
          description={OVERWRITE_UNAVAILABLE_REASONS[saveTarget.access] ?? saveTarget.displayName}
          isSelected={mode === 'overwrite'}
          disabled={!canOverwrite(saveTarget)}
          onPress={() => form.setMode('overwrite')}
        />
        <RadioCard
          label="Save as new"
          description="The original stays as it is"
          isSelected={mode === 'new'}
          onPress={() => form.setMode('new')}
        />
      </View>
      {mode === 'new' && <NewFileFields form={form} />}
    </DialogCard>
  );
};
