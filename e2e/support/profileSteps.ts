import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Member, Payment, Sale } from '../../src/api/generated/endpoints';
import { openApp, openTab, pressButton } from './app';
import { LARGE_AMOUNT, LONG_NAME } from './extremes';
import { createMember, createPlan, getLocalDate, sellPlan } from './gym';
import type { TestGym } from './gym';

interface SoldMemberOptions {
  name?: string;
  planName?: string;
  price?: string;
  paidAmount?: string;
}

/** Creates a member who is on day 11 of a 30-day plan, and checks them in. */
export async function createSoldMember(
  gym: TestGym,
  {
    name = 'Ben Okafor',
    planName = 'Monthly',
    price = '60.00',
    paidAmount = price,
  }: SoldMemberOptions = {},
): Promise<{ member: Member; sale: Sale }> {
  const plan = await createPlan(gym, {
    name: planName,
    type: 'days',
    durationValue: 30,
    price,
  });
  const member = await createMember(gym, { name });
  const sale = await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    startDate: getLocalDate(-10),
    paidAmount,
  });
  await gym.api.post('/attendance', {
    id: randomUUID(),
    memberId: member.id,
    branchId: gym.branchId,
  });
  return { member, sale };
}

/** Creates a member with the longest name, who has paid `LARGE_AMOUNT` and owes as much. */
export function createExtremeMember(
  gym: TestGym,
): Promise<{ member: Member; sale: Sale }> {
  return createSoldMember(gym, {
    name: LONG_NAME,
    planName: 'Platinum with personal training',
    price: '2469134.00',
    paidAmount: LARGE_AMOUNT,
  });
}

export function recordPendingPayment(
  gym: TestGym,
  member: Member,
  amount: string,
): Promise<Payment> {
  return gym.api.post('/payments', {
    id: randomUUID(),
    memberId: member.id,
    branchId: gym.branchId,
    amount,
    method: 'bank',
    externalRef: 'ACH-48213',
    isPending: true,
  });
}

export async function openProfile(
  page: Page,
  gym: TestGym,
  member: Member,
): Promise<void> {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Members');
  await pressButton(page, member.name);
  await page.getByRole('heading', { name: member.name }).waitFor();
}

/** Opens the profile's menu and picks `action`. */
export async function pickProfileAction(
  page: Page,
  action: string,
): Promise<void> {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
