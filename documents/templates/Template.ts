import { DOCUMENT_COLORS } from '../documentColors';
import type { OrderContent } from '../order/OrderContent';
import type { Block, TextStyle } from '../page';
import type { TableStyle } from '../table/Table';

export type TextStyles = Record<'heading' | 'strong' | 'body' | 'muted' | 'label' | 'footnote', TextStyle>;

export interface TemplateStyle {
  margin: number;
  sectionGap: number;
  text: TextStyles;
  table: TableStyle;
  totals: { rowPaddingY: number; fillColor?: string; hasClosingRule?: boolean };
}

/** A template lays out what precedes the item table. The rest of the document follows from its style. */
export interface Template {
  style: TemplateStyle;
  layoutHeader: (content: OrderContent, width: number) => Block;
}

export function createTextStyles(fontSize: number): TextStyles {
  const body: TextStyle = { fontSize, fontWeight: 'regular', color: DOCUMENT_COLORS.ink };
  const muted: TextStyle = { ...body, color: DOCUMENT_COLORS.muted };

  return {
    heading: { ...body, fontSize: fontSize * 1.3, fontWeight: 'semibold' },
    strong: { ...body, fontWeight: 'semibold' },
    body,
    muted,
    label: { ...muted, fontSize: fontSize * 0.82, fontWeight: 'semibold', letterSpacing: 0.4, isUppercase: true },
    footnote: { ...muted, fontSize: 7.5 },
  };
}
