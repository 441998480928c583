import escapeHtml from 'escape-html';

import type { StoredFileUri } from '@/domain/storedFile';

import {
  BORDER_WIDTH,
  flattenElements,
  type FontWeight,
  type LeafElement,
  type Page,
  type RectangleElement,
  type Size,
  type TextElement,
} from './page';

export interface PrintAssets {
  /** The TrueType files, in Base64. */
  fonts: Record<FontWeight, string>;
  /** The data URI of each image that the pages draw. */
  images: Map<StoredFileUri, string>;
}

/** WebKit floors the page height, so a block of the exact height would spill onto a blank page. */
const PAGE_HEIGHT_TOLERANCE = 2;
/** WebKit rounds glyph advances at small font sizes. Text is set this much larger and then scaled down. */
const TEXT_MAGNIFICATION = 20;
/** The distance from the middle of a line to its baseline, as a share of Inter's font size. */
const BASELINE_OFFSET_RATIO = 0.364;

const CSS_FONT_WEIGHTS: Record<FontWeight, number> = { regular: 400, semibold: 600 };
const LEFT_TO_RIGHT_ANCHORS = { left: 'start', center: 'middle', right: 'end' };
const RIGHT_TO_LEFT_ANCHORS = { left: 'end', center: 'middle', right: 'start' };

/** Returns static HTML with one SVG for each page, which WebKit and Chromium print identically. */
export function renderPrintHtml(title: string, pages: Page[], { fonts, images }: PrintAssets): string {
  const imageUris = [...images.keys()];
  const imageSymbols = [...images.values()].map(
    (dataUri, index) =>
      `<symbol id="image-${index}"><image href="${escapeHtml(dataUri)}" width="100%" height="100%"/></symbol>`,
  );

  return `<!doctype html>
<html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title>
<style>
${renderFontFace('regular', fonts.regular)}
${renderFontFace('semibold', fonts.semibold)}
@page { margin: 0; }
body { margin: 0; }
section { position: relative; width: 100%; overflow: hidden; }
section + section { break-before: page; }
svg { position: absolute; }
section svg { left: 0; top: 0; width: 100%; height: 100%; }
text { font-family: DocumentFont, sans-serif; font-kerning: none; font-variant-ligatures: none; white-space: pre; }
</style></head><body>
<svg width="0" height="0">${imageSymbols.join('')}</svg>
${pages.map((page) => renderPage(page, imageUris)).join('\n')}
</body></html>`;
}

function renderFontFace(weight: FontWeight, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: DocumentFont; font-weight: ${CSS_FONT_WEIGHTS[weight]}; font-display: swap; src: ${source}; }`;
}

function renderPage(page: Page, imageUris: StoredFileUri[]): string {
  const height = page.height - PAGE_HEIGHT_TOLERANCE;
  const content = flattenElements(page.elements).map((element) => renderElement(element, imageUris));

  return `<section style="aspect-ratio: ${page.width} / ${height}"><svg viewBox="0 0 ${page.width} ${height}">${content.join('')}</svg></section>`;
}

function renderElement(element: LeafElement, imageUris: StoredFileUri[]): string {
  switch (element.type) {
    case 'text':
      return renderText(element);
    case 'rectangle':
      return renderRectangle(element);
    case 'image':
      return renderTag('use', {
        ...getBox(element),
        href: `#image-${imageUris.indexOf(element.fileUri)}`,
        opacity: element.opacity,
      });
    case 'path':
      return renderTag('path', {
        d: element.pathData,
        fill: element.fillColor,
        transform: `translate(${element.x} ${element.y})`,
      });
  }
}

function renderText({ x, y, width, height, text, style, alignment, isRightToLeft }: TextElement): string {
  const anchorX = x + { left: 0, center: width / 2, right: width }[alignment];
  const baselineY = y + height / 2 + style.fontSize * BASELINE_OFFSET_RATIO;

  const attributes = {
    x: anchorX * TEXT_MAGNIFICATION,
    y: baselineY * TEXT_MAGNIFICATION,
    transform: `scale(${1 / TEXT_MAGNIFICATION})`,
    fill: style.color,
    direction: isRightToLeft ? 'rtl' : undefined,
    'font-size': style.fontSize * TEXT_MAGNIFICATION,
    'font-weight': CSS_FONT_WEIGHTS[style.fontWeight],
    'letter-spacing': style.letterSpacing ? style.letterSpacing * TEXT_MAGNIFICATION : undefined,
    'text-anchor': (isRightToLeft ? RIGHT_TO_LEFT_ANCHORS : LEFT_TO_RIGHT_ANCHORS)[alignment],
  };
  return renderTag('text', attributes, text);
}

function renderRectangle(rectangle: RectangleElement): string {
  return renderTag('rect', {
    ...getBox(rectangle),
    rx: rectangle.cornerRadius,
    fill: rectangle.fillColor ?? 'none',
    stroke: rectangle.borderColor,
    'stroke-width': rectangle.borderColor && BORDER_WIDTH,
  });
}

function getBox({ x, y, width, height }: LeafElement): Size & { x: number; y: number } {
  return { x, y, width, height };
}

function renderTag(tagName: string, attributes: Record<string, string | number | undefined>, text = ''): string {
  const renderedAttributes = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) => `${name}="${typeof value === 'number' ? Math.round(value * 100) / 100 : escapeHtml(value)}"`,
    );

  return `<${tagName} ${renderedAttributes.join(' ')}>${escapeHtml(text)}</${tagName}>`;
}
