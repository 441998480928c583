export interface ZipEntry {
  path: string;
  sizeBytes: number;
  /** Unsigned. */
  crc32: number;
}
