import { expect, test } from '@playwright/test';

import { readPdfPages } from './readPdf';
import {
  downloadFile,
  fillFields,
  getControl,
  longPressButton,
  openPreview,
  pressButtons,
} from '../browser/previewPage';

test('goes from an empty install to a PDF, and finds the order after a reload', async ({ page }) => {
  await openPreview(page);
  await fillFields(page, { 'Business name': 'Juniper Café' });
  await pressButtons(page, 'Save and continue', 'New order', /^Choose a vendor/, 'Add vendor');
  await fillFields(page, { Name: 'Millstone Bakery' });
  await pressButtons(page, 'Save vendor', 'Add item');
  await fillFields(page, { Description: 'Flour', Quantity: '2', Rate: '50', 'Tax %': '10' });
  await pressButtons(page, 'Done', 'Add item');
  await fillFields(page, { Description: 'Yeast', Rate: '30' });
  await pressButtons(page, 'Done');
  await fillFields(page, { Discount: '10' });
  await pressButtons(page, 'Save & Send');

  const pdf = await downloadFile(page, getControl(page, /^Share PDF/));
  expect(pdf.name).toBe('PO-0001.pdf');
  expect(await readPdfPages(pdf.bytes)).toEqual([expect.stringContaining('Total $127.00')]);

  await openPreview(page);
  await expect(getControl(page, /PO-0001/)).toContainText('$127.00');
});

test("repeats last week's order with a new expected date in four taps", async ({ page }) => {
  await openPreview(page, { data: 'cafe' });

  await longPressButton(page, /PO-0041/);
  await pressButtons(page, 'Duplicate', 'Change to 01/10/2027', 'Email');

  await expect(page.locator('dialog')).toContainText(
    /Subject: Purchase Order PO-0043.*We expect delivery by 01\/10\/2027/s,
  );
});

test('builds and saves a five-item order for a known vendor in eleven taps', async ({ page }) => {
  await openPreview(page, { data: 'cafe' });

  await pressButtons(page, 'New order', /^Choose a vendor/, /^Northbank/, 'Add several');
  await pressButtons(page, /^Add Ethiopia/, /^Add House/, /^Add Oat/, /^Add Compostable/, /^Add Espresso/);
  await pressButtons(page, /^Add 5 items/, 'Save');

  await expect(page.getByRole('heading', { name: 'PO-0043' })).toBeVisible();
  await expect(page.getByTestId('document-page')).toContainText('$1,427.10');
});

test('reorders lines by dragging', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await openPreview(page, { data: 'cafe' }, '/orders/order-3');
  await pressButtons(page, 'Edit');

  const handle = await getControl(page, /^Move or remove Grinder/).boundingBox();
  await page.mouse.move(handle.x + 20, handle.y + 20);
  await page.mouse.down();
  // The duration of the long press.
  await page.waitForTimeout(700);
  await page.mouse.move(handle.x + 20, handle.y + 100, { steps: 20 });
  await page.mouse.up();

  await expect(getControl(page, /^Move or remove/)).toHaveAccessibleName(/Grinder/);
});

test('shows every line of a long order on request', async ({ page }) => {
  await openPreview(page, { data: 'generated', orders: '1', lines: '40' });
  await pressButtons(page, /PO-0001/, 'Edit');
  const dragHandles = page.getByRole('button', { name: /^Move or remove/ });
  await expect(dragHandles).toHaveCount(10);

  await pressButtons(page, 'Show all 40 items');

  await expect(dragHandles.nth(20)).toBeAttached();
});

test('loads older orders while the list scrolls', async ({ page }) => {
  await openPreview(page, { data: 'generated', orders: '100' });
  await getControl(page, /PO-0100/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText(/^PO-0001/)).toBeVisible({ timeout: 500 });
  }).toPass();
});
