import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Credentials } from '../../types/account';
import type { TokenStore } from '../../types/services/tokenStore';

const SERVICE = 'app.trilane.github';

export function createKeychainTokenStore(): TokenStore {
  return {
    async readCredentials(): Promise<Credentials | null> {
      const item = await getGenericPassword({ service: SERVICE });
      return item ? JSON.parse(item.password) : null;
    },
    async writeCredentials(credentials) {
      const result = await setGenericPassword('github', JSON.stringify(credentials), {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`setGenericPassword failed for service=${SERVICE}.`);
      }
    },
    async deleteCredentials() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
