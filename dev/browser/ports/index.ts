import type { Ports } from '../../../src/ports';
import { createBrowserDatabase } from './database';
import { browserDevice } from './device';
import { browserFiles } from './files';

export async function createBrowserPorts(): Promise<Ports> {
  await browserFiles.makeDirectory(browserFiles.cacheDirectory);
  return { database: createBrowserDatabase(), files: browserFiles, device: browserDevice } as Ports;
}
