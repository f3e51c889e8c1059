import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { AuthTokens, TokenStorage } from '../services';

const KEYCHAIN_SERVICE = 'app.frontrack.tokens';
const KEYCHAIN_ACCOUNT = 'tokens';

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials
      ? (JSON.parse(credentials.password) as AuthTokens)
      : null;
  },
  async saveTokens(tokens) {
    const result = await setGenericPassword(
      KEYCHAIN_ACCOUNT,
      JSON.stringify(tokens),
      {
        service: KEYCHAIN_SERVICE,
        // THIS_DEVICE_ONLY items are never restored to another iPhone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    );
    if (!result) {
      throw new Error(`Keychain refused to write service ${KEYCHAIN_SERVICE}`);
    }
  },
  async clearTokens() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
