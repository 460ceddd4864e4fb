import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { MAX_CUSTOM_LENGTH, MIN_CUSTOM_LENGTH } from '@/workbook/photoLayout';

import { FieldError } from '../FieldError';
import { TextField } from '../TextField';
import { parseCustomLength, parsePhotoSize, type PhotoSizeInput } from './photoSizeInput';

const ERROR_MESSAGE = `Enter whole numbers from ${MIN_CUSTOM_LENGTH} to ${MAX_CUSTOM_LENGTH}.`;

const FIELDS = [
  { key: 'widthText', label: 'Width' },
  { key: 'heightText', label: 'Height' },
] as const;

interface CustomSizeFieldsProps {
  input: PhotoSizeInput;
  isInBottomSheet?: boolean;
  onChange: (input: PhotoSizeInput) => void;
}

export const CustomSizeFields = ({
  input,
  isInBottomSheet,
  onChange,
}: CustomSizeFieldsProps): ReactNode => (
  <View className="gap-1.5">
    <View className="flex-row gap-2">
      {FIELDS.map(({ key, label }) => (
        <View key={key} className="flex-1 gap-1">
          <Text className="font-medium text-caption text-textSecondary">{label}</Text>
          <TextField
            label={label}
            suffix="px"
            value={input[key]}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            isInvalid={parseCustomLength(input[key]) === null}
            isInBottomSheet={isInBottomSheet}
            onChangeText={(text) => onChange({ ...input, [key]: text })}
          />
        </View>
      ))}
    </View>
    <FieldError message={parsePhotoSize(input) ? null : ERROR_MESSAGE} />
  </View>
);
