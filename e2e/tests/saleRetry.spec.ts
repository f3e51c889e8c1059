import type { Page } from '@playwright/test';
import {
  createMember,
  createPlan,
  expect,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import type { TestGym } from '../support';

/** Submits a sale that the server saves, drops its response, and returns the member's id. */
async function submitSaleWithLostResponse(page: Page, gym: TestGym) {
  await createPlan(gym);
  const member = await createMember(gym);
  await openApp(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await page.getByRole('searchbox').fill(member.name);
  await pressButton(page, `Check in ${member.name}`);
  await pressButton(page, 'Sell a plan');
  await page.route(
    /\/memberships$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Sell and collect $60.00');
  await expect(page.getByText('No connection.')).toBeVisible();
  return member.id;
}

async function expectSingleSale(gym: TestGym, memberId: string) {
  expect(await gym.api.get(`/members/${memberId}/memberships`)).toMatchObject({
    items: [{ price: '60.00' }],
  });
  expect(await gym.api.get(`/payments?memberId=${memberId}`)).toMatchObject({
    items: [{ amount: '60.00' }],
  });
}

test('a retry after a lost response opens the receipt of the single sale', async ({
  page,
  gym,
}) => {
  const memberId = await submitSaleWithLostResponse(page, gym);

  await pressButton(page, 'and collect $60.00');

  await expect(page.getByText('IRON-000001')).toBeVisible();
  await expectSingleSale(gym, memberId);
});

test('an edited retry after a lost response saves no second sale', async ({
  page,
  gym,
}) => {
  const memberId = await submitSaleWithLostResponse(page, gym);

  await page.getByLabel('Paid now').fill('50');
  await pressButton(page, 'and collect $50.00');

  await expect(page.getByText('Your first attempt was saved')).toBeVisible();
  await expectSingleSale(gym, memberId);
});
