import { screen } from '@testing-library/react-native';
import { bots } from '../../dev/github/accounts';
import { device, github, MINUTE } from '../support/environment';
import { launchAndUnlock, retryAndPassPrompt, setAppStatus } from '../support/privacyActions';
import { advanceClock, perform } from '../support/renderedApp';

let thread;
let notification;

beforeEach(async () => {
  await launchAndUnlock();
  await setAppStatus('background');
  await advanceClock(20 * MINUTE);
  thread = github.addThread({ title: '[High] Prototype pollution', author: bots.snyk });
  await perform(() => device.backgroundScheduler.runRegisteredTask());
  [notification] = device.alertNotifier.delivered.get();
});

test('omits the title and the repository', () => {
  expect(notification).toMatchObject({
    title: '1 new security alert',
    body: 'Unlock Trilane to see the details.',
  });
});

test('opens a pressed notification only after the unlock', async () => {
  device.biometrics.result.set('failure');
  await perform(() => device.alertNotifier.pressNotification(notification));
  await setAppStatus('active');
  expect(thread.unread).toBe(true);

  await retryAndPassPrompt();

  expect(screen.getByRole('button', { name: 'Open in browser' })).toBeOnTheScreen();
});
