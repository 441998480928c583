import type { StoredFileUri } from '@/domain/storedFile';

/** Every `uri` is absolute. Methods that write create the missing parent directories. */
export interface FileStore {
  getDocumentUri(storedFileUri: StoredFileUri): string;
  getCacheUri(relativePath: string): string;
  /** Resolves to null when the file is missing. */
  getSizeBytes(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Resolves to fewer than `length` bytes at the end of the file. Copy a picked file before reading it this way. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it is missing. */
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Resolves to the names of the direct children at the time of the call. A missing directory has none. */
  listDirectory(uri: string): Promise<string[]>;
  /** Also deletes the contents. Does nothing when the directory is missing. */
  deleteDirectory(uri: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
}
