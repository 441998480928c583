export interface FontLoader {
  /** Resolves to a URI of the bundled font file that `FileStore` can read. */
  getDocumentFontUri(weight: 'regular' | 'semibold'): Promise<string>;
}
