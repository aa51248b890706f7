import ReactNativeBiometrics from 'react-native-biometrics';
import { i18n } from '../../i18n';
import type { BiometricAuthenticator } from '../../types/services/biometricAuthenticator';

export const biometricAuthenticator: BiometricAuthenticator = {
  // With `allowDeviceCredentials`, a passcode alone would count as an available sensor.
  isEnrolled: () =>
    new ReactNativeBiometrics().isSensorAvailable().then(
      ({ available }) => available,
      () => false,
    ),
  // A cancel resolves with `success: false`. A lockout or a cancel by the system rejects.
  authenticateUser: promptTitle =>
    new ReactNativeBiometrics({ allowDeviceCredentials: true })
      .simplePrompt({
        promptMessage: promptTitle,
        cancelButtonText: i18n.t('cancel'),
        fallbackPromptMessage: i18n.t('lock:prompts.usePasscode'),
      })
      .then(
        ({ success }) => success,
        () => false,
      ),
};
