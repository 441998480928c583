/** The messages of SQLite, Android and iOS. The native modules expose no distinct error code. */
const STORAGE_FULL_PATTERN = /database or disk is full|ENOSPC|No space left|enough space|out of space/i;

/** Accepts an `Error`, and the serialized error of an RTK Query endpoint. */
export function isStorageFullError(error: unknown): boolean {
  const message = typeof error === 'object' && error !== null && 'message' in error ? error.message : error;
  return STORAGE_FULL_PATTERN.test(String(message));
}
