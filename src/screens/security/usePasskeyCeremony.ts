import { useState } from 'react';
import { getErrorMessage, isApiError } from '../../api';
import { reportError } from '../../services';
import type { PasskeyOutcome, WebAuthnJson } from '../../services';

interface Challenge {
  ceremonyId: string;
  options: WebAuthnJson;
}

interface CeremonySteps {
  fetchChallenge: () => Promise<Challenge>;
  promptUser: (options: WebAuthnJson) => Promise<PasskeyOutcome>;
  submitResponse: (response: {
    ceremonyId: string;
    credential: WebAuthnJson;
  }) => Promise<void>;
  unavailableMessage: string;
}

interface PasskeyCeremony {
  start: () => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Runs a registration or a sign-in. Closing the system's prompt is not an error. */
export function usePasskeyCeremony(steps: CeremonySteps): PasskeyCeremony {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function start(): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      const { ceremonyId, options } = await steps.fetchChallenge();
      const outcome = await steps.promptUser(options);
      if (outcome.status === 'completed') {
        const { credential } = outcome;
        await steps.submitResponse({ ceremonyId, credential });
      } else if (outcome.status === 'unavailable') {
        setErrorMessage(steps.unavailableMessage);
      }
    } catch (error) {
      if (!isApiError(error)) {
        reportError('The passkey ceremony failed', error);
      }
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsRunning(false);
    }
  }

  return { start, isRunning, errorMessage };
}
