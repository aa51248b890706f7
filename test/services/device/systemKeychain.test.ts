import { Platform } from 'react-native';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { systemKeychain } from '../../../src/services/device/systemKeychain';
import { AuthenticationError } from '../../../src/types/services/keychain';

jest.mock('react-native-keychain', () => {
  // The library requires its native module on import, and the adapter needs its real enums.
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

afterEach(() => jest.restoreAllMocks());

function rejectRead(code) {
  const error = Object.assign(new Error(code), { code });
  getGenericPassword.mockRejectedValueOnce(error);
  return error;
}

test.each([
  { os: 'ios', version: '26', item: 'standard', accessControl: undefined },
  { os: 'ios', version: '26', item: 'protected', accessControl: 'BiometryAnyOrDevicePasscode' },
  { os: 'android', version: 30, item: 'protected', accessControl: 'BiometryAnyOrDevicePasscode' },
  { os: 'android', version: 29, item: 'protected', accessControl: 'BiometryAny' },
])(
  'writes the $item item on $os $version with accessControl=$accessControl',
  async ({ os, version, item, accessControl }) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    setGenericPassword.mockResolvedValueOnce({});

    await systemKeychain.writeItem(item, 'value');

    const [, , options] = setGenericPassword.mock.lastCall;
    expect(options.accessControl).toBe(accessControl);
    expect(options.accessible).toMatch(/ThisDeviceOnly$/);
  },
);

test.each(['E_AUTH_CANCELED', 'E_AUTH_ERROR', 'E_BIOMETRIC_LOCKOUT'])(
  'reports %s as a failed authentication',
  async code => {
    rejectRead(code);

    await expect(systemKeychain.readItem('protected')).rejects.toThrow(AuthenticationError);
  },
);

test('rethrows a storage error', async () => {
  const error = rejectRead('E_STORAGE_ACCESS_ERROR');

  await expect(systemKeychain.readItem('protected')).rejects.toBe(error);
});

test('deletes an item whose key was invalidated', async () => {
  rejectRead('E_AUTH_INVALIDATED');

  expect(await systemKeychain.readItem('protected')).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.trilane.github.protected' });
});
