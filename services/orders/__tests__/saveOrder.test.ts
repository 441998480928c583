import { convertDraftToOrder, convertOrderToDraft } from '@/domain/orderDraft';
import { createDraft } from '@/services/drafts/createDraft';
import { discardDraft } from '@/services/drafts/discardDraft';
import { buildAttachment, buildDraft, buildLineItem, buildOrder, BUSINESS_ID, VENDOR_ID } from '@/test/builders';
import { readOrderRecord, readOrders, readSettings, seedDependencies } from '@/test/seedDependencies';

import { saveOrder } from '../saveOrder';
import { changeOrderStatus } from '../statusChanges';

async function createNewOrder(dependencies) {
  const draft = await createDraft(dependencies, { businessId: BUSINESS_ID, vendorId: VENDOR_ID });
  return convertDraftToOrder({ ...draft, lineItems: [buildLineItem()] }, '.');
}

function editOrder(order, changes) {
  return convertDraftToOrder({ ...convertOrderToDraft(order, '.'), ...changes }, '.');
}

it('stores a new order as pending with one status event', async () => {
  const dependencies = await seedDependencies();
  const order = await createNewOrder(dependencies);

  await saveOrder(dependencies, order);

  expect(await readOrderRecord(dependencies, order.id)).toMatchObject({
    order: { status: 'pending' },
    statusEvents: [{ from: null, to: 'pending' }],
  });
});

it('advances the counter only at the first save of a new order', async () => {
  const dependencies = await seedDependencies({ settings: { nextNumber: 7 } });
  const firstOrder = await createNewOrder(dependencies);

  await saveOrder(dependencies, firstOrder);
  await saveOrder(dependencies, { ...firstOrder, notes: 'First edit' });
  await saveOrder(dependencies, { ...firstOrder, notes: 'Second edit' });
  await discardDraft(dependencies, await createDraft(dependencies, { businessId: BUSINESS_ID }));
  const secondOrder = await createNewOrder(dependencies);
  await Promise.all([saveOrder(dependencies, secondOrder), saveOrder(dependencies, secondOrder)]);

  expect(await readOrders(dependencies)).toMatchObject([{ number: 'PO-0007' }, { number: 'PO-0008' }]);
  expect(await readSettings(dependencies)).toMatchObject({ nextNumber: 9 });
});

it('skips a number that is already used', async () => {
  const dependencies = await seedDependencies({ orders: [buildOrder({ number: 'po-0001' })] });

  expect(await createNewOrder(dependencies)).toMatchObject({ number: 'PO-0002' });
});

it('refuses a used number without advancing the counter', async () => {
  const dependencies = await seedDependencies({ orders: [buildOrder({ number: 'A-1' })] });

  const result = await saveOrder(dependencies, convertDraftToOrder(buildDraft({ number: ' a-1 ' }), '.'));

  expect(result).toBe('numberUsed');
  expect(await readSettings(dependencies)).toMatchObject({ nextNumber: 1 });
});

it('keeps a status that changed while the editor was open', async () => {
  const order = buildOrder();
  const dependencies = await seedDependencies({ orders: [order] });
  await changeOrderStatus(dependencies, { orderId: order.id, status: 'delayed' });

  await saveOrder(dependencies, editOrder(order, { notes: 'Edited' }));

  expect(await readOrders(dependencies)).toMatchObject([{ status: 'delayed', notes: 'Edited' }]);
});

it('deletes the file of a removed attachment', async () => {
  const order = buildOrder({ signatureUri: 'signatures/a.png', attachments: [buildAttachment()] });
  const dependencies = await seedDependencies({ orders: [order] });

  await saveOrder(dependencies, editOrder(order, { attachments: [] }));

  expect(dependencies.fileStore.listStoredFileUris()).toEqual(['signatures/a.png']);
});
