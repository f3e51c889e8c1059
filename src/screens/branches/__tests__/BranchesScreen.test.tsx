import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { BranchesScreen } from '../BranchesScreen';

async function saveBranch(buttonName: string | RegExp, handlers: FakeHandlers) {
  const api = createFakeApi({
    getMe: buildUser(),
    listUsers: buildPage([]),
    ...handlers,
  });
  await renderScreen(BranchesScreen, { api });
  await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Harbour');
  await pressButton('Save branch');
  return api;
}

it('renames the pressed branch', async () => {
  const api = await saveBranch(/Riverside/, { updateBranch: TEST_BRANCH });

  expect(api.getRequests('updateBranch')).toMatchObject([
    { url: `/branches/${TEST_BRANCH.id}`, body: { name: 'Harbour' } },
  ]);
});

it('explains a duplicate name beside the field', async () => {
  await saveBranch('Add branch', {
    createBranch: createErrorReply(422, 'invalid_field', { name: 'duplicate' }),
  });

  expect(
    await screen.findByText('Another branch has this name.'),
  ).toBeOnTheScreen();
});
