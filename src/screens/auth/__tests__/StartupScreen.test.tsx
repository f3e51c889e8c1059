import { screen, userEvent } from '@testing-library/react-native';
import {
  createFakeServices,
  renderScreen,
  TEST_TOKENS,
} from '../../../test-utils';
import { StartupScreen } from '../StartupScreen';

it('restores the session on retry after the keychain fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createFakeServices();
  jest
    .spyOn(services.tokenStorage, 'loadTokens')
    // The first call is made by renderScreen.
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new Error('keychain is locked'))
    .mockResolvedValue(TEST_TOKENS);
  const { store } = await renderScreen(StartupScreen, { services, user: null });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(store.getState().auth.status).toBe('signedIn');
});
