import { buf as calculateCrc32 } from 'crc-32';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, type Unzipped, zipSync } from 'fflate';
import omit from 'lodash/omit';
import { randomUUID } from 'node:crypto';

import { buildAttachment, buildOrder } from '@/test/builders';
import { openNodeSqlConnection } from '@/test/database/openNodeSqlConnection';
import { createInstallation, deleteInstallations, type Installation } from '@/test/installation/createInstallation';
import { ATTACHMENT_URI, createPopulatedInstallation } from '@/test/installation/createPopulatedInstallation';
import { listFiles, readState } from '@/test/installation/installationState';
import { restoreFile } from '@/test/installation/restoreFile';

import { catchBackupError } from '../BackupError';
import { MANIFEST_PATH, SNAPSHOT_PATH } from '../backupFormat';
import { createBackup } from '../createBackup';
import { validateBackup } from '../validateBackup';

let source: Installation;
let archive: Buffer;
let entries: Unzipped;

beforeAll(async () => {
  source = await createPopulatedInstallation();
  archive = Buffer.from(await source.fileStore.readBytes((await createBackup(source)).file.uri));
  entries = unzipSync(archive);
});

afterAll(deleteInstallations);

async function writeFile(bytes: Uint8Array) {
  const uri = source.fileStore.getCacheUri(randomUUID());
  await source.fileStore.writeBytes(uri, bytes);
  return { uri, sizeBytes: bytes.length };
}

function invertByte(index: number) {
  return archive.with(index, archive[index] ^ 0xff);
}

function zipEntries(archiveEntries: Unzipped) {
  return zipSync(archiveEntries, { level: 0 });
}

/** Changes entries and updates the manifest, so that every checksum is valid. */
function rebuildArchive(changes: Unzipped) {
  const contents = omit({ ...entries, ...changes }, [MANIFEST_PATH]);
  const manifest = {
    ...JSON.parse(strFromU8(entries[MANIFEST_PATH])),
    entries: Object.entries(contents).map(([path, bytes]) => ({
      path,
      sizeBytes: bytes.length,
      crc32: calculateCrc32(bytes) >>> 0,
    })),
  };
  return zipEntries({ ...contents, [MANIFEST_PATH]: strToU8(JSON.stringify(manifest)) });
}

async function editSnapshot(sql: string) {
  const { uri } = await writeFile(entries[SNAPSHOT_PATH]);
  const connection = await openNodeSqlConnection(uri);
  await connection.executeScript(`PRAGMA foreign_keys = OFF; ${sql}`);
  await connection.close();
  return rebuildArchive({ [SNAPSHOT_PATH]: await source.fileStore.readBytes(uri) });
}

const TEXT = strToU8('Description,Quantity');

