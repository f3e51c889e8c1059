import type {
  AttendancePage,
  MemberPage,
} from '../../src/api/generated/endpoints';
import {
  addFirstMember,
  addMonthlyPlan,
  checkInMember,
  createMember,
  createPlan,
  expect,
  fillField,
  getLocalDate,
  openApp,
  openTab,
  pickDateTime,
  pressButton,
  sellPlan,
  test,
} from '../support';

test('acceptance check 1: one calendar month from 31 Jan 2027 ends on 28 Feb 2027', async ({
  page,
  gym,
}) => {
  await openApp(page, gym.ownerEmail);
  await addMonthlyPlan(page, '60');
  await addFirstMember(page, 'Ben Okafor');

  await pickDateTime(page, 'Starts', '2027-01-31');
  await expect(page.getByTestId('quote')).toContainText('28 Feb 2027');
  await pressButton(page, 'Sell and collect $60.00');

  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  const members = await gym.api.get<MemberPage>('/members');
  expect(members.items).toMatchObject([{ endDate: '2027-02-28' }]);
});

test('acceptance check 4: collecting the 600 due clears it and issues the next receipt number', async ({
  page,
  gym,
}) => {
  const plan = await createPlan(gym, { price: '1000.00' });
  const member = await createMember(gym, { name: 'Ben Okafor' });
  const sale = await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    paidAmount: '400.00',
  });
  expect(sale.payment?.receiptNo).toBe('IRON-000001');
  await openApp(page, gym.ownerEmail);

  await openTab(page, 'Dues');
  await pressButton(page, 'Collect from Ben Okafor');
  await pressButton(page, 'Collect $600.00');

  await expect(page.getByText('IRON-000002')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText('Everyone is paid up')).toBeVisible();
});

test('acceptance check 5: an expired member is refused, and the override is recorded', async ({
  page,
  gym,
}) => {
  const plan = await createPlan(gym);
  const member = await createMember(gym, { name: 'Ben Okafor' });
  await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    startDate: getLocalDate(-40),
  });
  const listAttendance = async () =>
    (await gym.api.get<AttendancePage>(`/attendance?memberId=${member.id}`))
      .items;
  await openApp(page, gym.ownerEmail);

  await checkInMember(page, 'Ben Okafor');
  await expect(
    page.getByRole('heading', { name: 'No active plan' }),
  ).toBeVisible();
  expect(await listAttendance()).toEqual([]);

  await pressButton(page, 'Check in anyway');
  await fillField(page, 'Reason', 'Renews tomorrow');
  await pressButton(page, 'Record check-in');

  await expect(page.getByText('Ben Okafor checked in')).toBeVisible();
  expect(await listAttendance()).toMatchObject([
    { overrideReason: 'Renews tomorrow' },
  ]);
});
