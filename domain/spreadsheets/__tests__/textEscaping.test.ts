import fc from 'fast-check';

import { escapeCellText, unescapeCellText } from '../textEscaping';

it.each(['=SUM(A1)', '+1 503 555 0170', '-5% blend', '@home', '=1\n+2', '0042', '4915112345678', '3/4'])(
  'prefixes %j with an apostrophe',
  (text) => {
    expect(escapeCellText(text)).toBe(`'${text}`);
  },
);

it.each(['Tea', 'PO-0042', '2027-01-04', '120', "'t Hoekje"])('leaves %j as it is in both directions', (text) => {
  expect([escapeCellText(text), unescapeCellText(text)]).toEqual([text, text]);
});

it('restores any escaped text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@/01ae ") });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescapeCellText(escapeCellText(text))).toBe(text);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
