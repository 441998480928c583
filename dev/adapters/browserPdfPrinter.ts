import type { PdfPrinter } from '@/device/PdfPrinter';

/** The preview server prints the HTML with Chromium. */
export const browserPdfPrinter: PdfPrinter = {
  async printToFile(request) {
    const response = await fetch('/_print', { method: 'POST', body: JSON.stringify(request) });
    if (!response.ok) {
      throw new Error(`Printing failed: status=${response.status}, body=${await response.text()}`);
    }
    return URL.createObjectURL(await response.blob());
  },
};
