import {
  buildAttachment,
  buildBusiness,
  buildContact,
  buildDraft,
  buildOrder,
  buildSettings,
  BUSINESS_ID,
  VENDOR_ID,
} from '@/test/builders';
import { DATABASE_SEEDERS } from '@/test/database/databaseSeeders';

describe.each(DATABASE_SEEDERS)('%s database', (_name, seedDatabase) => {
  describe('transactions', () => {
    function saveAndFail(database) {
      return database.runInTransaction(async ({ businesses }) => {
        await businesses.save(buildBusiness({ name: 'Uncommitted' }));
        throw new Error('Injected failure');
      });
    }

    it('rolls back the writes of a failed transaction', async () => {
      const database = await seedDatabase();

      await expect(saveAndFail(database)).rejects.toThrow('Injected failure');

      expect(await database.read(({ businesses }) => businesses.list())).toEqual([buildBusiness()]);
    });

    it("keeps a write that started during another transaction's rollback", async () => {
      const database = await seedDatabase();
      const settings = buildSettings({ nextNumber: 9, logoWatermark: true });

      await Promise.allSettled([
        saveAndFail(database),
        database.runInTransaction((repositories) => repositories.settings.save(settings)),
      ]);

      expect(await database.read((repositories) => repositories.settings.getByBusinessId(BUSINESS_ID))).toEqual(
        settings,
      );
    });
  });

  describe('businesses', () => {
    it('deletes the orders, contacts and draft of a deleted business', async () => {
      const database = await seedDatabase({ orders: [buildOrder({ id: 'order-1' })] });
      await database.runInTransaction(({ drafts }) => drafts.save(buildDraft()));

      await database.runInTransaction(({ businesses }) => businesses.delete(BUSINESS_ID));

      const records = await database.read(({ orders, contacts, drafts }) =>
        Promise.all([orders.findById('order-1'), contacts.findById(VENDOR_ID), drafts.find()]),
      );
      expect(records).toEqual([null, null, null]);
    });

    it('lists every file of a business', async () => {
      const database = await seedDatabase({
        businesses: [buildBusiness({ logoUri: 'logos/a.png' })],
        orders: [
          buildOrder({
            signatureUri: 'signatures/b.png',
            attachments: [buildAttachment({ fileUri: 'attachments/c.pdf' })],
          }),
        ],
      });

      expect(await database.read(({ businesses }) => businesses.listFileUris(BUSINESS_ID))).toEqual([
        'logos/a.png',
        'signatures/b.png',
        'attachments/c.pdf',
      ]);
    });
  });

  describe('contacts', () => {
    const seed = {
      orders: [buildOrder()],
      contacts: [
        buildContact({ name: 'Zinc Works' }),
        buildContact({ id: 'b', name: 'éclair supply', phone: '555 0119' }),
        buildContact({ id: 'c', name: 'Deleted', deletedAt: '2027-01-01T00:00:00.000Z' }),
        buildContact({ id: 'd', name: 'Warehouse', kind: 'recipient' }),
      ],
    };

    it.each([
      [{ kind: 'vendor' }, ['éclair supply', 'Zinc Works']],
      [{ kind: 'recipient' }, ['Warehouse']],
      [{ kind: 'vendor', searchText: '0119' }, ['éclair supply']],
      [{ kind: 'vendor', searchText: 'works zinc' }, ['Zinc Works']],
    ])('lists %j as %j', async (filter, expectedNames) => {
      const database = await seedDatabase(seed);

      const list = await database.read(({ contacts }) => contacts.list({ ...filter, businessId: BUSINESS_ID }));

      expect(list.map((contact) => contact.name)).toEqual(expectedNames);
    });

    it('counts the orders of each vendor', async () => {
      const database = await seedDatabase(seed);

      const list = await database.read(({ contacts }) => contacts.list({ kind: 'vendor', businessId: BUSINESS_ID }));

      expect(list.map((contact) => contact.orderCount)).toEqual([0, 1]);
    });

    it('refuses to delete a vendor that an order refers to', async () => {
      const database = await seedDatabase(seed);

      const deletion = database.runInTransaction(({ contacts }) => contacts.delete(VENDOR_ID));

      await expect(deletion).rejects.toMatchObject({ message: expect.stringContaining('FOREIGN KEY') });
    });
  });

  describe('drafts', () => {
    it('holds only the latest draft', async () => {
      const database = await seedDatabase();
      const latestDraft = buildDraft({ shippingText: '4,9' });

      await database.runInTransaction(({ drafts }) => drafts.save(buildDraft()));
      await database.runInTransaction(({ drafts }) => drafts.save(latestDraft));

      expect(await database.read(({ drafts }) => drafts.find())).toEqual(latestDraft);
    });
  });
});
