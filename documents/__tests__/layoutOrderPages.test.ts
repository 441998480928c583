import { TEMPLATE_IDS } from '@/domain/settings';
import { buildAttachment, buildLineItem } from '@/test/builders';
import { buildPages, listImageElements, listTextElements, listTexts } from '@/test/documentBuilders';

function buildLineItems(lineCount) {
  return Array.from({ length: lineCount }, (_value, index) =>
    buildLineItem({ description: `First ${index}\nSecond ${index}` }),
  );
}

describe.each(TEMPLATE_IDS)('pagination in the %s template', (templateId) => {
  const pages = buildPages({ order: { templateId, number: 'PO-0042', lineItems: buildLineItems(120) } });
  const textsByPage = pages.map(listTexts);
  const countMatches = (texts, pattern) => texts.filter((text) => pattern.test(text)).length;

  it('repeats the column headers on each page that has lines', () => {
    const pagesWithLines = textsByPage.filter((texts) => countMatches(texts, /^First/) > 0);

    expect(textsByPage.filter((texts) => texts.includes('DESCRIPTION'))).toEqual(pagesWithLines);
  });

  it('ends each page with the order number and the page number', () => {
    const expectedFooters = pages.map((_page, index) => [
      'Juniper Café · PO-0042',
      `Page ${index + 1} of ${pages.length}`,
    ]);

    expect(textsByPage.map((texts) => texts.slice(-2))).toEqual(expectedFooters);
  });

  it('keeps a row on one page', () => {
    expect(textsByPage.map((texts) => countMatches(texts, /^First/))).toEqual(
      textsByPage.map((texts) => countMatches(texts, /^Second/)),
    );
  });

  it('splits a row that is taller than a page without losing text', () => {
    const rows = Array.from({ length: 90 }, (_value, index) => `Row ${index}`);
    const lineItems = buildLineItems(120).with(30, buildLineItem({ description: rows.join('\n') }));

    const texts = buildPages({ order: { templateId, lineItems } }).flatMap(listTexts);

    expect(texts.filter((text) => text.startsWith('Row '))).toEqual(rows);
  });

  it('keeps the totals and the signature together on the last page at every length', () => {
    for (let lineCount = 1; lineCount <= 30; lineCount += 1) {
      const order = { templateId, lineItems: buildLineItems(lineCount), signatureUri: 'signatures/a.png' };

      expect(listTexts(buildPages({ order }).at(-1))).toEqual(
        expect.arrayContaining(['Subtotal', 'Total', 'Authorized signature']),
      );
    }
  });

  it('continues long terms on the next page', () => {
    const [firstPage, secondPage] = buildPages({ order: { templateId, terms: 'Clause\n'.repeat(70) } });

    expect([firstPage, secondPage].map((page) => listTexts(page).includes('Clause'))).toEqual([true, true]);
  });

  it('lays out a draft that has no vendor and no lines on one page', () => {
    expect(buildPages({ order: { templateId, vendorSnapshot: null, lineItems: [] } })).toHaveLength(1);
  });
});

describe('content', () => {
  it.each(['Discount', 'Shipping'])('omits the %s row when it is zero', (label) => {
    expect(buildPages().flatMap(listTexts)).not.toContain(label);
  });

  it('explains figures that do not add up after rounding', () => {
    const lineItems = Array(3).fill(buildLineItem({ quantity: '1.5', rate: '3.33' }));

    const texts = buildPages({ order: { lineItems } }).flatMap(listTexts);

    expect(texts).toEqual(expect.arrayContaining(['$5.00', '$14.99', 'Totals are calculated before rounding.']));
  });

  it("uses only the order's currency", () => {
    const text = buildPages({ business: { currency: 'EUR' }, order: { currency: 'GBP' } })
      .flatMap(listTexts)
      .join(' ');

    expect(new Set(text.match(/[£€$]|EUR|GBP/g))).toEqual(new Set(['£', 'GBP']));
  });
});

describe('settings', () => {
  const order = { signatureUri: 'signatures/a.png' };
  const attachments = [
    buildAttachment({ name: 'Quote.pdf' }),
    buildAttachment({ fileUri: 'attachments/a.jpg', mimeType: 'image/jpeg' }),
  ];

  it('uses the Letter page size', () => {
    expect(buildPages({ settings: { paperSize: 'letter' } })).toMatchObject([{ width: 612, height: 792 }]);
  });

  it('centers the watermark at 8% on each order page', () => {
    const pages = buildPages({
      order: { lineItems: buildLineItems(20) },
      business: { logoUri: 'logos/a.png' },
      settings: { logoWatermark: true },
    });

    const watermarks = pages.flatMap(listImageElements).filter((image) => image.opacity === 0.08);

    expect(watermarks.map(({ x, y, width, height }) => [x + width / 2, y + height / 2])).toEqual(
      Array(2).fill([297.5, 421]),
    );
  });

  it('puts the signature at the page foot by default', () => {
    const [signature] = buildPages({ order }).flatMap(listImageElements);

    expect(signature.y).toBeGreaterThan(700);
  });

  it('puts the signature directly below the total when the setting is on', () => {
    const [page] = buildPages({ order, settings: { signatureBelowTotal: true } });

    const distance = listImageElements(page)[0].y - listTextElements(page).find(({ text }) => text === 'Total').y;

    expect(distance).toBeGreaterThan(0);
    expect(distance).toBeLessThan(60);
  });

  it('appends an image attachment as a page', () => {
    const pages = buildPages({ order: { attachments }, settings: { attachmentsInPdf: true } });

    expect(pages.map(listImageElements)).toMatchObject([[], [{ fileUri: 'attachments/a.jpg' }]]);
  });

  it('lists other attachments by name', () => {
    const [firstPage] = buildPages({ order: { attachments }, settings: { attachmentsInPdf: true } });

    expect(listTexts(firstPage)).toContain('Quote.pdf');
  });

  it('leaves attachments out by default', () => {
    const lineItems = [buildLineItem()];

    expect(buildPages({ order: { number: 'PO-1', lineItems, attachments } })).toEqual(
      buildPages({ order: { number: 'PO-1', lineItems } }),
    );
  });
});
