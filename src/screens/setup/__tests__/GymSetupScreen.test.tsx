import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  buildGym,
  buildUser,
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { GymSetupScreen } from '../GymSetupScreen';

beforeEach(() => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
    timeZone: 'America/Chicago',
  } as Intl.ResolvedDateTimeFormatOptions);
});

function renderSetup(createGym: FakeHandlers['createGym'] = buildGym()) {
  const user = buildUser({ gym: null, branches: [] });
  return renderScreen(GymSetupScreen, {
    user,
    api: createFakeApi({ getMe: user, createGym }),
  });
}

async function submitNames() {
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Nadia Silva');
  fireEvent.changeText(screen.getByLabelText('Gym name'), ' Ironworks ');
  fireEvent.changeText(screen.getByLabelText('First branch'), 'Riverside');
  await pressButton('Create my gym');
}

it('creates the gym in the region of the phone', async () => {
  const { api } = await renderSetup();

  await submitNames();

  expect(api.getRequests('createGym')[0].body).toEqual({
    ownerName: 'Nadia Silva',
    name: 'Ironworks',
    branchName: 'Riverside',
    countryCode: 'US',
    currency: 'USD',
    timezone: 'America/Chicago',
  });
});

it('sets the currency and time zone from the chosen country', async () => {
  await renderSetup();

  await pressButton(/^Country/);
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), 'india');
  await userEvent.press(screen.getByRole('radio', { name: 'India' }));

  expect(
    await screen.findByRole('button', { name: /^Currency: .*INR/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Time zone: Kolkata/ }),
  ).toBeOnTheScreen();
});

it('refuses a blank name without a request', async () => {
  const { api } = await renderSetup();

  await pressButton('Create my gym');

  expect(screen.getByText('Enter your gym’s name.')).toBeOnTheScreen();
  expect(api.getRequests('createGym')).toEqual([]);
});

it('shows an error for a field that the API rejects', async () => {
  await renderSetup(
    createErrorReply(422, 'invalid_field', { timezone: 'unknown' }),
  );

  await submitNames();

  expect(await screen.findByText(/This isn’t accepted/)).toBeOnTheScreen();
});

it('keeps the input after a network failure', async () => {
  await renderSetup(NETWORK_FAILURE);

  await submitNames();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First branch')).toHaveDisplayValue('Riverside');
});
