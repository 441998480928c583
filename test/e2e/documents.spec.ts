import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { findTextHeight, readPdfPages } from './readPdf';
import { downloadFile, getControl, openPreview, pickFiles, pressButtons, selectTab } from '../browser/previewPage';

const PNG_WIDTH_OFFSET = 16;

function exportPdf(page) {
  return downloadFile(page, getControl(page, 'Export PDF'));
}

async function openOrderWithSettings(page, ...switchNames) {
  await openPreview(page, { data: 'cafe' }, '/settings');
  for (const switchName of switchNames) {
    await getControl(page, switchName, 'switch').click();
    await expect(getControl(page, switchName, 'switch')).toBeChecked();
  }
  await selectTab(page, 'Orders');
  await pressButtons(page, /PO-0042/);
}

/** Random pixels compress worse than any photo. The result is a JPEG of between 9 and 10 MB. */
async function createNoisePhoto(page) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3840, height: 2880 });
    const pixels = new Uint32Array(canvas.width * canvas.height).map(() => 0xff000000 | (Math.random() * 0xffffff));
    canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), canvas.width), 0, 0);
    return canvas.toDataURL('image/jpeg', 0.93);
  });
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

test('prints the logo as a watermark at 8% opacity', async ({ page }) => {
  await openOrderWithSettings(page, /^Logo watermark/);

  const { bytes } = await exportPdf(page);

  const opacities = [...bytes.toString('latin1').matchAll(/\/ca ([\d.]+)/g)].map(([, opacity]) =>
    Number(opacity).toFixed(2),
  );
  expect(opacities).toContain('0.08');
});

test('prints the signature beneath the totals', async ({ page }) => {
  await openOrderWithSettings(page, /^Signature below total/);

  const { bytes } = await exportPdf(page);

  const distance = (await findTextHeight(bytes, 'Total')) - (await findTextHeight(bytes, 'Authorized signature'));
  expect(distance).toBeGreaterThan(0);
  expect(distance).toBeLessThan(100);
});

test('has the same text on each page of the PDF as on the screen', async ({ page }) => {
  const listAmounts = (text) => text.match(/[\d.]+,\d+(?=\s€)/g);
  await openPreview(page, { data: 'extreme' }, '/orders/order-1');

  const pdfPages = await readPdfPages((await exportPdf(page)).bytes);

  for (const [index, pdfText] of pdfPages.entries()) {
    const screenPage = page.getByTestId('document-page').filter({ hasText: `Page ${index + 1} of ${pdfPages.length}` });
    expect(listAmounts(await screenPage.innerText())).toEqual(listAmounts(pdfText));
    await pressButtons(page, 'Next page');
  }
});

test('keeps a PDF with ten photos of nearly 10 MB under 10 MB', async ({ page }) => {
  await openOrderWithSettings(page, /^Attachments in PDF/);
  const photo = await createNoisePhoto(page);
  const photoPaths = Array.from({ length: 10 }, (_value, index) => test.info().outputPath(`Photo ${index + 1}.jpg`));
  await Promise.all(photoPaths.map((photoPath) => writeFile(photoPath, photo)));
  await pressButtons(page, 'Edit', 'Remove Cup artwork.png', /^Add attachment/);
  await pickFiles(page, 'Choose photos', photoPaths);
  await expect(page.getByText(/^9(\.\d)? MB$/)).toHaveCount(10, { timeout: 60_000 });
  await pressButtons(page, 'Save');

  const { bytes } = await exportPdf(page);

  expect(await readPdfPages(bytes)).toHaveLength(11);
  expect(bytes.length).toBeLessThan(10_000_000);
});

test('shares page 1 as a PNG that is at least 1,240 pixels wide', async ({ page }) => {
  await openPreview(page, { data: 'cafe' }, '/orders/order-1');

  const { bytes } = await downloadFile(page, getControl(page, 'Share image'));

  expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThanOrEqual(1240);
});

test('exports a report with a section for each currency', async ({ page }) => {
  await openPreview(page, { data: 'cafe' }, '/reports');

  const pdfPages = await readPdfPages((await exportPdf(page)).bytes);

  expect(pdfPages.join('\n').match(/Spend in \w+ .+/g)).toEqual(['Spend in USD $6,447.76', 'Spend in EUR €858.00']);
});
