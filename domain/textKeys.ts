/** Combining diacritics only: the vowel signs of Indic scripts are marks too, but they distinguish words. */
const ACCENT_PATTERN = /(?=\p{Mark})\p{Diacritic}/gu;

/** Letters with a stroke, which Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H' };

/** Texts that differ only in case or whitespace get the same key. */
export function createIdentityKey(text: string): string {
  // Lowercasing and then uppercasing also folds ß, ẞ and the Greek final sigma.
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase().toUpperCase();
}

/** Texts that differ only in case, whitespace or accents get the same key. */
export function createSearchKey(text: string): string {
  return createIdentityKey(text)
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(/[ØŁĐĦ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'");
}
