import { chromium } from '@playwright/test';

import type { PrintRequest } from '@/device/PdfPrinter';

import { getChromiumLaunchOptions } from './chromium';

const POINTS_PER_INCH = 72;

/** Prints without JavaScript, as Android does, and without network access. */
export async function printWithChromium({ html, width, height }: PrintRequest): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());

  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` });
  } finally {
    await browser.close();
  }
}
