import { CONTACT_NAME_PATTERNS } from '@/domain/spreadsheets/contactFields';
import { createFakeDependencies } from '@/test/fakes/createFakeDependencies';

import { pickSpreadsheet } from '../pickSpreadsheet';

const FILE = { uri: 'content://documents/1', name: 'Vendors.csv', mimeType: 'text/csv' };

function createDependencies(sizeBytes) {
  return createFakeDependencies({ documentPicker: { pickDocument: async () => ({ ...FILE, sizeBytes }) } });
}

it('resolves to null after a cancellation', async () => {
  expect(await pickSpreadsheet(createFakeDependencies(), CONTACT_NAME_PATTERNS)).toBeNull();
});

it('rejects an oversized file by its reported size, before reading it', async () => {
  const dependencies = createDependencies(6_000_000);

  await expect(pickSpreadsheet(dependencies, CONTACT_NAME_PATTERNS)).rejects.toMatchObject({ code: 'tooLarge' });
});

it('rejects an oversized file whose provider reports a size of zero', async () => {
  const dependencies = createDependencies(0);
  await dependencies.fileStore.writeBytes(FILE.uri, new Uint8Array(6_000_000));

  await expect(pickSpreadsheet(dependencies, CONTACT_NAME_PATTERNS)).rejects.toMatchObject({ code: 'tooLarge' });
});
