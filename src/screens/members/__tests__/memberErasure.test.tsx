import { screen } from '@testing-library/react-native';
import {
  buildMember,
  buildPage,
  buildUser,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import { DeletedMembersScreen } from '../deletion/DeletedMembersScreen';
import { MemberProfileScreen } from '../profile/MemberProfileScreen';

const member = buildMember({ deletedAt: TEST_NOW.toISOString() });
const erasedMember = {
  ...member,
  name: 'Erased member',
  phone: '',
  erasedAt: TEST_NOW.toISOString(),
};
const user = buildUser({ role: 'admin' });

async function openConfirmation() {
  const api = createFakeApi({
    listDeletedMembers: buildPage([member]),
    eraseMember: erasedMember,
  });
  await renderScreen(DeletedMembersScreen, { api, user });
  await pressButton(`Erase ${member.name}`);
  return api;
}

it('erases a member only after confirmation', async () => {
  const api = await openConfirmation();
  expect(api.getRequests('eraseMember')).toHaveLength(0);
  api.setHandlers({ listDeletedMembers: buildPage([]) });

  await pressButton('Erase details');

  expect(await screen.findByText('No deleted members')).toBeOnTheScreen();
  expect(api.getRequests('eraseMember')).toHaveLength(1);
});

it('shows the error of a failed erasure', async () => {
  const api = await openConfirmation();
  api.setHandlers({ eraseMember: NETWORK_FAILURE });

  await pressButton('Erase details');

  expect(await screen.findByText(/connection/i)).toBeOnTheScreen();
});

it('offers no restoration of an erased member', async () => {
  const api = createFakeApi({
    getMember: erasedMember,
    listPayments: buildPage([]),
  });

  await renderScreen(MemberProfileScreen, {
    api,
    user,
    params: { memberId: member.id },
  });

  expect(await screen.findByText('Personal details erased')).toBeOnTheScreen();
  expect(screen.queryByText('Restore')).toBeNull();
});
