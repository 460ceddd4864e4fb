import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LIMIT_MESSAGES } from '@/actions/open/showOpenError';
import { FileLimitError } from '@/workbook/fileErrors';
import type { Sheet } from '@/workbook/workbook';

import { ProgressBar } from '../ProgressBar';
import { StateMessage } from '../StateMessage';
import type { SheetLoad } from './useSheetLoad';

const PRESERVED_NOTE = 'It stays in the file when you save, and you can work on the other sheets.';

const describeLoadError = (error: unknown): string =>
  error instanceof FileLimitError
    ? `${LIMIT_MESSAGES[error.limit]} Your work on the other sheets is safe.`
    : `This sheet is damaged, and Excel may be able to repair it. ${PRESERVED_NOTE}`;

interface SheetStatusProps {
  sheet: Sheet;
  load: SheetLoad;
}

/** Replaces the grid for a sheet that is loading, cannot be read, or is not a worksheet. */
export const SheetStatus = ({ sheet, load }: SheetStatusProps): ReactNode => {
  if (load.status === 'loading') {
    const title = `Loading “${sheet.name}”`;
    return (
      <StateMessage icon="table-large" title={title}>
        <View className="px-8 pt-2">
          <ProgressBar label={title} fraction={load.fraction} />
        </View>
      </StateMessage>
    );
  }
  if (load.status === 'failed') {
    return (
      <StateMessage
        isError
        icon="table-alert"
        title={`“${sheet.name}” can't be shown`}
        message={describeLoadError(load.error)}
      />
    );
  }
  const isChart = sheet.source.kind === 'chartsheet';
  return (
    <StateMessage
      icon={isChart ? 'chart-bar' : 'application-cog-outline'}
      title={isChart ? 'This sheet is a chart' : 'This sheet needs Excel'}
      message={`It has no cells to fill in. ${PRESERVED_NOTE}`}
    />
  );
};
