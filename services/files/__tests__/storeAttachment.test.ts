import { createFakeDependencies } from '@/test/fakes/createFakeDependencies';

import { storeAttachment } from '../storeAttachment';

const TEN_MEGABYTES = 10 * 1024 * 1024;

async function attachFile(actualSizeBytes, overrides = {}) {
  const dependencies = createFakeDependencies();
  const file = {
    uri: 'content://picked',
    name: 'Quote.pdf',
    mimeType: 'application/pdf',
    sizeBytes: actualSizeBytes,
    ...overrides,
  };
  await dependencies.fileStore.writeBytes(file.uri, new Uint8Array(actualSizeBytes));
  const copyFile = jest.spyOn(dependencies.fileStore, 'copyFile');

  const result = await storeAttachment(dependencies, file);
  return { result, copyCount: copyFile.mock.calls.length, storedUris: dependencies.fileStore.listStoredFileUris() };
}

it('accepts a file of exactly 10 MB', async () => {
  expect(await attachFile(TEN_MEGABYTES)).toMatchObject({ result: { sizeBytes: TEN_MEGABYTES } });
});

it('refuses a larger file before copying it', async () => {
  expect(await attachFile(TEN_MEGABYTES + 1)).toMatchObject({ result: 'tooLarge', copyCount: 0 });
});

it('removes the copy of a large file whose provider reported a size of zero', async () => {
  expect(await attachFile(TEN_MEGABYTES + 1, { sizeBytes: 0 })).toMatchObject({ result: 'tooLarge', storedUris: [] });
});

it("keeps the file's name out of the stored path", async () => {
  expect(await attachFile(1, { name: '../../Quote #1.PDF' })).toMatchObject({ storedUris: ['attachments/id-1.pdf'] });
});
