import { expect, test } from '@playwright/test';

import { openPreview } from './previewPage';

// Metro builds on the first request. Only this step has a timeout that allows for an empty cache.
test('builds the preview bundle', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByRole('heading', { name: 'Set up your business' })).toBeVisible({ timeout: 120_000 });
});
