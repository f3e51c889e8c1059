/** All that a report may say about the user. */
export interface CrashReportUser {
  id: string;
  role: string;
}

export interface CrashReporter {
  setUser(user: CrashReportUser | null): void;
  /** Records a non-fatal error. */
  recordError(context: string, error: Error): void;
}
