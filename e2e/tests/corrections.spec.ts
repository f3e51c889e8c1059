import { randomUUID } from 'node:crypto';
import {
  createMember,
  createPlan,
  expect,
  fillField,
  getLocalDate,
  pressButton,
  test,
} from '../support';
import {
  createSoldMember,
  openProfile,
  pickProfileAction,
} from '../support/profileSteps';

test('a freeze moves the end date', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);

  await pressButton(page, /^Freeze$/);
  await pressButton(page, 'Freeze for 14 days');

  await expect(page.getByRole('button', { name: 'Unfreeze' })).toBeVisible();
  expect(await gym.api.get(`/members/${member.id}`)).toMatchObject({
    status: 'frozen',
    endDate: getLocalDate(33),
  });
});

test('an unfreeze takes back the unused days', async ({ page, gym }) => {
  const { member, sale } = await createSoldMember(gym);
  await gym.api.post(`/memberships/${sale.id}/freezes`, {
    id: randomUUID(),
    startDate: getLocalDate(),
    dayCount: 14,
  });
  await openProfile(page, gym, member);

  await pressButton(page, 'Unfreeze');
  await pressButton(page, 'Unfreeze from today');

  await expect(page.getByRole('button', { name: /^Freeze$/ })).toBeVisible();
  expect(await gym.api.get(`/members/${member.id}`)).toMatchObject({
    status: 'active',
    endDate: getLocalDate(19),
  });
});

test('a refund retried after a lost response is saved once', async ({
  page,
  gym,
}) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);
  await pressButton(page, '$60.00 · Cash');
  await pressButton(page, 'Receipt actions');
  await pressButton(page, 'Refund payment');
  await fillField(page, 'Amount', '45');
  await fillField(page, 'Reason', 'Charged too much');
  await page.route(
    /\/refunds$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Refund $45.00');
  await expect(page.getByText('No connection.')).toBeVisible();

  await pressButton(page, 'Refund $45.00');

  await expect(page.getByText('Refunded $45.00')).toBeVisible();
  expect(await gym.api.get(`/members/${member.id}`)).toMatchObject({
    balance: '45.00',
  });
});

test('a correction moves a payment to the right member with the next receipt', async ({
  page,
  gym,
}) => {
  const { member } = await createSoldMember(gym);
  const payer = await createMember(gym, { name: 'Carla Mendes' });
  await openProfile(page, gym, member);
  await pressButton(page, '$60.00 · Cash');
  await pressButton(page, 'Receipt actions');
  await pressButton(page, 'Correct payment');
  await fillField(page, 'Amount', '50');
  await pressButton(page, 'Change who paid');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: payer.name })
    .click();
  await fillField(page, 'Reason', 'Wrong member');

  await pressButton(page, 'Replace with $50.00');

  await expect(page.getByText('received from Carla Mendes')).toBeVisible();
  await expect(page.getByText('IRON-000002')).toBeVisible();
  expect(await gym.api.get(`/members/${member.id}`)).toMatchObject({
    balance: '60.00',
  });
});

test('a pending payment gets its receipt when it arrives', async ({
  page,
  gym,
}) => {
  const { member } = await createSoldMember(gym, { paidAmount: '0' });
  await openProfile(page, gym, member);
  await pressButton(page, /^Collect$/);
  await page.getByRole('radio', { name: 'Bank' }).click();
  await page.getByRole('switch', { name: 'Not arrived yet' }).click();
  await pressButton(page, 'Save as pending');

  await pressButton(page, 'It arrived');

  await expect(page.getByText('Receipt IRON-000001 issued')).toBeVisible();
  expect(await gym.api.get(`/members/${member.id}`)).toMatchObject({
    balance: '0.00',
  });
});

test('a plan change returns to the profile with the difference due', async ({
  page,
  gym,
}) => {
  const { member } = await createSoldMember(gym);
  await createPlan(gym, { name: 'Annual', durationValue: 12, price: '540.00' });
  await openProfile(page, gym, member);
  await pickProfileAction(page, 'Change or cancel plan');
  await pressButton(page, 'Change plan');

  await pressButton(page, 'Change to Annual');

  await expect(
    page.getByRole('button', { name: /^\$500.00 due/ }),
  ).toBeVisible();
});

test('Undo restores a deleted member', async ({ page, gym }) => {
  const { member } = await createSoldMember(gym);
  await openProfile(page, gym, member);
  await pickProfileAction(page, 'Delete member');
  await page.getByRole('heading', { name: 'Delete Ben Okafor?' }).waitFor();
  await pressButton(page, 'Delete member');
  await expect(page.getByText('Add your first member')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: member.name })).toBeVisible();
});
