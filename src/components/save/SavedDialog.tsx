import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { SavedFile } from '@/actions/save/saveOutcome';
import { shareDocument } from '@/actions/save/shareDocument';
import { formatCount } from '@/helpers/formatCount';
import { formatFileSize } from '@/helpers/formatFileSize';
import { colors } from '@/theme/tokens';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DialogCard } from '../DialogCard';
import { Icon } from '../Icon';
import { useServices } from '../ServicesContext';

interface SavedDialogProps {
  savedFile: SavedFile;
  onDone: () => void;
}

export const SavedDialog = ({ savedFile, onDone }: SavedDialogProps): ReactNode => {
  const services = useServices();
  const { document, directoryName, staleFormulaCount } = savedFile;
  const buttons = (
    <ButtonRow>
      <Button label="Done" onPress={onDone} />
      <Button
        label="Share"
        icon="share-variant"
        variant="primary"
        onPress={() => void shareDocument(services, document)}
      />
    </ButtonRow>
  );

  return (
    <DialogCard onDismiss={onDone} footer={buttons}>
      <View className="size-[60px] items-center justify-center self-center rounded-full bg-accentContainer">
        <Icon name="check" size={34} color={colors.accent} />
      </View>
      <View aria-live="polite" className="gap-0.5">
        <Text role="heading" className="mb-1 text-center font-semibold text-title text-text">
          Saved
        </Text>
        <Text className="text-center font-regular text-body text-text">{document.displayName}</Text>
        <Text className="text-center font-regular text-caption text-textSecondary">
          {`${directoryName ?? 'Original updated'} · ${formatFileSize(document.sizeBytes)}`}
        </Text>
      </View>
      {staleFormulaCount > 0 && (
        <View className="flex-row items-center gap-2.5 rounded-control bg-surfaceVariant p-3">
          <Icon name="function-variant" size={20} color={colors.textSecondary} />
          <Text className="flex-1 font-regular text-caption text-textSecondary">
            {`${formatCount(staleFormulaCount, 'result')} will update when the file is opened in Excel`}
          </Text>
        </View>
      )}
    </DialogCard>
  );
};
