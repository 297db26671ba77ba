import { openLedger } from '../../src/ledger/storage/openLedger';
import type { Ports } from '../../src/ports';
import { addSampleRecords } from '../sample/addSampleRecords';
import { updateDevSettings } from './devSettings';
import { storeLayoutDirection } from './layoutDirection';

// The app holds the only database connection, so these run after a reload, before it mounts.

const STORAGE_KEY = 'startupAction';

async function removeAppData({ files }: Ports): Promise<void> {
  await files.removePath(files.dataDirectory);
  await files.removePath(files.cacheDirectory);
}

async function loadSample(ports: Ports): Promise<void> {
  await removeAppData(ports);
  const ledger = await openLedger(ports);
  try {
    await ledger.write(addSampleRecords);
  } finally {
    await ledger.close();
  }
}

async function reinstallApp(ports: Ports): Promise<void> {
  await removeAppData(ports);
  updateDevSettings({ needsRestore: true });
}

const STARTUP_ACTIONS = { loadSample, reinstallApp };
type ActionName = keyof typeof STARTUP_ACTIONS;

export function requestStartupAction(name: ActionName): void {
  sessionStorage.setItem(STORAGE_KEY, name);
  // Every action removes the app's data, which includes the direction.
  storeLayoutDirection('ltr');
  location.reload();
}

/** Returns the error message if the action fails. */
export async function runPendingStartupAction(ports: Ports): Promise<string | null> {
  const name = sessionStorage.getItem(STORAGE_KEY) as ActionName | null;
  sessionStorage.removeItem(STORAGE_KEY);
  try {
    if (name) await STARTUP_ACTIONS[name](ports);
    return null;
  } catch (error) {
    return String(error);
  }
}
