import { fireEvent, screen } from 'expo-router/testing-library';

import { buildBusiness, buildContact, buildLineItem, buildOrder } from '../builders';
import { readOrders } from '../seedDependencies';
import { fillFields, pressButtons, pressControl, startApp, startOrderDetail, waitUntilIdle } from './appDriver';

async function isOrderSent(dependencies) {
  const [order] = await readOrders(dependencies);
  return order.sentAt !== null;
}

describe('email', () => {
  it("goes to the vendor's current address with the subject and the PDF", async () => {
    const { output } = await startOrderDetail(
      { number: 'PO/26-27/0042' },
      { contacts: [buildContact({ email: 'new@northbank.example' })] },
    );

    await pressButtons('Send', /^Email/);

    expect(output.mailMessages).toMatchObject([
      {
        recipient: 'new@northbank.example',
        subject: 'Purchase Order PO/26-27/0042',
        attachmentUris: [expect.stringMatching(/\/PO-26-27-0042\.pdf$/)],
      },
    ]);
  });

  it("goes to the snapshot's address when the vendor is deleted", async () => {
    const contacts = [buildContact({ email: 'new@northbank.example', deletedAt: '2027-01-05T00:00:00.000Z' })];
    const { output } = await startOrderDetail({}, { contacts });

    await pressButtons('Email');

    expect(output.mailMessages).toMatchObject([{ recipient: 'sales@northbank.example' }]);
  });

  it.each([
    ['sent', [], true],
    ['notSent', [], false],
    ['unknown', ['Yes'], true],
    ['unknown', ['No'], false],
  ])('with the result %s and the answer %j marks the order as sent: %s', async (result, answers, expected) => {
    const dependencies = await startOrderDetail();
    jest.spyOn(dependencies.mailComposer, 'composeMessage').mockResolvedValue(result);

    await pressButtons('Email', ...answers);

    expect(await isOrderSent(dependencies)).toBe(expected);
  });

  it('offers Share when no mail app is set up', async () => {
    const dependencies = await startOrderDetail();
    jest.spyOn(dependencies.mailComposer, 'isAvailable').mockResolvedValue(false);

    await pressButtons('Email');
    expect(screen.getByText('No mail app set up')).toBeOnTheScreen();
    await pressButtons('Share');

    expect(dependencies.output.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });
});

describe('a vendor without an email address', () => {
  const seed = { contacts: [buildContact({ email: '' })] };

  it('disables Email with a hint', async () => {
    await startOrderDetail({}, seed);

    await pressButtons('Send');

    expect(screen.getByRole('button', { name: 'Email, With the PDF attached' })).toBeDisabled();
    expect(screen.getAllByText('This vendor has no email address.').at(-1)).toBeOnTheScreen();
  });

  it('can still be sent the PDF through Share', async () => {
    const { output } = await startOrderDetail({}, seed);

    await pressButtons('Send', /^Share PDF/);

    expect(output.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('can be emailed after the address is added through the hint', async () => {
    const { output } = await startOrderDetail({}, seed);

    await pressButtons('Send', 'Add email');
    await fillFields({ Email: 'added@northbank.example' });
    await pressButtons('Save vendor', /^Email/);

    expect(output.mailMessages).toMatchObject([{ recipient: 'added@northbank.example' }]);
  });
});

describe('sharing', () => {
  it.each([
    [['Send', /^Share PDF/, 'Yes'], true],
    [['Send', /^Share PDF/, 'No'], false],
    [['Export PDF'], false],
  ])('through %p marks the order as sent: %s', async (buttonNames, expected) => {
    const dependencies = await startOrderDetail();

    await pressButtons(...buttonNames);

    expect(await isOrderSent(dependencies)).toBe(expected);
  });

  it('shows a failed render and leaves the order saved', async () => {
    const dependencies = await startOrderDetail();
    jest.spyOn(dependencies.pdfPrinter, 'printToFile').mockRejectedValue(new Error('Renderer terminated'));

    await pressButtons('Email');

    expect(screen.getByText('Could not create the PDF')).toBeOnTheScreen();
    expect(await readOrders(dependencies)).toMatchObject([{ sentAt: null }]);
  });

  it('prints the watermark and the signature below the total after both settings are turned on', async () => {
    const { output } = await startApp('/settings', {
      businesses: [buildBusiness({ logoUri: 'logos/a.png' })],
      orders: [buildOrder({ signatureUri: 'signatures/a.png', terms: 'Clause\n'.repeat(15) })],
    });

    await pressControl('switch', /^Logo watermark/);
    await pressControl('switch', /^Signature below total/);
    await pressControl('tab', 'Orders');
    await pressButtons(/Northbank/, 'Export PDF');

    expect(output.printRequests[0].html).toMatch(/>Total<.*>Authorized signature<.*>Clause<.*opacity="0.08"/);
  });
});

describe('image sharing', () => {
  const seed = { settings: { shareAsImage: true } };

  it('appears on the detail only after its setting is turned on', async () => {
    await startOrderDetail();
    expect(screen.queryByRole('button', { name: 'Share image' })).not.toBeOnTheScreen();

    await pressButtons('Back');
    await pressControl('tab', 'Settings');
    await pressControl('switch', /^Share as image/);
    await pressControl('tab', 'Orders');
    await pressButtons(/Northbank/);

    expect(screen.getByRole('button', { name: 'Share image' })).toBeOnTheScreen();
  });

  it('shares a PNG that is named after the order', async () => {
    const { output } = await startOrderDetail({ number: 'PO-0042' }, seed);

    await pressButtons('Share image');
    fireEvent(screen.getByTestId('page-capture', { includeHiddenElements: true }), 'layout');
    await waitUntilIdle();

    expect(output.sharedFiles).toEqual([{ uri: expect.stringMatching(/\/PO-0042\.png$/), mimeType: 'image/png' }]);
  });

  it('draws a stored change that the screen does not show yet', async () => {
    const { database } = await startOrderDetail({}, seed);
    await database.runInTransaction(({ orders }) => orders.update('order-1', { expectedDate: '2027-02-20' }));

    await pressButtons('Share image');

    expect(screen.getByTestId('page-capture', { includeHiddenElements: true })).toHaveTextContent(/02\/20\/2027/);
  });

  it('says that the image of a long order holds only page 1', async () => {
    await startOrderDetail({ lineItems: Array.from({ length: 25 }, () => buildLineItem()) }, seed);

    await pressButtons('Send');

    expect(screen.getByText('Only page 1 of 2 is in the picture')).toBeOnTheScreen();
  });
});
