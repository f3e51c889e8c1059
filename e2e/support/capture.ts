import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { PHONE_VIEWPORT } from './createConfig';
import { ROOT_DIRECTORY } from './environment';
import { resetTextScale, scaleText, setReportedFontScale } from './fontScale';
import { restoreRequests, setOffline, stallRequests } from './networkStates';
import type { ApiPath } from './networkStates';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const LARGE_FONT_SCALE = 1.3;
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

/** Every screen has a control, a heading or a loading indicator. */
function locateContent(page: Page): Locator {
  return page
    .getByRole('button')
    .or(page.getByRole('heading'))
    .or(page.getByRole('progressbar'))
    .first();
}

/** Writes screenshots/<spec name>/<name>.png. Fails if the page is blank or axe finds a fault. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const area = path.basename(test.info().file, '.spec.ts');
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(locateContent(page), `${name} is blank`).toBeVisible();
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', area, `${name}.png`),
  });
  expect
    .soft(await listAccessibilityViolations(page), `axe on ${name}`)
    .toEqual([]);
}

/** Like `captureScreen`, on the smallest supported phone with text at 130%. */
export async function captureNarrowScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  await setReportedFontScale(page, LARGE_FONT_SCALE);
  await page.setViewportSize(NARROW_VIEWPORT);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await scaleText(page, LARGE_FONT_SCALE);
  await scrollTarget?.scrollIntoViewIfNeeded();
  await captureScreen(page, `${name}-320`);

  await resetTextScale(page);
  await setReportedFontScale(page, 1);
  await page.setViewportSize(PHONE_VIEWPORT);
}

interface RequestStatesOptions {
  name: string;
  /** The requests that feed the screen. It must not have loaded them before. */
  requests: ApiPath;
  /** Navigates to the screen, without waiting for its data. */
  open: () => Promise<void>;
}

/** Captures `<name>-loading`, `<name>-error` and `<name>-offline`, and leaves the page offline. */
export async function captureRequestStates(
  page: Page,
  { name, requests, open }: RequestStatesOptions,
): Promise<void> {
  const loadingIndicator = page.getByRole('progressbar', { name: 'Loading' });
  const retryButton = page.getByRole('button', { name: 'Retry' }).last();

  const failStalledRequests = await stallRequests(page, requests);
  await open();
  await loadingIndicator.last().waitFor();
  await captureScreen(page, `${name}-loading`);

  await failStalledRequests();
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await setOffline(page, true);
  await restoreRequests(page);
  await retryButton.click();
  await page
    .getByText(/offline/i)
    .filter({ visible: true })
    .last()
    .waitFor();
  await captureScreen(page, `${name}-offline`);
}