const INVALID_FILES: [string, string, () => Uint8Array | Promise<Uint8Array>][] = [
  ['a text file', 'foreign', () => TEXT],
  ['another ZIP file', 'foreign', () => zipSync({ 'items.csv': TEXT })],
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['half of a backup', 'truncated', () => archive.subarray(0, archive.length / 2)],
  ['a backup without its last byte', 'truncated', () => archive.subarray(0, -1)],
  [
    'a backup that ends with an attached ZIP file',
    'truncated',
    () => Buffer.concat([archive.subarray(0, 100), zipSync({ 'items.csv': TEXT })]),
  ],
  ['a changed byte in a record', 'altered', () => invertByte(archive.indexOf('Ring twice'))],
  [
    'a changed byte in an attachment',
    'altered',
    () => invertByte(archive.indexOf(ATTACHMENT_URI.repeat(2)) + ATTACHMENT_URI.length),
  ],
  ['a replaced attachment', 'altered', () => zipEntries({ ...entries, [ATTACHMENT_URI]: TEXT })],
  ['a removed attachment', 'altered', () => zipEntries(omit(entries, [ATTACHMENT_URI]))],
  ['an added entry', 'altered', () => zipEntries({ ...entries, 'attachments/extra.csv': TEXT })],
  ['a removed manifest', 'altered', () => zipEntries(omit(entries, [MANIFEST_PATH]))],
  ['a manifest that is not JSON', 'altered', () => zipEntries({ ...entries, [MANIFEST_PATH]: TEXT })],
  ['recompressed entries', 'altered', () => zipSync(entries)],
  ['a snapshot that is not a database', 'altered', () => rebuildArchive({ [SNAPSHOT_PATH]: TEXT })],
  [
    'a snapshot with an erased page',
    'altered',
    () => rebuildArchive({ [SNAPSHOT_PATH]: Buffer.from(entries[SNAPSHOT_PATH]).fill(0, 4096, 8192) }),
  ],
  ['an empty snapshot', 'altered', () => rebuildArchive({ [SNAPSHOT_PATH]: new Uint8Array() })],
  ['a snapshot without a table', 'altered', () => editSnapshot('DROP TABLE receiptLines')],
  ['a snapshot with orphan rows', 'altered', () => editSnapshot('DELETE FROM contacts')],
  ['a business without settings', 'altered', () => editSnapshot('DELETE FROM settings')],
  ['a later format', 'newer', () => zipEntries({ [MANIFEST_PATH]: strToU8('{"formatVersion":2}'), 'other/x': TEXT })],
  ['a later schema', 'newer', () => editSnapshot('PRAGMA user_version = 999')],
  ['an entry in a parent directory', 'unsafePath', () => rebuildArchive({ '../orderleaf.db': TEXT })],
  ['an entry that leaves its directory', 'unsafePath', () => rebuildArchive({ 'logos/../../x.png': TEXT })],
  ['an entry with an absolute path', 'unsafePath', () => rebuildArchive({ '/logos/x.png': TEXT })],
  [
    'a record that refers to a file outside',
    'unsafePath',
    () => editSnapshot("UPDATE attachments SET fileUri = 'SQLite/orderleaf.db'"),
  ],
];

it.each(INVALID_FILES)('rejects %s as %s and changes nothing', async (_description, reason, createBytes) => {
  const destination = await createInstallation({ orders: [buildOrder({ attachments: [buildAttachment()] })] });
  const stateBefore = await readState(destination);

  await expect(validateBackup(destination, await writeFile(await createBytes()))).rejects.toMatchObject({ reason });

  expect(await readState(destination)).toEqual(stateBefore);
  expect(listFiles(destination, 'cache')).toEqual([]);
});

it('lists the businesses of a valid backup with their order counts', async () => {
  const { businesses } = await validateBackup(await createInstallation(), await writeFile(archive));

  expect(businesses).toMatchObject([
    { business: { name: 'Juniper Café' }, orderCount: 1 },
    { business: { name: 'Alder Catering' }, orderCount: 1 },
  ]);
});

it('reports the missing space when the file itself does not fit', async () => {
  const destination = await createInstallation();
  destination.fileStore.getFreeSpaceBytes = async () => archive.length - 300;

  await expect(validateBackup(destination, await writeFile(archive))).rejects.toMatchObject({ missingSpaceBytes: 300 });
});

it('rejects contents that are larger than the free space', async () => {
  const destination = await createInstallation();
  destination.fileStore.getFreeSpaceBytes = async () => 1_000_000;
  const { uri } = await writeFile(rebuildArchive({ [ATTACHMENT_URI]: new Uint8Array(1_000_001) }));

  await expect(validateBackup(destination, { uri, sizeBytes: null })).rejects.toMatchObject({
    reason: 'insufficientSpace',
  });
});

it('names a cause or restores equal data, whichever byte after the snapshot changes', async () => {
  const expectedState = await readState(source);
  const destination = await createPopulatedInstallation();
  const indexes = fc.integer({ min: entries[SNAPSHOT_PATH].length, max: archive.length - 1 });

  const property = fc.asyncProperty(indexes, async (index) => {
    await catchBackupError(restoreFile(destination, (await writeFile(invertByte(index))).uri));

    expect(await readState(destination)).toEqual(expectedState);
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
