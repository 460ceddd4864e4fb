import type { ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { canOverwrite } from '@/actions/save/overwriteOriginal';
import type { DocumentReference } from '@/services/documents';

import { Chip } from '../Chip';
import { RadioCard } from '../RadioCard';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { OVERWRITE_UNAVAILABLE_REASONS } from './saveMessages';
import type { SaveFormState } from './useSaveForm';

/** In less height than this, in px, cards would push the file name and its error out of view. */
const MIN_HEIGHT_FOR_CARDS = 480;

interface SaveModeOptionsProps {
  saveTarget: DocumentReference;
  form: SaveFormState;
}

export const SaveModeOptions = ({ saveTarget, form }: SaveModeOptionsProps): ReactNode => {
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height - useKeyboardHeight();
  const isAvailable = canOverwrite(saveTarget);
  const description = OVERWRITE_UNAVAILABLE_REASONS[saveTarget.access] ?? saveTarget.displayName;
  const overwriteProps = {
    label: 'Overwrite original',
    isSelected: form.mode === 'overwrite',
    onPress: () => form.setMode('overwrite'),
  };
  const saveAsNewProps = {
    label: 'Save as new',
    isSelected: form.mode === 'new',
    onPress: () => form.setMode('new'),
  };

  if (availableHeight >= MIN_HEIGHT_FOR_CARDS * fontScale) {
    return (
      <View role="radiogroup" className="gap-2.5">
        <RadioCard {...overwriteProps} description={description} disabled={!isAvailable} />
        <RadioCard {...saveAsNewProps} description="The original stays as it is" />
      </View>
    );
  }
  return (
    <View role="radiogroup" className="-my-1.5 flex-row flex-wrap gap-x-2">
      {isAvailable && <Chip {...overwriteProps} />}
      <Chip {...saveAsNewProps} />
      {(!isAvailable || form.mode === 'overwrite') && (
        <Text className="w-full pb-1.5 font-regular text-caption text-textSecondary">
          {isAvailable ? `Replaces ${description}` : `Overwrite isn't available. ${description}.`}
        </Text>
      )}
    </View>
  );
};
