import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

const PREVIEW_DATE = '2027-01-08';

type UploadedFile = { name: string; mimeType: string; buffer: Buffer };

/** Opens the production bundle on a fixed date. `options` are the preview's query parameters. */
export async function openPreview(page: Page, options: Record<string, string> = {}, path = '/'): Promise<void> {
  await page.goto(`${path}?${new URLSearchParams({ bundle: 'production', date: PREVIEW_DATE, ...options })}`);
}

/** A sheet or a dialog renders after the screen beneath it, so the last match is the one on top. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await getControl(page, name).click();
  }
}

export function selectTab(page: Page, name: string): Promise<void> {
  return getControl(page, name, 'tab').click();
}

export function longPressButton(page: Page, name: string | RegExp): Promise<void> {
  return getControl(page, name).click({ delay: 900 });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).first().fill(value);
  }
}

/** Presses the button that opens a picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: UploadedFile[] | string[],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButtons(page, buttonName)]);
  await fileChooser.setFiles(files);
}

/** Presses `control`, and resolves to the file that it shares. */
export async function downloadFile(page: Page, control: Locator): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
