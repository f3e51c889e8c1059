import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  buildUser,
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
  renderScreen,
  TEST_TOKENS,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { CodeEntryScreen } from '../CodeEntryScreen';
import { SignInScreen } from '../SignInScreen';

const EMAIL = 'sam@example.com';

describe('SignInScreen', () => {
  async function submitEmail(
    email: string,
    requestCode?: FakeHandlers['requestCode'],
  ) {
    const result = await renderScreen(SignInScreen, {
      user: null,
      api: createFakeApi({ requestCode }),
    });
    fireEvent.changeText(screen.getByLabelText('E-mail'), email);
    await userEvent.press(
      screen.getByRole('button', { name: 'Send me a code' }),
    );
    return result;
  }

  it('opens code entry for the normalized address', async () => {
    const { onNavigate } = await submitEmail(' Sam@Example.com ');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({
        payload: { name: 'CodeEntry', params: { email: EMAIL } },
      }),
    );
  });

  it('refuses a malformed address without a request', async () => {
    const { api } = await submitEmail('sam@');

    expect(screen.getByText(/Enter an e-mail address like/)).toBeOnTheScreen();
    expect(api.getRequests('requestCode')).toEqual([]);
  });

  it('tells an unknown user to ask their gym', async () => {
    await submitEmail(EMAIL, createErrorReply(404, 'account_not_found'));

    expect(
      await screen.findByText('No account linked; ask your gym.'),
    ).toBeOnTheScreen();
  });
});

describe('CodeEntryScreen', () => {
  function renderCodeEntry(verifyCode?: FakeHandlers['verifyCode']) {
    return renderScreen(CodeEntryScreen, {
      user: null,
      params: { email: EMAIL },
      api: createFakeApi({
        verifyCode,
        requestCode: undefined,
        getMe: buildUser(),
      }),
    });
  }

  const getCodeInput = () => screen.getByLabelText('6-digit code');
  const enterCode = (text: string) =>
    act(async () => fireEvent.changeText(getCodeInput(), text));

  it('stores the tokens once the sixth digit is entered', async () => {
    const { services } = await renderCodeEntry(TEST_TOKENS);

    await enterCode('123456');

    expect(await services.tokenStorage.loadTokens()).toEqual(TEST_TOKENS);
  });

  it('sends only the digits of a pasted code', async () => {
    const { api } = await renderCodeEntry(TEST_TOKENS);

    await enterCode(' 123 456.');

    expect(api.getRequests('verifyCode')).toMatchObject([
      { body: { email: EMAIL, code: '123456' } },
    ]);
  });

  it('clears a wrong code', async () => {
    await renderCodeEntry(createErrorReply(401, 'invalid_code'));

    await enterCode('123456');

    expect(
      screen.getByText('That code is wrong or has expired.'),
    ).toBeOnTheScreen();
    expect(getCodeInput()).toHaveDisplayValue('');
  });

  it('keeps the code after a network failure', async () => {
    await renderCodeEntry(NETWORK_FAILURE);

    await enterCode('123456');

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(getCodeInput()).toHaveDisplayValue('123456');
  });

  it('explains the lock', async () => {
    await renderCodeEntry(createErrorReply(429, 'account_locked'));

    await enterCode('123456');

    expect(screen.getByRole('alert')).toHaveTextContent(/15 minutes/);
  });

  it('disables resending for 30 seconds', async () => {
    await renderCodeEntry();

    await act(() => jest.advanceTimersByTimeAsync(29_000));

    expect(
      screen.queryByRole('button', { name: 'Send a new code' }),
    ).toBeNull();
  });

  it('sends a new code after 30 seconds', async () => {
    const { api } = await renderCodeEntry();
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await userEvent.press(
      screen.getByRole('button', { name: 'Send a new code' }),
    );

    expect(api.getRequests('requestCode')).toMatchObject([
      { body: { email: EMAIL } },
    ]);
  });
});
