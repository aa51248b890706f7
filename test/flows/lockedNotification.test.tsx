import { screen } from '@testing-library/react-native';
import { device, github } from '../support/environment';
import {
  backgroundAndReturn,
  launchAndUnlock,
  retryAndPassPrompt,
} from '../support/privacyActions';
import { launch, perform } from '../support/renderedApp';

test.each([
  ['a launch', launch],
  ['a timeout', backgroundAndReturn],
])(
  'after %s, a pressed notification opens only once the app is unlocked',
  async (_cause, lockApp) => {
    const thread = github.addThread({ type: 'Issue' });
    await launchAndUnlock();
    device.biometrics.result.set('failure');
    await lockApp();
    await perform(() => device.alertNotifier.pressNotification({ threadIds: [thread.id] }));
    expect(screen.queryByText('Read conversation', { includeHiddenElements: true })).toBeNull();

    await retryAndPassPrompt();

    expect(screen.getByRole('button', { name: 'Read conversation' })).toBeOnTheScreen();
  },
);
