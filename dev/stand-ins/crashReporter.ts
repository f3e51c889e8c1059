import type { CrashReporter } from '../../src/services';
import { recordCall } from './recordedCalls';

export const crashReporter: CrashReporter = {
  setUser: user => recordCall('setCrashReportUser', user),
  recordError: (context, error) =>
    recordCall('recordError', context, error.message),
};
