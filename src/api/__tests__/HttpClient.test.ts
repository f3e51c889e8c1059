import {
  buildUser,
  createErrorReply,
  createFakeApi,
  createFakeServices,
  createHtmlReply,
  NETWORK_FAILURE,
  TEST_TOKENS,
} from '../../test-utils';
import type { FakeHandlers } from '../../test-utils';
import { convertToApiError } from '../apiError';
import { HttpClient } from '../HttpClient';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');

/** The client holds TEST_TOKENS, and the API accepts only NEW_TOKENS. */
function createExpiredClient(refreshTokens: FakeHandlers['refreshTokens']) {
  const api = createFakeApi({
    refreshTokens,
    getMe: ({ authorization }) =>
      authorization === 'Bearer new-access' ? buildUser() : UNAUTHENTICATED,
  });
  const { serverUrl, tokenStorage } = createFakeServices();
  const onSessionExpired = jest.fn();
  const client = new HttpClient({
    serverUrl,
    tokenStorage,
    onSessionExpired,
    adapter: api.adapter,
  });
  client.setTokens(TEST_TOKENS);
  const getMe = () =>
    client.sendRequest({ url: '/me' }).catch(convertToApiError);
  return { api, client, tokenStorage, onSessionExpired, getMe };
}

it('retries a request after refreshing the tokens', async () => {
  const { getMe } = createExpiredClient(NEW_TOKENS);

  expect(await getMe()).toEqual(buildUser());
});

it('stores the refreshed tokens', async () => {
  const { getMe, tokenStorage } = createExpiredClient(NEW_TOKENS);

  await getMe();

  expect(await tokenStorage.loadTokens()).toEqual(NEW_TOKENS);
});

it('refreshes once for concurrent requests', async () => {
  const { api, getMe } = createExpiredClient(NEW_TOKENS);

  await Promise.all([getMe(), getMe(), getMe()]);

  expect(api.getRequests('refreshTokens')).toHaveLength(1);
});

it('reports an expired session when the refresh returns 401', async () => {
  const { getMe, onSessionExpired } = createExpiredClient(UNAUTHENTICATED);

  await getMe();

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it.each([
  ['network_unreachable', NETWORK_FAILURE],
  ['database_unavailable', createErrorReply(503, 'database_unavailable')],
  ['invalid_response', createHtmlReply(401)],
])('keeps the session when the refresh fails with %s', async (code, reply) => {
  const { getMe, onSessionExpired } = createExpiredClient(reply);

  expect(await getMe()).toMatchObject({ code });
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('refreshes again after a failed refresh', async () => {
  const { api, getMe } = createExpiredClient(NETWORK_FAILURE);
  await getMe();

  api.setHandlers({ refreshTokens: NEW_TOKENS });

  expect(await getMe()).toEqual(buildUser());
});

it('discards tokens that arrive after sign-out', async () => {
  const { client, getMe, tokenStorage } = createExpiredClient(() => {
    client.setTokens(null);
    return NEW_TOKENS;
  });

  await getMe();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

it('does not retry a request with the tokens of a later session', async () => {
  const { api, client, getMe } = createExpiredClient(NEW_TOKENS);

  const request = getMe();
  client.setTokens(NEW_TOKENS);
  await request;

  expect(api.getRequests('getMe')).toHaveLength(1);
});
