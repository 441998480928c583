import { z } from 'zod';

import { STORAGE_DIRECTORIES, type StorageDirectory } from '@/domain/storedFile';

import { BackupError } from './BackupError';

/** The version of the archive's layout. The snapshot carries the version of the schema itself. */
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'orderleaf-backup.json';
export const SNAPSHOT_PATH = 'orderleaf.db';

const STORED_FILE_PATTERN = /^(\w+)\/[\w-]+(\.\w+)?$/;

const versionSchema = z.object({ formatVersion: z.int().positive() });
const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  entries: z.array(z.object({ path: z.string(), sizeBytes: z.int(), crc32: z.int() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(text: string): Manifest {
  const json = parseJson(text);

  // A later format may have other fields, so the version is checked first.
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion ?? FORMAT_VERSION;
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('newer', `formatVersion=${formatVersion}`);
  }

  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new BackupError('altered', `path=${MANIFEST_PATH}, error=${result.error.message}`);
  }
  return result.data;
}

/** Throws unless `path` names a file directly inside a storage directory. */
export function requireStorageDirectory(path: string): StorageDirectory {
  const directoryName = STORED_FILE_PATTERN.exec(path)?.[1];
  const directory = STORAGE_DIRECTORIES.find((name) => name === directoryName);
  if (!directory) {
    throw new BackupError('unsafePath', `path=${path}`);
  }
  return directory;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('altered', `path=${MANIFEST_PATH}, error=${String(error)}`);
  }
}
