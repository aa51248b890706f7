import { storeConnectedAccount } from '../../../dev/services/storeConnectedAccount';
import { selectIsLocked } from '../../../src/store/lock/lockSlice';
import { device, environment, github } from '../../support/environment';
import { relaunchApp, store } from '../../support/headlessApp';
import { storeLockedAccount } from '../../support/storeLockedAccount';

beforeEach(() => {
  device.appStatus.set('background');
});

test('with the lock on, a launch stays locked with no prompt, request or session', async () => {
  await storeLockedAccount();

  await relaunchApp();

  expect(selectIsLocked(store.getState())).toBe(true);
  expect(device.biometrics.promptCount).toBe(0);
  expect(github.traffic.requests).toEqual([]);
  expect(store.dispatch((_dispatch, _getState, runtime) => runtime.session)).toBeNull();
});

test('a keychain that was unavailable in the background does not sign out', async () => {
  await storeConnectedAccount(environment);
  device.keychain.isAvailable = false;
  await relaunchApp();
  device.keychain.isAvailable = true;

  device.appStatus.set('active');
  await environment.waitUntilIdle();

  expect(store.getState().session.status).toBe('active');
});

test('deletes the keychain items of an earlier installation', async () => {
  await device.keychain.writeItem('standard', '{"accessToken":"gho_old"}');
  await device.keychain.writeItem('protected', '{"accessToken":"gho_old"}');

  await relaunchApp();

  expect(await device.keychain.listItems()).toEqual([]);
});
