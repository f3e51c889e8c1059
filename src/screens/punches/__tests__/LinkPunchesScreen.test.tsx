import { screen } from '@testing-library/react-native';
import {
  buildMember,
  buildPage,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { LinkPunchesScreen } from '../LinkPunchesScreen';

const unmatchedId = { branchId: TEST_BRANCH.id, biometricId: '99' };
const member = buildMember({ biometricId: '42' });

async function chooseMember(handlers: FakeHandlers = {}) {
  const api = createFakeApi({
    listMembers: buildPage([member]),
    ...handlers,
  });
  await renderScreen(LinkPunchesScreen, { api, params: unmatchedId });
  await pressButton(/Ben Okafor/);
  return api;
}

it('links the ID to the chosen member', async () => {
  const api = await chooseMember({ linkBiometricId: member });

  await pressButton('Link ID 99');

  await screen.findByText('ID 99 linked to Ben Okafor');
  expect(api.getRequests('linkBiometricId')[0].body).toEqual({
    ...unmatchedId,
    memberId: member.id,
  });
});

it('warns that the current ID is replaced', async () => {
  await chooseMember();

  expect(await screen.findByText(/current ID, 42/)).toBeOnTheScreen();
});

it('explains an ID that was linked meanwhile', async () => {
  await chooseMember({
    linkBiometricId: createErrorReply(422, 'invalid_field'),
  });

  await pressButton('Link ID 99');

  expect(await screen.findByText(/someone else/)).toBeOnTheScreen();
});

it('opens the form of a new member with the ID', async () => {
  const { onNavigate } = await renderScreen(LinkPunchesScreen, {
    api: createFakeApi({ listMembers: buildPage([member]) }),
    params: unmatchedId,
  });

  await pressButton('New member');

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'MemberForm',
    params: { biometricId: '99' },
  });
});
