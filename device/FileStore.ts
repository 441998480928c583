import type { StoredFileUri } from '@/domain/storedFile';

/** Every `uri` is absolute. Methods that write create the missing parent directories. */
export interface FileStore {
  getDocumentUri(storedFileUri: StoredFileUri): string;
  getCacheUri(relativePath: string): string;
  /** Resolves to null when the file is missing. */
  getSizeBytes(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
}
