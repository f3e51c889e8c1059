import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { openApp, openTab, pressButton, test } from '../support';
import { chooseCsvFile } from '../support/memberImport';

const REGISTER = [
  'Member Name;Handy;Package;Valid Till;Pending',
  'Meera Nair;(415) 555-0132;Annual;05.04.2099;$40',
  '=Aarav;12345;Annual;06.04.2099;',
];

test('an owner imports a spreadsheet, then its corrected rows', async ({
  page,
  gym,
}) => {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  await pressButton(page, 'Import a spreadsheet');
  await chooseCsvFile(page, REGISTER);
  await pressButton(page, /Handy/);
  await page.getByRole('radio', { name: 'Phone' }).click();
  await pressButton(page, 'Show preview');
  await page.getByRole('radio', { name: /5 April/ }).click();
  await pressButton(page, 'Show preview');
  await pressButton(page, 'Import 1 member');
  await expect(page.getByText('1 member imported')).toBeVisible();

  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share as CSV');
  const csv = await readFile(await (await pendingDownload).path(), 'utf8');
  await pressButton(page, 'View members');
  await pressButton(page, 'Import members');
  await chooseCsvFile(page, [
    csv
      .replace('Handy', 'Phone')
      .replace('"12345"', '4155550133')
      .replace('06.04.2099', '2099-04-06'),
  ]);
  await pressButton(page, 'Import 1 member');
  await pressButton(page, 'View members');

  await expect(page.getByRole('button', { name: /Meera Nair/ })).toContainText(
    '$40 due',
  );
  await expect(page.getByText('=Aarav', { exact: true })).toBeVisible();
});

test('Back from the columns returns to the preview', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  await pressButton(page, 'Import a spreadsheet');
  await chooseCsvFile(page, ['Name,Phone', 'Meera Nair,4155550132']);
  await pressButton(page, /^Columns/);

  await pressButton(page, 'Back');

  await expect(page.getByText('Ready to import')).toBeVisible();
});
