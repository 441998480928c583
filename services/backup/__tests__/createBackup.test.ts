import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { buildDraft } from '@/test/builders';
import { deleteInstallations } from '@/test/installation/createInstallation';
import { ATTACHMENT_URI, createPopulatedInstallation } from '@/test/installation/createPopulatedInstallation';
import { listFiles } from '@/test/installation/installationState';

import { createBackup } from '../createBackup';
import { CancellationError } from '../progress';

afterAll(deleteInstallations);

async function createInstallationWithLargeFile() {
  const installation = await createPopulatedInstallation();
  await installation.fileStore.writeBytes(
    installation.fileStore.getDocumentUri(ATTACHMENT_URI),
    randomBytes(2_000_000),
  );
  return installation;
}

it('writes a standard ZIP file with the snapshot, the files and the manifest', async () => {
  const installation = await createPopulatedInstallation();

  const { file } = await createBackup(installation);

  expect(Object.keys(unzipSync(await installation.fileStore.readBytes(file.uri)))).toEqual([
    'orderleaf.db',
    'logos/cafe.png',
    'signatures/owner.png',
    'attachments/quote.pdf',
    'orderleaf-backup.json',
  ]);
});

it('leaves only the dated archive in the cache', async () => {
  const installation = await createPopulatedInstallation();

  await createBackup(installation);

  expect(listFiles(installation, 'cache')).toEqual(['exports/id-1/Orderleaf-backup-2027-01-08.zip']);
});

it('contains no text of the draft', async () => {
  const installation = await createPopulatedInstallation();
  await installation.database.runInTransaction(({ drafts }) => drafts.save(buildDraft({ notes: 'Unsaved note' })));

  const { file } = await createBackup(installation);

  expect(Buffer.from(await installation.fileStore.readBytes(file.uri)).includes('Unsaved note')).toBe(false);
});

it('counts a missing file instead of failing', async () => {
  const installation = await createPopulatedInstallation();
  await installation.fileStore.deleteFile(installation.fileStore.getDocumentUri(ATTACHMENT_URI));

  expect(await createBackup(installation)).toMatchObject({ missingFileCount: 1 });
});

it('writes a large file in chunks', async () => {
  const installation = await createInstallationWithLargeFile();
  const appendBytes = jest.spyOn(installation.fileStore, 'appendBytes');

  await createBackup(installation);

  expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBe(512 * 1024);
});

it('reports progress that rises to 1', async () => {
  const fractions: number[] = [];

  await createBackup(await createInstallationWithLargeFile(), { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
});

it('removes the partial archive after a cancellation', async () => {
  const installation = await createInstallationWithLargeFile();
  const controller = new AbortController();

  const creation = createBackup(installation, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(creation).rejects.toThrow(CancellationError);
  expect(listFiles(installation, 'cache')).toEqual([]);
});

it('rejects when the archive would exceed the free space', async () => {
  const installation = await createInstallationWithLargeFile();
  installation.fileStore.getFreeSpaceBytes = async () => 1_000_000;

  await expect(createBackup(installation)).rejects.toMatchObject({ reason: 'insufficientSpace' });
});
