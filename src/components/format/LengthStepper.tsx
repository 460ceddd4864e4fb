import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { parseWholeNumber } from '../parseWholeNumber';
import { TextField } from '../TextField';

const STEP_LENGTH = 10;
const FIELD_WIDTH = 96;

/** A length in px as it is typed, with its inclusive limits. */
export interface LengthInput {
  text: string;
  min: number;
  max: number;
}

/** Returns null unless `text` is a whole number within the limits. */
export const parseLength = ({ text, min, max }: LengthInput): number | null => {
  const length = parseWholeNumber(text);
  return length !== null && length >= min && length <= max ? length : null;
};

interface LengthStepperProps extends LengthInput {
  label: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export const LengthStepper = ({
  label,
  text,
  min,
  max,
  isInvalid,
  onChangeText,
}: LengthStepperProps): ReactNode => {
  const { fontScale } = useWindowDimensions();
  const stepLength = (offset: number): void =>
    onChangeText(String(clamp((parseWholeNumber(text) ?? 0) + offset, min, max)));
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text className="font-medium text-label text-text">{label}</Text>
        <View className="flex-row items-center gap-2">
          <IconButton
            variant="secondary"
            icon="minus"
            label={`Decrease ${label.toLowerCase()}`}
            onPress={() => stepLength(-STEP_LENGTH)}
          />
          <View style={{ width: FIELD_WIDTH * fontScale }}>
            <TextField
              isInBottomSheet
              label={label}
              suffix="px"
              inputMode="numeric"
              selectTextOnFocus
              textAlign="right"
              isInvalid={isInvalid}
              value={text}
              onChangeText={onChangeText}
            />
          </View>
          <IconButton
            variant="secondary"
            icon="plus"
            label={`Increase ${label.toLowerCase()}`}
            onPress={() => stepLength(STEP_LENGTH)}
          />
        </View>
      </View>
      <FieldError message={isInvalid ? `Enter a whole number from ${min} to ${max}.` : null} />
    </View>
  );
};
