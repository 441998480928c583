import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import times from 'lodash/times';

import { createBackup } from '@/services/backup/createBackup';

import { buildBusiness, buildOrder } from '../builders';
import { fillFields, pressButtons, renderApp, restartApp, startApp } from './appDriver';
import { pauseWrites } from './pauseWrites';
import { createInstallation, deleteInstallations, type Installation } from '../installation/createInstallation';
import { ATTACHMENT_URI, createPopulatedInstallation } from '../installation/createPopulatedInstallation';
import { listFiles } from '../installation/installationState';
import { readOrders, seedDependencies } from '../seedDependencies';

const CURRENT_DATA = { businesses: [buildBusiness({ name: 'Fern Bakery' })], orders: [buildOrder({ number: 'FB-1' })] };

afterAll(deleteInstallations);

describe('backing up', () => {
  async function openBackupScreen() {
    const installation = await createPopulatedInstallation();
    await renderApp(installation, '/settings');
    await pressButtons('Back up and restore, No backup yet');
    return installation;
  }

  it('says where the data is and that the file is not encrypted', async () => {
    await openBackupScreen();

    expect(screen.getByText('Your data is only on this phone')).toBeOnTheScreen();
    expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
  });

  it('gives one ZIP file to the share sheet', async () => {
    const { output } = await openBackupScreen();

    await pressButtons('Back up now');

    expect(output.sharedFiles).toEqual([
      { uri: expect.stringMatching(/Orderleaf-backup-2027-01-08\.zip$/), mimeType: 'application/zip' },
    ]);
  });

  it.each([
    ['Yes, saved', 'Last backup today'],
    ['No', 'No backup yet'],
  ])('after the answer "%s", shows "%s"', async (answer, expectedStatus) => {
    await openBackupScreen();

    await pressButtons('Back up now', answer);

    expect(screen.getByRole('heading', { name: expectedStatus })).toBeOnTheScreen();
  });

  it('says how many files are missing', async () => {
    const { fileStore } = await openBackupScreen();
    await fileStore.deleteFile(fileStore.getDocumentUri(ATTACHMENT_URI));

    await pressButtons('Back up now');

    expect(screen.getByText(/1 file is missing from this phone/)).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('shares nothing after "%s"', async (buttonName) => {
    const installation = await openBackupScreen();
    const resumeWrites = pauseWrites(installation);

    await pressButtons('Back up now');
    await screen.findByRole('progressbar', { name: 'Backing up' });
    await pressButtons(buttonName);
    await resumeWrites();

    expect(installation.output.sharedFiles).toEqual([]);
    expect(screen.queryByText('Could not back up')).not.toBeOnTheScreen();
  });

  it('names the space to free', async () => {
    const { fileStore } = await openBackupScreen();
    fileStore.getFreeSpaceBytes = async () => 0;

    await pressButtons('Back up now');

    expect(screen.getByText(/^Free up at least \d+ KB/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  async function pickBackup(installation: Installation, initialUrl: string, source?: Installation) {
    const { file } = await createBackup(source ?? (await createPopulatedInstallation()));
    installation.documentPicker.pickDocument = async () => ({ ...file, name: 'backup.zip', sizeBytes: null });
    await renderApp(installation, initialUrl);
    await pressButtons(/^Restore a backup/, 'Choose a file');
    return installation;
  }

  it('opens the restored orders from the first run', async () => {
    await pickBackup(await createInstallation(), '/');

    await pressButtons('Restore this backup');

    expect(screen.getByText(/PO-0041/)).toBeOnTheScreen();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('leaves a first-run form with typed text without a question', async () => {
    await pickBackup(await createInstallation(), '/');
    await pressButtons('Back');
    await fillFields({ 'Business name': 'Juni' });

    await pressButtons(/^Restore a backup/, 'Choose a file', 'Restore this backup');

    expect(screen.getByText(/PO-0041/)).toBeOnTheScreen();
  });

  it('shows what the backup holds and what it replaces', async () => {
    await pickBackup(await createInstallation(CURRENT_DATA), '/backup');

    expect(screen.getByText('Alder Catering')).toBeOnTheScreen();
    expect(screen.getByText('Fern Bakery')).toBeOnTheScreen();
  });

  it('shows only the restored data after "Replace"', async () => {
    await pickBackup(await createInstallation(CURRENT_DATA), '/backup');

    await pressButtons('Restore this backup', 'Replace');

    expect(screen.getByText(/PO-0041/)).toBeOnTheScreen();
    expect(screen.queryByText(/FB-1|Fern Bakery/)).not.toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  it('changes nothing after "Keep"', async () => {
    const installation = await pickBackup(await createInstallation(CURRENT_DATA), '/backup');

    await pressButtons('Restore this backup', 'Keep');

    expect(await readOrders(installation)).toMatchObject([{ number: 'FB-1' }]);
  });

  it.each(['Cancel', 'Back'])('changes nothing after "%s" during the extraction', async (buttonName) => {
    const installation = await pickBackup(await createInstallation(CURRENT_DATA), '/backup');
    const resumeWrites = pauseWrites(installation);

    await pressButtons('Restore this backup', 'Replace', buttonName);
    await resumeWrites();

    expect(await readOrders(installation)).toMatchObject([{ number: 'FB-1' }]);
  });

  it('marks an order that became overdue since the backup as delayed', async () => {
    const source = await createInstallation({ orders: [buildOrder({ expectedDate: '2027-01-05' })] });
    const installation = await pickBackup(await createInstallation(CURRENT_DATA), '/backup', source);

    await pressButtons('Restore this backup', 'Replace');

    expect(await readOrders(installation)).toMatchObject([{ status: 'delayed' }]);
  });

  it('deletes its copy of the backup when the screen closes', async () => {
    const installation = await pickBackup(await createInstallation(CURRENT_DATA), '/backup');

    await pressButtons('Back');

    expect(listFiles(installation, 'cache')).toEqual([]);
  });

  it('names the cause when it rejects a file', async () => {
    const installation = await createPopulatedInstallation();
    const uri = installation.fileStore.getDocumentUri(ATTACHMENT_URI);
    installation.documentPicker.pickDocument = async () => ({ uri, name: 'Quote.pdf', mimeType: '', sizeBytes: 21 });
    await renderApp(installation, '/restore');

    await pressButtons('Choose a file');

    expect(screen.getByText('This is not an Orderleaf backup')).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  const REMINDER_TEXT = '10 orders are only on this phone.';

  it('appears on Orders at ten orders without a backup', async () => {
    await startApp('/', { orders: times(10, () => buildOrder()) });

    expect(screen.getByText(REMINDER_TEXT)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const dependencies = await startApp('/', { orders: times(10, () => buildOrder()) });

    await pressButtons('Dismiss');
    await restartApp(dependencies);

    expect(screen.queryByText(REMINDER_TEXT)).not.toBeOnTheScreen();
  });
});

it.each([
  ['deletes', 'opens', async () => 'ready', []],
  ['keeps', 'is newer than the app', async () => 'newerThanApp', ['logos/a.png']],
  ['keeps', 'fails to open', () => Promise.reject(new Error('disk I/O error')), ['logos/a.png']],
])('startup %s an unreferenced file when the database %s', async (_action, _condition, open, expectedUris) => {
  const dependencies = await seedDependencies();
  await dependencies.fileStore.writeBytes('file:///documents/logos/a.png', Buffer.from('logo'));

  await renderApp({ ...dependencies, database: { ...dependencies.database, open } });

  expect(dependencies.fileStore.listStoredFileUris()).toEqual(expectedUris);
});

it('shows "Could not save" while the database is full, and saves once space is free', async () => {
  const notes = 'x'.repeat(10_000);
  const installation = await createInstallation({ orders: [buildOrder({ id: 'order-1' })] });
  const setMaxPageCount = (pageCount: number) =>
    installation.database.runExclusive((connection) => connection.execute(`PRAGMA max_page_count = ${pageCount}`));
  await renderApp(installation, '/orders/order-1');
  await setMaxPageCount(1);
  await pressButtons('Edit');
  await fillFields({ Notes: notes });

  await pressButtons('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(await readOrders(installation)).toMatchObject([{ notes: '' }]);

  await setMaxPageCount(1000);
  await pressButtons('OK', 'Save');
  expect(await readOrders(installation)).toMatchObject([{ notes }]);
});
