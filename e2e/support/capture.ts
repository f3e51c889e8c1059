import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { PHONE_VIEWPORT } from './createConfig';
import { ROOT_DIRECTORY } from './environment';

const NARROW_VIEWPORT = { width: 320, height: 640 };
// Sheets and the drawer animate in JavaScript, which Playwright cannot await.
const ANIMATION_DURATION_MS = 400;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// Keyboard scrolling of a browser, which a phone does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
// react-native-web removes the role, but not aria-modal, from a sheet under another sheet.
const COVERED_SHEET_SELECTOR = '[aria-modal]:not([role])';

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .exclude(COVERED_SHEET_SELECTOR)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Writes screenshots/<spec name>/<name>.png and checks the screen with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const area = path.basename(test.info().file, '.spec.ts');
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', area, `${name}.png`),
  });
  expect
    .soft(await listAccessibilityViolations(page), `axe on ${name}`)
    .toEqual([]);
}

/** Like `captureScreen`, at the width of the smallest supported phone. */
export async function captureNarrowScreen(
  page: Page,
  name: string,
): Promise<void> {
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, `${name}-320`);
  await page.setViewportSize(PHONE_VIEWPORT);
}
