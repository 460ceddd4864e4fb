import { saveWorkbook } from '@test/saveWorkbook';
import { getSheetAt, loadWorkbook } from '@test/workbooks';

import { CommandError } from '@/workbook/commands/CommandError';
import type { UndoEntry } from '@/workbook/history';
import { applyPatch } from '@/workbook/patch';
import { containsRange } from '@/workbook/range';
import { formatRangeReference } from '@/workbook/reference';
import { getSheet, getVisibleSheets, type Sheet, type Workbook } from '@/workbook/workbook';

import { PHOTOS } from './scenarios';
import type { Scenario, Step } from './step';

interface EditedWorkbook {
  workbook: Workbook;
  sheet: Sheet;
  /** Why a step did not run. */
  skipReasons: Map<Step, string>;
}

interface ScenarioResult {
  bytes: Uint8Array;
  /** The steps whose result is not in the edited workbook, each with its reason. */
  skippedSteps: string[];
  /** The steps whose result is in the edited workbook but not in the saved file. */
  missingSteps: string[];
}

/** Returns the reason instead when the step must be skipped. */
const createStepEntry = (
  { permittedRange }: Scenario,
  step: Step,
  { sheet, workbook }: EditedWorkbook,
): UndoEntry | string => {
  if (sheet.source.kind !== 'worksheet') return 'no visible worksheet';
  try {
    const entry = step.createEntry(sheet, workbook);
    const excessRange = entry.ranges.find(
      (range) => permittedRange && !containsRange(permittedRange, range),
    );
    return excessRange ? `merged areas extend it to ${formatRangeReference(excessRange)}` : entry;
  } catch (error) {
    if (error instanceof CommandError) return error.code;
    throw error;
  }
};

const applySteps = (scenario: Scenario, workbook: Workbook): EditedWorkbook => {
  const worksheet = getVisibleSheets(workbook).find(({ source }) => source.kind === 'worksheet');
  const edited: EditedWorkbook = {
    workbook,
    sheet: worksheet ?? getSheetAt(workbook),
    skipReasons: new Map(),
  };
  for (const step of scenario.steps) {
    const entry = createStepEntry(scenario, step, edited);
    if (typeof entry === 'string') {
      edited.skipReasons.set(step, entry);
    } else {
      edited.workbook = applyPatch(edited.workbook, entry.after);
      edited.sheet = getSheet(edited.workbook, entry.sheetId);
    }
  }
  return edited;
};

/** Edits and saves `original`, then reopens the saved file to look for each edit. */
export const runScenario = async (
  scenario: Scenario,
  original: Workbook,
): Promise<ScenarioResult> => {
  const { workbook, sheet, skipReasons } = applySteps(scenario, original);
  const bytes = await saveWorkbook(workbook, PHOTOS, sheet.id);
  const saved = await loadWorkbook(bytes);
  const savedSheet = getSheetAt(saved, workbook.sheets.indexOf(sheet));
  const result: ScenarioResult = { bytes, skippedSteps: [], missingSteps: [] };
  for (const step of scenario.steps) {
    if (skipReasons.has(step) || !(await step.isApplied(sheet, workbook))) {
      const reason = skipReasons.get(step) ?? 'another step changed its result';
      result.skippedSteps.push(`${step.label} (${reason})`);
    } else if (!(await step.isApplied(savedSheet, saved))) {
      result.missingSteps.push(step.label);
    }
  }
  return result;
};
