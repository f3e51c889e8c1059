import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { PlanRequest } from '../../src/api/generated/endpoints';
import {
  captureScreen,
  createMember,
  createPlan,
  createUser,
  getLocalDate,
  openApp,
  openTab,
  pressButton,
  sellPlan,
  test,
} from '../support';
import type { TestGym } from '../support';

async function createPaidMember(
  gym: TestGym,
  startDate: string,
  terms: Partial<PlanRequest> = {},
) {
  const plan = await createPlan(gym, terms);
  const { id: memberId } = await createMember(gym);
  return sellPlan(gym, {
    memberId,
    planId: plan.id,
    startDate,
    paidAmount: plan.price,
  });
}

/** Captures the profile as staff see it, and the refusal of a check-in. */
async function capturePhase(page: Page, gym: TestGym, name: string) {
  await openApp(page, (await createUser(gym, 'staff')).email);
  await openTab(page, 'Members');
  await pressButton(page, 'Ben Okafor');
  await page.getByText('IRON-000001').waitFor();
  await captureScreen(page, name);

  await pressButton(page, /^Check in$/);
  await page.getByText('Check in anyway').waitFor();
  await captureScreen(page, `${name}-refusal`);
}

test('upcoming', async ({ page, gym }) => {
  await createPaidMember(gym, getLocalDate(5));
  await capturePhase(page, gym, 'upcoming');
});

test('frozen', async ({ page, gym }) => {
  const sale = await createPaidMember(gym, getLocalDate(-5));
  await gym.api.post(`/memberships/${sale.id}/freezes`, {
    id: randomUUID(),
    startDate: getLocalDate(),
    dayCount: 7,
  });
  await capturePhase(page, gym, 'frozen');
});

test('used up', async ({ page, gym }) => {
  const { memberId } = await createPaidMember(gym, getLocalDate(-5), {
    name: 'Day pass',
    type: 'sessions',
  });
  await gym.api.post('/attendance', {
    id: randomUUID(),
    memberId,
    branchId: gym.branchId,
    checkIn: `${getLocalDate(-2)}T12:00:00Z`,
  });
  await capturePhase(page, gym, 'used-up');
});

test('ended', async ({ page, gym }) => {
  await createPaidMember(gym, getLocalDate(-40));
  await capturePhase(page, gym, 'ended');
});

test('cancelled, with credit', async ({ page, gym }) => {
  const sale = await createPaidMember(gym, getLocalDate(-5));
  await gym.api.post(`/memberships/${sale.id}/cancellation`, {
    reason: 'Moved away',
  });
  await capturePhase(page, gym, 'cancelled');
});
