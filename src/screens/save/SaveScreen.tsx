import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { closeWorkbook } from '@/actions/drafts/closeWorkbook';
import { DialogCard } from '@/components/DialogCard';
import { SavedSummary } from '@/components/save/SavedSummary';
import { SaveForm } from '@/components/save/SaveForm';
import { useSaveForm } from '@/components/save/useSaveForm';
import { useServices } from '@/components/ServicesContext';
import { selectIsDirty, useSession } from '@/stores/workbook.store';

/** With the parameter `afterSave=close`, the workbook closes after it has been saved. */
export const SaveScreen = (): ReactNode => {
  const services = useServices();
  const navigation = useNavigation();
  const parameters = useLocalSearchParams<{ afterSave?: 'close' }>();
  const isDirty = useSession(selectIsDirty);
  const form = useSaveForm();

  const closeDialog = (): void => {
    if (form.savedFile && !isDirty && parameters.afterSave === 'close')
      void closeWorkbook(services);
    else if (navigation.isFocused()) navigation.goBack();
  };

  // The save's progress and questions have dialogs of their own.
  if (form.isSubmitting) return <View className="flex-1 bg-scrim" />;
  return (
    <DialogCard onDismiss={closeDialog}>
      {form.savedFile ? (
        <SavedSummary savedFile={form.savedFile} onDone={closeDialog} />
      ) : (
        <SaveForm form={form} onCancel={closeDialog} />
      )}
    </DialogCard>
  );
};
