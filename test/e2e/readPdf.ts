import { extractText, getDocumentProxy } from 'unpdf';

/** Resolves to the text of each page. */
export async function readPdfPages(bytes: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text;
}

/** Resolves to the distance in points from the bottom of page 1 to the baseline of `text`. */
export async function findTextHeight(bytes: Uint8Array, text: string): Promise<number> {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const { items } = await page.getTextContent();
  const item = items.filter((entry) => 'str' in entry).find(({ str }) => str === text);
  if (!item) {
    throw new Error(`Text not found on page 1: text=${text}`);
  }
  return item.transform[5];
}
