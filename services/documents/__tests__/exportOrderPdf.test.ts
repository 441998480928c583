import { buildAttachment, buildBusiness, buildLineItem, buildOrder, buildSettings } from '@/test/builders';
import { seedDependencies } from '@/test/seedDependencies';

import { exportOrderPdf } from '../exportOrderPdf';

const business = buildBusiness({ logoUri: 'logos/a.png' });

async function printOrder(orderFields, settings = {}, prepareDependencies = () => undefined) {
  const order = buildOrder(orderFields);
  const dependencies = await seedDependencies({ businesses: [business], orders: [order] });
  prepareDependencies(dependencies);

  await exportOrderPdf(dependencies, order, { business, settings: buildSettings(settings) });
  return dependencies.output.printRequests[0];
}

it("escapes the user's text", async () => {
  const { html } = await printOrder({
    number: '<A4>',
    lineItems: [buildLineItem({ description: 'Frame <A4> 3/4" nuts & bolts' })],
  });

  expect(html).toContain('>Frame &lt;A4&gt; 3/4&quot; nuts &amp; bolts<');
  expect(html).not.toContain('<A4>');
});

it('prints every decimal of a rate', async () => {
  const { html } = await printOrder({ lineItems: [buildLineItem({ quantity: '80000', rate: '0.0125' })] });

  expect(html).toMatch(/>\$0\.0125<.*>\$1,000\.00</);
});

it('passes the paper size to the printer', async () => {
  expect(await printOrder({}, { paperSize: 'letter' })).toMatchObject({ width: 612, height: 792 });
});

it('embeds the logo once for the header and all watermarks', async () => {
  const { html } = await printOrder(
    { lineItems: Array.from({ length: 60 }, () => buildLineItem()) },
    { logoWatermark: true },
  );

  expect(html.match(/data:image/g)).toHaveLength(1);
});

it('lists a missing photo by name and draws no missing file', async () => {
  const order = {
    signatureUri: 'signatures/a.png',
    attachments: [buildAttachment({ name: 'Site.jpg', mimeType: 'image/jpeg' })],
  };

  const { html } = await printOrder(order, { attachmentsInPdf: true }, ({ fileStore }) => fileStore.files.clear());

  expect(html).toContain('>Site.jpg<');
  expect(html).not.toContain('<use');
});
