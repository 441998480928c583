import { createMailUrl, createPhoneUrl } from '../contactUrls';

it.each([
  ['(503) 555-0119', 'tel:5035550119'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['Office 503.555.0119 ext. 12', 'tel:5035550119'],
  ['030/555 0119', 'tel:0305550119'],
  ['503 555 0119 / 503 555 0120', 'tel:5035550119'],
])('dials %j as %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

it('escapes the characters of an address that would start a mailto query', () => {
  expect(createMailUrl('r&d?@example.com')).toBe('mailto:r%26d%3F@example.com');
});
