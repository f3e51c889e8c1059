import type { Page } from '@playwright/test';
import { fillField, openDrawerItem, openTab, pressButton } from './app';

/** Adds a plan of one calendar month and returns to the tabs. */
export async function addMonthlyPlan(page: Page, price: string): Promise<void> {
  await openDrawerItem(page, 'Plans');
  await pressButton(page, 'Add plan');
  await fillField(page, 'Name', 'Monthly');
  await page.getByRole('radio', { name: 'Calendar months' }).click();
  await fillField(page, 'Duration', '1');
  await fillField(page, 'Price', price);
  await pressButton(page, 'Save plan');
  await pressButton(page, 'Back');
}

/** Adds the gym's first member, which opens the sale screen. */
export async function addFirstMember(page: Page, name: string): Promise<void> {
  await openTab(page, 'Members');
  await page.getByText('Add your first member').waitFor();
  await pressButton(page, 'Add member');
  await fillField(page, 'Name', name);
  await fillField(page, 'Phone', '415 555 0132');
  await pressButton(page, 'Save and choose a plan');
  await page.getByTestId('quote').waitFor();
}

export async function checkInMember(page: Page, name: string): Promise<void> {
  await openTab(page, 'Check-in');
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, `Check in ${name}`);
}

/** Picks `value`, as `YYYY-MM-DD` or `HH:mm`, in the date or time field named `label`. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await pressButton(page, new RegExp(`^${label}`));
  await page.getByTestId('date-time-input').fill(value);
  await pressButton(page, /^OK$/);
}
