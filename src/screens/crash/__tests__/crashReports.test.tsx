import { screen } from '@testing-library/react-native';
import { Text } from '../../../components';
import { reportError } from '../../../services';
import { endSession } from '../../../store';
import {
  buildUser,
  createTestStore,
  pressButton,
  renderWithProviders,
} from '../../../test-utils';
import { ErrorBoundary } from '../ErrorBoundary';

const RENDER_ERROR = new Error('render failure');

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

function renderFailingScreen() {
  let isFailing = true;
  function FailingScreen() {
    if (isFailing) {
      throw RENDER_ERROR;
    }
    return <Text>Home</Text>;
  }
  return renderWithProviders(
    <ErrorBoundary onReset={() => (isFailing = false)}>
      <FailingScreen />
    </ErrorBoundary>,
  );
}

it('reports a rendering error', async () => {
  const { services } = await renderFailingScreen();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(
    'Rendering failed',
    RENDER_ERROR,
  );
});

it('returns to the app after a rendering error', async () => {
  await renderFailingScreen();

  await pressButton('Back to start');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('identifies the user by id and role only', async () => {
  const user = buildUser({ role: 'staff' });

  const { services } = await createTestStore({ user });

  expect(services.crashReporter.setUser).toHaveBeenLastCalledWith({
    id: user.id,
    role: 'staff',
  });
});

it('clears the user at sign-out', async () => {
  const { services, store } = await createTestStore();

  await store.dispatch(endSession({ hasExpired: false }));

  expect(services.crashReporter.setUser).toHaveBeenLastCalledWith(null);
});

it('reports only the code of an API error', async () => {
  const { services } = await createTestStore();

  reportError('context', { code: 'internal', message: 'sam@example.com' });

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(
    'context',
    new Error('internal'),
  );
});
