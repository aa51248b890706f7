import { screen } from '@testing-library/react-native';
import { device, github } from '../../support/environment';
import { storeLockedAccount } from '../../support/storeLockedAccount';
import { confirmDisconnect, expireSession, queryWelcome } from '../../support/renderedAccount';
import { launchApp, setAppStatus } from '../../support/renderedApp';
import { getRow } from '../../support/renderedInbox';
import {
  launchAndUnlockApp,
  queryLockScreen,
  retryAndPassPrompt,
} from '../../support/renderedLock';

const TITLE = 'Retry payments';

beforeEach(() => {
  github.addThread({ title: TITLE });
});

describe('at launch', () => {
  beforeEach(() => storeLockedAccount());

  test('one prompt opens the inbox', async () => {
    await launchApp();

    expect(device.biometrics.promptCount).toBe(1);
    expect(getRow(TITLE)).toBeVisible();
  });

  test('the inactive and active transitions of a failed prompt cause no second prompt', async () => {
    device.biometrics.result.set('failure');

    await launchApp();

    expect(device.biometrics.promptCount).toBe(1);
    expect(queryLockScreen()).toBeVisible();
  });

  test('a canceled prompt does not sign out', async () => {
    device.biometrics.result.set('failure');
    await launchApp();

    await retryAndPassPrompt();

    expect(getRow(TITLE)).toBeVisible();
  });

  test('the prompt waits until the app is active', async () => {
    device.appStatus.set('background');
    await launchApp();
    expect(device.biometrics.promptCount).toBe(0);

    await setAppStatus('active');

    expect(getRow(TITLE)).toBeVisible();
  });

  test('an unavailable keychain does not remove the lock', async () => {
    device.keychain.isAvailable = false;
    device.biometrics.result.set('failure');

    await launchApp();

    expect(queryLockScreen()).toBeVisible();
  });

  test('a disconnect is available after the biometrics are removed', async () => {
    device.biometrics.result.set('notEnrolled');
    await launchApp();
    expect(screen.getByText(/unlock aren’t available/)).toBeVisible();

    await confirmDisconnect();

    expect(queryWelcome()).toBeVisible();
    expect(await device.keychain.listItems()).toEqual([]);
  });
});

describe('after a 401 has cleared the token', () => {
  beforeEach(async () => {
    await launchAndUnlockApp();
    await expireSession();
    device.biometrics.result.set('failure');
    await launchApp();
  });

  test('a relaunch still needs authentication', async () => {
    expect(await device.keychain.listItems()).toEqual([]);
    expect(queryLockScreen()).toBeVisible();
    expect(screen.queryByText(TITLE, { includeHiddenElements: true })).toBeNull();
  });

  test('the unlock shows the cache and the expired session', async () => {
    await retryAndPassPrompt();

    expect(getRow(TITLE)).toBeVisible();
    expect(screen.getByText('Session expired – reconnect')).toBeVisible();
  });
});
