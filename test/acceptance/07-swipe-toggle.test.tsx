import { getAcceptedMutations, github } from '../support/environment';
import { launchConnected } from '../support/renderedApp';
import { getRow, swipeRight } from '../support/renderedInbox';

test('toggles read and unread with two right swipes and one remote call', async () => {
  const thread = github.addThread({ title: 'Retry payments' });
  await launchConnected();

  await swipeRight(thread);
  expect(getRow('Retry payments')).not.toHaveAccessibleName(/^Unread/);
  await swipeRight(thread);

  expect(getRow('Retry payments')).toHaveAccessibleName(/^Unread/);
  expect(getAcceptedMutations()).toEqual([`PATCH ${thread.id}`]);
});
