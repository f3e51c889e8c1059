import type { Page } from '@playwright/test';
import type { MemberPage } from '../../src/api/generated/endpoints';
import {
  createMember,
  expect,
  fillField,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import type { TestGym } from '../support';

const PAGED_MEMBER_COUNT = 60;

async function openMembers(page: Page, gym: TestGym): Promise<void> {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
}

async function openEditForm(page: Page, gym: TestGym): Promise<void> {
  await createMember(gym);
  await openMembers(page, gym);
  await pressButton(page, /Ben Okafor/);
  await pressButton(page, 'Edit member');
}

test('shows an edited name in the list', async ({ page, gym }) => {
  await openEditForm(page, gym);

  await fillField(page, 'Name', 'Benjamin Okafor');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: /Benjamin Okafor/ }),
  ).toBeVisible();
});

test('keeps the input when discarding is declined', async ({ page, gym }) => {
  await openEditForm(page, gym);
  await fillField(page, 'Name', 'Benjamin Okafor');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Benjamin Okafor',
  );
});

test('returns to the unchanged profile after discarding', async ({
  page,
  gym,
}) => {
  await openEditForm(page, gym);
  await fillField(page, 'Name', 'Benjamin Okafor');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'Ben Okafor' })).toBeVisible();
});

test('saves a photo from the library', async ({ page, gym }) => {
  await openEditForm(page, gym);
  const buffer = await page.screenshot();
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByText('Change photo').waitFor();

  await pressButton(page, 'Save changes');

  await page.getByRole('heading', { name: 'Ben Okafor' }).waitFor();
  await expect(page.getByTestId('avatar-image').last()).toBeVisible();
  const { items } = await gym.api.get<MemberPage>('/members');
  expect(items[0].photoId).not.toBeNull();
});

test('loads the next page when the list is scrolled', async ({ page, gym }) => {
  const names = Array.from(
    { length: PAGED_MEMBER_COUNT },
    (_, index) => `Member ${index + 100}`,
  );
  await Promise.all(names.map(name => createMember(gym, { name })));
  await openMembers(page, gym);
  await page.getByText(names[0]).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(names[PAGED_MEMBER_COUNT - 1])).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
