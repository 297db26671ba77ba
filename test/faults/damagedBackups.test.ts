import { readFileSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { BackupError } from '../../src/ledger/backup/BackupError';
import { swapReplacedLedger } from '../../src/ledger/backup/replacedLedger';
import { addJob } from '../support/records';
import { createTestLedger } from '../support/testLedger';
import { createBackedUpLedger } from './support/testLedgers';
import { restoreBackupFile } from './support/backupFiles';
import { captureContent } from './support/ledgerContent';
import { getRunCount, TEST_OPTIONS } from './support/runConfig';
import { listAppFiles } from './support/storedFiles';

const RUN_COUNT = getRunCount(60);
// Roughly the size of the test backup's central directory.
const TAIL_BYTE_COUNT = 500;

const MUTATIONS = {
  flipBit: (bytes, offset, length) => bytes.with(offset, bytes[offset] ^ (1 << (length % 8))),
  zeroRange: (bytes, offset, length) => Uint8Array.from(bytes).fill(0, offset, offset + length),
  truncate: (bytes, offset) => bytes.subarray(0, offset),
  removeRange: (bytes, offset, length) =>
    Buffer.concat([bytes.subarray(0, offset), bytes.subarray(offset + length)]),
  repeatRange: (bytes, offset, length) =>
    Buffer.concat([bytes.subarray(0, offset + length), bytes.subarray(offset)]),
};

const damageArbitrary = fc.record({
  region: fc.constantFrom('anywhere', 'centralDirectory', 'entryContent'),
  mutation: fc.constantFrom(...Object.keys(MUTATIONS)),
  position: fc.nat(),
  entryIndex: fc.nat(),
  length: fc.integer({ min: 1, max: 64 }),
});

function applyDamage(zipBytes, { region, mutation, position, entryIndex, length }) {
  const mutateBytes = (bytes, offset) => MUTATIONS[mutation](bytes, offset, length);
  if (region === 'anywhere') return mutateBytes(zipBytes, position % zipBytes.length);
  if (region === 'centralDirectory')
    return mutateBytes(zipBytes, zipBytes.length - 1 - (position % TAIL_BYTE_COUNT));

  // Zipping again gives valid CRCs, so only the app's own checks can notice the damage.
  const bytesByPath = unzipSync(zipBytes, { filter: ({ originalSize }) => originalSize > 0 });
  const entries = Object.entries(bytesByPath);
  const [path, bytes] = entries[entryIndex % entries.length];
  return zipSync(
    { ...bytesByPath, [path]: mutateBytes(bytes, position % bytes.length) },
    { level: 0 },
  );
}

test(
  `${RUN_COUNT} damaged backups are each refused or restored identically`,
  TEST_OPTIONS,
  async () => {
    const { backupPath, backupContent } = await createBackedUpLedger();
    const zipBytes = readFileSync(backupPath);
    const { ledger, ports } = await createTestLedger();
    await addJob(ledger);
    const contentBefore = await captureContent(ledger);
    const countByOutcome = {};

    for (const damage of fc.sample(fc.noBias(damageArbitrary), RUN_COUNT)) {
      const label = JSON.stringify(damage);
      const filesBefore = listAppFiles(ports);
      writeFileSync(backupPath, applyDamage(zipBytes, damage));

      const [{ reason: error }] = await Promise.allSettled([
        restoreBackupFile(ledger, ports, backupPath),
      ]);

      expect(await captureContent(ledger), label).toEqual(error ? contentBefore : backupContent);
      if (error) {
        expect(error, label).toBeInstanceOf(BackupError);
        expect(listAppFiles(ports), label).toEqual(filesBefore);
      } else {
        await swapReplacedLedger(ledger, ports);
      }
      const outcome = error?.code ?? 'restored';
      countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
    }
    console.info(`Outcomes: ${JSON.stringify(countByOutcome)}`);
  },
);
