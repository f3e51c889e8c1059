// Taps are counted from Home: each `openTab` and `pressButton` is one. Typing does not count.

import {
  expect,
  listAttendance,
  listPaidAmounts,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import { createMemberWithPlan } from '../support/memberSteps';

test('a check-in takes 2 taps', async ({ page, gym }) => {
  await createMemberWithPlan(gym);
  await openApp(page, gym.ownerEmail);

  await pressButton(page, /^Check in$/);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('ben');
  await pressButton(page, 'Check in Ben Okafor');

  await expect.poll(() => listAttendance(gym)).toHaveLength(1);
});

test('collecting a due takes 3 taps', async ({ page, gym }) => {
  await createMemberWithPlan(gym);
  await openApp(page, gym.ownerEmail);

  await openTab(page, 'Dues');
  await pressButton(page, 'Collect from Ben Okafor');
  await pressButton(page, 'Collect $60.00');

  await expect.poll(() => listPaidAmounts(gym)).toEqual(['60.00']);
});

test('a renewal with payment takes 4 taps', async ({ page, gym }) => {
  await createMemberWithPlan(gym, { paidAmount: '60.00' });
  await openApp(page, gym.ownerEmail);

  await openTab(page, 'Members');
  await pressButton(page, 'Ben Okafor');
  await pressButton(page, /^Renew$/);
  await pressButton(page, 'Renew and collect $60.00');

  await expect.poll(() => listPaidAmounts(gym)).toEqual(['60.00', '60.00']);
});
