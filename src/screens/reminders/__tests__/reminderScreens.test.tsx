import { screen, waitFor } from '@testing-library/react-native';
import type { DeliveryChannel, Reminder } from '../../../api';
import {
  buildMember,
  buildPage,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  renderWithProviders,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { ExpiringScreen } from '../ExpiringScreen';
import { RemindAllButton } from '../RemindAllButton';

const MEMBER = buildMember({ status: 'expiring', endDate: '2027-01-14' });

function buildReminder(
  channel: DeliveryChannel,
  sentAt = TEST_NOW.toISOString(),
): Reminder {
  return { memberId: MEMBER.id, kind: 'renewal', channel, sentAt };
}

function renderExpiring(
  lastReminder: Reminder | null,
  handlers?: FakeHandlers,
) {
  const listExpiringMembers = buildPage([{ member: MEMBER, lastReminder }]);
  return renderScreen(ExpiringScreen, {
    api: createFakeApi({ listExpiringMembers, ...handlers }),
  });
}

async function remindAll(sendDueReminders: FakeHandlers['sendDueReminders']) {
  await renderWithProviders(<RemindAllButton memberCount={205} />, {
    api: createFakeApi({ sendDueReminders }),
  });
  await pressButton('Remind all');
  await pressButton('Send reminders');
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it.each<[DeliveryChannel, string]>([
  ['app', 'Reminded 6 Jan in the app'],
  ['email', 'Reminded 6 Jan by e-mail'],
  ['none', 'Not reached 6 Jan'],
])('describes the channel %s as "%s"', async (channel, expectedText) => {
  await renderExpiring(buildReminder(channel, '2027-01-06T15:00:00Z'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('disables Send reminder for a member who was reached today', async () => {
  await renderExpiring(buildReminder('email'));

  expect(
    await screen.findByRole('button', { name: /Send reminder/ }),
  ).toBeDisabled();
});

it('offers WhatsApp with the text filled in when nothing can reach the member', async () => {
  const { services } = await renderExpiring(null, {
    sendReminder: buildReminder('none'),
  });

  await pressButton(/Send reminder/);
  await pressButton(/WhatsApp/);

  await waitFor(() =>
    expect(services.externalApps.openWhatsApp).toHaveBeenCalledWith(
      MEMBER.phone,
      expect.stringContaining('Ironworks Gym: your plan ends on 14 Jan'),
    ),
  );
});

it('opens the sale from Renew', async () => {
  const { onNavigate } = await renderExpiring(null);

  await pressButton('Renew Ben Okafor');

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'SellPlan',
    params: { memberId: MEMBER.id },
  });
});

it('follows the cursor until everyone is reminded', async () => {
  await remindAll(({ body }) =>
    (body as { cursor: string | null }).cursor === null
      ? {
          sentCount: 200,
          unreachableCount: 0,
          skippedCount: 0,
          nextCursor: 'a',
        }
      : {
          sentCount: 3,
          unreachableCount: 2,
          skippedCount: 0,
          nextCursor: null,
        },
  );

  expect(
    await screen.findAllByText(/^Reminded 203 members. 2 have no e-mail/),
  ).not.toHaveLength(0);
});

it('keeps the sheet open with the error when Remind all fails', async () => {
  await remindAll(createErrorReply(503, 'database_unavailable'));

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send reminders' })).toBeEnabled();
});
