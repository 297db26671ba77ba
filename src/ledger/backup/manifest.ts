import { z } from 'zod';
import type { FilePort } from '../../ports/files';
import { createCheckpoint, type TaskOptions } from '../../values/task';
import { DATABASE_FILE_NAME } from '../storage/paths';
import { BackupError } from './BackupError';
import { RECORD_KINDS } from './recordCounts';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const FORMAT_HEADER = { format: 'contractor-job-ledger-backup', formatVersion: 1 } as const;

/** The fields that every future format version must keep. */
const headerSchema = z.object({
  format: z.literal(FORMAT_HEADER.format),
  formatVersion: z.int().positive(),
});

const manifestSchema = headerSchema.extend({
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
  counts: z.record(z.enum(RECORD_KINDS), z.int()),
  sha256ByPath: z.record(z.string(), z.string()).refine((hashes) => DATABASE_FILE_NAME in hashes),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(text: string, maxSchemaVersion: number): Manifest {
  const json: unknown = JSON.parse(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('foreign');
  if (header.data.formatVersion > FORMAT_HEADER.formatVersion) throw new BackupError('newer');
  const manifest = manifestSchema.parse(json);
  if (manifest.schemaVersion > maxSchemaVersion) throw new BackupError('newer');
  return manifest;
}

/** `paths` are relative to `directory`. */
export async function hashFiles(
  files: FilePort,
  directory: string,
  paths: string[],
  options?: TaskOptions,
): Promise<Manifest['sha256ByPath']> {
  const checkpoint = createCheckpoint(options);
  const sha256ByPath: Manifest['sha256ByPath'] = {};
  for (const [index, path] of paths.entries()) {
    await checkpoint(index / paths.length);
    sha256ByPath[path] = await files.hashFile(`${directory}/${path}`);
  }
  return sha256ByPath;
}
