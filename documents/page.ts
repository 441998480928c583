import type { PaperSize } from '@/domain/settings';
import type { StoredFileUri } from '@/domain/storedFile';

/** All lengths in documents are points. */
export interface Size {
  width: number;
  height: number;
}

/** The position is that of the top left corner, relative to the parent group or the page. */
interface Box extends Size {
  x: number;
  y: number;
}

export type FontWeight = 'regular' | 'semibold';
export type TextAlignment = 'left' | 'center' | 'right';

export interface TextStyle {
  fontSize: number;
  fontWeight: FontWeight;
  color: string;
  letterSpacing?: number;
  isUppercase?: boolean;
}

/** One line of text, vertically centered in its box. */
export interface TextElement extends Box {
  type: 'text';
  text: string;
  style: TextStyle;
  alignment: TextAlignment;
  isRightToLeft: boolean;
}

export interface RectangleStyle {
  fillColor?: string;
  borderColor?: string;
  cornerRadius?: number;
}

export interface RectangleElement extends Box, RectangleStyle {
  type: 'rectangle';
}

/** The image keeps its aspect ratio and is centered in its box. */
export interface ImageElement extends Box {
  type: 'image';
  fileUri: StoredFileUri;
  opacity: number;
}

interface PathElement extends Box {
  type: 'path';
  /** SVG path data, relative to the box. */
  pathData: string;
  fillColor: string;
}

interface GroupElement extends Box {
  type: 'group';
  elements: PageElement[];
}

export type LeafElement = TextElement | RectangleElement | ImageElement | PathElement;
export type PageElement = LeafElement | GroupElement;

/** A laid-out part of a page. Later elements draw over earlier ones. */
export interface Block extends Size {
  elements: PageElement[];
}

export type Page = Block;

export const PAGE_SIZES: Record<PaperSize, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const BORDER_WIDTH = 0.6;

/** Returns the leaf elements, with the positions of their groups applied. */
export function flattenElements(elements: PageElement[], offsetX = 0, offsetY = 0): LeafElement[] {
  return elements.flatMap((element) => {
    const x = element.x + offsetX;
    const y = element.y + offsetY;
    return element.type === 'group' ? flattenElements(element.elements, x, y) : { ...element, x, y };
  });
}

/** Lists an image once for each time that it is drawn. */
export function listImageUris(page: Page): StoredFileUri[] {
  return flattenElements(page.elements).flatMap((element) => (element.type === 'image' ? [element.fileUri] : []));
}
