import { createIdentityKey, createSearchKey } from '../textKeys';

describe('createSearchKey', () => {
  it.each([
    ['Café', 'CAFE'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İzmir', 'izmir'],
    ['Οδός', 'οδοσ'],
    ['Ёлка', 'елка'],
    ['شَرِكَة', 'شركة'],
    ['Baker’s', "baker's"],
  ])('matches %s with %s', (text, searchText) => {
    expect(createSearchKey(text)).toBe(createSearchKey(searchText));
  });

  it('keeps the vowel signs of Devanagari', () => {
    expect(createSearchKey('दाल')).not.toBe(createSearchKey('दिल'));
  });
});

describe('createIdentityKey', () => {
  it('ignores case and whitespace', () => {
    expect(createIdentityKey(' oat  Milk ')).toBe('OAT MILK');
  });

  it('keeps accents, which distinguish words', () => {
    expect(createIdentityKey('bò')).not.toBe(createIdentityKey('bơ'));
  });
});
