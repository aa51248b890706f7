import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getStore } from '../../../src/store/createStore';
import { showToast } from '../../../src/store/toast/toastThunks';
import { device, github, MINUTE } from '../../support/environment';
import { expireSession, getTokenInput } from '../../support/renderedAccount';
import {
  advanceClock,
  pressControl,
  runAction,
  services,
  setAppStatus,
} from '../../support/renderedApp';
import { queryInbox } from '../../support/renderedInbox';
import {
  launchAndUnlockApp,
  lockAndFailPrompt,
  retryAndPassPrompt,
} from '../../support/renderedLock';

const TITLE = 'Retry payments';

beforeEach(() => {
  github.addThread({ title: TITLE });
});

function dispatchToast(kind, message) {
  return runAction(() => getStore(services).dispatch(showToast(kind, message)));
}

describe('with a timeout of immediately', () => {
  beforeEach(() => launchAndUnlockApp());

  test('an inactive app does not lock', async () => {
    await setAppStatus('inactive');

    expect(queryInbox()).toBeVisible();
  });

  test('an open sheet is hidden until the unlock', async () => {
    await pressControl(/^Filter: /);
    await lockAndFailPrompt();
    expect(screen.queryByRole('radio', { name: /^Snoozed/ })).toBeNull();

    await retryAndPassPrompt();

    expect(screen.getByRole('radio', { name: /^Snoozed/ })).toBeOnTheScreen();
  });

  test('the unlock returns to the same screen and its draft', async () => {
    await expireSession();
    await pressControl('Session expired – reconnect');
    await pressControl('Use a personal access token');
    await runAction(() => fireEvent.changeText(getTokenInput(), 'ghp_draft'));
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
