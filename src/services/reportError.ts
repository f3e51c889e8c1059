import type { CrashReporter } from './CrashReporter';

// Process-wide, like the crash handler itself: storage classes and adapters report too.
let installedReporter: CrashReporter | null = null;

export function installCrashReporter(reporter: CrashReporter): void {
  installedReporter = reporter;
}

/** Of a value that is not an `Error`, only `code` is kept: the rest may hold members' data. */
function convertToError(cause: unknown): Error {
  if (cause instanceof Error) {
    return cause;
  }
  const hasCode =
    typeof cause === 'object' && cause !== null && 'code' in cause;
  return new Error(hasCode ? String(cause.code) : `Thrown ${typeof cause}`);
}

/** Logs a handled error and records it as non-fatal. `context` must be a constant. */
export function reportError(context: string, cause: unknown): void {
  console.warn(context, cause);
  installedReporter?.recordError(context, convertToError(cause));
}
