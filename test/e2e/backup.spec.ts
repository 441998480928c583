import { expect, test } from '@playwright/test';

import { downloadFile, getControl, openPreview, pickFiles, pressButtons, selectTab } from '../browser/previewPage';

test('restores a backup on a new phone and on the phone that made it', async ({ page: oldPhone, browser }) => {
  await openPreview(oldPhone, { data: 'cafe' });
  await selectTab(oldPhone, 'Settings');
  await pressButtons(oldPhone, /^Back up and restore/);
  const { name, bytes } = await downloadFile(oldPhone, getControl(oldPhone, 'Back up now'));
  const backupFile = { name, mimeType: 'application/zip', buffer: bytes };
  await pressButtons(oldPhone, 'Yes, saved');
  await expect(oldPhone.getByRole('heading', { name: 'Last backup today' })).toBeVisible();

  const newPhone = await browser.newPage();
  await openPreview(newPhone);
  await pressButtons(newPhone, /^Restore a backup/);
  await pickFiles(newPhone, 'Choose a file', [backupFile]);
  await expect(newPhone.getByText('Alder Catering')).toBeVisible();
  await pressButtons(newPhone, 'Restore this backup');
  await expect(getControl(newPhone, /PO-0042/)).toBeVisible();

  await openPreview(newPhone);
  await expect(getControl(newPhone, /PO-0042/)).toBeVisible();
  await expect(newPhone.locator('img[src*="/logos/"]').first()).not.toHaveJSProperty('naturalWidth', 0);
  await newPhone.close();

  await pressButtons(oldPhone, /^Restore a backup/);
  await pickFiles(oldPhone, 'Choose a file', [backupFile]);
  await pressButtons(oldPhone, 'Restore this backup', 'Replace');
  await expect(getControl(oldPhone, /PO-0042/)).toBeVisible();
});
