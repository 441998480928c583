import { strToU8, Zip, zipSync } from 'fflate';
import sumBy from 'lodash/sumBy';

import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';

import { findContentOffset, readZipDirectory } from '../readZipDirectory';

const URI = 'file:///cache/archive.zip';
/** The standard check input of CRC-32. */
const ARCHIVE = zipSync({ 'a.txt': strToU8('123456789') }, { level: 0 });
const ENTRY = { path: 'a.txt', sizeBytes: 9, crc32: 0xcbf43926, isCompressed: false, headerOffset: 0 };

function storeArchive(bytes: Uint8Array) {
  const fileStore = createFakeFileStore();
  fileStore.files.set(URI, bytes);
  return fileStore;
}

describe('readZipDirectory', () => {
  it('reads the path, size and checksum of an entry', async () => {
    expect(await readZipDirectory(storeArchive(ARCHIVE), URI)).toEqual([ENTRY]);
  });

  it('finds the end record before trailing text', async () => {
    const archive = Buffer.concat([ARCHIVE, strToU8('comment')]);

    expect(await readZipDirectory(storeArchive(archive), URI)).toEqual([ENTRY]);
  });

  it('reads the ZIP64 end record of an archive with more than 65,535 entries', async () => {
    const files = Object.fromEntries(Array.from({ length: 65_536 }, (_value, index) => [index, new Uint8Array()]));

    const entries = await readZipDirectory(storeArchive(zipSync(files, { level: 0 })), URI);

    expect(entries.length).toBe(65_536);
  });

  it('reads a size and an offset above 4 GiB', async () => {
    const chunks = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    for (const [filename, size] of Object.entries({ large: 5_000_000_000, small: 1 })) {
      const file = { filename, size, crc: 0, compression: 0 };
      zip.add(file);
      // fflate reads only the length of a chunk, so the content needs no memory.
      file.ondata(null, { length: size }, true);
    }
    zip.end();
    const sizeBytes = sumBy(chunks, 'length');
    const tail = Buffer.concat([Buffer.alloc(70_000), chunks.at(-1)]);
    const fileStore = {
      getSizeBytes: async () => sizeBytes,
      readRange: async (_uri, offset, length) => tail.subarray(offset - sizeBytes).subarray(0, length),
    };

    expect(await readZipDirectory(fileStore, URI)).toMatchObject([
      { path: 'large', sizeBytes: 5_000_000_000, headerOffset: 0 },
      { path: 'small', sizeBytes: 1, headerOffset: 5_000_000_059 },
    ]);
  });
});

describe('findContentOffset', () => {
  it('skips the local header and the name', async () => {
    expect(await findContentOffset(storeArchive(ARCHIVE), URI, ENTRY)).toBe(35);
  });

  it.each([{ headerOffset: 1 }, { headerOffset: 2 ** 60 }, { sizeBytes: 100 }])('rejects %j', async (changes) => {
    expect(await findContentOffset(storeArchive(ARCHIVE), URI, { ...ENTRY, ...changes })).toBeNull();
  });
});
