import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { afterAll, expect } from 'vitest';
import { findViolatedRule } from '../../../src/db/integrity';
import { hasReplacedLedger } from '../../../src/ledger/backup/replacedLedger';
import { getLastBackupTime } from '../../../src/ledger/backup/status';
import { getEntitlement } from '../../../src/ledger/plan/rules';
import { listLedgerDirectories } from '../../../src/ledger/storage/directories';
import { openLedger } from '../../../src/ledger/storage/openLedger';
import { getTrashDirectory } from '../../../src/ledger/storage/paths';
import { sweepStorage } from '../../../src/ledger/storage/sweep';
import { listPhotoFileNames } from '../../support/attachments';
import { createNodePorts, TEST_TODAY } from '../../support/nodePorts';
import { createBackupFile } from './backupFiles';
import { captureContent } from './ledgerContent';
import { openOnboardedLedger, seedRecords } from './seedRecords';
import { openStepRunner } from './stepRunner';
import { listFilesRecursively } from './storedFiles';
import { WRITE_STEPS } from './writeSteps';

export async function captureState(ledger) {
  return {
    ...(await captureContent(ledger)),
    isPro: (await ledger.read(getEntitlement)).isPro,
    lastBackupTime: await ledger.read(getLastBackupTime),
    hasReplacedLedger: await ledger.read(hasReplacedLedger),
  };
}

/** Launches on `rootDirectory`, expects a sound database and no stray file, and returns the state. */
export async function captureStateAfterRelaunch(rootDirectory) {
  const ports = createNodePorts(rootDirectory);
  const ledger = await openLedger(ports);
  await sweepStorage(ledger, ports);
  const state = await captureState(ledger);

  expect(await ledger.read(({ db }) => findViolatedRule(db))).toBeNull();
  expect(await listPhotoFileNames(ledger)).toEqual(Object.keys(state.sha256ByFileName).sort());
  expect(await listLedgerDirectories(ports.files)).toHaveLength(state.hasReplacedLedger ? 2 : 1);
  expect(listFilesRecursively(getTrashDirectory(ledger.getDirectory()))).toEqual([]);
  expect(listFilesRecursively(ports.files.cacheDirectory)).toEqual([]);
  await ledger.close();
  return state;
}

async function seedLedger(ports) {
  ports.device.getCurrentTime = () => new Date(`${TEST_TODAY}T12:00:00`);
  const ledger = await openOnboardedLedger(ports);
  const scope = {
    ...(await seedRecords(ledger)),
    backupPath: await createBackupFile(ledger, ports),
  };
  await ledger.close();
  return scope;
}

/**
 * Runs WRITE_STEPS without faults. `states[index]` is the state before that step, and
 * `copySnapshot(index)` returns a new root directory with the files of that state.
 */
export async function createReferenceRun() {
  const directory = fs.mkdtempSync(`${tmpdir()}/job-ledger-faults-`);
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  const ports = createNodePorts(`${directory}/reference`);
  const scope = await seedLedger(ports);

  let runner = await openStepRunner(ports, scope);
  const states = [await captureState(runner.ledger)];
  for (const [stepIndex, { isUndo }] of WRITE_STEPS.entries()) {
    // An undo offer does not survive a relaunch, so an undo step has no snapshot.
    if (!isUndo) {
      await runner.ledger.close();
      fs.cpSync(ports.files.dataDirectory, `${directory}/${stepIndex}`, { recursive: true });
      runner = await openStepRunner(ports, scope);
    }
    await runner.runStep(stepIndex);
    states.push(await captureState(runner.ledger));
  }
  await runner.ledger.close();

  function copySnapshot(stepIndex) {
    const rootDirectory = fs.mkdtempSync(`${directory}/run-`);
    fs.cpSync(`${directory}/${stepIndex}`, `${rootDirectory}/data`, { recursive: true });
    return rootDirectory;
  }
  return { scope, states, copySnapshot };
}
