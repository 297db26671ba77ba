import { Refusal } from '../../values/refusal';
import type { ReadContext } from '../context';
import type { Ledger, LedgerPorts } from '../Ledger';
import { readPointer, writePointer } from '../storage/pointer';
import { ignoreCleanupError } from '../storage/storageErrors';
import { switchLedger } from './switchLedger';

type FileAccess = Pick<ReadContext, 'files'>;

export async function hasReplacedLedger({ files }: FileAccess): Promise<boolean> {
  return Boolean((await readPointer(files))?.replacedDirectory);
}

export async function getReplacedDirectory({ files }: FileAccess): Promise<string> {
  const directory = (await readPointer(files))?.replacedDirectory;
  if (!directory) throw new Refusal('undoExpired');
  return directory;
}

/** Exchanges the active ledger and the replaced one, so a second call reverses the first. */
export async function swapReplacedLedger(ledger: Ledger, ports: LedgerPorts): Promise<void> {
  await switchLedger(ledger, ports, {
    activeDirectory: await ledger.read(getReplacedDirectory),
    replacedDirectory: ledger.getDirectory(),
  });
}

export async function deleteReplacedLedger(context: ReadContext): Promise<void> {
  const { files, directory } = context;
  const replacedDirectory = await getReplacedDirectory(context);
  await writePointer(files, { activeDirectory: directory, replacedDirectory: null });
  await files.removePath(replacedDirectory).catch(ignoreCleanupError);
}
