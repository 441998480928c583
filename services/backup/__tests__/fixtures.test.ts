import { copyFileSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import {
  createInstallation,
  createInstallationDirectory,
  DATABASE_FILE_NAME,
  deleteInstallations,
  openInstallation,
} from '@/test/installation/createInstallation';
import { restoreFile } from '@/test/installation/restoreFile';
import { readOrderRecord, readOrders, readSettings } from '@/test/seedDependencies';

const FIXTURE_DIRECTORY = resolve('test/fixtures/storage');

afterAll(deleteInstallations);

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (version) => {
  function openDatabaseFixture() {
    const directory = createInstallationDirectory();
    copyFileSync(join(FIXTURE_DIRECTORY, version, 'orderleaf.db'), join(directory, DATABASE_FILE_NAME));
    return openInstallation(directory);
  }

  async function restoreBackupFixture() {
    const installation = await createInstallation();
    await restoreFile(installation, pathToFileURL(join(FIXTURE_DIRECTORY, version, 'backup.zip')).href);
    return installation;
  }

  describe.each([
    ['the database', openDatabaseFixture],
    ['the backup', restoreBackupFixture],
  ])('%s', (_name, loadFixture) => {
    it('holds the order with its lines, history and delivery', async () => {
      expect(await readOrderRecord(await loadFixture(), 'order-1')).toMatchObject({
        order: {
          number: 'PO-0041',
          vendorSnapshot: { name: 'Northbank Coffee' },
          lineItems: [
            { description: 'Espresso beans', quantity: '12', rate: '24.5' },
            { description: 'Crème fraîche', quantity: '0.5', rate: '0.115' },
          ],
          attachments: [{ name: 'Quote.pdf' }],
        },
        statusEvents: [{ to: 'pending' }],
        receipts: [{ lines: [{ receivedQuantity: '5' }] }],
      });
    });

    it('holds the counter', async () => {
      expect(await readSettings(await loadFixture())).toMatchObject({ nextNumber: 42 });
    });
  });

  it('restores the content of the attachment', async () => {
    const installation = await restoreBackupFixture();
    const [order] = await readOrders(installation);

    const bytes = await installation.fileStore.readBytes(
      installation.fileStore.getDocumentUri(order.attachments[0].fileUri),
    );

    expect(bytes.toString()).toBe('attachments/quote.pdf');
  });
});
