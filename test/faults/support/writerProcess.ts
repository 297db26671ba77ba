import { writeSync } from 'node:fs';
import { createNodePorts } from '../../support/nodePorts';
import { openStepRunner } from './stepRunner';
import { WRITE_STEPS } from './writeSteps';

// Runs WRITE_STEPS in a loop until it is killed. Printing a step's index acknowledges all before it.

const { rootDirectory, scope, firstStepIndex } = JSON.parse(process.argv[2]);
const { runStep } = await openStepRunner(createNodePorts(rootDirectory), scope);

for (let stepIndex = firstStepIndex; ; stepIndex = (stepIndex + 1) % WRITE_STEPS.length) {
  writeSync(process.stdout.fd, `${stepIndex}\n`);
  await runStep(stepIndex);
}
