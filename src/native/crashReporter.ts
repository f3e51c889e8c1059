import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setAttribute,
  setUserId,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services';

const DISABLED_REPORTER: CrashReporter = {
  setUser: () => undefined,
  recordError: () => undefined,
};

export function createCrashReporter(): CrashReporter {
  // A build without Firebase's configuration file has no app, and getCrashlytics would throw.
  if (getApps().length === 0) {
    return DISABLED_REPORTER;
  }
  // Also installs the handler of uncaught errors.
  const crashlytics = getCrashlytics();
  return {
    setUser(user) {
      Promise.all([
        setUserId(crashlytics, user?.id ?? ''),
        setAttribute(crashlytics, 'role', user?.role ?? ''),
      ]).catch(error => recordError(crashlytics, error, 'setUser failed'));
    },
    recordError: (context, error) => recordError(crashlytics, error, context),
  };
}
