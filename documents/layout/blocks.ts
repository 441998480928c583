import type { StoredFileUri } from '@/domain/storedFile';

import type { Block, PageElement, RectangleStyle, Size } from '../page';

/** A null entry stands for a part that the document leaves out. It takes no space and no gap. */
type OptionalBlocks = (Block | null)[];

/** The group shares the block's `elements` array, so that an unchanged block is recognized by identity. */
export function positionBlock({ width, height, elements }: Block, x: number, y: number): PageElement {
  return { type: 'group', x, y, width, height, elements };
}

export function stackBlocks(blocks: OptionalBlocks, gap = 0): Block {
  const elements: PageElement[] = [];
  let width = 0;
  let y = 0;

  for (const block of blocks.filter((entry) => entry !== null)) {
    elements.push(positionBlock(block, 0, y));
    width = Math.max(width, block.width);
    y += block.height + gap;
  }
  return { width, height: Math.max(y - gap, 0), elements };
}

export function layoutColumns(blocks: OptionalBlocks, gap = 0, alignment: 'top' | 'middle' = 'top'): Block {
  const columns = blocks.filter((entry) => entry !== null);
  const height = Math.max(0, ...columns.map((column) => column.height));
  const elements: PageElement[] = [];
  let x = 0;

  for (const column of columns) {
    elements.push(positionBlock(column, x, alignment === 'middle' ? (height - column.height) / 2 : 0));
    x += column.width + gap;
  }
  return { width: Math.max(x - gap, 0), height, elements };
}

export function alignRight(block: Block, width: number): Block {
  return { width, height: block.height, elements: [positionBlock(block, width - block.width, 0)] };
}

export function padBlock(block: Block, paddingX: number, paddingY: number): Block {
  return {
    width: block.width + 2 * paddingX,
    height: block.height + 2 * paddingY,
    elements: [positionBlock(block, paddingX, paddingY)],
  };
}

export function layoutRectangle({ width, height }: Size, style: RectangleStyle): Block {
  return { width, height, elements: [{ type: 'rectangle', x: 0, y: 0, width, height, ...style }] };
}

export function layoutRule(width: number, thickness: number, color: string): Block {
  return layoutRectangle({ width, height: thickness }, { fillColor: color });
}

export function addBackground(block: Block, style: RectangleStyle): Block {
  return { ...block, elements: [...layoutRectangle(block, style).elements, ...block.elements] };
}

export function addBorder(block: Block, borderColor: string): Block {
  return { ...block, elements: [...block.elements, ...layoutRectangle(block, { borderColor }).elements] };
}

export function layoutPath(pathData: string, { width, height }: Size, fillColor: string): Block {
  return { width, height, elements: [{ type: 'path', x: 0, y: 0, width, height, pathData, fillColor }] };
}

export function layoutImage(fileUri: StoredFileUri, { width, height }: Size, opacity = 1): Block {
  return { width, height, elements: [{ type: 'image', x: 0, y: 0, width, height, fileUri, opacity }] };
}
