import { readFile } from 'node:fs/promises';
import type { MemberPage, Slot } from '../../src/api/generated/endpoints';
import {
  addFirstMember,
  addMonthlyPlan,
  checkInMember,
  createMember,
  createPayments,
  createPlan,
  createUser,
  expect,
  fillField,
  getLocalDate,
  listAttendance,
  listPaidAmounts,
  openApp,
  openDrawerItem,
  openTab,
  pickDateTime,
  pressButton,
  sellPlan,
  setOffline,
  test,
} from '../support';
import { createSlots, openScheduleDay } from '../support/classes';
import { createDevice, postPunch } from '../support/devices';
import { listPushTitles, runJobs } from '../support/jobs';
import { createMemberWithPlan } from '../support/memberSteps';
import {
  collectDue,
  createDebtor,
  listStorageKeys,
  openDesk,
} from '../support/offlineSteps';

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

test('acceptance check 2: a plan that ends today shows as expired after the nightly job', async ({
  page,
  gym,
}) => {
  await createMemberWithPlan(gym, { dayCount: 1 });
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  const memberRow = page.getByRole('button', { name: 'Ben Okafor' });
  await expect(memberRow).toContainText('Ends today');

  await runJobs(gym, 1);

  await page.reload();
  await openTab(page, 'Members');
  await expect(memberRow).toContainText('Expired');
});

test('acceptance check 3: of two members who book a class for one at once, one sees Class full', async ({
  browser,
  gym,
}) => {
  const [, slot] = await createSlots(gym, { capacity: 1 });
  const pages = [await browser.newPage(), await browser.newPage()];
  // Holds both requests until both members have pressed Book.
  const heldRequests: (() => void)[] = [];
  for (const page of pages) {
    await openApp(page, (await createMemberWithPlan(gym)).email);
    await openScheduleDay(page, slot);
    await page.route('**/bookings', async route => {
      await new Promise<void>(resolve => heldRequests.push(resolve));
      await route.continue();
    });
    await pressButton(page, 'Book: Spin');
  }
  await expect.poll(() => heldRequests.length).toBe(2);

  heldRequests.forEach(sendRequest => sendRequest());

  const outcomes = await Promise.all(
    pages.map(page => page.getByText(/^(Booked|Class full)$/).textContent()),
  );
  expect(outcomes.sort()).toEqual(['Booked', 'Class full']);
  expect((await gym.api.get<Slot>(`/slots/${slot.id}`)).bookedCount).toBe(1);
  await Promise.all(pages.map(page => page.close()));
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
  await openApp(page, gym.ownerEmail);

  await checkInMember(page, 'Ben Okafor');
  await expect(
    page.getByRole('heading', { name: 'No active plan' }),
  ).toBeVisible();
  expect(await listAttendance(gym)).toEqual([]);

  await pressButton(page, 'Check in anyway');
  await fillField(page, 'Reason', 'Renews tomorrow');
  await pressButton(page, 'Record check-in');

  await expect(page.getByText('Ben Okafor checked in')).toBeVisible();
  expect(await listAttendance(gym)).toMatchObject([
    { overrideReason: 'Renews tomorrow' },
  ]);
});

test('acceptance check 6: punch 42 appears under Inside now and punch 99 under Unmatched, without a refresh', async ({
  page,
  gym,
}) => {
  await createMemberWithPlan(gym, { biometricId: '42' });
  const device = await createDevice(gym);
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await page.getByText('Nobody is inside').waitFor();

  await postPunch(device, '42');
  await expect(
    page.getByRole('button', { name: 'Check out Ben Okafor' }),
  ).toBeVisible();

  await postPunch(device, '99');
  await openTab(page, 'Unmatched 1');
  await expect(page.getByText('ID 99', { exact: true })).toBeVisible();
});

test('acceptance check 7: a trainer sees only their own batch', async ({
  page,
  gym,
}) => {
  const trainer = await createUser(gym, 'trainer');
  const [, slot] = await createSlots(gym, {
    name: 'Batch X',
    trainerId: trainer.id,
  });
  await createSlots(gym, { name: 'Batch Y' });

  await openApp(page, trainer.email);
  await openScheduleDay(page, slot);
  await openTab(page, 'Week');

  await expect(
    page.getByRole('button', { name: /^Batch X at/ }).first(),
  ).toBeVisible();
  await expect(page.getByText('Batch Y')).toHaveCount(0);
});

test('acceptance check 8: a cash payment recorded offline is saved exactly once', async ({
  page,
  gym,
}) => {
  await createDebtor(gym, 'Ben Okafor', '60.00');
  await openDesk(page, gym.ownerEmail);
  await setOffline(page, true);

  await collectDue(page, 'Ben Okafor', '60');
  await expect(page.getByText('Receipt pending')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Offline – 1 change pending' }),
  ).toBeVisible();
  expect(await listPaidAmounts(gym)).toEqual([]);
  await setOffline(page, false);

  await expect(page.getByText(/-000001$/)).toBeVisible();
  expect(await listPaidAmounts(gym)).toEqual(['60.00']);
  expect(await listStorageKeys(page, 'queue.')).toEqual([]);
});

test('acceptance check 9: running the reminder job twice sends a single push', async ({
  gym,
}) => {
  // The first of the four days is today. The default lead time is 3 days.
  await createMemberWithPlan(gym, { dayCount: 4, paidAmount: '60.00' });

  await runJobs(gym);
  await runJobs(gym);

  await expect
    .poll(() => listPushTitles(gym))
    .toEqual(['Your plan ends in 3 days']);
});

test('acceptance check 10: a month with 5 payments exports 5 rows whose total matches the report', async ({
  page,
  gym,
}) => {
  await createPayments(gym, ['60.00', '179.99', '69.99', '500.00', '0.52']);
  await openApp(page, gym.ownerEmail);
  await openDrawerItem(page, 'Reports');
  await expect(page.getByTestId('report-total')).toHaveText('$810.50');

  await pressButton(page, 'Export CSV');
  await expect(page.getByTestId('export-summary')).toContainText('$810.50');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share 5 rows');

  const text = await readFile(await (await download).path(), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const amountIndex = header.indexOf('Amount');
  const cents = rows.map(row => Number(row[amountIndex].replace('.', '')));
  expect(rows).toHaveLength(5);
  expect(cents.reduce((sum, value) => sum + value)).toBe(81050);
});
