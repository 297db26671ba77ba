import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import fc from 'fast-check';
import { build } from 'vite';
import { beforeAll, expect, test } from 'vitest';
import { captureStateAfterRelaunch, createReferenceRun } from './support/referenceRun';
import { getRunCount, TEST_OPTIONS } from './support/runConfig';
import { WRITE_STEPS } from './support/writeSteps';

const RUN_COUNT = getRunCount(12);
const MAX_KILL_DELAY_MS = 120;
const BUNDLE_DIRECTORY = 'build/faults';

const { scope, states, copySnapshot } = await createReferenceRun();

// Bundling once spares each child process the TypeScript start-up.
beforeAll(async () => {
  await build({
    configFile: false,
    logLevel: 'error',
    build: {
      ssr: 'test/faults/support/writerProcess.ts',
      outDir: BUNDLE_DIRECTORY,
      rolldownOptions: { output: { entryFileNames: 'writerProcess.mjs' } },
    },
    ssr: { noExternal: true, external: ['better-sqlite3'] },
  });
}, 120_000);

/** Returns the index of the step that the child process had started last. */
async function runWriterUntilKilled(rootDirectory, { firstStepIndex, killDelayMs }) {
  const child = spawn(
    process.execPath,
    [
      `${BUNDLE_DIRECTORY}/writerProcess.mjs`,
      JSON.stringify({ rootDirectory, scope, firstStepIndex }),
    ],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), killDelayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

test('the write steps end in the state that they start from', () => {
  expect(states.at(-1)).toEqual(states[0]);
});

test(
  `${RUN_COUNT} kills lose no acknowledged write and leave no partial one`,
  TEST_OPTIONS,
  async () => {
    const startIndexes = [...WRITE_STEPS.keys()].filter((index) => !WRITE_STEPS[index].isUndo);
    const runArbitrary = fc.record({
      firstStepIndex: fc.constantFrom(...startIndexes),
      killDelayMs: fc.nat(MAX_KILL_DELAY_MS),
    });
    const pendingRuns = fc.sample(fc.noBias(runArbitrary), RUN_COUNT).values();
    const interruptedIndexes = new Set();

    async function processPendingRuns() {
      for (const run of pendingRuns) {
        const rootDirectory = copySnapshot(run.firstStepIndex);
        const stepIndex = await runWriterUntilKilled(rootDirectory, run);
        const state = await captureStateAfterRelaunch(rootDirectory);
        expect(states.slice(stepIndex, stepIndex + 2), WRITE_STEPS[stepIndex].name).toContainEqual(
          state,
        );
        rmSync(rootDirectory, { recursive: true });
        interruptedIndexes.add(stepIndex);
      }
    }
    await Promise.all(Array.from({ length: availableParallelism() }, processPendingRuns));
    console.info(`Interrupted ${interruptedIndexes.size} of ${WRITE_STEPS.length} write steps`);
  },
);
