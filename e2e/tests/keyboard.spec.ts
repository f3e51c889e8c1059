import type { Page } from '@playwright/test';
import {
  expect,
  fillField,
  openApp,
  openDrawerItem,
  openTab,
  pressButton,
  test,
} from '../support';

/** A browser shows no keyboard, so the window shrinks to the space above one. */
function simulateKeyboard(page: Page): Promise<void> {
  return page.setViewportSize({ width: 390, height: 380 });
}

test('keeps the focused field and the button above the keyboard', async ({
  page,
  gym,
}) => {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  await page
    .getByRole('button', { name: /^Add .*member/ })
    .last()
    .click();
  const field = page.getByRole('textbox', { name: 'Biometric ID' });
  await field.focus();

  await simulateKeyboard(page);

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Save/ })).toBeInViewport({
    ratio: 1,
  });
});

test('scrolls back to an invalid field that has no text input', async ({
  page,
  gym,
}) => {
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Batches');
  await page.getByRole('button', { name: 'Add batch' }).first().click();
  await simulateKeyboard(page);
  await fillField(page, 'Name', 'Spin');
  await fillField(page, 'Room', 'Studio');

  await pressButton(page, 'Save batch');

  await expect(page.getByText('Choose at least one day.')).toBeInViewport();
});
