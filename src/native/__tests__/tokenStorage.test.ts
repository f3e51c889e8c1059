import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStorage } from '../tokenStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => {
  const items = new Map();
  jest
    .mocked(setGenericPassword)
    .mockImplementation(async (username, password, options) => {
      items.set(options?.service, { username, password });
      return items.get(options?.service);
    });
  jest
    .mocked(getGenericPassword)
    .mockImplementation(async options => items.get(options?.service) ?? false);
  jest
    .mocked(resetGenericPassword)
    .mockImplementation(async options => items.delete(options?.service));
});

it('loads the saved tokens', async () => {
  await tokenStorage.saveTokens(tokens);

  expect(await tokenStorage.loadTokens()).toEqual(tokens);
});

it('loads null after the tokens are cleared', async () => {
  await tokenStorage.saveTokens(tokens);
  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

it('binds the tokens to this device', async () => {
  await tokenStorage.saveTokens(tokens);

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('rejects when the keychain refuses the write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(tokenStorage.saveTokens(tokens)).rejects.toThrow('refused');
});
