import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { openPreview } from '../browser/previewPage';

const VIEWPORTS = [
  { width: 320, height: 640, bottomInset: 0 },
  { width: 390, height: 844, bottomInset: 26 },
];
/** The same for both viewports, because an open sheet does not follow a change of it. */
const TOP_INSET = 47;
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
  /** An open action menu keeps its colors and insets, so the scene is opened again for each display. */
  hasActionMenu?: boolean;
  prepare?: (page: Page) => Promise<unknown>;
}

/** Declares tests that save each scene at both widths in both themes, and scan it for accessibility faults. */
export function captureScenes(scenes: Scene[]): void {
  for (const scene of scenes) {
    for (const dataSet of scene.dataSets ?? ['cafe', 'extreme']) {
      const displayGroups = scene.hasActionMenu ? DISPLAYS.map((display) => [display]) : [DISPLAYS];

      for (const displays of displayGroups) {
        const displayNames = displays.map((display) => display.name).join(' ');
        test(`${scene.name} (${dataSet}) ${displayNames}`, ({ page }) => captureScene(page, scene, dataSet, displays));
      }
    }
  }
}

async function captureScene(page: Page, scene: Scene, dataSet: string, displays: Display[]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);

  for (const [displayIndex, { name, width, height, bottomInset, colorScheme }] of displays.entries()) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: TOP_INSET, bottom: bottomInset } });
    await page.setViewportSize({ width, height: scene.height ?? height });
    await page.emulateMedia({ colorScheme });
    if (displayIndex === 0) {
      await openScene(page, scene, dataSet);
    }

    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}/${scene.name}-${dataSet}.png` });
    expect.soft(await listAccessibilityViolations(page)).toEqual([]);
  }
}

async function openScene(page: Page, scene: Scene, dataSet: string): Promise<void> {
  const options = {
    ...(dataSet !== 'empty' && { data: dataSet }),
    ...(scene.condition && { condition: scene.condition }),
  };
  await openPreview(page, options, scene.path);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  await scene.prepare?.(page);
  await page.evaluate(axe.source);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const options = JSON.stringify({ runOnly: ACCESSIBILITY_RULES, resultTypes: ['violations'] });
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run('#root', ${options})`);

  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
