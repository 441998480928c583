import fc from 'fast-check';

import { LIMITS } from '@/domain/limits';
import { PAPER_SIZES, TEMPLATE_IDS } from '@/domain/settings';
import { createDecimalArbitrary, lineItemArbitrary, PROPERTY_OPTIONS, createTextArbitrary } from '@/test/arbitraries';
import { buildPages, listImageElements, listTextElements } from '@/test/documentBuilders';

import { measureText } from '../text/measureText';

const TOLERANCE = 0.01;
const FOOTER_ELEMENT_COUNT = 2;

const shortText = createTextArbitrary(LIMITS.nameLength);
const longText = fc.option(createTextArbitrary(LIMITS.notesLength, ['\n']), { nil: '' });
const contactFields = {
  name: shortText,
  email: shortText,
  phone: shortText,
  address: createTextArbitrary(LIMITS.addressLength),
};
const snapshot = fc.record({ ...contactFields, contactPerson: shortText });

function createInputArbitrary(lineItems) {
  return fc.record({
    business: fc.record({ ...contactFields, taxId: shortText, logoUri: fc.option(fc.constant('logos/a.png')) }),
    settings: fc.record({ paperSize: fc.constantFrom(...PAPER_SIZES), signatureBelowTotal: fc.boolean() }),
    order: fc.record({
      number: createTextArbitrary(LIMITS.codeLength),
      vendorSnapshot: snapshot,
      recipientSnapshot: fc.option(snapshot),
      lineItems,
      shippingCost: createDecimalArbitrary(LIMITS.integerDigitCount),
      notes: longText,
      terms: longText,
      signatureUri: fc.option(fc.constant('signatures/a.png')),
    }),
  });
}

const shortLineItem = lineItemArbitrary.filter(({ description }) => description.length < 100);
const fewLines = fc.array(lineItemArbitrary, { minLength: 1, maxLength: 12 });
const mostLines = fc.array(shortLineItem, { minLength: LIMITS.lineItemCount, maxLength: LIMITS.lineItemCount });
const INPUTS = [
  ...fc.sample(createInputArbitrary(fewLines), { ...PROPERTY_OPTIONS, numRuns: 50 }),
  ...fc.sample(createInputArbitrary(mostLines), { ...PROPERTY_OPTIONS, numRuns: 1 }),
];

function layoutInput(input, templateId) {
  return buildPages({ ...input, order: { ...input.order, templateId } });
}

function getInkBox({ x, y, width, height, text, style, alignment }) {
  const inkWidth = measureText(text, style);
  return {
    text,
    x: x + (width - inkWidth) * { left: 0, center: 0.5, right: 1 }[alignment],
    y,
    width: inkWidth,
    height,
  };
}

function listContentBoxes(page) {
  return [...listTextElements(page).map(getInkBox), ...listImageElements(page)];
}

function areOverlapping(first, second) {
  const overlapWidth = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const overlapHeight = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return overlapWidth > TOLERANCE && overlapHeight > TOLERANCE;
}

function joinWithoutWhitespace(texts) {
  return texts.join('').replace(/\s/g, '');
}

function readDescriptionColumn(page) {
  const elements = listTextElements(page);
  const header = elements.find(({ text }) => text === 'DESCRIPTION');
  return elements
    .filter((element) => element !== header && element.x === header?.x && element.width === header.width)
    .map(({ text }) => text);
}

/** The sorted characters of the document, without the column headers and the footers that each page repeats. */
function listContentCharacters(pages) {
  const texts = pages.flatMap((page) => {
    const elements = listTextElements(page).slice(0, -FOOTER_ELEMENT_COUNT);
    const header = elements.find(({ text }) => text === 'DESCRIPTION');
    return elements.filter(({ y, text }) => y !== header?.y && text !== 'FROM').map(({ text }) => text.toUpperCase());
  });
  return [...joinWithoutWhitespace(texts)].sort().join('');
}

describe.each(TEMPLATE_IDS)('the %s template, for random orders up to the limits', (templateId) => {
  const documents = INPUTS.map((input) => layoutInput(input, templateId));

  it('prints every description once and whole', () => {
    const printedTexts = documents.map((pages) => joinWithoutWhitespace(pages.flatMap(readDescriptionColumn)));

    expect(printedTexts).toEqual(
      INPUTS.map(({ order }) => joinWithoutWhitespace(order.lineItems.map((line) => line.description))),
    );
  });

  it('draws no text or image over another', () => {
    const overlappingBoxes = documents
      .flat()
      .map(listContentBoxes)
      .flatMap((boxes) =>
        boxes.filter((box) => boxes.some((otherBox) => otherBox !== box && areOverlapping(box, otherBox))),
      );

    expect(overlappingBoxes).toEqual([]);
  });

  it('keeps all content at least 20 points inside the page', () => {
    const outsideBoxes = documents
      .flat()
      .flatMap((page) =>
        listContentBoxes(page).filter(
          ({ x, y, width, height }) => Math.min(x, y, page.width - x - width, page.height - y - height) < 20,
        ),
      );

    expect(outsideBoxes).toEqual([]);
  });

  it('leaves no page blank', () => {
    expect(documents.flat().filter((page) => listTextElements(page).length <= FOOTER_ELEMENT_COUNT)).toEqual([]);
  });

  it('never wraps an amount', () => {
    const amounts = documents
      .flat()
      .flatMap(listTextElements)
      .filter(({ text }) => text.startsWith('$'));

    expect(amounts.filter(({ text }) => !/^\$[\d,]+\.\d{2,}$/.test(text))).toEqual([]);
  });
});

it.each(['modern', 'compact'])('prints the same content in the %s template as in classic', (templateId) => {
  const listContents = (id) => INPUTS.map((input) => listContentCharacters(layoutInput(input, id)));

  expect(listContents(templateId)).toEqual(listContents('classic'));
});
