import { randomUUID } from 'node:crypto';
import { nodeDatabase } from './nodeDatabase';
import { createNodeFiles } from './nodeFiles';

export const TEST_TODAY = '2027-01-15';

/** Its clock starts at local noon on TEST_TODAY and advances 1 ms per call. */
function createTestDevice() {
  let time = new Date(`${TEST_TODAY}T12:00:00`).getTime();
  return {
    getLocale: () => ({
      languageTags: ['en-IE'],
      currencyCode: 'EUR',
      decimalSeparator: '.',
      groupingSeparator: ',',
    }),
    getCurrentTime: () => new Date(time++),
    setCurrentTime(instant) {
      time = new Date(instant).getTime();
    },
    createId: () => randomUUID(),
  };
}

export function createNodePorts(rootDirectory) {
  return {
    database: nodeDatabase,
    files: createNodeFiles(rootDirectory),
    device: createTestDevice(),
  };
}
