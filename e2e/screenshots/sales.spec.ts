import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  captureNarrowScreen,
  captureRequestStates,
  captureScreen,
  createMember,
  createPlan,
  expect,
  failRequests,
  getLocalDate,
  LARGE_AMOUNT,
  LONG_NAME,
  openApp,
  openTab,
  pressButton,
  sellPlan,
  test,
} from '../support';
import type { TestGym } from '../support';
import { recordPendingPayment } from '../support/profileSteps';

async function openSale(page: Page, gym: TestGym, memberName: string) {
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await page.getByRole('searchbox').fill(memberName);
  await pressButton(page, `Check in ${memberName}`);
  await pressButton(page, /^(Renew plan|Sell a plan)$/);
}

/** Prints the document that a phone would render to screenshots/sales/<name>.pdf. */
async function printReceipt(page: Page, name: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  const html = await readFile(await (await download).path(), 'utf8');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  await documentPage.pdf({
    path: `screenshots/sales/${name}.pdf`,
    preferCSSPageSize: true,
  });
}

async function addTaxDetailsToReceipts(page: Page) {
  await page.route(/\/receipt$/, async route => {
    const response = await route.fetch();
    const receipt = await response.json();
    const json = {
      ...receipt,
      gymAddress: '12 Mill Lane, Portland, OR 97201',
      gymTaxId: '93-1234567',
      taxAmount: '58788.90',
      payment: { ...receipt.payment, taxRate: '5.00' },
    };
    await route.fulfill({ response, json });
  });
}

async function createExpiredMember(gym: TestGym) {
  const plan = await createPlan(gym, { maxBookingsPerWeek: 3 });
  await createPlan(gym, {
    name: 'Quarterly',
    durationValue: 3,
    price: '160.00',
  });
  await createPlan(gym, {
    name: '10-class pack',
    type: 'sessions',
    durationValue: 10,
    price: '90.00',
  });
  const member = await createMember(gym);
  await sellPlan(gym, {
    memberId: member.id,
    planId: plan.id,
    startDate: getLocalDate(-40),
    paidAmount: '20.00',
  });
  return member;
}

test('renewal and receipt', async ({ page, gym }) => {
  await createExpiredMember(gym);
  await openSale(page, gym, 'Ben Okafor');
  await page.getByRole('radio', { name: 'Quarterly' }).click();
  await page.getByLabel('Discount').fill('10');
  await expect(page.getByLabel('Paid now')).toHaveValue('190');
  await page.getByLabel('Discount').blur();
  await captureScreen(page, 'renew');

  await pressButton(page, 'Renew and collect $190.00');
  await expect(page.getByText('received from Ben Okafor')).toBeVisible();
  await captureScreen(page, 'receipt');
  await printReceipt(page, 'receipt');
});

test('pending bank transfer', async ({ page, gym }) => {
  const member = await createExpiredMember(gym);
  await recordPendingPayment(gym, member, '40.00');
  await openSale(page, gym, member.name);
  await expect(page.getByText('$40.00 is pending')).toBeVisible();
  await expect(page.getByText('Balance after payment')).toBeVisible();
  await captureScreen(page, 'pending-transfer');
});

test('refused inputs', async ({ page, gym }) => {
  await createExpiredMember(gym);
  await openSale(page, gym, 'Ben Okafor');
  await page.getByLabel('Discount').fill('75');
  await expect(page.getByText('The discount can be at most')).toBeVisible();
  await captureScreen(page, 'discount-too-large');

  await page.getByLabel('Discount').fill('');
  await pressButton(page, /^Starts/);
  await page.getByTestId('date-time-input').fill(getLocalDate(-20));
  await pressButton(page, /^OK$/);
  await expect(page.getByText('These dates overlap')).toBeVisible();
  await captureScreen(page, 'overlap');
});

test('overpayment and failed save', async ({ page, gym }) => {
  await createExpiredMember(gym);
  await openSale(page, gym, 'Ben Okafor');
  await expect(page.getByLabel('Paid now')).toHaveValue('100');
  await page.getByLabel('Paid now').fill('120');
  await pressButton(page, 'Renew and collect');
  await expect(page.getByText('More than is due')).toBeVisible();
  await captureScreen(page, 'overpayment');

  await failRequests(page, '/memberships');
  await pressButton(page, 'Collect $120.00 anyway');
  await expect(page.getByText('briefly unavailable')).toBeVisible();
  await captureScreen(page, 'save-failed');
});

test('long name, large amount and tax', async ({ page, rupeeGym }) => {
  await createPlan(rupeeGym, {
    name: 'Platinum with personal training',
    durationValue: 12,
    price: LARGE_AMOUNT,
  });
  await createMember(rupeeGym, { name: LONG_NAME });
  await openSale(page, rupeeGym, LONG_NAME);
  await page.getByRole('radio', { name: 'Online' }).click();
  await page.getByLabel('Reference').fill('UPI-4410-2298-7731');
  await captureScreen(page, 'sell');
  await captureNarrowScreen(
    page,
    'sell',
    page.getByRole('radio', { name: 'Platinum' }),
  );
  await captureNarrowScreen(
    page,
    'sell-quote',
    page.getByText('Balance after'),
  );

  await addTaxDetailsToReceipts(page);
  await pressButton(page, 'Sell and collect');
  await expect(page.getByText(`received from ${LONG_NAME}`)).toBeVisible();
  await captureScreen(page, 'receipt-tax');
  await captureNarrowScreen(page, 'receipt-tax');
  await printReceipt(page, 'receipt-tax');
});

test('request states of the plans', async ({ page, gym }) => {
  await createMember(gym);
  await captureRequestStates(page, {
    name: 'plans',
    requests: '/plans',
    open: () => openSale(page, gym, 'Ben Okafor'),
  });
});

test('request states of the quote', async ({ page, gym }) => {
  await createExpiredMember(gym);
  await captureRequestStates(page, {
    name: 'quote',
    requests: /quote$/,
    open: () => openSale(page, gym, 'Ben Okafor'),
  });
});

test('no plans', async ({ page, gym }) => {
  await createMember(gym);
  await openSale(page, gym, 'Ben Okafor');
  await expect(page.getByText('No plans on sale yet')).toBeVisible();
  await captureScreen(page, 'no-plans');
});
