import { api } from '../../api';
import {
  buildUser,
  createErrorReply,
  createFakeApi,
  createFakeServices,
  createTestStore,
  NETWORK_FAILURE,
  TEST_TOKENS,
} from '../../test-utils';
import { branchSelected } from '../authSlice';
import { signOut } from '../authThunks';

const loadMe = () => api.endpoints.getMe.initiate();

describe('restoreSession', () => {
  it('is signed out without stored tokens', async () => {
    const { store } = await createTestStore({ user: null });

    expect(store.getState().auth.status).toBe('signedOut');
  });

  it('restores the last loaded user and selected branch without a request', async () => {
    const user = buildUser({ name: 'Renamed' });
    const { store, services } = await createTestStore({
      api: createFakeApi({ getMe: user }),
    });
    await store.dispatch(loadMe());
    store.dispatch(branchSelected('second-branch'));

    const restarted = await createTestStore({ services, user: null });

    expect(restarted.store.getState().auth).toMatchObject({
      user,
      selectedBranchId: 'second-branch',
    });
  });

  it('ignores a stored profile of another shape', async () => {
    const services = createFakeServices();
    await services.tokenStorage.saveTokens(TEST_TOKENS);
    await services.keyValueStorage.setItem('profile', '{"user":{"id":1}}');

    const { store } = await createTestStore({ services, user: null });

    expect(store.getState().auth).toMatchObject({
      status: 'signedIn',
      user: null,
    });
  });
});

describe('signOut', () => {
  it('removes the tokens, profile and cache while offline', async () => {
    const { store, services } = await createTestStore({
      api: createFakeApi({ getMe: buildUser(), signOut: NETWORK_FAILURE }),
    });
    await store.dispatch(loadMe());

    await store.dispatch(signOut());

    expect(await services.tokenStorage.loadTokens()).toBeNull();
    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
    expect(store.getState().api.queries).toEqual({});
  });

  it('asks the API to revoke the refresh token', async () => {
    const context = await createTestStore({
      api: createFakeApi({ signOut: undefined }),
    });

    await context.store.dispatch(signOut());

    expect(context.api.getRequests('signOut')).toMatchObject([
      { body: { refreshToken: TEST_TOKENS.refreshToken } },
    ]);
  });

  it('discards a user that arrives afterwards', async () => {
    const { store } = await createTestStore({
      api: createFakeApi({
        signOut: undefined,
        getMe: async () => {
          await store.dispatch(signOut());
          return buildUser();
        },
      }),
    });

    store.dispatch(loadMe());
    await jest.advanceTimersByTimeAsync(100);

    expect(store.getState().auth).toMatchObject({
      status: 'signedOut',
      user: null,
    });
  });
});

it('ends the session as expired when the API rejects the refresh token', async () => {
  const unauthenticated = createErrorReply(401, 'unauthenticated');
  const { store } = await createTestStore({
    api: createFakeApi({
      getMe: unauthenticated,
      refreshTokens: unauthenticated,
    }),
  });

  store.dispatch(loadMe());
  await jest.advanceTimersByTimeAsync(100);

  expect(store.getState().auth).toMatchObject({
    status: 'signedOut',
    hasExpired: true,
  });
});
