import { shareAsync } from 'expo-sharing';

import type { ShareService } from './services';
import xlsxFileType from './xlsxFileType.json';

export const shareService: ShareService = {
  shareWorkbook: (fileUri, fileName) =>
    shareAsync(fileUri, {
      dialogTitle: fileName,
      mimeType: xlsxFileType.mimeType,
      UTI: xlsxFileType.uniformTypeIdentifier,
    }),
};
