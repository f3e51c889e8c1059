import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { User } from '../../../api';
import {
  buildId,
  buildPage,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { UserFormScreen } from '../UserFormScreen';

const SECOND_BRANCH = { id: buildId(2), name: 'Hillcrest' };
const OWNER = buildUser({ branches: [TEST_BRANCH, SECOND_BRANCH] });
const STAFF: User = {
  id: buildId(1),
  name: 'Sam Carter',
  email: 'sam@example.com',
  role: 'staff',
  active: true,
  branchIds: [TEST_BRANCH.id],
  isMember: false,
};

async function renderForm(user?: User, handlers: FakeHandlers = {}) {
  const api = createFakeApi({
    getMe: OWNER,
    listUsers: buildPage([user ?? STAFF]),
    createUser: STAFF,
    updateUser: STAFF,
    ...handlers,
  });
  await renderScreen(UserFormScreen, {
    api,
    user: OWNER,
    params: { userId: user?.id },
  });
  await screen.findByLabelText('Name');
  return api;
}

function fillInvitation() {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Jo Tanaka');
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' Jo@Example.com');
}

it('invites a user with the chosen role and branches', async () => {
  const api = await renderForm();
  fillInvitation();

  await userEvent.press(screen.getByRole('radio', { name: /^Trainer/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Hillcrest' }));
  await pressButton('Send invitation');

  expect(api.getRequests('createUser')[0].body).toEqual({
    name: 'Jo Tanaka',
    email: 'jo@example.com',
    role: 'trainer',
    branchIds: [TEST_BRANCH.id, SECOND_BRANCH.id],
  });
});

it('refuses staff without a branch', async () => {
  const api = await renderForm();
  fillInvitation();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Riverside' }));
  await pressButton('Send invitation');

  expect(screen.getByText('Choose at least one branch.')).toBeOnTheScreen();
  expect(api.getRequests('createUser')).toEqual([]);
});

it('keeps the input when the address is in use', async () => {
  await renderForm(undefined, {
    createUser: createErrorReply(409, 'user_already_exists'),
  });
  fillInvitation();

  await pressButton('Send invitation');

  expect(await screen.findByText(/already uses this e-mail/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jo Tanaka');
});

it('deactivates a user only after confirmation', async () => {
  const api = await renderForm(STAFF);

  await pressButton('Deactivate');
  expect(api.getRequests('updateUser')).toEqual([]);
  await pressButton('Deactivate Sam');

  expect(api.getRequests('updateUser')[0].body).toEqual({ active: false });
});

it('keeps the member sign-in of a deactivated user by default', async () => {
  const api = await renderForm({ ...STAFF, isMember: true });

  await pressButton('Deactivate');
  await pressButton('Deactivate Sam');

  expect(api.getRequests('updateUser')[0].body).toEqual({ role: 'member' });
});

it('reactivates a deactivated user', async () => {
  const api = await renderForm({ ...STAFF, active: false });

  await pressButton('Reactivate');

  expect(api.getRequests('updateUser')[0].body).toMatchObject({ active: true });
});

it('says that a user who became only a member has left the team', async () => {
  await renderScreen(UserFormScreen, {
    api: createFakeApi({ listUsers: buildPage([]) }),
    params: { userId: STAFF.id },
  });

  expect(await screen.findByText('No longer on the team')).toBeOnTheScreen();
});

it('explains why the last owner cannot take another role', async () => {
  await renderForm(
    { ...STAFF, id: OWNER.id, role: 'admin', branchIds: [] },
    { updateUser: createErrorReply(409, 'last_admin') },
  );

  await userEvent.press(screen.getByRole('radio', { name: /^Front desk/ }));
  await pressButton('Save changes');

  expect(
    await screen.findByText('The gym needs at least one active owner.'),
  ).toBeOnTheScreen();
});
