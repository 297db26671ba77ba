import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { addPhoto } from '../support/attachments';
import { createNodePorts } from '../support/nodePorts';
import { addJob, setPro } from '../support/records';
import { createBackupFile, restoreBackupFile } from './support/backupFiles';
import { openOnboardedLedger } from './support/seedRecords';

// Usage: node --expose-gc --import tsx test/faults/measureMemory.ts <megabytes of photos>

const BYTES_PER_MEGABYTE = 1e6;
const SAMPLE_INTERVAL_MS = 100;

/** Prints the peak of live memory (heap and buffers after a collection) and of the resident set. */
async function measurePeakMemory(label, operation) {
  let peakLiveBytes = 0;
  let peakResidentBytes = 0;
  const timer = setInterval(() => {
    globalThis.gc();
    const { heapUsed, external, rss } = process.memoryUsage();
    peakLiveBytes = Math.max(peakLiveBytes, heapUsed + external);
    peakResidentBytes = Math.max(peakResidentBytes, rss);
    timer.refresh();
  }, SAMPLE_INTERVAL_MS);
  const result = await operation().finally(() => clearInterval(timer));
  const formatSize = (byteCount) => `${Math.round(byteCount / BYTES_PER_MEGABYTE)} MB`;
  console.log(
    `${label}: live ${formatSize(peakLiveBytes)}, resident ${formatSize(peakResidentBytes)}`,
  );
  return result;
}

async function measureBackupAndRestore(rootDirectory, photoCount) {
  const ports = createNodePorts(rootDirectory);
  const ledger = await openOnboardedLedger(ports);
  await setPro(ledger, true);
  const jobId = await addJob(ledger);
  const image = { kind: 'picked', path: `${rootDirectory}/picked.jpg` };
  fs.writeFileSync(image.path, randomBytes(BYTES_PER_MEGABYTE));
  for (let index = 0; index < photoCount; index += 1) await addPhoto(ledger, { jobId, image });

  const backupPath = await measurePeakMemory('backup', () => createBackupFile(ledger, ports));
  await measurePeakMemory('restore', () => restoreBackupFile(ledger, ports, backupPath));
  await ledger.close();
}

const rootDirectory = fs.mkdtempSync(`${tmpdir()}/job-ledger-`);
measureBackupAndRestore(rootDirectory, Number(process.argv[2])).finally(() =>
  fs.rmSync(rootDirectory, { recursive: true }),
);
