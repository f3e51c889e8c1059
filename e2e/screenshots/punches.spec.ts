import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  DEMO_OWNER,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import { createDevice, postPunch } from '../support/devices';

function openUnmatched(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /^Unmatched/ }).click();
}

test('flagged visit', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openTab(page, 'Check-in');
  await page.getByRole('button', { name: /^Resolve/ }).waitFor();
  await captureScreen(page, 'inside-now');
  await captureNarrowScreen(page, 'inside-now');

  await pressButton(page, /^Resolve/);
  await captureScreen(page, 'resolve');
  await captureNarrowScreen(page, 'resolve');

  await pressButton(page, 'Remove');
  await page.getByText('Remove this visit?').waitFor();
  await captureScreen(page, 'remove');
});

test('unmatched punches', async ({ page }) => {
  await openApp(page, DEMO_OWNER);
  await openTab(page, 'Check-in');
  await openUnmatched(page);
  await page.getByText('ID 731', { exact: true }).waitFor();
  await captureScreen(page, 'unmatched');
  await captureNarrowScreen(page, 'unmatched');

  await pressButton(page, 'Link ID 731');
  const member = page.getByRole('button', { name: /Monthly/ }).first();
  await member.waitFor();
  await captureScreen(page, 'link');
  await member.click();
  await captureScreen(page, 'link-confirm');

  await pressButton(page, 'Cancel');
  await page.getByPlaceholder('Search name or phone').last().fill('Zzz');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'link-no-results');
});

test('ignored punches', async ({ page, gym }) => {
  await postPunch(await createDevice(gym), '7');
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await openUnmatched(page);
  await pressButton(page, 'Ignore ID 7');
  await page.getByText('Every punch is matched').waitFor();
  await captureScreen(page, 'unmatched-empty');

  await page.getByText('Ignored 1').click();
  await page.getByText('Restore').waitFor();
  await captureScreen(page, 'ignored');
});

test('linking in a gym without members', async ({ page, gym }) => {
  await postPunch(await createDevice(gym), '7');
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await openUnmatched(page);
  await pressButton(page, 'Link ID 7');
  await page.getByText('No members at this branch').waitFor();
  await captureScreen(page, 'link-empty');
});

test('unmatched request states', async ({ page, gym }) => {
  await createDevice(gym);
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await captureRequestStates(page, {
    name: 'unmatched',
    requests: '/unmatched-punches',
    open: () => openUnmatched(page),
  });
});

test('link request states', async ({ page, gym }) => {
  await postPunch(await createDevice(gym), '7');
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await openUnmatched(page);
  await captureRequestStates(page, {
    name: 'link',
    requests: '/members',
    open: () => pressButton(page, 'Link ID 7'),
  });
});
