import { buildAttachment, buildBusiness, buildDraft, buildOrder } from '@/test/builders';
import { seedDependencies } from '@/test/seedDependencies';

import { createExportUri } from '../exportFiles';
import { createTemporaryDirectoryUri } from '../temporaryDirectories';
import { deleteUnusedFiles } from '../unusedFiles';

const CONTENT = Buffer.from('content');

async function seedWithFile(fileUri: string) {
  const dependencies = await seedDependencies();
  await dependencies.fileStore.writeBytes(dependencies.fileStore.getDocumentUri(fileUri), CONTENT);
  return dependencies;
}

it.each(['logos/a.png', 'signatures/a.png', 'attachments/a.pdf'])(
  'deletes the unreferenced file %s',
  async (fileUri) => {
    const dependencies = await seedWithFile(fileUri);

    await deleteUnusedFiles(dependencies);

    expect(dependencies.fileStore.listStoredFileUris()).toEqual([]);
  },
);

it('keeps the files of every business', async () => {
  const dependencies = await seedDependencies({
    businesses: [buildBusiness(), buildBusiness({ id: 'business-2', logoUri: 'logos/a.png' })],
    orders: [
      buildOrder({
        signatureUri: 'signatures/a.png',
        attachments: [buildAttachment({ fileUri: 'attachments/a.pdf' })],
      }),
    ],
  });

  await deleteUnusedFiles(dependencies);

  expect(dependencies.fileStore.listStoredFileUris()).toEqual(['logos/a.png', 'signatures/a.png', 'attachments/a.pdf']);
});

it.each([
  ['signatures/a.png', { signatureUri: 'signatures/a.png' }],
  ['attachments/a.pdf', { attachments: [buildAttachment({ fileUri: 'attachments/a.pdf' })] }],
])('keeps %s of the stored draft', async (fileUri, draftFields) => {
  const dependencies = await seedWithFile(fileUri);
  await dependencies.database.runInTransaction(({ drafts }) => drafts.save(buildDraft(draftFields)));

  await deleteUnusedFiles(dependencies);

  expect(dependencies.fileStore.listStoredFileUris()).toEqual([fileUri]);
});

it('keeps a file outside the storage directories', async () => {
  const dependencies = await seedWithFile('SQLite/orderleaf.db');

  await deleteUnusedFiles(dependencies);

  expect(dependencies.fileStore.listStoredFileUris()).toEqual(['SQLite/orderleaf.db']);
});

it.each(['file:///documents/attachments/a.pdf', 'file:///cache/exports/a/PO-0001.pdf'])(
  'keeps %s when it is added during the run',
  async (uri) => {
    const dependencies = await seedDependencies();

    await Promise.all([deleteUnusedFiles(dependencies), dependencies.fileStore.writeBytes(uri, CONTENT)]);

    expect([...dependencies.fileStore.files.keys()]).toEqual([uri]);
  },
);

it('deletes earlier exports and temporary directories', async () => {
  const dependencies = await seedDependencies();
  await dependencies.fileStore.writeBytes(createExportUri(dependencies, 'PO-0001.pdf'), CONTENT);
  await dependencies.fileStore.writeBytes(`${createTemporaryDirectoryUri(dependencies)}/backup.zip`, CONTENT);

  await deleteUnusedFiles(dependencies);

  expect([...dependencies.fileStore.files.keys()]).toEqual([]);
});

it('deletes nothing when the references cannot be read', async () => {
  const dependencies = await seedWithFile('logos/a.png');
  dependencies.database.read = () => Promise.reject(new Error('disk I/O error'));

  await expect(deleteUnusedFiles(dependencies)).rejects.toThrow('disk I/O error');

  expect(dependencies.fileStore.listStoredFileUris()).toEqual(['logos/a.png']);
});
