import fc from 'fast-check';
import countBy from 'lodash/countBy';
import memoize from 'lodash/memoize';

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

const layoutInputs = memoize((templateId) =>
  INPUTS.map((input) => buildPages({ ...input, order: { ...input.order, templateId } })),
);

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

function startsBeforeEnd(box, otherBox) {
  return box.y + TOLERANCE < otherBox.y + otherBox.height && box.x + TOLERANCE < otherBox.x + otherBox.width;
}

function areOverlapping(first, second) {
  return startsBeforeEnd(first, second) && startsBeforeEnd(second, first);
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

/** Counts each character of the document, without the column headers and the footers that each page repeats. */
function countContentCharacters(pages) {
  const texts = pages.flatMap((page) => {
    const elements = listTextElements(page).slice(0, -FOOTER_ELEMENT_COUNT);
    const header = elements.find(({ text }) => text === 'DESCRIPTION');
    return elements.filter(({ y, text }) => y !== header?.y && text !== 'FROM').map(({ text }) => text.toUpperCase());
  });
  return countBy([...joinWithoutWhitespace(texts)]);
}

describe.each(TEMPLATE_IDS)('the %s template, for random orders up to the limits', (templateId) => {
  const documents = layoutInputs(templateId);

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
  const listContents = (id) => layoutInputs(id).map(countContentCharacters);

  expect(listContents(templateId)).toEqual(listContents('classic'));
});
