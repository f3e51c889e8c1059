import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';
import type {
  PasskeyCreateRequest,
  PasskeyCreateResult,
  PasskeyError,
  PasskeyGetRequest,
  PasskeyGetResult,
} from 'react-native-passkey';
import type { PasskeyOutcome, Passkeys } from '../services';

async function awaitOutcome(
  request: Promise<PasskeyCreateResult | PasskeyGetResult>,
): Promise<PasskeyOutcome> {
  try {
    const { id, rawId = id, response } = await request;
    // The library's types leave `rawId` and `type` optional; the server requires both.
    const credential = { id, rawId, type: 'public-key', response };
    return { status: 'completed', credential };
  } catch (cause) {
    // The library rejects with a plain object.
    const { error, message } = cause as PasskeyError;
    if (error === 'UserCancelled') {
      return { status: 'cancelled' };
    }
    if (error === 'NoCredentials' || error === 'NoCreateOption') {
      return { status: 'unavailable' };
    }
    throw new Error(`Passkey request failed with ${error}: ${message}`);
  }
}

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPasskeys(): Passkeys {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return {
    platform: Passkey.isSupported() ? platform : null,
    deviceName: getDeviceName(),
    createCredential: options =>
      awaitOutcome(
        Passkey.createPlatformKey(options as unknown as PasskeyCreateRequest),
      ),
    getAssertion: options =>
      awaitOutcome(
        Passkey.getPlatformKey(options as unknown as PasskeyGetRequest),
      ),
  };
}
