import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { loadWorkbook } from '@test/workbooks';

import { skipIfUnreadable } from '@/workbook/fileErrors';

import { runScenario } from './roundtrip/runScenario';
import { SCENARIOS } from './roundtrip/scenarios';
import type { Scenario } from './roundtrip/step';

/** Resolves to whether the saved file holds every edit of `scenario`. */
const convertFile = async (
  scenario: Scenario,
  inputPath: string,
  outputDirectory: string,
): Promise<boolean> => {
  const fileName = path.basename(inputPath);
  const workbook = await skipIfUnreadable(loadWorkbook(await readFile(inputPath)));
  if (!workbook) {
    console.log(`${fileName}: refused`);
    return false;
  }
  const { bytes, skippedSteps, missingSteps } = await runScenario(scenario, workbook);
  await writeFile(path.join(outputDirectory, fileName), bytes);
  for (const step of skippedSteps) console.log(`${fileName}: skipped: ${step}`);
  if (missingSteps.length > 0) throw new Error(`the saved file lacks: ${missingSteps.join(', ')}`);
  return skippedSteps.length === 0;
};

const convertDirectory = async (
  scenario: Scenario,
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> => {
  if (path.resolve(inputDirectory) === path.resolve(outputDirectory)) {
    throw new Error(`OUTPUT_DIRECTORY ${outputDirectory} must differ from INPUT_DIRECTORY`);
  }
  const entries = await readdir(inputDirectory, { withFileTypes: true });
  const fileNames = entries.filter((entry) => !entry.isDirectory()).map(({ name }) => name);
  await mkdir(outputDirectory, { recursive: true });
  let completeCount = 0;
  for (const fileName of fileNames.sort()) {
    try {
      const inputPath = path.join(inputDirectory, fileName);
      if (await convertFile(scenario, inputPath, outputDirectory)) completeCount += 1;
    } catch (error) {
      console.error(`${fileName}: failed:`, error);
      process.exitCode = 1;
    }
  }
  console.log(`${completeCount} of ${fileNames.length} files took every edit`);
};

const [scenarioName = '', inputDirectory, outputDirectory, ...extraArguments] =
  process.argv.slice(2);
const scenario = SCENARIOS.get(scenarioName);
if (!scenario || !inputDirectory || !outputDirectory || extraArguments.length > 0) {
  const scenarioNames = [...SCENARIOS.keys()].join('|');
  console.error(`Usage: npm run roundtrip -- ${scenarioNames} INPUT_DIRECTORY OUTPUT_DIRECTORY`);
  process.exitCode = 2;
} else {
  convertDirectory(scenario, inputDirectory, outputDirectory).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
