import ExcelJS from 'exceljs';

import { createOrientedJpeg } from './createJpeg';

interface PhotoFormOptions {
  /** The range that another program's 64 × 48 picture covers. */
  pictureRange?: string;
  /** Protects the sheet, with its pictures, by a password. */
  isProtected?: boolean;
}

/** Builds a list whose Photo cells, B2:B4, measure 200 × 120 px. */
export const buildPhotoForm = async (options: PhotoFormOptions = {}): Promise<Uint8Array> => {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Site');
  sheet.addRows([['Item', 'Photo'], ['Gate'], ['Fence'], ['Roof']]);
  sheet.getColumn('B').width = 28.5703125;
  for (const rowNumber of [2, 3, 4]) sheet.getRow(rowNumber).height = 90;
  if (options.pictureRange) {
    const base64 = Buffer.from(createOrientedJpeg(1)).toString('base64');
    sheet.addImage(workbook.addImage({ base64, extension: 'jpeg' }), options.pictureRange);
  }
  if (options.isProtected) await sheet.protect('secret', { objects: false, spinCount: 1 });
  return new Uint8Array(await workbook.xlsx.writeBuffer());
};
