import { screen } from '@testing-library/react-native';
import { bots } from '../../../dev/github/accounts';
import { device, github, MINUTE } from '../../support/environment';
import { advanceClock, launchApp, runAction, setAppStatus } from '../../support/renderedApp';
import {
  launchAndUnlockApp,
  retryAndPassPrompt,
  suspendAndResumeApp,
} from '../../support/renderedLock';

test.each([
  ['a launch', launchApp],
  ['a timeout', suspendAndResumeApp],
])(
  'after %s, a pressed notification opens only once the app is unlocked',
  async (_cause, lockApp) => {
    const thread = github.addThread({ type: 'Issue' });
    await launchAndUnlockApp();
    device.biometrics.result.set('failure');
    await lockApp();
    await runAction(() => device.alertNotifier.pressNotification({ threadIds: [thread.id] }));
    expect(screen.queryByText('Read conversation', { includeHiddenElements: true })).toBeNull();

    await retryAndPassPrompt();

    expect(screen.getByRole('button', { name: 'Read conversation' })).toBeOnTheScreen();
  },
);

test('omits the title and the repository while the lock is on', async () => {
  await launchAndUnlockApp();
  await setAppStatus('background');
  await advanceClock(20 * MINUTE);
  github.addThread({ title: '[High] Prototype pollution', author: bots.snyk });

  await runAction(() => device.backgroundScheduler.runRegisteredTask());

  expect(device.alertNotifier.delivered.get()).toMatchObject([
    { title: '1 new security alert', body: 'Unlock Trilane to see the details.' },
  ]);
});
