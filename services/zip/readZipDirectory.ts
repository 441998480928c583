// fflate cannot do this: `unzipSync` needs the whole archive in memory, and the streaming `Unzip` finds the end of an
// entry by its signature, which splits an attachment that is a ZIP file itself, such as a spreadsheet.
// The field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
import { strFromU8 } from 'fflate';
import findLastIndex from 'lodash/findLastIndex';

import type { FileStore } from '@/device/FileStore';

import type { ZipEntry } from './ZipEntry';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
/** fflate writes it as the only extra field, with all three values. */
const ZIP64_EXTRA_FIELD = { compressedSize: 12, headerOffset: 20 };
const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 };
/** `size` includes the locator between this record and the end record. */
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 76, directorySize: 40, directoryOffset: 48 };

const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const MAX_TAIL_SIZE_BYTES = ZIP64_END_RECORD.size + END_RECORD.size + MAX_COMMENT_SIZE_BYTES;
/** Holds 500,000 entries, and keeps a damaged size field from exhausting the memory. */
const MAX_DIRECTORY_SIZE_BYTES = 64 * 1024 * 1024;

export interface DirectoryEntry extends ZipEntry {
  isCompressed: boolean;
  headerOffset: number;
}

export async function readZipDirectory(
  fileStore: FileStore,
  uri: string,
): Promise<DirectoryEntry[] | 'notZip' | 'truncated' | 'damaged'> {
  const fileSizeBytes = (await fileStore.getSizeBytes(uri)) ?? 0;
  const tail = await fileStore.readRange(uri, Math.max(fileSizeBytes - MAX_TAIL_SIZE_BYTES, 0), MAX_TAIL_SIZE_BYTES);
  const directory = locateDirectory(tail, fileSizeBytes - tail.length);

  if (!directory) {
    const head = await fileStore.readRange(uri, 0, LOCAL_HEADER.size);
    return fileSizeBytes === 0 || readInteger(head, 0, 4) === LOCAL_HEADER.signature ? 'truncated' : 'notZip';
  }
  if (directory.sizeBytes > MAX_DIRECTORY_SIZE_BYTES) {
    return 'damaged';
  }
  return parseDirectory(await fileStore.readRange(uri, directory.offset, directory.sizeBytes));
}

/** Resolves to null when the entry has no header or ends outside the archive. */
export async function findContentOffset(
  fileStore: FileStore,
  uri: string,
  entry: DirectoryEntry,
): Promise<number | null> {
  const maxOffset = ((await fileStore.getSizeBytes(uri)) ?? 0) - entry.sizeBytes;
  if (entry.headerOffset > maxOffset) {
    return null;
  }

  const header = await fileStore.readRange(uri, entry.headerOffset, LOCAL_HEADER.size);
  const variableSize =
    readInteger(header, LOCAL_HEADER.nameLength, 2) + readInteger(header, LOCAL_HEADER.extraLength, 2);
  const contentOffset = entry.headerOffset + LOCAL_HEADER.size + variableSize;

  return readInteger(header, 0, 4) === LOCAL_HEADER.signature && contentOffset <= maxOffset ? contentOffset : null;
}

function locateDirectory(tail: Uint8Array, tailOffset: number): { offset: number; sizeBytes: number } | null {
  const endIndex = findLastIndex(tail, (_byte, index) => readInteger(tail, index, 4) === END_RECORD.signature);
  if (endIndex < 0 || endIndex + END_RECORD.size > tail.length) {
    return null;
  }

  const zip64Index = endIndex - ZIP64_END_RECORD.size;
  const isZip64 = zip64Index >= 0 && readInteger(tail, zip64Index, 4) === ZIP64_END_RECORD.signature;
  const [record, recordIndex, fieldSize] = isZip64 ? [ZIP64_END_RECORD, zip64Index, 8] : [END_RECORD, endIndex, 4];
  const offset = readInteger(tail, recordIndex + record.directoryOffset, fieldSize);
  const sizeBytes = readInteger(tail, recordIndex + record.directorySize, fieldSize);

  // In a truncated archive, the last end record can be that of an entry which is a ZIP file itself.
  return offset + sizeBytes === tailOffset + recordIndex ? { offset, sizeBytes } : null;
}

function parseDirectory(directory: Uint8Array): DirectoryEntry[] | 'damaged' {
  const entries: DirectoryEntry[] = [];
  let header = directory;

  while (header.length > 0) {
    if (readInteger(header, 0, 4) !== DIRECTORY_HEADER.signature) {
      return 'damaged';
    }

    const nameEnd = DIRECTORY_HEADER.size + readInteger(header, DIRECTORY_HEADER.nameLength, 2);
    entries.push({
      path: strFromU8(header.subarray(DIRECTORY_HEADER.size, nameEnd), true),
      sizeBytes: readExtensibleField(header, nameEnd, 'compressedSize'),
      crc32: readInteger(header, DIRECTORY_HEADER.crc32, 4),
      isCompressed: readInteger(header, DIRECTORY_HEADER.method, 2) !== 0,
      headerOffset: readExtensibleField(header, nameEnd, 'headerOffset'),
    });

    const extraEnd = nameEnd + readInteger(header, DIRECTORY_HEADER.extraLength, 2);
    header = header.subarray(extraEnd + readInteger(header, DIRECTORY_HEADER.commentLength, 2));
  }
  return entries;
}

/** A value above 4 GiB is in the ZIP64 extra field. */
function readExtensibleField(header: Uint8Array, extraOffset: number, field: keyof typeof ZIP64_EXTRA_FIELD): number {
  const value = readInteger(header, DIRECTORY_HEADER[field], 4);
  return value === ZIP64_MARKER ? readInteger(header, extraOffset + ZIP64_EXTRA_FIELD[field], 8) : value;
}

/** Unsigned and little-endian. Bytes past the end count as zero. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}
