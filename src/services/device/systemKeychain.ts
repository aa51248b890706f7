import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';
import * as v from 'valibot';
import { i18n } from '../../i18n';
import {
  AuthenticationError,
  type Keychain,
  type KeychainItem,
} from '../../types/services/keychain';

const SERVICE_NAME_BY_ITEM: Record<KeychainItem, string> = {
  standard: 'app.trilane.github',
  protected: 'app.trilane.github.protected',
};

/** Earlier versions of Android cannot offer strong biometrics and the passcode in one prompt. */
const MIN_PASSCODE_FALLBACK_API_LEVEL = 30;

const AUTHENTICATION_ERROR_CODES = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
  ERROR_CODE.BIOMETRIC_UNAVAILABLE,
  ERROR_CODE.BIOMETRIC_VENDOR_ERROR,
  ERROR_CODE.PASSCODE_NOT_SET,
];

export const systemKeychain: Keychain = {
  async readItem(item) {
    try {
      const entry = await getGenericPassword({
        service: SERVICE_NAME_BY_ITEM[item],
        authenticationPrompt: { title: i18n.t('lock:prompts.unlock'), cancel: i18n.t('cancel') },
      });
      return entry ? entry.password : null;
    } catch (error) {
      // Android invalidates the key when the screen lock is removed. Only a reset replaces it.
      if (hasErrorCode(error, [ERROR_CODE.AUTH_INVALIDATED])) {
        await systemKeychain.deleteItem(item);
        return null;
      }
      throw normalizeError(item, error);
    }
  },
  async writeItem(item, value) {
    const result = await setGenericPassword('github', value, {
      service: SERVICE_NAME_BY_ITEM[item],
      ...getAccessOptions(item),
    }).catch((error: unknown) => {
      throw normalizeError(item, error);
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service=${SERVICE_NAME_BY_ITEM[item]}.`);
    }
  },
  async deleteItem(item) {
    await resetGenericPassword({ service: SERVICE_NAME_BY_ITEM[item] });
  },
};

function getAccessOptions(item: KeychainItem): SetOptions {
  if (item === 'standard') {
    return {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    };
  }
  const hasPasscodeFallback =
    Platform.OS !== 'android' || Platform.Version >= MIN_PASSCODE_FALLBACK_API_LEVEL;
  return {
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    accessControl: hasPasscodeFallback
      ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : ACCESS_CONTROL.BIOMETRY_ANY,
    // Without `storage`, a phone with no screen lock gets a key that needs no authentication.
    storage: STORAGE_TYPE.AES_GCM,
    authenticationPrompt: { title: i18n.t('lock:prompts.saveToken'), cancel: i18n.t('cancel') },
  };
}

function normalizeError(item: KeychainItem, error: unknown): unknown {
  return item === 'protected' && hasErrorCode(error, AUTHENTICATION_ERROR_CODES)
    ? new AuthenticationError()
    : error;
}

function hasErrorCode(error: unknown, codes: ERROR_CODE[]): boolean {
  return v.is(v.object({ code: v.picklist(codes) }), error);
}
