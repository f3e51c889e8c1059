import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setAttribute,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{}]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('does not start Crashlytics without a Firebase configuration', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashReporter().recordError('context', new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

it('records a non-fatal error under its context', () => {
  const error = new Error('failure');

  createCrashReporter().recordError('context', error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error, 'context');
});

it('clears the id and the role when there is no user', () => {
  createCrashReporter().setUser(null);

  expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
  expect(setAttribute).toHaveBeenCalledWith('crashlytics', 'role', '');
});
