import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { buildAttachment, buildDraft, buildOrder } from '@/test/builders';
import { createInstallation, deleteInstallations, type Installation } from '@/test/installation/createInstallation';
import { ATTACHMENT_URI, createPopulatedInstallation } from '@/test/installation/createPopulatedInstallation';
import { readState } from '@/test/installation/installationState';
import { restoreFile } from '@/test/installation/restoreFile';

import { getBackupStatus } from '../backupStatus';
import { createBackup } from '../createBackup';
import { CancellationError } from '../progress';
import { restoreBackup } from '../restoreBackup';
import { validateBackup } from '../validateBackup';

afterAll(deleteInstallations);

async function transferData(source: Installation, destination: Installation) {
  await restoreFile(destination, (await createBackup(source)).file.uri);
}

it('is tested on data that fills every table but drafts', async () => {
  const { tables } = await readState(await createPopulatedInstallation());

  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual(['drafts']);
});

it('gives an empty installation in another directory equal records, counters and file bytes', async () => {
  const source = await createPopulatedInstallation();
  const destination = await createInstallation();

  await transferData(source, destination);

  expect(await readState(destination)).toEqual(await readState(source));
});

it.each([
  ['is empty', new Uint8Array()],
  ['spans several chunks', randomBytes(1_300_000)],
  ['is a ZIP file', zipSync({ 'orderleaf-backup.json': randomBytes(100) })],
])('restores an attachment that %s', async (_description, bytes) => {
  const source = await createPopulatedInstallation();
  const destination = await createInstallation();
  await source.fileStore.writeBytes(source.fileStore.getDocumentUri(ATTACHMENT_URI), bytes);

  await transferData(source, destination);

  expect(await readState(destination)).toEqual(await readState(source));
});

it('keeps the record of an attachment whose file was missing', async () => {
  const source = await createPopulatedInstallation();
  const destination = await createInstallation();
  await source.fileStore.deleteFile(source.fileStore.getDocumentUri(ATTACHMENT_URI));

  await transferData(source, destination);

  expect((await readState(destination)).tables.attachments).toMatchObject([{ fileUri: 'attachments/missing.pdf' }]);
});

it('removes the previous records, files and draft', async () => {
  const source = await createPopulatedInstallation();
  const destination = await createInstallation({ orders: [buildOrder({ attachments: [buildAttachment()] })] });
  await destination.database.runInTransaction(({ drafts }) => drafts.save(buildDraft()));

  await transferData(source, destination);

  expect(await readState(destination)).toEqual(await readState(source));
});

it('can restore a second time on the same connection', async () => {
  const source = await createPopulatedInstallation();
  const destination = await createInstallation();
  await transferData(await createInstallation({ orders: [buildOrder()] }), destination);

  await transferData(source, destination);

  expect(await readState(destination)).toEqual(await readState(source));
});

it('records the date of the restored backup as the last backup', async () => {
  const source = await createPopulatedInstallation();
  const destination = await createInstallation();
  source.clock = { getCurrentTime: () => new Date('2027-01-05T12:00:00Z') };

  await transferData(source, destination);

  expect(await getBackupStatus(destination)).toMatchObject({ lastBackupAt: '2027-01-05T12:00:00.000Z' });
});

it('keeps the current data and removes the extracted files after a cancellation', async () => {
  const source = await createPopulatedInstallation();
  await source.fileStore.writeBytes(source.fileStore.getDocumentUri(ATTACHMENT_URI), randomBytes(1_300_000));
  const destination = await createInstallation({ orders: [buildOrder({ attachments: [buildAttachment()] })] });
  const stateBefore = await readState(destination);
  const backup = await validateBackup(destination, { uri: (await createBackup(source)).file.uri, sizeBytes: null });
  const controller = new AbortController();

  const restore = restoreBackup(destination, backup, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(restore).rejects.toThrow(CancellationError);
  expect(await readState(destination)).toEqual(stateBefore);
});

describe('with a full database', () => {
  let source: Installation;
  let destination: Installation;

  function setMaxPageCount(pageCount: number) {
    return destination.database.runExclusive((connection) =>
      connection.execute(`PRAGMA max_page_count = ${pageCount}`),
    );
  }

  beforeEach(async () => {
    source = await createInstallation({ orders: [buildOrder({ notes: 'x'.repeat(10_000) })] });
    destination = await createPopulatedInstallation();
    await setMaxPageCount(1);
  });

  it('keeps the current data', async () => {
    const stateBefore = await readState(destination);

    await expect(transferData(source, destination)).rejects.toMatchObject({ message: 'database or disk is full' });

    expect(await readState(destination)).toEqual(stateBefore);
  });

  it('succeeds once space is free', async () => {
    await Promise.allSettled([transferData(source, destination)]);
    await setMaxPageCount(1000);

    await transferData(source, destination);

    expect(await readState(destination)).toEqual(await readState(source));
  });
});
