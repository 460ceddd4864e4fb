import { type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';

import { findFileNameError } from '@/actions/save/fileName';
import { getSaveDirectory, pickSaveDirectory } from '@/actions/save/saveDirectory';
import { colors } from '@/theme/tokens';

import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { useServices } from '../ServicesContext';
import { TextField } from '../TextField';
import { FILE_NAME_MESSAGES } from './saveMessages';
import type { SaveFormState } from './useSaveForm';

interface DirectoryRowProps {
  onChange: () => void;
}

const DirectoryRow = ({ onChange }: DirectoryRowProps): ReactNode => {
  const services = useServices();
  const [directory, setDirectory] = useState(() => getSaveDirectory(services));
  const label = directory ? 'Change' : 'Choose';

  const changeDirectory = async (): Promise<void> => {
    const pickedDirectory = await pickSaveDirectory(services);
    if (!pickedDirectory) return;
    setDirectory(pickedDirectory);
    onChange();
  };

  return (
    <View className="-my-1.5 -mr-3 flex-row items-center gap-2">
      <Icon name="folder-outline" size={20} color={colors.textSecondary} />
      <Text numberOfLines={2} className="flex-1 font-regular text-caption text-textSecondary">
        {directory?.displayName ?? 'Pick a folder once, such as Documents'}
      </Text>
      <Button
        isCompact
        variant="text"
        label={label}
        accessibilityLabel={`${label} folder`}
        onPress={() => void changeDirectory()}
      />
    </View>
  );
};

interface NewFileFieldsProps {
  form: SaveFormState;
}

/** The name and the destination for Save as new. */
export const NewFileFields = ({ form }: NewFileFieldsProps): ReactNode => {
  // `form` reaches a dialog's portal one render late, which would move the caret while typing.
  const [text, setText] = useState(form.nameInput);
  const availableName = form.error?.availableName;
  const nameError = availableName ? 'nameTaken' : findFileNameError(form.nameInput);
  const changeName = (nameInput: string): void => {
    setText(nameInput);
    form.setNameInput(nameInput);
    form.clearNameTakenError();
  };

  return (
    <View className="gap-2">
      <TextField
        label="File name"
        value={text}
        isInvalid={nameError !== null}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={changeName}
      />
      <FieldError message={nameError && FILE_NAME_MESSAGES[nameError]} />
      {availableName !== undefined && (
        <Button
          isCompact
          label={`Use ${availableName}`}
          onPress={() => changeName(availableName)}
        />
      )}
      <DirectoryRow onChange={form.clearNameTakenError} />
    </View>
  );
};
