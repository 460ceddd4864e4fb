import { setTimeout as sleep } from 'node:timers/promises';

import range from 'lodash/range';

import { overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { repairOverwrite } from '@/actions/save/repairOverwrite';
import { useDraftsStore } from '@/stores/drafts.store';
import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';

import { createMemoryFileStore } from '../memoryFileStore';
import { confirmKeepRatio } from '../photoSession';
import { answerDialogs, buildOriginal, ORIGINAL_URI } from '../saveSession';
import { continueLatestDraft, restartApp } from '../session';
import { listFileKeys } from '../sessionEdits';
import { createTestDevice, type TestDevice } from '../testDevice';
import { createInterruptingFileStore, type InterruptionKind } from './interruptingFileStore';
import { JOB_STEPS, listContents } from './job';

// Each test covers about 80 runs of the whole job.
jest.setTimeout(600_000);

const ORIGINAL_CONTENTS = ['A1: Original'];
const FINAL_CONTENTS = ['A1: Checked', 'A2: Signed', 'B2: photo 48', 'B3: photo 200'];

/** Lets background work run up to its next file operation, so that none is left for the next run. */
const SETTLE_TIMEOUT_MS = 10;

interface JobRun {
  /** Names the interrupted operation in the message of a failed assertion. */
  operation: string | undefined;
  operationCount: number;
  files: TestDevice['files'];
  /** The contents of the steps that succeeded without a warning. */
  acknowledgedContents: string[];
}

/** With `isRetrying`, the user repeats a failed step and goes on. Otherwise the app exits after it. */
const runJob = async (
  kind: InterruptionKind,
  operationIndex: number,
  isRetrying: boolean,
): Promise<JobRun> => {
  const { files } = await restartApp({ files: new Map([[ORIGINAL_URI, await buildOriginal()]]) });
  const baseStore = createMemoryFileStore(files);
  const { store, operations, crash } = createInterruptingFileStore(baseStore, kind, operationIndex);
  const device = createTestDevice(files, store);
  const acknowledgedContents: string[] = [];

  const runSteps = async (): Promise<void> => {
    for (const { run, content } of JOB_STEPS) {
      if (!isRetrying && operations.length > operationIndex) return;
      const warnings = answerDialogs();
      const isSuccessful = (await run(device)) || (isRetrying && (await run(device)));
      if (content && isSuccessful && warnings.length === 0) acknowledgedContents.push(content);
    }
  };
  await Promise.race([runSteps(), crash]);
  await sleep(SETTLE_TIMEOUT_MS);
  const operation = operations[operationIndex];
  return { operation, operationCount: operations.length, files, acknowledgedContents };
};

/** Runs the job once for each of its file operations, and interrupts that operation. */
const runInterruptedJobs = async (
  kind: InterruptionKind,
  isRetrying = false,
): Promise<JobRun[]> => {
  const { operationCount } = await runJob(kind, Infinity, false);
  const runs: JobRun[] = [];
  for (const index of range(operationCount)) runs.push(await runJob(kind, index, isRetrying));
  return runs;
};

const restartCopy = ({ files }: JobRun): Promise<TestDevice> =>
  restartApp({ files: new Map(files) });

const listInterruptedOverwrites = () => useSaveRecoveryStore.getState().interruptedOverwrites;

/** Does what Home offers for a draft: Continue, Confirm for any queued photos, and Overwrite. */
const saveDraft = async (device: TestDevice): Promise<void> => {
  if (useDraftsStore.getState().drafts.length === 0) return;
  if ((await continueLatestDraft(device)) !== 'workbook') await confirmKeepRatio(device);
  await overwriteOriginal(device.services);
  await sleep(SETTLE_TIMEOUT_MS);
};

describe.each(['crash', 'error'] as const)('a restart after a %s at any file operation', (kind) => {
  let runs: JobRun[];
  beforeAll(async () => {
    runs = await runInterruptedJobs(kind);
  });

  it('keeps every acknowledged edit and shot', async () => {
    for (const run of runs) {
      const device = await restartCopy(run);

      await saveDraft(device);

      const contents = await listContents(device.files.get(ORIGINAL_URI));
      expect([run.operation, contents]).toEqual([
        run.operation,
        expect.arrayContaining(run.acknowledgedContents),
      ]);
    }
  });

  it.each(['finish', 'restore'] as const)(
    'leaves the whole old or the whole new file, at the latest after %s',
    async (repairKind) => {
      for (const run of runs) {
        const { services, files } = await restartCopy(run);

        for (const { saveId } of listInterruptedOverwrites()) {
          await repairOverwrite(services, saveId, repairKind);
        }

        const contents = await listContents(files.get(ORIGINAL_URI));
        expect([ORIGINAL_CONTENTS, FINAL_CONTENTS]).toContainEqual(contents);
      }
    },
  );

  it("keeps a staging file and a backup only if the user's file is torn", async () => {
    const operationsWithBackup: JobRun['operation'][] = [];
    for (const run of runs) {
      const device = await restartCopy(run);
      if (listFileKeys(device, 'storage/saves/').length > 0)
        operationsWithBackup.push(run.operation);
    }

    expect(operationsWithBackup).toEqual(kind === 'crash' ? [`writeFile ${ORIGINAL_URI}`] : []);
  });
});

describe('an error at any file operation', () => {
  it('is overcome by repeating the step', async () => {
    for (const { operation, files } of await runInterruptedJobs('error', true)) {
      const contents = await listContents(files.get(ORIGINAL_URI));

      expect([operation, contents]).toEqual([operation, FINAL_CONTENTS]);
    }
  });
});
