import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { PasskeyOutcome } from '../../../services';
import {
  buildId,
  createErrorReply,
  createFakeApi,
  createFakeServices,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  TEST_TOKENS,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { CodeEntryScreen } from '../../auth/CodeEntryScreen';
import { SignInScreen } from '../../auth/SignInScreen';
import { SecurityScreen } from '../SecurityScreen';
import { SignOutEverywhereSection } from '../SignOutEverywhereSection';

const CHALLENGE = { ceremonyId: buildId(1), options: { challenge: 'abc' } };
const CREDENTIAL = { id: 'credential' };
const PASSKEY = {
  id: buildId(2),
  name: 'Pixel 9',
  createdAt: '2027-01-05T10:00:00Z',
  lastUsedAt: null,
};

function buildOptions(
  handlers: FakeHandlers = {},
  outcome: PasskeyOutcome = { status: 'completed', credential: CREDENTIAL },
) {
  return {
    api: createFakeApi({
      getSignInMethods: { passkeyPlatforms: ['ios'] },
      startPasskeySignIn: CHALLENGE,
      verifyPasskey: TEST_TOKENS,
      startPasskeyRegistration: CHALLENGE,
      createPasskey: PASSKEY,
      listPasskeys: { items: [PASSKEY] },
      deletePasskey: undefined,
      signOutEverywhere: undefined,
      ...handlers,
    }),
    services: createFakeServices({
      passkeys: {
        platform: 'ios',
        deviceName: 'iPhone',
        createCredential: async () => outcome,
        getAssertion: async () => outcome,
      },
    }),
  };
}

describe('sign-in', () => {
  it('starts a session with a passkey', async () => {
    const { services } = await renderScreen(SignInScreen, {
      ...buildOptions(),
      user: null,
    });

    await pressButton('Use a passkey');

    await waitFor(async () =>
      expect(await services.tokenStorage.loadTokens()).toEqual(TEST_TOKENS),
    );
  });

  it('sends no assertion when the prompt is cancelled', async () => {
    const { api } = await renderScreen(SignInScreen, {
      ...buildOptions({}, { status: 'cancelled' }),
      user: null,
    });

    await pressButton('Use a passkey');

    expect(api.getRequests('verifyPasskey')).toEqual([]);
    expect(screen.queryByText(/Something went wrong/)).toBeNull();
  });

  it('explains that a passkey was removed', async () => {
    const verifyPasskey = createErrorReply(409, 'passkey_unknown');
    await renderScreen(SignInScreen, {
      ...buildOptions({ verifyPasskey }),
      user: null,
    });

    await pressButton('Use a passkey');

    expect(await screen.findByText(/passkey was removed/)).toBeOnTheScreen();
  });

  it('offers a passkey when codes are locked', async () => {
    const verifyCode = createErrorReply(429, 'account_locked');
    await renderScreen(CodeEntryScreen, {
      ...buildOptions({ verifyCode }),
      user: null,
      params: { email: 'sam@example.com' },
    });

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    expect(await screen.findByText('Use a passkey')).toBeOnTheScreen();
  });
});

describe('SecurityScreen', () => {
  it('registers a passkey under the name of the phone', async () => {
    const { api } = await renderScreen(SecurityScreen, buildOptions());

    await pressButton('Add a passkey');

    await screen.findByText('Passkey added');
    expect(api.getRequests('createPasskey')[0]?.body).toEqual({
      ceremonyId: CHALLENGE.ceremonyId,
      credential: CREDENTIAL,
      name: 'iPhone',
    });
  });

  it('offers no registration when only the other platform is configured', async () => {
    await renderScreen(
      SecurityScreen,
      buildOptions({ getSignInMethods: { passkeyPlatforms: ['android'] } }),
    );

    await screen.findByText('Pixel 9');

    expect(screen.queryByText('Add a passkey')).toBeNull();
  });

  it('removes a passkey after confirmation', async () => {
    const { api } = await renderScreen(SecurityScreen, buildOptions());

    await pressButton('Remove the passkey of Pixel 9');
    await pressButton('Remove passkey');

    await screen.findByText('Passkey removed');
    expect(api.getRequests('deletePasskey')[0]?.url).toContain(PASSKEY.id);
  });
});

describe('SignOutEverywhereSection', () => {
  async function signOutEverywhere() {
    await userEvent.press(await screen.findByText('Sign out everywhere'));
    await pressButton('Sign out on all phones');
  }

  it('ends the local session after signing out everywhere', async () => {
    const { services } = await renderScreen(
      SignOutEverywhereSection,
      buildOptions(),
    );

    await signOutEverywhere();

    await waitFor(async () =>
      expect(await services.tokenStorage.loadTokens()).toBeNull(),
    );
  });

  it('keeps the session when signing out everywhere fails', async () => {
    const { services } = await renderScreen(
      SignOutEverywhereSection,
      buildOptions({ signOutEverywhere: NETWORK_FAILURE }),
    );

    await signOutEverywhere();

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(await services.tokenStorage.loadTokens()).toEqual(TEST_TOKENS);
  });
});
