export const STORAGE_DIRECTORIES = ['logos', 'signatures', 'attachments'] as const;
export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

/** A URI relative to the document directory, whose absolute path changes at each iOS update. */
export type StoredFileUri = string;

/** Builds the URI from `fileId`, so that the extension is the only part that comes from `sourceName`. */
export function createStoredFileUri(directory: StorageDirectory, fileId: string, sourceName: string): StoredFileUri {
  const extension = /\.[a-z0-9]{1,10}$/i.exec(sourceName)?.[0] ?? '';
  return `${directory}/${fileId}${extension.toLowerCase()}`;
}
