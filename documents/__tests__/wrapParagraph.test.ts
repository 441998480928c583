import { wrapParagraph } from '../text/wrapParagraph';

const STYLE = { fontSize: 10, fontWeight: 'regular', color: 'black' };

it.each([
  ['between words', 'oat milk case', 45, ['oat milk', 'case']],
  ['inside a word that is wider than the line', 'WWWWW', 30, ['WWW', 'WW']],
  ['between ideographs, but not before their comma', '緑茶、紅茶', 25, ['緑', '茶、', '紅茶']],
  ['outside surrogate pairs', '𝐀𝐁', 1, ['𝐀', '𝐁']],
  ['after combining marks', 'e\u0301e\u0301', 1, ['e\u0301', 'e\u0301']],
])('breaks %s', (_name, paragraph, maxWidth, expectedLines) => {
  expect(wrapParagraph(paragraph, STYLE, maxWidth)).toEqual(expectedLines);
});
