import ReactNativeBiometrics from 'react-native-biometrics';
import { biometricAuthenticator } from '../../../src/services/device/biometricAuthenticator';

jest.mock('react-native-biometrics');

const { isSensorAvailable, simplePrompt } = ReactNativeBiometrics.prototype;

test('checks the enrollment without device credentials', async () => {
  isSensorAvailable.mockResolvedValue({ available: false });

  expect(await biometricAuthenticator.isEnrolled()).toBe(false);
  expect(ReactNativeBiometrics).toHaveBeenLastCalledWith();
});

test.each([
  { outcome: 'success', respond: async () => ({ success: true }), expected: true },
  { outcome: 'cancel', respond: async () => ({ success: false }), expected: false },
  { outcome: 'lockout', respond: () => Promise.reject(new Error('Lockout')), expected: false },
])(
  'a prompt with the passcode fallback resolves with $expected after a $outcome',
  async ({ respond, expected }) => {
    simplePrompt.mockImplementation(respond);

    expect(await biometricAuthenticator.authenticateUser('Unlock')).toBe(expected);
    expect(ReactNativeBiometrics).toHaveBeenLastCalledWith({ allowDeviceCredentials: true });
  },
);
