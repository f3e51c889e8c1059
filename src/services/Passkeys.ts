/** WebAuthn options or a WebAuthn response, in their JSON form. Only the server reads them. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyOutcome =
  | { status: 'completed'; credential: WebAuthnJson }
  | { status: 'cancelled' }
  /** The phone has no passkey for this server, or no provider to store one. */
  | { status: 'unavailable' };

export interface Passkeys {
  /** `null` when the system is too old for passkeys. */
  platform: 'android' | 'ios' | null;
  /** The name under which this phone's new passkey is listed. */
  deviceName: string;
  createCredential(options: WebAuthnJson): Promise<PasskeyOutcome>;
  getAssertion(options: WebAuthnJson): Promise<PasskeyOutcome>;
}
