import { randomUUID } from 'node:crypto';
import {
  captureNarrowScreen,
  captureScreen,
  checkInMember,
  failRequests,
  getLocalDate,
  LONG_NAME,
  openDrawer,
  openTab,
  pressButton,
  setOffline,
  test,
} from '../support';
import { collectDue, createDebtor, openDesk } from '../support/offlineSteps';

test('the desk offline', async ({ page, gym }) => {
  test.slow();
  for (const name of ['Aisha Khan', 'Farid Haddad', 'Carla Mendes']) {
    const { id: memberId } = await createDebtor(gym, name, '90.00');
    const { branchId } = gym;
    await gym.api.post('/attendance', { id: randomUUID(), memberId, branchId });
  }
  await createDebtor(gym, 'Grace Liu', '60.00');
  await createDebtor(gym, LONG_NAME, '60.00');
  await createDebtor(gym, 'Luca Romano', '160.00', getLocalDate(-20));
  await openDesk(page, gym.ownerEmail);
  await openTab(page, 'Check-in');
  await page.getByText('Aisha Khan').waitFor();
  await setOffline(page, true);

  await checkInMember(page, LONG_NAME);
  await checkInMember(page, 'Grace Liu');
  await captureScreen(page, 'inside-now');

  await collectDue(page, 'Luca Romano', '100');
  await page.getByText('Receipt pending').waitFor();
  await captureScreen(page, 'receipt-pending');
  await pressButton(page, 'Done');
  await captureScreen(page, 'dues');

  await pressButton(page, /Luca Romano.*overdue/);
  await captureScreen(page, 'profile');

  await pressButton(page, /^Offline/);
  await captureScreen(page, 'pending-changes');
  await captureNarrowScreen(page, 'pending-changes');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openDrawer(page);
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
});

test('nothing pending', async ({ page, gym }) => {
  await openDesk(page, gym.ownerEmail);
  await page.getByText('Get started').waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'dashboard');

  await pressButton(page, /^Offline/);
  await captureScreen(page, 'pending-changes-empty');
});

test('a sale while a payment waits to sync', async ({ page, gym }) => {
  await createDebtor(gym, 'Luca Romano', '160.00');
  await failRequests(page, '/payments');
  await openDesk(page, gym.ownerEmail);
  await collectDue(page, 'Luca Romano', '100');
  await pressButton(page, 'Done');
  await pressButton(page, /Luca Romano.*Due today/);
  await pressButton(page, /^Renew$/);
  await page.getByText('Renew and collect $220.00').waitFor();
  await captureScreen(page, 'sale-syncing');
});

test('not saved', async ({ page, gym }) => {
  test.slow();
  const payer = await createDebtor(gym, 'Luca Romano', '160.00');
  const visitor = await createDebtor(gym, 'Grace Liu', '60.00');
  await openDesk(page, gym.ownerEmail);
  await setOffline(page, true);
  await collectDue(page, 'Luca Romano', '160');
  await pressButton(page, 'Done');
  await checkInMember(page, 'Grace Liu');
  await gym.api.delete(`/members/${payer.id}`);
  await gym.api.delete(`/members/${visitor.id}`);
  await setOffline(page, false);

  await pressButton(page, /^2 changes not saved/);
  await captureScreen(page, 'not-saved');
  await pressButton(page, /Luca Romano.*Member not found/);
  await captureScreen(page, 'not-saved-details');
  await pressButton(page, /^Dismiss$/);
  await captureScreen(page, 'dismissal');
});
