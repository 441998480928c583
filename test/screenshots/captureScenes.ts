import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { openPreview } from '../browser/previewPage';

const VIEWPORTS = [
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 26 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Lists and sheets measure themselves over a few frames, and nothing signals that they have finished. */
const LAYOUT_DELAY_MS = 450;
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
];

export interface Scene {
  name: string;
  path?: string;
  /** A preview condition, such as `photos-denied`. */
  condition?: string;
  /** The default is both `cafe` and `extreme`. `empty` is a fresh install. */
  dataSets?: ('empty' | 'cafe' | 'extreme' | 'generated')[];
  /** A viewport height that shows a long screen whole. */
  height?: number;
  prepare?: (page: Page) => Promise<unknown>;
}

/** Declares a test that saves each scene at both widths in both themes, and scans it for accessibility faults. */
export function captureScenes(scenes: Scene[]): void {
  for (const scene of scenes) {
    for (const dataSet of scene.dataSets ?? ['cafe', 'extreme']) {
      test(`${scene.name} (${dataSet})`, ({ page }) => captureScene(page, scene, dataSet));
    }
  }
}

async function captureScene(page: Page, scene: Scene, dataSet: string): Promise<void> {
  const options = {
    ...(dataSet !== 'empty' && { data: dataSet }),
    ...(scene.condition && { condition: scene.condition }),
  };
  await page.setViewportSize({ width: 390, height: scene.height ?? 844 });
  await openPreview(page, options, scene.path);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  await scene.prepare?.(page);

  const devTools = await page.context().newCDPSession(page);
  await page.evaluate(axe.source);

  for (const { width, height, insets } of VIEWPORTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height: scene.height ?? height });

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${width}-${colorScheme}/${scene.name}-${dataSet}.png` });
      expect.soft(await listAccessibilityViolations(page)).toEqual([]);
    }
  }
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const options = JSON.stringify({ runOnly: ACCESSIBILITY_RULES, resultTypes: ['violations'] });
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run('#root', ${options})`);

  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
