import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createApiClientFor } from './apiClient';
import { openDrawerItem, pressButton } from './app';
import { captureScreen } from './capture';
import { LARGE_AMOUNT, LONG_NAME } from './extremes';
import { createMember, createPlan, createUser, sellPlan } from './gym';
import type { TestGym } from './gym';

export async function openSettingsItem(
  page: Page,
  title: string,
): Promise<void> {
  await openDrawerItem(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Captures the part of the screen that starts at `text`. */
export async function captureScrolledScreen(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}

/** Records `LARGE_AMOUNT` in cash, with `LONG_NAME` as the payer and the collector. Returns its id. */
export async function createLargePayment(
  gym: TestGym,
  paidAt?: string,
): Promise<string> {
  const plan = await createPlan(gym, {
    name: 'Platinum family plan with personal coach',
    price: LARGE_AMOUNT,
  });
  const member = await createMember(gym, { name: LONG_NAME });
  await sellPlan(gym, { memberId: member.id, planId: plan.id });
  const collector = await createUser(gym, 'staff', LONG_NAME);
  const collectorApi = await createApiClientFor(collector.email);
  const id = randomUUID();
  await collectorApi.post('/payments', {
    id,
    memberId: member.id,
    branchId: gym.branchId,
    amount: LARGE_AMOUNT,
    method: 'cash',
    paidAt,
  });
  return id;
}
