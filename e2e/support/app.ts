import type { Page } from '@playwright/test';
import { TOKENS_KEY } from '../../dev/stand-ins/storage';
import { createTokens, waitForCode } from './apiClient';

/** Opens the app signed in as `email`, without going through the sign-in screens. */
export async function openApp(page: Page, email: string): Promise<void> {
  const tokens = JSON.stringify(await createTokens(email));
  // An empty page of the app's origin, from which to write its localStorage.
  await page.route('/blank', route => route.fulfill({ body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(
    ([key, value]) => {
      localStorage.clear();
      localStorage.setItem(key, value);
    },
    [TOKENS_KEY, tokens],
  );
  await page.goto('/');
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

export async function openDrawer(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open menu' }).click();
}

export async function openDrawerItem(page: Page, name: string): Promise<void> {
  await openDrawer(page);
  await page.getByRole('navigation').getByRole('button', { name }).click();
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name }).click();
}

/** Goes from the sign-in screen to code entry. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send me a code');
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('6-digit code').fill(code);
}

/** Signs in through the screens. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await requestCode(page, email);
  await page.getByLabel('6-digit code').waitFor();
  await enterCode(page, await waitForCode(email));
}

export async function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
