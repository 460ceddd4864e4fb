import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { closeWorkbook } from '@/actions/drafts/closeWorkbook';
import { SavedDialog } from '@/components/save/SavedDialog';
import { SaveDialog } from '@/components/save/SaveDialog';
import { useSaveForm } from '@/components/save/useSaveForm';
import { useServices } from '@/components/ServicesContext';
import { useCloseRoute } from '@/components/useCloseRoute';
import { selectIsDirty, useSession } from '@/stores/workbook.store';

/** With the parameter `afterSave=close`, the workbook closes after it has been saved. */
export const SaveScreen = (): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const parameters = useLocalSearchParams<{ afterSave?: 'close' }>();
  const session = useSession((openSession) => openSession);
  const form = useSaveForm(session);
  const isSaved = form.savedFile !== null && !selectIsDirty(session);

  const closeDialog = (): void => {
    if (isSaved && parameters.afterSave === 'close') void closeWorkbook(services);
    else closeRoute();
  };

  // The save's progress and questions have dialogs of their own.
  if (form.isSubmitting) return <View className="flex-1 bg-scrim" />;
  if (form.savedFile) return <SavedDialog savedFile={form.savedFile} onDone={closeDialog} />;
  return <SaveDialog session={session} form={form} onCancel={closeDialog} />;
};
