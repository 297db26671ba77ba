import { openLedger } from '../../../src/ledger/storage/openLedger';
import { TEST_TODAY } from '../../support/nodePorts';
import { WRITE_STEPS } from './writeSteps';

/** Opens the ledger with a fixed clock and per-step ids, so that a step always writes the same rows. */
export async function openStepRunner(ports, scope) {
  ports.device.getCurrentTime = () => new Date(`${TEST_TODAY}T13:00:00`);
  const ledger = await openLedger(ports);

  function runStep(stepIndex) {
    let idCount = 0;
    ports.device.createId = () => `step-${stepIndex}-id-${idCount++}`;
    return WRITE_STEPS[stepIndex].run({ ...scope, ledger, ports });
  }
  return { ledger, runStep };
}
