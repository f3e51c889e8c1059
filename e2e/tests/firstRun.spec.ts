import { readFile } from 'node:fs/promises';
import {
  addFirstMember,
  addMonthlyPlan,
  checkInMember,
  createOwner,
  expect,
  fillField,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support';

const MEMBER_NAME = "<b>O'Neil & Söhne</b>";

test('a new owner goes from sign-in to a shared receipt and a check-in', async ({
  page,
  context,
}) => {
  await test.step('set up the gym', async () => {
    await signIn(page, await createOwner());
    await fillField(page, 'Your name', 'Nadia Silva');
    await fillField(page, 'Gym name', 'Ironworks Gym');
    await fillField(page, 'First branch', 'Riverside');
    await pressButton(page, 'Create my gym');
  });

  await test.step('sell a plan to a new member', async () => {
    await addMonthlyPlan(page, '60');
    await addFirstMember(page, MEMBER_NAME);
    await pressButton(page, 'Sell and collect $60.00');
    await expect(page.getByText('IRON-000001')).toBeVisible();
  });

  await test.step('share the receipt, with the name as typed', async () => {
    const download = page.waitForEvent('download');
    await pressButton(page, 'Share PDF');
    const receipt = await context.newPage();
    await receipt.setContent(
      await readFile(await (await download).path(), 'utf8'),
    );
    await expect(receipt.locator('body')).toContainText(MEMBER_NAME);
    await expect(receipt.locator('body')).toContainText('IRON-000001');
    await receipt.close();
    await pressButton(page, 'Done');
  });

  await test.step('check the member in', async () => {
    await checkInMember(page, MEMBER_NAME);
    await expect(page.getByText(`${MEMBER_NAME} checked in`)).toBeVisible();
  });

  await test.step('find the member inside after a reload', async () => {
    await page.reload();
    await openTab(page, 'Check-in');
    await expect(
      page.getByRole('button', { name: `Check out ${MEMBER_NAME}` }),
    ).toBeVisible();
  });
});
