import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { restoreBackup } from '../../src/ledger/backup/restoreBackup';
import { saveBackup } from '../../src/ledger/backup/saveBackup';
import { pickAndStageBackup } from '../../src/ledger/backup/stageBackup';
import { addPhoto } from '../support/attachments';
import { createNodePorts } from '../support/nodePorts';
import { addJob, setPro } from '../support/records';
import { openOnboardedLedger } from './support/seedRecords';

// Usage: node --expose-gc --import tsx test/faults/measureMemory.ts <photo count> <megabytes each>

const BYTES_PER_MEGABYTE = 1e6;
const SAMPLE_PROGRESS_STEP = 0.02;
const [photoCount, megabytesPerPhoto] = process.argv.slice(2).map(Number);

/** Prints the peak size of the heap and buffers that survive garbage collection. */
async function measureLiveMemory(label, runTask) {
  let peakByteCount = 0;
  let nextSampleFraction = 0;
  function sampleMemory(fraction) {
    if (fraction < nextSampleFraction) return;
    nextSampleFraction = fraction + SAMPLE_PROGRESS_STEP;
    // Buffers are freed in the background, and the second collection waits for that.
    globalThis.gc();
    globalThis.gc();
    const { heapUsed, external } = process.memoryUsage();
    peakByteCount = Math.max(peakByteCount, heapUsed + external);
  }
  await runTask({ onProgress: sampleMemory });
  console.log(`${label}: ${Math.round(peakByteCount / BYTES_PER_MEGABYTE)} MB live`);
}

async function addPhotos(ledger, imagePath) {
  for (let index = 0; index < megabytesPerPhoto; index += 1)
    fs.appendFileSync(imagePath, randomBytes(BYTES_PER_MEGABYTE));
  await setPro(ledger, true);
  const fields = { jobId: await addJob(ledger), image: { kind: 'picked', path: imagePath } };
  for (let index = 0; index < photoCount; index += 1) await addPhoto(ledger, fields);
}

async function measureBackupAndRestore(rootDirectory) {
  const ports = createNodePorts(rootDirectory);
  const ledger = await openOnboardedLedger(ports);
  await addPhotos(ledger, `${rootDirectory}/picked.jpg`);

  await measureLiveMemory('backup', (options) => saveBackup(ledger, ports, options));
  ports.documents.queueDocument(ports.documents.savedDocuments[0].path);
  await measureLiveMemory('restore', async (options) =>
    restoreBackup(ledger, ports, await pickAndStageBackup(ports, options)),
  );
  await ledger.close();
  console.log(`peak resident set: ${Math.round(process.resourceUsage().maxRSS / 1024)} MiB`);
}

const rootDirectory = fs.mkdtempSync(`${tmpdir()}/job-ledger-`);
measureBackupAndRestore(rootDirectory).finally(() => fs.rmSync(rootDirectory, { recursive: true }));
