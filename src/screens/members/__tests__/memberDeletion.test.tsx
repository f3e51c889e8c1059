import { screen } from '@testing-library/react-native';
import type { Member, Role } from '../../../api';
import {
  buildMember,
  buildPage,
  buildUser,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import { MemberProfileScreen } from '../profile/MemberProfileScreen';

function renderProfile(overrides: Partial<Member>, role: Role = 'admin') {
  const member = buildMember(overrides);
  const api = createFakeApi({
    getMember: member,
    listPayments: buildPage([]),
    restoreMember: member,
  });
  return renderScreen(MemberProfileScreen, {
    api,
    user: buildUser({ role }),
    params: { memberId: member.id },
  });
}

it('warns about dues before a deletion', async () => {
  await renderProfile({ balance: '40.00' });

  await pressButton('More actions');
  await pressButton('Delete member');

  expect(await screen.findByText(/still owes \$40.00/)).toBeOnTheScreen();
});

it('offers staff no deletion', async () => {
  await renderProfile({}, 'staff');

  await pressButton('More actions');

  expect(await screen.findByText('Personal details')).toBeOnTheScreen();
  expect(screen.queryByText('Delete member')).toBeNull();
});

it('restores a deleted member from their profile', async () => {
  await renderProfile({ deletedAt: TEST_NOW.toISOString() });

  await pressButton(/^Restore/);

  expect(await screen.findByText(/restored$/)).toBeOnTheScreen();
});
