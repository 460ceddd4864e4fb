import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commitCellInput } from '@/actions/editing/cellInput';
import { selectIsFinding, selectIsTyping, useEditorStore } from '@/stores/editor.store';
import type { Sheet } from '@/workbook/workbook';

import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { useServices } from '../ServicesContext';
import { CellContentField } from './CellContentField';
import { ReferenceBox } from './ReferenceBox';

const TypingButtons = (): ReactNode => {
  const services = useServices();
  const endCellInput = useEditorStore((state) => state.endCellInput);
  return (
    <View className="-ml-1 flex-row gap-1">
      <IconButton icon="close" label="Cancel typing" onPress={endCellInput} />
      <IconButton
        icon="check"
        label="Confirm typing"
        variant="primary"
        onPress={() => commitCellInput(services)}
      />
    </View>
  );
};

interface CellBarProps {
  /** Null while the active sheet shows no grid. */
  sheet: Sheet | null;
}

export const CellBar = ({ sheet }: CellBarProps): ReactNode => {
  const isTyping = useEditorStore(selectIsTyping);
  const isFinding = useEditorStore(selectIsFinding);
  const errorMessage = useEditorStore(({ cellInput }) => cellInput?.errorMessage ?? null);
  const closeFind = useEditorStore((state) => state.closeFind);
  return (
    <View className="gap-1.5 px-2.5 pb-1.5 pt-1">
      <View className="flex-row items-start gap-2">
        <ReferenceBox sheet={sheet} />
        {isFinding ? (
          <IconButton icon="close" label="Close Find" onPress={closeFind} />
        ) : (
          <View className="min-h-11 flex-1 flex-row self-stretch rounded-control bg-inputBackground">
            {sheet && <CellContentField sheet={sheet} />}
          </View>
        )}
        {isTyping && <TypingButtons />}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
};
