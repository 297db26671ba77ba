import { rmSync } from 'node:fs';
import { afterAll, describe, expect, test } from 'vitest';
import { isStorageFullError } from '../../src/ledger/storage/storageErrors';
import { createNodePorts } from '../support/nodePorts';
import { injectFaults } from './support/faultInjection';
import {
  captureState,
  captureStateAfterRelaunch,
  createReferenceRun,
} from './support/referenceRun';
import { IS_LONG_RUN, TEST_OPTIONS } from './support/runConfig';
import { openStepRunner } from './support/stepRunner';
import { WRITE_STEPS } from './support/writeSteps';

const CRASH_STRIDE = IS_LONG_RUN ? 1 : 5;
const DISTINCT_STEPS = WRITE_STEPS.flatMap(({ name, isRepeat }, stepIndex) =>
  isRepeat ? [] : [[name, stepIndex]],
);

const { scope, states, copySnapshot } = await createReferenceRun();

let faultCount = 0;
afterAll(() => console.info(`Injected ${faultCount} faults into ${DISTINCT_STEPS.length} writes`));

/** Runs the step with its 1st, 2nd, … call failing, until a run makes fewer calls than that. */
async function* failEachCall(stepIndex, { isCrash }) {
  const { isUndo } = WRITE_STEPS[stepIndex];
  for (let callNumber = 1; ; callNumber += isCrash ? CRASH_STRIDE : 1) {
    const rootDirectory = copySnapshot(isUndo ? stepIndex - 1 : stepIndex);
    const { ports, failCall, clearFault } = injectFaults(createNodePorts(rootDirectory));
    const { ledger, runStep } = await openStepRunner(ports, scope);
    if (isUndo) await runStep(stepIndex - 1);

    failCall(callNumber, { isCrash });
    const [{ reason: error }] = await Promise.allSettled([runStep(stepIndex)]);
    const wasReached = clearFault();
    const liveState = isCrash ? null : await captureState(ledger);
    await ledger.close();
    if (!wasReached) return;
    faultCount += 1;

    const relaunchState = await captureStateAfterRelaunch(rootDirectory);
    rmSync(rootDirectory, { recursive: true });
    yield { label: `callNumber=${callNumber}`, error, liveState, relaunchState };
  }
}

describe.each(DISTINCT_STEPS)('%s', TEST_OPTIONS, (_name, stepIndex) => {
  const [stateBefore, stateAfter] = states.slice(stepIndex);

  test('a full disk at any call is either reported with nothing changed, or harmless', async () => {
    expect.hasAssertions();
    for await (const run of failEachCall(stepIndex, { isCrash: false })) {
      const expectedState = run.error ? stateBefore : stateAfter;
      expect(run.liveState, run.label).toEqual(expectedState);
      expect(run.relaunchState, run.label).toEqual(expectedState);
      if (run.error) expect(run.error, run.label).toSatisfy(isStorageFullError);
    }
  });

  test('a crash before any call leaves the state before or the state after', async () => {
    expect(stateAfter).not.toEqual(stateBefore);
    for await (const run of failEachCall(stepIndex, { isCrash: true })) {
      expect([stateBefore, stateAfter], run.label).toContainEqual(run.relaunchState);
    }
  });
});
