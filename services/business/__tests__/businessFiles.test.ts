import { buildAttachment, buildBusiness, buildOrder, BUSINESS_ID } from '@/test/builders';
import { seedDependencies } from '@/test/seedDependencies';

import { deleteBusiness } from '../deleteBusiness';
import { saveBusiness } from '../saveBusiness';

const business = buildBusiness({ logoUri: 'logos/first.png' });

it("deletes only the deleted business's files", async () => {
  const dependencies = await seedDependencies({
    businesses: [business, buildBusiness({ id: 'business-2', logoUri: 'logos/second.png' })],
    orders: [buildOrder({ signatureUri: 'signatures/a.png', attachments: [buildAttachment()] })],
  });

  await deleteBusiness(dependencies, BUSINESS_ID);

  expect(dependencies.fileStore.listStoredFileUris()).toEqual(['logos/second.png']);
});

it('keeps the files when the last business is refused deletion', async () => {
  const dependencies = await seedDependencies({ businesses: [business] });

  await expect(deleteBusiness(dependencies, BUSINESS_ID)).rejects.toThrow('The last business cannot be deleted');

  expect(dependencies.fileStore.listStoredFileUris()).toEqual(['logos/first.png']);
});

it('deletes the file of a removed logo', async () => {
  const dependencies = await seedDependencies({ businesses: [business] });

  await saveBusiness(dependencies, { businessId: BUSINESS_ID, details: { ...business, logoUri: null } });

  expect(dependencies.fileStore.listStoredFileUris()).toEqual([]);
});
