import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { openPreview } from '../browser/previewPage';

const VIEWPORTS = [
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 26 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const DISPLAYS = VIEWPORTS.flatMap((viewport) =>
  COLOR_SCHEMES.map((colorScheme) => ({ ...viewport, colorScheme, name: `${viewport.width}-${colorScheme}` })),
);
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

type Display = (typeof DISPLAYS)[number];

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

/**
 * Declares tests that save each scene at both widths in both themes, and scan it for accessibility faults. Each
 * starts the app anew, because an open sheet keeps its safe area and an open menu keeps its colors.
 */
export function captureScenes(scenes: Scene[]): void {
  for (const scene of scenes) {
    for (const dataSet of scene.dataSets ?? ['cafe', 'extreme']) {
      for (const display of DISPLAYS) {
        test(`${display.name}/${scene.name}-${dataSet}`, async ({ page }, { title }) => {
          await openScene(page, scene, dataSet, display);
          await page.screenshot({ path: `screenshots/${title}.png` });

          expect(await listAccessibilityViolations(page)).toEqual([]);
        });
      }
    }
  }
}

async function openScene(page: Page, scene: Scene, dataSet: string, display: Display): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: display.insets });
  await page.setViewportSize({ width: display.width, height: scene.height ?? display.height });
  await page.emulateMedia({ colorScheme: display.colorScheme });

  const options = {
    ...(dataSet !== 'empty' && { data: dataSet }),
    ...(scene.condition && { condition: scene.condition }),
  };
  await openPreview(page, options, scene.path);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  await scene.prepare?.(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const options = JSON.stringify({ runOnly: ACCESSIBILITY_RULES, resultTypes: ['violations'] });
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run('#root', ${options})`);

  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
