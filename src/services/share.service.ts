import { shareAsync } from 'expo-sharing';

import { XLSX_MIME_TYPE } from './documents';
import type { ShareService } from './services';

export const shareService: ShareService = {
  shareWorkbook: (fileUri, fileName) =>
    shareAsync(fileUri, {
      dialogTitle: fileName,
      mimeType: XLSX_MIME_TYPE,
      UTI: 'org.openxmlformats.spreadsheetml.sheet',
    }),
};
