import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { COMMAND_ERROR_MESSAGES } from '@/actions/commands/commandErrors';
import { renameActiveSheet } from '@/actions/sheets/sheetCommands';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DialogCard } from '@/components/DialogCard';
import { FieldError } from '@/components/FieldError';
import { Heading } from '@/components/Heading';
import { useServices } from '@/components/ServicesContext';
import { TextField } from '@/components/TextField';
import { useCloseRoute } from '@/components/useCloseRoute';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import { findSheetNameError } from '@/workbook/commands/sheetNames';

interface SheetNameFormProps {
  initialName: string;
  findErrorMessage: (name: string) => string | null;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

/** Owns the typed name: state outside Paper's portal reaches an input late and moves its caret. */
const SheetNameForm = ({
  initialName,
  findErrorMessage,
  onSubmit,
  onCancel,
}: SheetNameFormProps): ReactNode => {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = findErrorMessage(name);
  const visibleErrorMessage = isSubmitted || name !== '' ? errorMessage : null;

  const submitName = (): void => {
    setIsSubmitted(true);
    if (errorMessage === null) onSubmit(name);
  };
  return (
    <>
      <View className="gap-1.5">
        <TextField
          label="Sheet name"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          submitBehavior="submit"
          isInvalid={visibleErrorMessage !== null}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
        />
        <FieldError message={visibleErrorMessage} />
      </View>
      <ButtonRow>
        <Button label="Cancel" onPress={onCancel} />
        <Button variant="primary" label="Rename" onPress={submitName} />
      </ButtonRow>
    </>
  );
};

export const RenameSheetScreen = (): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const workbook = useSession((session) => session.workbook);
  const sheet = useSession(selectActiveSheet);

  const findErrorMessage = (name: string): string | null => {
    const errorCode = findSheetNameError(workbook, sheet.id, name);
    return errorCode && COMMAND_ERROR_MESSAGES[errorCode];
  };
  const renameSheet = (name: string): void => {
    if (closeRoute()) void renameActiveSheet(services, name);
  };
  return (
    <DialogCard onDismiss={closeRoute}>
      <Heading title="Rename sheet" subtitle="Formulas that use this sheet keep working." />
      <SheetNameForm
        initialName={sheet.name}
        findErrorMessage={findErrorMessage}
        onSubmit={renameSheet}
        onCancel={closeRoute}
      />
    </DialogCard>
  );
};
