import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { captureScenes } from './captureScenes';
import { pickFiles, pressButtons } from '../browser/previewPage';

const BACKUP = readFileSync('test/fixtures/storage/schema-1-format-1/backup.zip');

async function pickBackup(page: Page, buffer: Buffer, expectedHeading: string) {
  await pickFiles(page, 'Choose a file', [{ name: 'backup.zip', mimeType: 'application/zip', buffer }]);
  await page.getByRole('heading', { name: expectedHeading }).waitFor();
}

function reviewBackup(...buttonNames: string[]) {
  return async (page: Page) => {
    await pickBackup(page, BACKUP, 'Ready to restore');
    await pressButtons(page, ...buttonNames);
  };
}

function startBackup(expectedText: string) {
  return async (page: Page) => {
    await pressButtons(page, 'Back up now');
    await page.getByText(expectedText).waitFor();
  };
}

const backupScenes = [
  { name: 'backup' },
  { name: 'backup-running', condition: 'transfer-pending', prepare: startBackup('Backing up') },
  { name: 'backup-question', prepare: startBackup('Did you save the backup?') },
  { name: 'backup-saved', prepare: (page: Page) => pressButtons(page, 'Back up now', 'Yes, saved') },
  { name: 'backup-no-space', condition: 'no-free-space', prepare: startBackup('Not enough space') },
  { name: 'backup-reminder', path: '/', prepare: (page: Page) => page.getByText('Make a backup').waitFor() },
];

const restoreScenes = [
  { name: 'restore' },
  { name: 'restore-rejected', prepare: (page: Page) => pickBackup(page, BACKUP.subarray(0, 1000), 'incomplete') },
  { name: 'restore-review', dataSets: ['empty', 'cafe', 'extreme'], prepare: reviewBackup() },
  { name: 'restore-question', prepare: reviewBackup('Restore this backup') },
  { name: 'restore-running', condition: 'transfer-pending', prepare: reviewBackup('Restore this backup', 'Replace') },
];

captureScenes(backupScenes.map((scene) => ({ path: '/backup', dataSets: ['cafe'], ...scene })));
captureScenes(restoreScenes.map((scene) => ({ path: '/restore', dataSets: ['cafe'], ...scene })));
