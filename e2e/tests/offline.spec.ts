import {
  checkInMember,
  createMember,
  createPlan,
  expect,
  fillField,
  getLocalDate,
  listAttendance,
  listPaidAmounts,
  openTab,
  pressButton,
  restoreRequests,
  setOffline,
  test,
} from '../support';
import {
  collectDue,
  createDebtor,
  disconnectServer,
  openDesk,
} from '../support/offlineSteps';

test('the desk works after an offline restart, and syncs afterwards', async ({
  page,
  gym,
}) => {
  await createDebtor(gym, 'Ben Okafor', '60.00');
  await openDesk(page, gym.ownerEmail);
  await disconnectServer(page);
  await collectDue(page, 'Ben Okafor', '25');
  await page.getByText('Receipt pending').waitFor();

  await page.reload();
  await openTab(page, 'Check-in');
  await page.getByRole('searchbox').fill('okaf');
  await expect(page.getByText('$35 due · $25 pending')).toBeVisible();
  await pressButton(page, 'Check in Ben Okafor');
  await expect(page.getByText('desk · pending')).toBeVisible();
  await pressButton(page, 'Check out Ben Okafor');
  await pressButton(page, 'Offline – 3 changes pending');
  await restoreRequests(page);

  await expect(page.getByText('Nothing is waiting')).toBeVisible({
    timeout: 30_000,
  });
  expect(await listPaidAmounts(gym)).toEqual(['25.00']);
  expect(await listAttendance(gym)).toMatchObject([
    { memberName: 'Ben Okafor', checkOut: expect.any(String) },
  ]);
});

test('a member whose stored plan has ended needs an override offline', async ({
  page,
  gym,
}) => {
  await createDebtor(gym, 'Elena Petrova', '60.00', getLocalDate(-60));
  await openDesk(page, gym.ownerEmail);
  await setOffline(page, true);

  await checkInMember(page, 'Elena Petrova');
  await pressButton(page, 'Check in anyway');
  await page.getByRole('radio', { name: 'Will renew' }).click();
  await pressButton(page, 'Record check-in');
  await page.getByText('desk · pending').waitFor();
  await setOffline(page, false);

  await expect
    .poll(() => listAttendance(gym))
    .toMatchObject([{ overrideReason: 'Will renew' }]);
});

test('money taken for a plan offline pays for the sale afterwards', async ({
  page,
  gym,
}) => {
  await createPlan(gym);
  await createMember(gym);
  await openDesk(page, gym.ownerEmail);
  await setOffline(page, true);
  await checkInMember(page, 'Ben Okafor');
  await pressButton(page, 'Sell a plan');

  await pressButton(page, 'Take the payment now');
  await fillField(page, 'Amount', '60');
  await pressButton(page, 'Collect $60.00');
  await pressButton(page, 'Collect $60.00 anyway');
  await pressButton(page, 'Done');
  await setOffline(page, false);
  await pressButton(page, 'Sell without payment');

  await expect
    .poll(() => gym.api.get('/members'))
    .toMatchObject({ items: [{ planName: 'Monthly', balance: '0.00' }] });
});

test('the payment of a deleted member waits in Not saved and is recorded after a restore', async ({
  page,
  gym,
}) => {
  const member = await createDebtor(gym, 'Ben Okafor', '60.00');
  await openDesk(page, gym.ownerEmail);
  await setOffline(page, true);
  await collectDue(page, 'Ben Okafor', '60');
  await pressButton(page, 'Done');
  await gym.api.delete(`/members/${member.id}`);
  await setOffline(page, false);

  await pressButton(page, '1 change not saved');
  await gym.api.post(`/members/${member.id}/restoration`);
  await pressButton(page, /Member not found/);
  await pressButton(page, 'Record again');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await listPaidAmounts(gym)).toEqual(['60.00']);
});
