import type { Attachment } from '@/domain/attachment';
import type { Settings, TemplateId } from '@/domain/settings';
import type { StoredFileUri } from '@/domain/storedFile';

import { layoutClosingSections } from './layoutClosingSections';
import { assemblePages, getContentSize } from '../layout/assemblePages';
import { alignRight, layoutImage, positionBlock, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import { paginateSections } from '../layout/paginateSections';
import { type Block, type Page, PAGE_SIZES, type Size } from '../page';
import { layoutSignature } from './layoutSignature';
import type { OrderContent } from './OrderContent';
import { layoutTable } from '../table/layoutTable';
import { classicTemplate } from '../templates/classicTemplate';
import { compactTemplate } from '../templates/compactTemplate';
import { modernTemplate } from '../templates/modernTemplate';
import type { Template, TemplateStyle } from '../templates/Template';

const TEMPLATES: Record<TemplateId, Template> = {
  classic: classicTemplate,
  modern: modernTemplate,
  compact: compactTemplate,
};

const WATERMARK_OPACITY = 0.08;
const WATERMARK_SIZE: Size = { width: 290, height: 290 };

type LayoutSettings = Pick<Settings, 'paperSize' | 'logoWatermark' | 'signatureBelowTotal'>;

export function layoutOrderPages(content: OrderContent, templateId: TemplateId, settings: LayoutSettings): Page[] {
  const { style, layoutHeader } = TEMPLATES[templateId];
  const pageSize = PAGE_SIZES[settings.paperSize];
  const contentSize = getContentSize(pageSize, style.margin);
  const { width, height } = contentSize;

  const table = layoutTable(content.itemTable, style.table, width);
  const signature = content.signature && layoutSignature(content.signature, style);
  const signatures = {
    belowTotal: settings.signatureBelowTotal ? signature : null,
    atPageFoot: settings.signatureBelowTotal ? null : signature,
  };

  const sections = [
    { blocks: [layoutHeader(content, width)] },
    { blocks: table.rows.length > 0 ? table.rows : [stackBlocks([])], repeatedHeader: table.header },
    ...layoutClosingSections(content, signatures, style, width),
  ];
  const unsignedContents = paginateSections(sections, height, style.sectionGap);
  const orderContents = signatures.atPageFoot
    ? addAtPageFoot(unsignedContents, signatures.atPageFoot, contentSize)
    : unsignedContents;
  const attachmentContents = content.imageAttachments.map((image) => layoutAttachment(image, style, contentSize));

  const watermarkUri = settings.logoWatermark ? content.logoUri : null;
  return assemblePages([...orderContents, ...attachmentContents], pageSize, style.margin, content.footer).map(
    (page, pageIndex) => (watermarkUri && pageIndex < orderContents.length ? addWatermark(page, watermarkUri) : page),
  );
}

/** Adds `block` at the bottom right of the last page, or of a new page when the last one is full. */
function addAtPageFoot(contents: Block[], block: Block, contentSize: Size): Block[] {
  const lastContent = contents.at(-1) ?? stackBlocks([]);
  const gap = contentSize.height - lastContent.height - block.height;
  if (gap < 0) {
    return addAtPageFoot([...contents, stackBlocks([])], block, contentSize);
  }

  return [...contents.slice(0, -1), stackBlocks([lastContent, alignRight(block, contentSize.width)], gap)];
}

function layoutAttachment({ name, fileUri }: Attachment, style: TemplateStyle, { width, height }: Size): Block {
  const caption = layoutText(name, style.text.strong, width);
  const image = layoutImage(fileUri, { width, height: height - caption.height - style.sectionGap });

  return stackBlocks([caption, image], style.sectionGap);
}

function addWatermark(page: Page, logoUri: StoredFileUri): Page {
  const watermark = layoutImage(logoUri, WATERMARK_SIZE, WATERMARK_OPACITY);
  const centered = positionBlock(watermark, (page.width - watermark.width) / 2, (page.height - watermark.height) / 2);

  // Drawn last, because the fills of table rows would hide parts of it.
  return { ...page, elements: [...page.elements, centered] };
}
