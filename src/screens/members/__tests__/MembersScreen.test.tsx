import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Member } from '../../../api';
import {
  buildId,
  buildMember,
  buildMemberTotals,
  buildPage,
  createErrorReply,
  createFakeApi,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import { MembersScreen } from '../MembersScreen';

function createApi(members: Member[]) {
  return createFakeApi({
    listMembers: buildPage(members),
    getMemberTotals: buildMemberTotals(),
  });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('shows the plan and the amount due of a member', async () => {
  await renderScreen(MembersScreen, {
    api: createApi([buildMember({ balance: '40.00' })]),
  });

  expect(await screen.findByText('Monthly · $40 due')).toBeOnTheScreen();
});

it("shows a member's photo", async () => {
  const api = createApi([buildMember({ photoId: buildId(1) })]);
  api.setHandlers({ getPhoto: { base64: 'AAAA' } });
  await renderScreen(MembersScreen, { api });

  const image = await screen.findByTestId('avatar-image', {
    includeHiddenElements: true,
  });

  expect(image).toHaveProp('source', { uri: 'data:image/jpeg;base64,AAAA' });
});

it('filters the selected branch by status', async () => {
  const { api } = await renderScreen(MembersScreen, { api: createApi([]) });

  fireEvent.press(await screen.findByRole('radio', { name: 'Frozen 6' }));

  expect(await screen.findByText('No frozen members')).toBeOnTheScreen();
  expect(api.getRequests('listMembers').at(-1)?.params).toEqual({
    status: 'frozen',
    branchId: TEST_BRANCH.id,
  });
});

it('selects the filter given in the route params', async () => {
  await renderScreen(MembersScreen, {
    api: createApi([]),
    params: { status: 'expiring' },
  });

  expect(
    await screen.findByRole('radio', { name: 'Expiring 11' }),
  ).toBeChecked();
});

it('searches every branch', async () => {
  const { api } = await renderScreen(MembersScreen, {
    api: createApi([buildMember()]),
  });

  fireEvent.changeText(screen.getByLabelText('Search name or phone'), ' ben ');

  await waitFor(() =>
    expect(api.getRequests('listMembers').at(-1)?.params).toEqual({
      search: 'ben',
    }),
  );
});

it('opens the member form from the empty state', async () => {
  const { onNavigate } = await renderScreen(MembersScreen, {
    api: createApi([]),
  });
  await screen.findByText('Add your first member');

  fireEvent.press(screen.getByRole('button', { name: 'Add member' }));

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('MemberForm');
});

it('loads the list on Retry after a failure', async () => {
  const api = createApi([]);
  api.setHandlers({
    listMembers: createErrorReply(503, 'database_unavailable'),
  });
  await renderScreen(MembersScreen, { api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.setHandlers({ listMembers: buildPage([buildMember()]) });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Ben Okafor')).toBeOnTheScreen();
});
