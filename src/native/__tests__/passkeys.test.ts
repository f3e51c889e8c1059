import { Passkey } from 'react-native-passkey';
import { createPasskeys } from '../passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: jest.fn(() => true), getPlatformKey: jest.fn() },
}));

const getPlatformKey = jest.mocked(Passkey.getPlatformKey);

it('adds the fields that the server requires to an assertion', async () => {
  const response = {
    authenticatorData: 'a',
    clientDataJSON: 'c',
    signature: 's',
  };
  getPlatformKey.mockResolvedValue({ id: 'id', response });

  expect(await createPasskeys().getAssertion({})).toEqual({
    status: 'completed',
    credential: { id: 'id', rawId: 'id', type: 'public-key', response },
  });
});

it.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'unavailable'],
])('maps %s to the status %s', async (error, status) => {
  getPlatformKey.mockRejectedValue({ error, message: '' });

  expect(await createPasskeys().getAssertion({})).toEqual({ status });
});

it('rejects with an Error for any other failure', async () => {
  getPlatformKey.mockRejectedValue({ error: 'BadConfiguration', message: '' });

  await expect(createPasskeys().getAssertion({})).rejects.toThrow(
    'BadConfiguration',
  );
});

it('has no platform on a system without passkeys', () => {
  jest.mocked(Passkey.isSupported).mockReturnValueOnce(false);

  expect(createPasskeys().platform).toBeNull();
});
