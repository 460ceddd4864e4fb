import type { UndoEntry } from '@/workbook/history';
import type { Range } from '@/workbook/range';
import type { Sheet, Workbook } from '@/workbook/workbook';

/** One command of a scenario. `sheet` is the sheet that the previous step acted on or created. */
export interface Step {
  label: string;
  createEntry: (sheet: Sheet, workbook: Workbook) => UndoEntry;
  /** Whether the step's result is present once all steps have run. */
  isApplied: (sheet: Sheet, workbook: Workbook) => boolean | Promise<boolean>;
}

export interface Scenario {
  steps: readonly Step[];
  /** A step is skipped when merged areas extend it past this range. */
  permittedRange?: Range;
}
