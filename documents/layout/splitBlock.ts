import { type Block, flattenElements, type LeafElement } from '../page';

/** Splits `block` at `maxHeight`. Rectangles are cut; any other element that does not fit moves to the tail. */
export function splitBlock(block: Block, maxHeight: number): { head: Block; tail: Block | null } {
  const elements = flattenElements(block.elements);
  const rectangles = elements.filter((element) => element.type === 'rectangle');
  const content = elements.filter((element) => element.type !== 'rectangle');
  const headContent = content.filter((element) => element.y + element.height <= maxHeight);
  const tailContent = content.filter((element) => element.y + element.height > maxHeight);

  const head = { ...block, height: maxHeight, elements: [...cutRectangles(rectangles, 0, maxHeight), ...headContent] };
  if (tailContent.length === 0) {
    return { head, tail: null };
  }

  const tailTop = Math.min(...tailContent.map((element) => element.y));
  const tailElements = [...cutRectangles(rectangles, tailTop, block.height), ...tailContent];
  const tail = {
    ...block,
    height: block.height - tailTop,
    elements: tailElements.map((element) => ({ ...element, y: element.y - tailTop })),
  };
  return { head, tail };
}

function cutRectangles(rectangles: LeafElement[], top: number, bottom: number): LeafElement[] {
  return rectangles
    .map((rectangle) => {
      const y = Math.max(rectangle.y, top);
      return { ...rectangle, y, height: Math.min(rectangle.y + rectangle.height, bottom) - y };
    })
    .filter((rectangle) => rectangle.height > 0);
}
