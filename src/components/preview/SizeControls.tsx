import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Size } from '@/workbook/drawing';

import { CustomSizeFields } from '../photos/CustomSizeFields';
import { changeSizeMode, type PhotoSizeInput } from '../photos/photoSizeInput';
import { SizeModePicker } from '../photos/SizeModePicker';
import { useKeyboardHeight } from '../useKeyboardHeight';

interface SizeControlsProps {
  input: PhotoSizeInput;
  /** The initial custom size. */
  suggestedSize: Size;
  onChange: (input: PhotoSizeInput) => void;
}

/** While the keyboard is open only the fields remain, so that they fit above it. */
export const SizeControls = ({ input, suggestedSize, onChange }: SizeControlsProps): ReactNode => {
  const isKeyboardClosed = useKeyboardHeight() === 0;
  return (
    <>
      {isKeyboardClosed && (
        <>
          <Text className="font-medium text-[14px] leading-5 text-textSecondary">Size</Text>
          <SizeModePicker
            selectedMode={input.sizeMode}
            onSelect={(sizeMode) => onChange(changeSizeMode(input, sizeMode, suggestedSize))}
          />
        </>
      )}
      {input.sizeMode === 'custom' && <CustomSizeFields input={input} onChange={onChange} />}
    </>
  );
};
