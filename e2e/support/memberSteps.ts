import type { Page } from '@playwright/test';
import type { Member, MemberRequest } from '../../src/api/generated/endpoints';
import { createMember, createPlan, createUniqueEmail, sellPlan } from './gym';
import type { TestGym } from './gym';

interface MemberOptions extends Partial<MemberRequest> {
  /** The length of the plan, which starts today. */
  dayCount?: number;
  price?: string;
  paidAmount?: string;
}

/** Creates a member who can sign in and has a plan, by default unpaid. */
export async function createMemberWithPlan(
  gym: TestGym,
  { dayCount = 30, price = '60.00', paidAmount, ...fields }: MemberOptions = {},
): Promise<Member & { email: string; paymentId?: string }> {
  const email = fields.email ?? createUniqueEmail();
  const member = await createMember(gym, { email, ...fields });
  const plan = await createPlan(gym, {
    type: 'days',
    durationValue: dayCount,
    price,
  });
  const sale = await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    paidAmount,
  });
  return { ...member, email, paymentId: sale.payment?.id };
}

export async function getPassText(
  gym: TestGym,
  memberId: string,
): Promise<string> {
  const path = `/members/${memberId}/check-in-token`;
  return (await gym.api.get<{ token: string }>(path)).token;
}

/** Holds a QR code with `text` in front of the scanner's stand-in. */
export async function scanCode(page: Page, text: string): Promise<void> {
  await page.getByLabel('QR code text').fill(text);
  await page.keyboard.press('Enter');
}

export function denyPermission(page: Page, name: string): Promise<void> {
  return page.evaluate(
    key => localStorage.setItem(key, 'denied'),
    `frontrack.permission.${name}`,
  );
}
