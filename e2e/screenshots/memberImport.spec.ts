import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureScreen,
  getLocalDate,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  setOffline,
  stallRequests,
  test,
} from '../support';
import { chooseCsvFile } from '../support/memberImport';

const REGISTER = [
  'S.No,Member Name,Mob.,Package,Valid Till,Remaining,Pending,Locker',
  `1,Aisha Khan,415 555 0131,Annual,${getLocalDate(260)},,,14`,
  `2,Ben Okafor,415 555 0132,Monthly,${getLocalDate(3)},,$40,`,
  '3,Carla Mendes,415 555 0133,10-class pack,,6,-15,',
  `4,${LONG_NAME},415 555 0134,Monthly,${getLocalDate(-12)},,"1,234,567",`,
  '5,Daniel Cho,4.15555E+09,Monthly,,,,',
  '6,Elena Petrova,415 555 0136,Monthly,31/02/2027,,,',
  '7,,415 555 0137,,,,,',
  '8,AISHA KHAN,415 555 0131,,,,,',
];

async function openImport(page: Page, ownerEmail: string): Promise<void> {
  await openApp(page, ownerEmail);
  await openTab(page, 'Members');
  await pressButton(page, 'Import a spreadsheet');
}

test('import', async ({ page, gym }) => {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  await page.getByText('Add your first member').waitFor();
  await captureScreen(page, 'members-empty');

  await pressButton(page, 'Import a spreadsheet');
  await captureScreen(page, 'file');
  await captureNarrowScreen(page, 'file');

  await chooseCsvFile(page, REGISTER);
  await page.getByText('Ready to import').waitFor();
  await captureScreen(page, 'preview');
  await captureNarrowScreen(page, 'preview');
  await captureNarrowScreen(page, 'preview-rows', page.getByText(LONG_NAME));

  await page.getByText(/^To fix/).click();
  await captureScreen(page, 'preview-rejected');

  await pressButton(page, /^Columns/);
  await captureScreen(page, 'columns');
  await captureNarrowScreen(page, 'columns');

  await pressButton(page, 'Back');
  await pressButton(page, 'Import 4 members');
  await page.getByText('4 members imported').waitFor();
  await captureScreen(page, 'result');
  await captureNarrowScreen(page, 'result');

  await pressButton(page, 'View members');
  await captureScreen(page, 'members');

  await pressButton(page, 'Import members');
  await chooseCsvFile(page, REGISTER.slice(0, 4));
  await page.getByText('Nothing to import').waitFor();
  await captureScreen(page, 'preview-nothing-new');
});

test('questions', async ({ page, gym }) => {
  await openImport(page, gym.ownerEmail);
  await chooseCsvFile(page, [
    'Name;Móvil;Expiry',
    'Aisha Khan;415 555 0131;05/04/2027',
  ]);
  await page.getByText('Match the columns').waitFor();
  await captureScreen(page, 'columns-missing');

  await pressButton(page, /Móvil/);
  await captureScreen(page, 'field-picker');

  await page.getByRole('radio', { name: 'Phone' }).click();
  await pressButton(page, 'Show preview');
  await page.getByRole('radio', { name: /5 April/ }).click();
  await captureScreen(page, 'date-order');
});

test('a gym with two branches', async ({ page, gym }) => {
  await gym.api.post('/branches', { name: 'Hillcrest' });
  await openImport(page, gym.ownerEmail);
  await chooseCsvFile(page, [
    'Name,Phone,Expiry',
    'Aisha Khan,415 555 0131,05/04/2099',
  ]);
  await page.getByRole('radio', { name: /5 April/ }).click();
  await pressButton(page, 'Show preview');
  await page.getByText('Ready to import').waitFor();
  await captureScreen(page, 'preview-branches');
});

test('without a connection', async ({ page, gym }) => {
  await openImport(page, gym.ownerEmail);
  await chooseCsvFile(page, REGISTER);
  await page.getByText('Ready to import').waitFor();
  await setOffline(page, true);
  await pressButton(page, 'Import 4 members');
  await page.getByText(/nobody is added twice/).waitFor();
  await captureScreen(page, 'preview-offline');
});

test('failure and progress', async ({ page, gym }) => {
  await openImport(page, gym.ownerEmail);
  await chooseCsvFile(page, ['%PDF-1.7']);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'file-unreadable');

  await stallRequests(page, '/member-imports');
  await chooseCsvFile(page, REGISTER);
  await captureScreen(page, 'progress');
});
