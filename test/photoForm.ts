import ExcelJS from 'exceljs';
import JSZip from 'jszip';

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

/** The form with another program's picture in B2: its left half, turned by 90°. */
export const buildRotatedPictureForm = async (): Promise<Uint8Array> => {
  const zip = await JSZip.loadAsync(await buildPhotoForm({ pictureRange: 'B2:B2' }));
  const path = 'xl/drawings/drawing1.xml';
  const xml = (await zip.file(path)?.async('string')) ?? '';
  const editedXml = xml
    .replace('<a:stretch>', '<a:srcRect r="50000"/><a:stretch>')
    .replace('<a:xfrm>', '<a:xfrm rot="5400000">');
  return zip.file(path, editedXml).generateAsync({ type: 'uint8array' });
};
