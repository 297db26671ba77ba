import { splitPath, type FilePort } from '../../ports/files';

// The pointer is an empty file named active.<sequence>.<active name>[.<replaced name>], and the
// highest sequence wins. Its whole state is in its name, so creating it is an atomic switch.

const POINTER_FILE_NAME = /^active\.(\d+)\.([\w-]+)(?:\.([\w-]+))?$/;

export interface LedgerSelection {
  activeDirectory: string;
  /** The ledger that the last restore replaced. */
  replacedDirectory: string | null;
}

export interface Pointer extends LedgerSelection {
  path: string;
  sequence: number;
}

/** Returns the current pointer first, then any superseded ones. */
export async function listPointers(files: FilePort): Promise<Pointer[]> {
  const toPath = (name: string) => `${files.dataDirectory}/${name}`;
  return (await files.listDirectory(files.dataDirectory))
    .flatMap(({ name }) => {
      const [, sequence, activeName, replacedName] = POINTER_FILE_NAME.exec(name) ?? [];
      if (activeName === undefined) return [];
      return {
        path: toPath(name),
        sequence: Number(sequence),
        activeDirectory: toPath(activeName),
        replacedDirectory: replacedName === undefined ? null : toPath(replacedName),
      };
    })
    .sort((first, second) => second.sequence - first.sequence);
}

export async function readPointer(files: FilePort): Promise<Pointer | null> {
  return (await listPointers(files))[0] ?? null;
}

/** Rejects only if the previous pointer is still the current one. */
export async function writePointer(
  files: FilePort,
  { activeDirectory, replacedDirectory }: LedgerSelection,
): Promise<void> {
  const sequence = ((await readPointer(files))?.sequence ?? 0) + 1;
  const names = [activeDirectory, replacedDirectory].flatMap((directory) =>
    directory === null ? [] : splitPath(directory).name,
  );
  const path = `${files.dataDirectory}/active.${sequence}.${names.join('.')}`;
  try {
    await files.writeText(path, '');
  } catch (error) {
    // A write can fail after it has created the file.
    if (!(await files.exists(path))) throw error;
  }
}
