/** Characters that a file system rejects, and those that end or escape the path of a file URI. */
const INVALID_CHARACTER_PATTERN = /[\p{Control}/\\:*?"<>|#%[\]{}^`]/gu;

export function sanitizeFileName(fileName: string): string {
  // A leading point would hide the file.
  return fileName.trim().replace(INVALID_CHARACTER_PATTERN, '-').replace(/^\./, '-');
}
