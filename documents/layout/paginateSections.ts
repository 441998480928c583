import type { Block } from '../page';
import { stackBlocks } from './blocks';
import { splitBlock } from './splitBlock';

/** A block that splits starts on the current page only if this much of it fits there. */
const MIN_SPLIT_HEIGHT = 60;

export interface DocumentSection {
  /** Each block stays on one page, unless it is taller than a page or `canSplit` is set. */
  blocks: Block[];
  /** Drawn above the section's first block on every page. */
  repeatedHeader?: Block;
  canSplit?: boolean;
  /** The height that must stay free under the section, so that what follows is not alone on a page. */
  reservedHeight?: number;
}

/** Returns the content of each page, with `gap` between the sections that share a page. */
export function paginateSections(sections: DocumentSection[], pageHeight: number, gap: number): Block[] {
  const pages: Block[] = [];
  let pageBlocks: Block[] = [];
  let freeHeight = pageHeight;

  function appendBlock(block: Block): void {
    pageBlocks.push(block);
    freeHeight -= block.height;
  }

  function finishPage(): void {
    pages.push(stackBlocks(pageBlocks));
    pageBlocks = [];
    freeHeight = pageHeight;
  }

  function appendAcrossPages(block: Block, header: Block): void {
    if (block.height <= freeHeight) {
      appendBlock(block);
      return;
    }

    const { head, tail } = splitBlock(block, freeHeight);
    appendBlock(head);
    if (tail) {
      finishPage();
      appendBlock(header);
      appendAcrossPages(tail, header);
    }
  }

  for (const { blocks, repeatedHeader: header = createSpacer(0), canSplit, reservedHeight = 0 } of sections) {
    // What must be drawn before the next block if that block stays on the current page.
    let prefix: Block | null = stackBlocks([createSpacer(pageBlocks.length > 0 ? gap : 0), header]);

    for (const block of blocks) {
      const wholeHeight = block.height + (block === blocks.at(-1) ? reservedHeight : 0);
      const availableHeight = freeHeight - (prefix?.height ?? 0);
      const willSplit = block.height > (canSplit ? availableHeight : pageHeight - header.height);
      const requiredHeight = willSplit ? Math.min(block.height, MIN_SPLIT_HEIGHT) : wholeHeight;

      if (requiredHeight > availableHeight && pageBlocks.length > 0) {
        finishPage();
        prefix = header;
      }
      if (prefix) {
        appendBlock(prefix);
      }
      appendAcrossPages(block, header);
      prefix = null;
    }
  }

  finishPage();
  return pages;
}

function createSpacer(height: number): Block {
  return { width: 0, height, elements: [] };
}
