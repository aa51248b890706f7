import { github, MINUTE } from '../support/environment';
import { advanceClock, launchConnectedApp, pressControl } from '../support/renderedApp';
import { getRow, pressSwipeAction, queryRow } from '../support/renderedInbox';

test('returns an item to Active as unread 61 minutes after a 1-hour snooze', async () => {
  const thread = github.addThread({ title: 'Retry payments' }).markRead();
  await launchConnectedApp();
  await pressSwipeAction(thread, 'Snooze');
  await pressControl(/^In 1 hour/);
  expect(queryRow('Retry payments')).toBeNull();

  await advanceClock(61 * MINUTE);

  expect(getRow('Retry payments')).toHaveAccessibleName(/^Unread/);
});
