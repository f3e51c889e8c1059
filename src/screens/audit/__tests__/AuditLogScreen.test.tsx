import { screen, userEvent } from '@testing-library/react-native';
import type { AuditAction, AuditEntry, User } from '../../../api';
import {
  buildId,
  buildPage,
  createFakeApi,
  pressButton,
  renderScreen,
} from '../../../test-utils';
import { AUDIT_ACTIONS } from '../auditActions';
import { AuditLogScreen } from '../AuditLogScreen';

const STAFF: User = {
  id: buildId(4),
  name: 'Sam Carter',
  email: 'sam@example.com',
  role: 'staff',
  active: true,
  branchIds: [],
  isMember: false,
};

function buildEntry(overrides: Partial<AuditEntry>): AuditEntry {
  return {
    id: buildId(1),
    action: 'payment_refunded',
    userId: buildId(2),
    userName: 'Nadia Silva',
    memberId: buildId(3),
    memberName: 'Ben Okafor',
    subject: null,
    amount: null,
    reason: null,
    oldValue: null,
    newValue: null,
    createdAt: '2027-01-10T14:41:00Z',
    ...overrides,
  };
}

async function renderLog(overrides: Partial<AuditEntry>) {
  const api = createFakeApi({
    listUsers: buildPage([STAFF]),
    listAuditEntries: request =>
      buildPage(request.params?.category ? [] : [buildEntry(overrides)]),
  });
  const result = await renderScreen(AuditLogScreen, { api });
  await screen.findByText(/Nadia Silva/);
  return result;
}

it.each<[Partial<AuditEntry>, string | RegExp]>([
  [{ amount: '60.00' }, 'Refunded $60.00 to Ben Okafor'],
  [{ reason: 'Charged twice' }, /“Charged twice”\s+Nadia Silva · 9:41/],
  [
    { action: 'adjustment_added', amount: '-25.00' },
    'Credited $25.00 to Ben Okafor',
  ],
  [
    { action: 'user_role_changed', oldValue: 'staff', newValue: 'admin' },
    'From Front desk to Owner',
  ],
  [
    { action: 'setting_changed', subject: 'taxRate', newValue: '8.50' },
    'Set to 8.5%',
  ],
  [
    { action: 'setting_changed', subject: 'taxId', oldValue: 'T1' },
    'Removed; was T1',
  ],
])('describes %j as %s', async (overrides, expectedText) => {
  await renderLog(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('gives every action a title of its own', () => {
  const titles = Object.entries(AUDIT_ACTIONS).map(([action, { describe }]) => {
    const entry = buildEntry({ action: action as AuditAction });
    return describe({ entry, member: 'Ben', subject: 'X', amount: '$1' })[0];
  });

  expect(new Set(titles).size).toBe(titles.length);
});

it('opens the member of an entry', async () => {
  const { onNavigate } = await renderLog({ amount: '60.00' });

  await pressButton(/Refunded/);

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'MemberProfile',
    params: { memberId: buildId(3) },
  });
});

it('names the person that the log is filtered by', async () => {
  await renderLog({ amount: '60.00' });

  await pressButton('Filter');
  await pressButton(/^Done by/);
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Sam Carter' }),
  );
  await pressButton('Show entries');

  expect(
    await screen.findByRole('button', { name: 'Clear' }),
  ).toHaveTextContent(/Sam Carter/);
});

it('offers to clear filters that match nothing', async () => {
  await renderLog({ amount: '60.00' });

  await userEvent.press(screen.getByRole('radio', { name: 'Staff' }));
  await screen.findByText('No matching entries');
  await pressButton('Clear filters');

  expect(await screen.findByText(/Refunded/)).toBeOnTheScreen();
});
