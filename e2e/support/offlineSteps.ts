import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { Member } from '../../src/api/generated/endpoints';
import { openApp, openTab, pressButton } from './app';
import { SERVER_URL } from './environment';
import { createMember, createPlan, sellPlan } from './gym';
import type { TestGym } from './gym';

/** Adds a member with an unpaid plan of `price`, from `startDate` or today. */
export async function createDebtor(
  gym: TestGym,
  name: string,
  price: string,
  startDate?: string,
): Promise<Member> {
  const plan = await createPlan(gym, { price });
  const member = await createMember(gym, { name });
  await sellPlan(gym, { memberId: member.id, planId: plan.id, startDate });
  return member;
}

export function listStorageKeys(page: Page, part: string): Promise<string[]> {
  return page.evaluate(
    text => Object.keys(localStorage).filter(key => key.includes(text)),
    part,
  );
}

/** Opens the app and waits until it has stored the member directory. */
export async function openDesk(page: Page, email: string): Promise<void> {
  await openApp(page, email);
  await expect.poll(() => listStorageKeys(page, '.manifest')).toHaveLength(1);
}

/** Fails every API request. Unlike `setOffline`, it lets the page reload. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(
    ({ origin }) => origin === SERVER_URL,
    route => route.abort(),
  );
}

/** Collects `amount` in cash from the Dues tab, and stays on the receipt. */
export async function collectDue(
  page: Page,
  name: string,
  amount: string,
): Promise<void> {
  await openTab(page, 'Dues');
  await pressButton(page, `Collect from ${name}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await pressButton(page, `Collect $${amount}.00`);
}
