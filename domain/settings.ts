export const TEMPLATE_IDS = ['classic', 'modern', 'compact'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export interface Settings {
  businessId: string;
  defaultTemplateId: TemplateId;
  defaultTerms: string;
  numberPrefix: string;
  nextNumber: number;
  shareAsImage: boolean;
  logoWatermark: boolean;
  signatureBelowTotal: boolean;
  attachmentsInPdf: boolean;
  paperSize: PaperSize;
}

export function createDefaultSettings(businessId: string, paperSize: PaperSize): Settings {
  return {
    businessId,
    defaultTemplateId: 'classic',
    defaultTerms: '',
    numberPrefix: 'PO-',
    nextNumber: 1,
    shareAsImage: false,
    logoWatermark: false,
    signatureBelowTotal: false,
    attachmentsInPdf: false,
    paperSize,
  };
}
