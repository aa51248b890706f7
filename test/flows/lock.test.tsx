import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getStore } from '../../src/store/createStore';
import { showToast } from '../../src/store/toast/toastThunks';
import { clock, device, github, HOUR, MINUTE, SECOND } from '../support/environment';
import { storeLockedAccount } from '../support/storeLockedAccount';
import {
  confirmDisconnect,
  expireSession,
  getTokenInput,
  queryWelcome,
} from '../support/renderedAccount';
import {
  advanceClock,
  launch,
  perform,
  press,
  services,
  setAppStatus,
} from '../support/renderedApp';
import { getRow, queryInbox } from '../support/renderedInbox';
import {
  backgroundAndReturn,
  launchAndUnlock,
  lockAndFailPrompt,
  queryLockScreen,
  retryAndPassPrompt,
} from '../support/renderedLock';

const TITLE = 'Retry payments';

beforeEach(() => {
  github.addThread({ title: TITLE });
});

function dispatchToast(kind, message) {
  return perform(() => getStore(services).dispatch(showToast(kind, message)));
}

describe('at launch', () => {
  beforeEach(() => storeLockedAccount());

  test('one prompt opens the inbox', async () => {
    await launch();

    expect(device.biometrics.promptCount).toBe(1);
    expect(getRow(TITLE)).toBeVisible();
  });

  test('the inactive and active transitions of a failed prompt cause no second prompt', async () => {
    device.biometrics.result.set('failure');

    await launch();

    expect(device.biometrics.promptCount).toBe(1);
    expect(queryLockScreen()).toBeVisible();
  });

  test('a canceled prompt does not sign out', async () => {
    device.biometrics.result.set('failure');
    await launch();

    await retryAndPassPrompt();

    expect(getRow(TITLE)).toBeVisible();
  });

  test('the prompt waits until the app is active', async () => {
    device.appStatus.set('background');
    await launch();
    expect(device.biometrics.promptCount).toBe(0);

    await setAppStatus('active');

    expect(getRow(TITLE)).toBeVisible();
  });

  test('an unavailable keychain does not remove the lock', async () => {
    device.keychain.isAvailable = false;
    device.biometrics.result.set('failure');

    await launch();

    expect(queryLockScreen()).toBeVisible();
  });

  test('a disconnect is available after the biometrics are removed', async () => {
    device.biometrics.result.set('notEnrolled');
    await launch();
    expect(screen.getByText(/unlock aren’t available/)).toBeVisible();

    await confirmDisconnect();

    expect(queryWelcome()).toBeVisible();
    expect(await device.keychain.listItems()).toEqual([]);
  });
});

describe('after a 401 has cleared the token', () => {
  beforeEach(async () => {
    await launchAndUnlock();
    await expireSession();
    device.biometrics.result.set('failure');
    await launch();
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

describe('on a return from the background', () => {
  test.each([
    { timeoutSec: 0, elapsedSec: 0, promptCount: 1 },
    { timeoutSec: 60, elapsedSec: 59, promptCount: 0 },
    { timeoutSec: 60, elapsedSec: 60, promptCount: 1 },
    { timeoutSec: 300, elapsedSec: 299, promptCount: 0 },
    { timeoutSec: 300, elapsedSec: 300, promptCount: 1 },
  ])(
    '$elapsedSec s with a timeout of $timeoutSec s needs $promptCount prompts',
    async ({ timeoutSec, elapsedSec, promptCount }) => {
      await launchAndUnlock(timeoutSec);

      await backgroundAndReturn(elapsedSec * SECOND);

      expect(device.biometrics.promptCount).toBe(promptCount);
      expect(queryInbox()).toBeVisible();
    },
  );

  test('the content is hidden before the app is active again', async () => {
    await launchAndUnlock(300);

    await setAppStatus('background');

    expect(screen.getByText(TITLE, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('a clock that was set backwards locks', async () => {
    await launchAndUnlock(300);
    device.biometrics.result.set('failure');
    await setAppStatus('background');
    clock.offsetMs = -SECOND;

    await setAppStatus('active');

    expect(queryLockScreen()).toBeVisible();
  });

  test('a locked app gets no new timeout', async () => {
    await launchAndUnlock(60);
    device.biometrics.result.set('failure');
    await backgroundAndReturn(MINUTE);

    await backgroundAndReturn(SECOND);

    expect(queryLockScreen()).toBeVisible();
  });

  test.each(['success', 'failure'])(
    'a passcode screen that ends in %s causes no second prompt',
    async result => {
      await launchAndUnlock();
      device.biometrics.result.set(result);
      device.biometrics.onPrompt = () => device.appStatus.set('background');
      await backgroundAndReturn();

      await setAppStatus('active');

      expect(device.biometrics.promptCount).toBe(1);
    },
  );

  test('a prompt that succeeded in the background does not unlock a later return', async () => {
    await launchAndUnlock();
    device.biometrics.onPrompt = () => device.appStatus.set('background');
    await backgroundAndReturn();
    device.biometrics.onPrompt = null;
    device.biometrics.result.set('failure');

    await backgroundAndReturn(HOUR);

    expect(queryLockScreen()).toBeVisible();
  });
});

describe('with a timeout of immediately', () => {
  beforeEach(() => launchAndUnlock());

  test('an inactive app does not lock', async () => {
    await setAppStatus('inactive');

    expect(queryInbox()).toBeVisible();
  });

  test('an open sheet is hidden until the unlock', async () => {
    await press(/^Filter: /);
    await lockAndFailPrompt();
    expect(screen.queryByRole('radio', { name: /^Snoozed/ })).toBeNull();

    await retryAndPassPrompt();

    expect(screen.getByRole('radio', { name: /^Snoozed/ })).toBeOnTheScreen();
  });

  test('the unlock returns to the same screen and its draft', async () => {
    await expireSession();
    await press('Session expired – reconnect');
    await press('Use a personal access token');
    await perform(() => fireEvent.changeText(getTokenInput(), 'ghp_draft'));
    await lockAndFailPrompt();

    await retryAndPassPrompt();

    expect(getTokenInput()).toHaveDisplayValue('ghp_draft');
  });

  test('the lock dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await setAppStatus('background');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test.each(['error', 'success'])(
    'a toast of kind %s is neither shown nor announced',
    async kind => {
      await lockAndFailPrompt();

      await dispatchToast(kind, 'Private title');

      expect(screen.queryByText('Private title')).toBeNull();
      expect(device.announcements).toEqual([]);
    },
  );

  test('an error toast waits for the unlock', async () => {
    await lockAndFailPrompt();
    await dispatchToast('error', 'Archive failed');
    await advanceClock(MINUTE);

    await retryAndPassPrompt();

    expect(screen.getByText('Archive failed')).toBeOnTheScreen();
  });
});
