import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildAttachment, buildOrder } from '../builders';
import { readOrders, readSettings } from '../seedDependencies';
import { fillFields, pressButtons, restartApp, selectMenuOption, startApp, startEditor } from './appDriver';
import { lockDatabase } from './lockDatabase';

async function attachFile(dependencies, sizeBytes = 2048) {
  const file = { uri: 'content://quote', name: 'Quote 2291.pdf', mimeType: 'application/pdf', sizeBytes };
  await dependencies.fileStore.writeBytes(file.uri, new Uint8Array(sizeBytes));
  jest.spyOn(dependencies.documentPicker, 'pickDocument').mockResolvedValue(file);

  await pressButtons(/^Add attachment/);
  await selectMenuOption('Choose a file');
}

function signOrder() {
  return pressButtons('Add signature', 'Draw stroke', 'Use signature');
}

describe('the signature', () => {
  it('is stored with the order', async () => {
    const dependencies = await startEditor();

    await signOrder();
    await pressButtons('Save');

    const [order] = await readOrders(dependencies);
    expect(dependencies.fileStore.listStoredFileUris()).toEqual([order.signatureUri]);
  });

  it.each(['Undo', 'Clear'])('is refused when "%s" has emptied the pad', async (buttonName) => {
    await startEditor();

    await pressButtons('Add signature', 'Draw stroke', buttonName, 'Use signature');

    expect(screen.getByText('Sign in the box first.')).toBeOnTheScreen();
  });

  it('is copied from the last signed order in one tap', async () => {
    const dependencies = await startEditor({}, { orders: [buildOrder({ signatureUri: 'signatures/last.png' })] });

    await pressButtons('Use last signature', 'Save');

    const orders = await readOrders(dependencies);
    expect(dependencies.fileStore.listStoredFileUris()).toEqual(orders.map((order) => order.signatureUri));
  });
});

describe('attachments', () => {
  it('refuses a 12 MB file', async () => {
    const dependencies = await startEditor();

    await attachFile(dependencies, 12 * 1024 * 1024);

    expect(screen.getByText('Quote 2291.pdf is too large. An attachment can be up to 10 MB.')).toBeOnTheScreen();
  });

  it('refuses an eleventh file', async () => {
    await startEditor({ attachments: Array.from({ length: 10 }, () => buildAttachment()) });

    await pressButtons('Add attachment');

    expect(screen.getByText(/An order can have up to 10 attachments/)).toBeOnTheScreen();
  });

  it('explains a denied photo permission', async () => {
    const dependencies = await startEditor();
    jest.spyOn(dependencies.imagePicker, 'pickImages').mockResolvedValue({ status: 'denied' });

    await pressButtons(/^Add attachment/);
    await selectMenuOption('Choose photos');

    expect(screen.getByText(/isn't allowed to see your photos/)).toBeOnTheScreen();
  });

  it('opens a saved attachment from the detail', async () => {
    const dependencies = await startEditor();
    await attachFile(dependencies);

    await pressButtons('Save', 'Quote 2291.pdf, 2 KB');

    expect(dependencies.output.openedUris).toEqual([expect.stringMatching(/documents\/attachments\/.*\.pdf$/)]);
  });

  it('shows a missing file as missing', async () => {
    const dependencies = await startApp('/', { orders: [buildOrder({ attachments: [buildAttachment()] })] });
    dependencies.fileStore.files.clear();

    await pressButtons(/Northbank/);

    expect(screen.getByText('Missing from this phone')).toBeOnTheScreen();
  });

  it('deletes a file that is added and removed before saving', async () => {
    const dependencies = await startEditor();
    await attachFile(dependencies);

    await pressButtons('Remove Quote 2291.pdf');

    expect(dependencies.fileStore.listStoredFileUris()).toEqual([]);
  });

  it('leaves exactly the saved files after a discard', async () => {
    const dependencies = await startEditor({
      attachments: [buildAttachment({ name: 'Saved.pdf', fileUri: 'attachments/saved.pdf' })],
    });
    await attachFile(dependencies);
    await signOrder();

    await pressButtons('Remove Saved.pdf', 'Close', 'Discard');

    expect(dependencies.fileStore.listStoredFileUris()).toEqual(['attachments/saved.pdf']);
  });
});

describe('draft recovery', () => {
  async function interruptNewOrder() {
    const dependencies = await startApp();
    await pressButtons('New order');
    await fillFields({ Notes: 'Call on arrival' });
    await signOrder();
    await attachFile(dependencies);

    await restartApp(dependencies);
    return dependencies;
  }

  it('continues the draft with its text, signature and attachment', async () => {
    await interruptNewOrder();

    await pressButtons('Continue');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Call on arrival');
    expect(screen.getByLabelText('Signature')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Quote 2291.pdf, 2 KB' })).toBeOnTheScreen();
  });

  it("deletes the draft's files when it is discarded", async () => {
    const dependencies = await interruptNewOrder();

    await pressButtons('Discard');

    expect(dependencies.fileStore.listStoredFileUris()).toEqual([]);
  });

  it('warns when the draft cannot be stored', async () => {
    const { database } = await startEditor();
    jest.spyOn(database, 'runInTransaction').mockRejectedValue(new Error('database or disk is full'));

    await fillFields({ Notes: 'Call on arrival' });

    expect(screen.getByText(/these changes will be lost/)).toBeOnTheScreen();
  });

  it('takes no order number', async () => {
    const dependencies = await interruptNewOrder();

    expect(await readSettings(dependencies)).toMatchObject({ nextNumber: 1 });
  });

  it.each([[['Save']], [['Close', 'Discard']]])('offers nothing after %j', async (buttonNames) => {
    const dependencies = await startEditor();
    await fillFields({ Notes: 'Call on arrival' });
    await pressButtons(...buttonNames);

    await restartApp(dependencies);

    expect(screen.queryByText('Continue your order?')).not.toBeOnTheScreen();
  });

  it('stores no draft after a slow save that directly follows an edit', async () => {
    const { database } = await startEditor();
    const unlockDatabase = lockDatabase(database);
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Call on arrival');
    await pressButtons('Save');

    unlockDatabase();

    expect(await act(() => database.read(({ drafts }) => drafts.find()))).toBeNull();
  });
});
