// The private keys are in the software authenticator of server/dev, until it stops.
import type { Passkeys, WebAuthnJson } from '../../src/services';

const CREDENTIAL_ID_KEY = 'standIn.passkeyCredentialId';

async function postJson(url: string, body: unknown): Promise<WebAuthnJson> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned ${response.status}`);
  }
  return (await response.json()) as WebAuthnJson;
}

/** Signs in with the passkey that this browser created last. */
export function createPasskeys(serverUrl: string): Passkeys {
  const credentialsUrl = `${serverUrl}/dev/credentials`;
  return {
    platform: 'ios',
    deviceName: 'Preview phone',
    async createCredential(options) {
      const credential = await postJson(credentialsUrl, options);
      localStorage.setItem(CREDENTIAL_ID_KEY, String(credential.id));
      return { status: 'completed', credential };
    },
    async getAssertion(options) {
      const credentialId = localStorage.getItem(CREDENTIAL_ID_KEY);
      if (credentialId === null) {
        return { status: 'unavailable' };
      }
      const url = `${credentialsUrl}/${credentialId}/assertions`;
      return { status: 'completed', credential: await postJson(url, options) };
    },
  };
}
