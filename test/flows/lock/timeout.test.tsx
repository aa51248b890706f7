import { screen } from '@testing-library/react-native';
import { clock, device, github, HOUR, MINUTE, SECOND } from '../../support/environment';
import { setAppStatus } from '../../support/renderedApp';
import { queryInbox } from '../../support/renderedInbox';
import {
  launchAndUnlockApp,
  queryLockScreen,
  suspendAndResumeApp,
} from '../../support/renderedLock';

const TITLE = 'Retry payments';

beforeEach(() => {
  github.addThread({ title: TITLE });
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
      await launchAndUnlockApp(timeoutSec);

      await suspendAndResumeApp(elapsedSec * SECOND);

      expect(device.biometrics.promptCount).toBe(promptCount);
      expect(queryInbox()).toBeVisible();
    },
  );

  test('the content is hidden before the app is active again', async () => {
    await launchAndUnlockApp(300);

    await setAppStatus('background');

    expect(screen.getByText(TITLE, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('a clock that was set backwards locks', async () => {
    await launchAndUnlockApp(300);
    device.biometrics.result.set('failure');
    await setAppStatus('background');
    clock.offsetMs = -SECOND;

    await setAppStatus('active');

    expect(queryLockScreen()).toBeVisible();
  });

  test('a locked app gets no new timeout', async () => {
    await launchAndUnlockApp(60);
    device.biometrics.result.set('failure');
    await suspendAndResumeApp(MINUTE);

    await suspendAndResumeApp(SECOND);

    expect(queryLockScreen()).toBeVisible();
  });

  test.each(['success', 'failure'])(
    'a passcode screen that ends in %s causes no second prompt',
    async result => {
      await launchAndUnlockApp();
      device.biometrics.result.set(result);
      device.biometrics.onPrompt = () => device.appStatus.set('background');
      await suspendAndResumeApp();

      await setAppStatus('active');

      expect(device.biometrics.promptCount).toBe(1);
    },
  );

  test('a prompt that succeeded in the background does not unlock a later return', async () => {
    await launchAndUnlockApp();
    device.biometrics.onPrompt = () => device.appStatus.set('background');
    await suspendAndResumeApp();
    device.biometrics.onPrompt = null;
    device.biometrics.result.set('failure');

    await suspendAndResumeApp(HOUR);

    expect(queryLockScreen()).toBeVisible();
  });
});
