import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { changePictureSize } from '@/actions/photos/editPicture';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import { getAnchorSize } from '@/workbook/anchors';
import type { PhotoSize, Picture, SizeMode } from '@/workbook/drawing';

import { Button } from '../Button';
import { Heading } from '../Heading';
import { useServices } from '../ServicesContext';
import { CustomSizeFields } from './CustomSizeFields';
import { formatPixelSize } from './formatPixelSize';
import { createCustomSizeInput, parsePhotoSize, type PhotoSizeInput } from './photoSizeInput';
import { SizeModePicker } from './SizeModePicker';

interface PictureSizeFormProps {
  picture: Picture;
}

/** A size mode applies at once, except Custom, which waits for Apply. */
export const PictureSizeForm = ({ picture }: PictureSizeFormProps): ReactNode => {
  const services = useServices();
  const currentSize = getAnchorSize(useSession(selectActiveSheet), picture.anchor);
  const currentMode = picture.photo?.size.sizeMode ?? null;
  const [customInput, setCustomInput] = useState<PhotoSizeInput | null>(
    currentMode === 'custom' ? createCustomSizeInput(currentSize) : null,
  );
  const customSize = customInput && parsePhotoSize(customInput);

  const applySize = (size: PhotoSize): void => {
    Keyboard.dismiss();
    void changePictureSize(services, picture, size);
  };
  const selectMode = (sizeMode: SizeMode): void => {
    setCustomInput(sizeMode === 'custom' ? createCustomSizeInput(currentSize) : null);
    if (sizeMode !== 'custom' && sizeMode !== currentMode) applySize({ sizeMode });
  };

  return (
    <>
      <Heading title="Photo size" subtitle={`${formatPixelSize(currentSize)} on the sheet`} />
      <SizeModePicker selectedMode={customInput ? 'custom' : currentMode} onSelect={selectMode} />
      {customInput && (
        <>
          <CustomSizeFields input={customInput} isInBottomSheet onChange={setCustomInput} />
          <Button
            label="Apply"
            variant="primary"
            disabled={!customSize}
            onPress={() => customSize && applySize(customSize)}
          />
        </>
      )}
    </>
  );
};
