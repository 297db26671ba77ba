import { rmSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeOnboarding } from '../../src/ledger/settings/commands';
import { openLedger } from '../../src/ledger/storage/openLedger';
import { addDays } from '../../src/values/day';
import { ENTRY_TYPES, JOB_STATUSES } from '../../src/values/enums';
import { addNote, addPhoto, NO_IMAGE } from '../support/attachments';
import { createNodePorts } from '../support/nodePorts';
import { addClient, addEntry, addJob, addProject, setPro } from '../support/records';
import { createTemporaryDirectory } from '../support/testLedger';
import { createBackupFile, restoreBackupFile } from './support/backupFiles';
import { captureContent } from './support/ledgerContent';
import { getRunCount, TEST_OPTIONS } from './support/runConfig';

const RUN_COUNT = getRunCount(10);

const generateList = (arbitrary) => fc.array(arbitrary, { maxLength: 3 });
// The prefix keeps the text from being blank.
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => `x${text}`);
const entryArbitrary = fc.record({
  type: fc.constantFrom(...ENTRY_TYPES),
  amount: fc.integer({ min: 1, max: 1e9 }).map(String),
  isRefund: fc.boolean(),
  date: fc.nat(3650).map((dayCount) => addDays('2017-01-01', dayCount)),
  description: textArbitrary,
});
const photoArbitrary = fc.record({
  caption: textArbitrary,
  bytes: fc.option(fc.uint8Array({ maxLength: 5000, size: 'max' })),
});
const jobArbitrary = fc.record({
  title: textArbitrary,
  status: fc.constantFrom(...JOB_STATUSES),
  entries: generateList(entryArbitrary),
  notes: generateList(textArbitrary),
  photos: generateList(photoArbitrary),
});
const ledgerArbitrary = fc.record({
  currencyCode: fc.constantFrom('EUR', 'JPY', 'KWD'),
  clients: generateList(
    fc.record({ name: textArbitrary, hasProject: fc.boolean(), jobs: generateList(jobArbitrary) }),
  ),
});

async function addGeneratedJob(ledger, { entries, notes, photos, ...fields }, imagePath) {
  const jobId = await addJob(ledger, fields);
  for (const entry of entries) await addEntry(ledger, { ...entry, jobId });
  for (const body of notes) await addNote(ledger, { jobId, body });
  for (const { caption, bytes } of photos) {
    if (bytes) writeFileSync(imagePath, bytes);
    const image = bytes ? { kind: 'picked', path: imagePath } : NO_IMAGE;
    await addPhoto(ledger, { jobId, caption, image });
  }
}

async function fillLedger(ledger, { currencyCode, clients }, imagePath) {
  await ledger.write(completeOnboarding, { currencyCode, dateFormat: 'DMY' });
  await setPro(ledger, true);
  for (const { name, hasProject, jobs } of clients) {
    const links = { clientId: await addClient(ledger, { name }) };
    if (hasProject) links.projectId = await addProject(ledger, links);
    for (const job of jobs) await addGeneratedJob(ledger, { ...job, ...links }, imagePath);
  }
}

test(
  `${RUN_COUNT} generated ledgers restore on a clean install with identical rows and photos`,
  TEST_OPTIONS,
  async () => {
    const directory = createTemporaryDirectory();
    await fc.assert(
      fc.asyncProperty(ledgerArbitrary, async (generatedLedger) => {
        const sourcePorts = createNodePorts(`${directory}/source`);
        const targetPorts = createNodePorts(`${directory}/target`);
        const source = await openLedger(sourcePorts);
        const target = await openLedger(targetPorts);
        try {
          await fillLedger(source, generatedLedger, `${directory}/picked.jpg`);

          await restoreBackupFile(target, targetPorts, await createBackupFile(source, sourcePorts));

          expect(await captureContent(target)).toEqual(await captureContent(source));
        } finally {
          await Promise.all([source.close(), target.close()]);
          rmSync(directory, { recursive: true });
        }
      }),
      { numRuns: RUN_COUNT },
    );
  },
);
