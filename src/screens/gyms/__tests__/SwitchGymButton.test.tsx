import { screen, waitFor } from '@testing-library/react-native';
import {
  buildGym,
  buildId,
  buildUser,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderWithProviders,
  TEST_TOKENS,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { SwitchGymButton } from '../SwitchGymButton';

const OTHER_GYM_ID = buildId(1);
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const USER = buildUser({
  gymUsers: [
    {
      userId: buildUser().id,
      role: 'admin',
      gymId: buildGym().id,
      gymName: 'Ironworks Gym',
    },
    {
      userId: buildId(2),
      role: 'trainer',
      gymId: OTHER_GYM_ID,
      gymName: 'Lakeside Yoga',
    },
  ],
});

async function switchToOtherGym(switchGym: FakeHandlers['switchGym']) {
  const api = createFakeApi({ switchGym, signOut: () => undefined });
  const result = await renderWithProviders(<SwitchGymButton />, {
    api,
    user: USER,
  });
  await pressButton('Switch gym');
  await pressButton('Open Lakeside Yoga');
  return result;
}

it('renders nothing for an account with one gym', async () => {
  await renderWithProviders(<SwitchGymButton />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('requests the tokens of the chosen gym', async () => {
  const { api } = await switchToOtherGym(NEW_TOKENS);

  expect(api.getRequests('switchGym')[0].body).toEqual({ gymId: OTHER_GYM_ID });
});

it('stores the other gym’s tokens', async () => {
  const { services } = await switchToOtherGym(NEW_TOKENS);

  await waitFor(async () =>
    expect(await services.tokenStorage.loadTokens()).toEqual(NEW_TOKENS),
  );
});

it('revokes the previous tokens', async () => {
  const { api } = await switchToOtherGym(NEW_TOKENS);

  await waitFor(() =>
    expect(api.getRequests('signOut')[0]?.body).toEqual({
      refreshToken: TEST_TOKENS.refreshToken,
    }),
  );
});

it('keeps the session when the request fails', async () => {
  const { services } = await switchToOtherGym(NETWORK_FAILURE);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await services.tokenStorage.loadTokens()).toEqual(TEST_TOKENS);
});
